import { StyleSheet, Text } from "react-native";
import { getTeam } from "@/constants/teams";
import { colors } from "@/constants/theme";
import { Circle } from "./Circle";

type Props = { teamId: string | null | undefined; size?: number };

/** Decorative: the club's name belongs in adjacent text or in the parent's label. */
export function TeamBadge({ teamId, size = 28 }: Props) {
  const team = getTeam(teamId);
  return (
    <Circle aria-hidden size={size} backgroundColor={team.badgeColor} style={styles.badge}>
      <Text
        allowFontScaling={false}
        style={[
          styles.glyph,
          { color: team.glyphColor, fontSize: size * 0.5, lineHeight: size * 0.7 },
        ]}
      >
        {team.glyph}
      </Text>
    </Circle>
  );
}

const styles = StyleSheet.create({
  badge: { borderWidth: 1.5, borderColor: colors.overlayLight },
  glyph: { fontWeight: "700", includeFontPadding: false },
});
