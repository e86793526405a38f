import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Circle } from "@/components/ui/Circle";
import { Row } from "@/components/ui/Row";
import { colors, radii, spacing } from "@/constants/theme";

export function LiveTag() {
  const { t } = useTranslation();
  return (
    <Row gap={spacing.xs} style={styles.tag}>
      <Circle size={7} backgroundColor={colors.live} />
      <AppText compact variant="captionBold">
        {t("games.liveTag")}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.overlayDark,
  },
});
