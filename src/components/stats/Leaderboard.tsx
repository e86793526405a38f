import { InfoCircleIcon } from "@solar-icons/react-native/linear/info-circle";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Tag } from "@/components/ui/Tag";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { TeamGradient } from "@/components/ui/TeamGradient";
import { Touchable } from "@/components/ui/Touchable";
import { sizes, spacing } from "@/constants/theme";
import { useFavoriteTeamId } from "@/hooks/useFavoriteTeam";
import { useLanguage } from "@/hooks/useLanguage";
import type { LeaderboardEntry, LeaderboardTable, StatCode } from "@/types/stats";
import { formatStatValue, getEntryTeamName, getStatDefinition } from "@/utils/statText";
import { GlossarySheet } from "./GlossarySheet";
import { TeamRow } from "./TeamRow";

export function Leaderboard({ table: { group, stat, rows } }: { table: LeaderboardTable }) {
  const { t } = useTranslation();
  const [isGlossaryOpen, setIsGlossaryOpen] = useState(false);
  const definition = getStatDefinition(t, group, stat);
  const [leader, ...runnersUp] = rows;
  if (!leader) return null;

  return (
    <Card padded={false}>
      <View style={styles.header}>
        <TeamGradient teamId={leader.team_id} />
        <Row>
          <AppText role="heading" variant="heading" style={styles.fill}>
            {definition.name}
          </AppText>
          <Touchable
            aria-label={t("stats.explainStat", { stat })}
            onPress={() => setIsGlossaryOpen(true)}
            style={styles.glossaryButton}
          >
            <Tag icon={InfoCircleIcon} label={stat} tone="overlay" />
          </Touchable>
        </Row>
        <LeaderRow entry={leader} stat={stat} />
      </View>
      {runnersUp.map((entry) => (
        <RunnerUpRow key={entry.player_id} entry={entry} stat={stat} />
      ))}
      <GlossarySheet
        visible={isGlossaryOpen}
        definitions={[{ ...definition, label: stat }]}
        onClose={() => setIsGlossaryOpen(false)}
      />
    </Card>
  );
}

type RowProps = { entry: LeaderboardEntry; stat: StatCode };

function LeaderRow({ entry, stat }: RowProps) {
  const language = useLanguage();
  const isFavorite = useFavoriteTeamId() === entry.team_id;
  return (
    <Row accessible gap={spacing.md}>
      <TeamBadge teamId={entry.team_id} size={44} />
      <View style={styles.fill}>
        <AppText compact variant="subtitle" numberOfLines={2}>
          {entry.player_name}
        </AppText>
        <AppText compact variant="secondary" color="textOnGradient">
          {getEntryTeamName(entry, language)}
        </AppText>
      </View>
      <AppText variant="numeralLarge" color={isFavorite ? "accentLight" : "text"}>
        {formatStatValue(stat, entry.value)}
      </AppText>
    </Row>
  );
}

function RunnerUpRow({ entry, stat }: RowProps) {
  const language = useLanguage();
  return (
    <TeamRow accessible teamId={entry.team_id} style={styles.row}>
      <AppText variant="numeralSmall" color="textSecondary" style={styles.rank}>
        {entry.rank}
      </AppText>
      <TeamBadge teamId={entry.team_id} size={24} />
      <AppText compact variant="bodyBold" style={styles.playerName}>
        {entry.player_name}
      </AppText>
      <AppText compact variant="secondary" color="textSecondary" style={styles.fill}>
        {getEntryTeamName(entry, language)}
      </AppText>
      <AppText variant="numeralSmall">{formatStatValue(stat, entry.value)}</AppText>
    </TeamRow>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
  fill: { flex: 1 },
  glossaryButton: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "flex-end",
    justifyContent: "center",
  },
  row: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  rank: { minWidth: spacing.lg },
  playerName: { flexShrink: 1 },
});
