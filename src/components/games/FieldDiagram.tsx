import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewStyle } from "react-native";
import Svg, { Path } from "react-native-svg";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { colors, radii, spacing } from "@/constants/theme";
import type { LineupEntry, Position } from "@/types/games";

/** Less than the 25% between the closest centers, so that long names do not overlap. */
const LABEL_WIDTH_PERCENT = 24;
const LABEL_HEIGHT = 24;

const LABEL_CENTERS: Partial<Record<Position, ViewStyle>> = {
  P: { left: "50%", top: "66%" },
  C: { left: "50%", top: "92%" },
  "1B": { left: "75%", top: "64%" },
  "2B": { left: "65%", top: "44%" },
  "3B": { left: "25%", top: "64%" },
  SS: { left: "35%", top: "44%" },
  LF: { left: "22%", top: "26%" },
  CF: { left: "50%", top: "14%" },
  RF: { left: "78%", top: "26%" },
};

export function FieldDiagram({ lineup }: { lineup: LineupEntry[] }) {
  const { t } = useTranslation();
  const fielders = lineup.filter(({ position }) => position in LABEL_CENTERS);
  return (
    <Card
      accessible
      role="img"
      aria-label={t("games.lineups.field")}
      padded={false}
      style={styles.field}
    >
      <Svg width="100%" height="100%" viewBox="0 0 360 250">
        <Path d="M180 216 26 72Q180-52 334 72Z" fill={colors.fieldGrass} />
        <Path d="M180 216 100 141A88 88 0 0 1 260 141Z" fill={colors.fieldDirt} />
        <Path d="M180 200 142 164 180 128 218 164Z" fill={colors.fieldGrass} />
        <Path d="M26 72 180 216 334 72" fill="none" stroke={colors.white} strokeOpacity={0.45} />
        <Path
          d="M180 114l5 5-5 5-5-5zM228 159l5 5-5 5-5-5zM132 159l5 5-5 5-5-5zM175 206h10v5l-5 5-5-5z"
          fill={colors.text}
        />
      </Svg>
      {fielders.map(({ player, position }) => (
        <View key={position} style={[styles.labelBox, LABEL_CENTERS[position]]}>
          <View style={styles.label}>
            <AppText compact variant="captionBold">
              {player.name}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { aspectRatio: 360 / 250, backgroundColor: colors.fieldFoulTerritory },
  labelBox: {
    position: "absolute",
    width: `${LABEL_WIDTH_PERCENT}%`,
    marginLeft: `${-LABEL_WIDTH_PERCENT / 2}%`,
    marginTop: -LABEL_HEIGHT / 2,
    alignItems: "center",
  },
  label: {
    maxWidth: "100%",
    height: LABEL_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
});
