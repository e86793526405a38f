import { InfoCircleIcon } from "@solar-icons/react-native/linear/info-circle";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { Touchable } from "@/components/ui/Touchable";
import { sizes, spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import type { StandingsEntry } from "@/types/stats";
import { formatRecord } from "@/utils/gameText";
import { formatRate, MISSING_VALUE } from "@/utils/numberFormat";
import { getEntryTeamName } from "@/utils/statText";
import { GlossarySheet } from "./GlossarySheet";
import { TeamRow } from "./TeamRow";

const COLUMNS = [
  { key: "wins", flex: 6 },
  { key: "losses", flex: 6 },
  { key: "ties", flex: 5 },
  { key: "percentage", flex: 10 },
  { key: "gamesBehind", flex: 8 },
] as const;
const GLOSSARY_KEYS = [...COLUMNS.map(({ key }) => key), "streak", "lastTen"] as const;
const STREAK_COLORS = { win: "win", loss: "dangerLight", tie: "textSecondary" } as const;

export function StandingsTable({ rows }: { rows: readonly StandingsEntry[] }) {
  const { t } = useTranslation();
  const [isGlossaryOpen, setIsGlossaryOpen] = useState(false);

  return (
    <Card padded={false}>
      {/* The columns are narrower than a touch target, so the whole header is one button. */}
      <Touchable
        aria-label={t("stats.explainColumns")}
        onPress={() => setIsGlossaryOpen(true)}
        style={[styles.row, styles.header]}
      >
        <Row gap={spacing.xs} style={styles.team}>
          <AppText compact variant="caption" color="textMuted">
            {t("stats.recentForm")}
          </AppText>
          <Icon icon={InfoCircleIcon} color="textMuted" size={14} />
        </Row>
        <Row gap={0} style={styles.values}>
          {COLUMNS.map(({ key, flex }) => (
            <AppText
              key={key}
              compact
              variant="caption"
              color="textMuted"
              align="center"
              style={{ flex }}
            >
              {t(`stats.standings.${key}.label`)}
            </AppText>
          ))}
        </Row>
      </Touchable>
      {rows.map((entry) => (
        <StandingsRow key={entry.team_id} entry={entry} />
      ))}
      <GlossarySheet
        visible={isGlossaryOpen}
        definitions={GLOSSARY_KEYS.map((key) =>
          t(`stats.standings.${key}`, { returnObjects: true }),
        )}
        onClose={() => setIsGlossaryOpen(false)}
      />
    </Card>
  );
}

function StandingsRow({ entry }: { entry: StandingsEntry }) {
  const { t } = useTranslation();
  const teamName = getEntryTeamName(entry, useLanguage());
  const { rank, wins, losses, ties, streak, last_ten } = entry;
  const percentage = formatRate(entry.win_percentage);
  const values = {
    wins,
    losses,
    ties,
    percentage,
    gamesBehind: entry.games_behind || MISSING_VALUE,
  };
  const streakText = streak && t(`stats.streaks.${streak.kind}`, { length: streak.length });
  const lastTenText = last_ten && formatRecord(last_ten);
  const labelParts = [
    t("stats.rank", { rank }),
    teamName,
    ...COLUMNS.map(({ key }) => `${t(`stats.standings.${key}.name`)} ${values[key]}`),
    streakText,
    lastTenText && `${t("stats.standings.lastTen.name")} ${lastTenText}`,
  ];

  return (
    <TeamRow
      accessible
      aria-label={labelParts.filter(Boolean).join(t("games.separator"))}
      teamId={entry.team_id}
      gap={0}
      style={styles.row}
    >
      <Row gap={6} style={styles.team}>
        <AppText variant="numeralSmall" color="textSecondary">
          {rank}
        </AppText>
        <TeamBadge teamId={entry.team_id} />
        <View style={styles.team}>
          <AppText compact adjustsFontSizeToFit variant="bodyBold">
            {teamName}
          </AppText>
          <Row>
            {streak && (
              <AppText compact variant="captionBold" color={STREAK_COLORS[streak.kind]}>
                {streakText}
              </AppText>
            )}
            {last_ten && (
              <AppText compact variant="caption" color="textSecondary">
                {lastTenText}
              </AppText>
            )}
          </Row>
        </View>
      </Row>
      <Row gap={0} style={styles.values}>
        {COLUMNS.map(({ key, flex }) => (
          <AppText
            key={key}
            compact
            adjustsFontSizeToFit
            variant="numeralSmall"
            color={key === "percentage" ? "text" : "textSecondary"}
            align="center"
            style={{ flex }}
          >
            {values[key]}
          </AppText>
        ))}
      </Row>
    </TeamRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 7,
  },
  header: { flexDirection: "row", alignItems: "center" },
  team: { flex: 1 },
  values: { width: "53%" },
});
