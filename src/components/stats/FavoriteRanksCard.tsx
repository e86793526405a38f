import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { GradientCard } from "@/components/ui/GradientCard";
import { Row } from "@/components/ui/Row";
import { Tag } from "@/components/ui/Tag";
import { spacing } from "@/constants/theme";
import { useFavoriteTeamId } from "@/hooks/useFavoriteTeam";
import { useTeamName } from "@/hooks/useTeamName";
import type { TeamStatsTable } from "@/types/stats";
import { rankTeams } from "@/utils/statRanking";
import { formatStatValue, getStatDefinition } from "@/utils/statText";

const STAT_COUNT = 4;

/** The favorite team's league rank in the first columns of `table`. */
export function FavoriteRanksCard({ table }: { table: TeamStatsTable }) {
  const { t } = useTranslation();
  const getTeamName = useTeamName();
  const teamId = useFavoriteTeamId();
  const figures = table.stats.slice(0, STAT_COUNT).flatMap((stat) => {
    const row = rankTeams(table, stat).find(({ team_id }) => team_id === teamId);
    return row ? { stat, rank: row.rank, value: row.values[stat] } : [];
  });
  if (figures.length === 0) return null;

  return (
    <GradientCard teamId={teamId} style={styles.card}>
      <AppText variant="bodyBold">
        {t("stats.favoriteRanks", { team: getTeamName(teamId) })}
      </AppText>
      <Row gap={0}>
        {figures.map(({ stat, rank, value }) => (
          <View key={stat} accessible style={styles.figure}>
            <AppText compact variant="caption" color="textOnGradient">
              {getStatDefinition(t, table.group, stat).label}
            </AppText>
            <AppText variant="numeralMedium">{formatStatValue(stat, value)}</AppText>
            <Tag label={t("stats.rank", { rank })} tone={rank === 1 ? "solid" : "overlay"} />
          </View>
        ))}
      </Row>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  figure: { flex: 1, alignItems: "center", gap: spacing.xxs },
});
