import { MenuDotsIcon } from "@solar-icons/react-native/bold/menu-dots";
import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon, type IconComponent } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { colors, radii, sizes, spacing } from "@/constants/theme";

type Props = {
  icon: IconComponent;
  headline: string;
  detail: string;
  onPress: () => void;
  onOpenMenu: () => void;
};

export function BannerCard({ icon, headline, detail, onPress, onOpenMenu }: Props) {
  const { t } = useTranslation();
  return (
    <Card variant="outline" padded={false} style={styles.card}>
      <Touchable
        role="link"
        aria-label={t("ads.description", { headline, detail })}
        onPress={onPress}
        style={styles.content}
      >
        <LinearGradient colors={[colors.accentDim, colors.accentSurface]} style={styles.tile}>
          <Icon icon={icon} color="accentLight" size={22} />
        </LinearGradient>
        <View style={styles.text}>
          <AppText variant="secondaryBold">{headline}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {detail}
          </AppText>
        </View>
      </Touchable>
      <Touchable aria-label={t("ads.options")} onPress={onOpenMenu} style={styles.menuButton}>
        <AppText variant="caption" color="textMuted">
          {t("ads.label")}
        </AppText>
        <Icon icon={MenuDotsIcon} color="textMuted" size={sizes.iconSmall} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row" },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
  tile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.small,
  },
  text: { flex: 1 },
  menuButton: { minWidth: 52, alignItems: "center", justifyContent: "center" },
});
