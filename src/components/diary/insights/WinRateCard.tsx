import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Row } from "@/components/ui/Row";
import { TeamBadge } from "@/components/ui/TeamBadge";
import type { ColorName } from "@/constants/theme";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useTeamName } from "@/hooks/useTeamName";
import { useTeamWinRate } from "@/hooks/useTeamWinRate";
import type { DiaryEntry } from "@/types/diary";
import { listSeasons } from "@/utils/diaryList";
import { calculateRecord } from "@/utils/diaryOutcome";
import { formatRate } from "@/utils/numberFormat";
import { TitledCard } from "./TitledCard";

type Props = { entries: readonly DiaryEntry[]; teamId: string };

/** Compares the team's win rate in the games attended with its rate over the same seasons. */
export function WinRateCard({ entries, teamId }: Props) {
  const { t } = useTranslation();
  const getTeamName = useTeamName();
  const isOnline = useIsOnline();
  const teamEntries = entries.filter((entry) => entry.supported_team_id === teamId);
  const attendedRate = calculateRecord(teamEntries).winRate;
  const teamRate = useTeamWinRate(teamId, listSeasons(teamEntries));
  const comparison = compareRates(attendedRate, teamRate);

  return (
    <TitledCard
      title={t(`diary.insights.comparison.${comparison}`, { team: getTeamName(teamId) })}
      leading={<TeamBadge teamId={teamId} size={24} />}
    >
      <RateRow label={t("diary.insights.attendedRate")} rate={attendedRate} color="accent" />
      <RateRow label={t("diary.insights.teamRate")} rate={teamRate} color="neutral" />
      {teamRate === null && !isOnline && (
        <AppText variant="secondary" color="textMuted">
          {t("diary.insights.teamRateOffline")}
        </AppText>
      )}
    </TitledCard>
  );
}

function compareRates(attendedRate: number | null, teamRate: number | null) {
  if (attendedRate === null || teamRate === null) return "unknown";
  if (formatRate(attendedRate) === formatRate(teamRate)) return "equal";
  return attendedRate > teamRate ? "higher" : "lower";
}

type RateRowProps = { label: string; rate: number | null; color: ColorName };

function RateRow({ label, rate, color }: RateRowProps) {
  return (
    <Row accessible aria-label={`${label} ${formatRate(rate)}`}>
      <AppText compact variant="secondary" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <ProgressBar
        progress={rate ?? 0}
        label={label}
        color={color}
        height={10}
        style={styles.bar}
      />
      <AppText variant="numeralMedium" align="right" style={styles.rate}>
        {formatRate(rate)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 68 },
  bar: { flex: 1 },
  rate: { minWidth: 54 },
});
