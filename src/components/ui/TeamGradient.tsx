import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { getTeam } from "@/constants/teams";
import { colors } from "@/constants/theme";

export type TeamGradientProps = {
  /** One club, fading diagonally; with `homeTeamId`, the away club on the left. */
  teamId: string | null | undefined;
  homeTeamId?: string;
};

/** Fills its parent with club colors. `fadeOut` blends the bottom edge into the screen. */
export function TeamGradient({
  teamId,
  homeTeamId,
  fadeOut = false,
}: TeamGradientProps & { fadeOut?: boolean }) {
  const startColor = getTeam(teamId).gradientColor;
  return (
    <>
      {homeTeamId === undefined ? (
        <LinearGradient
          colors={[startColor, colors.surface]}
          start={{ x: 0.1, y: 0 }}
          end={{ x: 0.7, y: 1 }}
          style={styles.fill}
        />
      ) : (
        <LinearGradient
          colors={[startColor, colors.surface, getTeam(homeTeamId).gradientColor]}
          start={{ x: 0, y: 0.45 }}
          end={{ x: 1, y: 0.55 }}
          style={styles.fill}
        />
      )}
      {fadeOut && (
        <LinearGradient
          colors={[colors.backgroundTransparent, colors.background]}
          locations={[0.3, 1]}
          style={styles.fill}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { position: "absolute", inset: 0, pointerEvents: "none" },
});
