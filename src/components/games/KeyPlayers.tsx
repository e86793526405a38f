import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Divider } from "@/components/ui/Divider";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { type ColorName, spacing } from "@/constants/theme";
import type { GameOverview } from "@/types/games";
import { SIDES } from "@/utils/gameState";

const DECISIONS = [
  { field: "winning_pitcher", color: "win" },
  { field: "losing_pitcher", color: "loss" },
  { field: "saving_pitcher", color: "inPlay" },
  { field: "mvp", color: "accent" },
] as const;

type Props = { game: GameOverview };

export function StartersCard({ game }: Props) {
  const { t } = useTranslation();
  const starters = SIDES.map((side) => ({
    role: t("games.players.starter"),
    name: game[`${side}_starter`]?.name || t("games.players.unannounced"),
    teamId: game[`${side}_team`].id,
  }));
  return <PlayerColumns players={starters} />;
}

export function DecisionsCard({ game }: Props) {
  const { t } = useTranslation();
  const players = DECISIONS.flatMap(({ field, color }) => {
    const player = game[field];
    return player ? [{ role: t(`games.players.${field}`), name: player.name, color }] : [];
  });
  return players.length > 0 && <PlayerColumns players={players} />;
}

type KeyPlayer = { role: string; name: string; color?: ColorName; teamId?: string };

function PlayerColumns({ players }: { players: KeyPlayer[] }) {
  return (
    <Card style={styles.card}>
      {players.map(({ role, name, color = "textMuted", teamId }, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider vertical />}
          <View accessible style={styles.player}>
            {teamId && <TeamBadge teamId={teamId} size={32} />}
            <AppText variant="captionBold" color={color} align="center">
              {role}
            </AppText>
            <AppText variant="bodyBold" align="center">
              {name}
            </AppText>
          </View>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", paddingHorizontal: 0, paddingVertical: 14 },
  player: { flex: 1, alignItems: "center", gap: spacing.xs, paddingHorizontal: spacing.xs },
});
