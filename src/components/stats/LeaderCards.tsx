import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { GradientCard } from "@/components/ui/GradientCard";
import { Row } from "@/components/ui/Row";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { spacing } from "@/constants/theme";
import { useFavoriteTeamId } from "@/hooks/useFavoriteTeam";
import { useLeaderboards } from "@/hooks/useStats";
import type { LeaderboardTable, StatCode, StatGroup } from "@/types/stats";
import { formatStatValue, getStatDefinition } from "@/utils/statText";

const FEATURED_STATS: StatCode[] = ["AVG", "ERA"];
const PLAYER_COUNT = 3;

type Props = { season: number; onOpen: (group: StatGroup) => void };

/** A preview of the leaderboards. Renders nothing until they have loaded. */
export function LeaderCards({ season, onOpen }: Props) {
  const { data } = useLeaderboards(season);
  const tables = data?.tables.filter(({ stat }) => FEATURED_STATS.includes(stat));
  if (!tables?.length) return null;
  return (
    <Row gap={spacing.md} align="stretch">
      {tables.map((table) => (
        <LeaderCard key={table.stat} table={table} onPress={() => onOpen(table.group)} />
      ))}
    </Row>
  );
}

function LeaderCard({ table, onPress }: { table: LeaderboardTable; onPress: () => void }) {
  const { t } = useTranslation();
  const favoriteTeamId = useFavoriteTeamId();
  const [leader, ...runnersUp] = table.rows.slice(0, PLAYER_COUNT);
  if (!leader) return null;

  return (
    <GradientCard teamId={leader.team_id} onPress={onPress} style={styles.card}>
      <AppText compact variant="secondary">
        {getStatDefinition(t, table.group, table.stat).label}
      </AppText>
      <AppText variant="numeralLarge">{formatStatValue(table.stat, leader.value)}</AppText>
      <Row gap={6}>
        <TeamBadge teamId={leader.team_id} size={20} />
        <AppText compact variant="bodyBold" style={styles.name}>
          {leader.player_name}
        </AppText>
      </Row>
      {runnersUp.map(({ player_id, player_name, team_id, rank, value }) => {
        const color = team_id === favoriteTeamId ? "accentLight" : "textOnGradient";
        return (
          <Row key={player_id}>
            <AppText compact variant="secondary" color={color} align="center" style={styles.rank}>
              {rank}
            </AppText>
            <AppText compact variant="secondary" color={color} style={styles.name}>
              {player_name}
            </AppText>
            <AppText variant="numeralSmall" color={color}>
              {formatStatValue(table.stat, value)}
            </AppText>
          </Row>
        );
      })}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.xxs, padding: spacing.md },
  rank: { width: 18 },
  name: { flex: 1 },
});
