import { StyleSheet, View } from "react-native";
import { BaseDiamond } from "@/components/games/BaseDiamond";
import { AppText } from "@/components/ui/AppText";
import { GradientCard } from "@/components/ui/GradientCard";
import { Row } from "@/components/ui/Row";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { spacing } from "@/constants/theme";
import type { LiveScore, LiveScoreTeam } from "@/types/alerts";

/** Shows the pushed content. The phones draw it with their own views. */
export function LiveScorePreview({ score }: { score: LiveScore }) {
  const { away, home, situation } = score;
  return (
    <GradientCard role="group" aria-label={score.score_text} teamId={away.id} homeTeamId={home.id}>
      <Row>
        <TeamColumn team={away} />
        <AppText variant="numeralLarge">{away.score ?? "–"}</AppText>
        <View style={styles.column}>
          <AppText variant="captionBold">{score.status_text}</AppText>
          {situation && <BaseDiamond bases={situation.bases} />}
        </View>
        <AppText variant="numeralLarge">{home.score ?? "–"}</AppText>
        <TeamColumn team={home} />
      </Row>
      <AppText variant="caption" align="center" color={score.is_stale ? "accent" : "text"}>
        {score.is_stale ? score.stale_text : score.situation_text}
      </AppText>
    </GradientCard>
  );
}

function TeamColumn({ team }: { team: LiveScoreTeam }) {
  return (
    <View style={styles.column}>
      <TeamBadge teamId={team.id} size={42} />
      <AppText variant="captionBold">{team.name}</AppText>
      <AppText variant="caption">{team.player_text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, alignItems: "center", gap: spacing.xs },
});
