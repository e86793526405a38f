import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Circle } from "@/components/ui/Circle";
import { Row } from "@/components/ui/Row";
import { colors, spacing } from "@/constants/theme";

const LEGEND_KEYS = ["strike", "ball", "inPlay", "clamped"] as const;

export function PlotLegend({ hasClampedPitch }: { hasClampedPitch: boolean }) {
  const { t } = useTranslation();
  return (
    <Row justify="center" gap={spacing.md} style={styles.legend}>
      {LEGEND_KEYS.filter((key) => key !== "clamped" || hasClampedPitch).map((key) => (
        <Row key={key} gap={spacing.xs}>
          <Circle size={10} style={styles[key]} />
          <AppText variant="caption" color="textSecondary">
            {t(`pitchData.legend.${key}`)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flexWrap: "wrap", rowGap: spacing.xs, paddingBottom: spacing.md },
  strike: { backgroundColor: colors.strike },
  ball: { backgroundColor: colors.ball },
  inPlay: { backgroundColor: colors.inPlay },
  clamped: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.textSecondary },
});
