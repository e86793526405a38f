import Constants from "expo-constants";
import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { radii, spacing } from "@/constants/theme";

export function AboutHeader() {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Image source={require("../../../assets/icon.png")} aria-hidden style={styles.icon} />
      <AppText variant="subtitle">{t("common.appName")}</AppText>
      <AppText variant="secondary" color="textMuted">
        {t("account.about.version", { version: Constants.expoConfig?.version })}
      </AppText>
      <AppText variant="secondary" color="textSecondary" align="center" style={styles.notice}>
        {t("account.about.unofficial")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center" },
  icon: { width: 64, height: 64, marginBottom: spacing.sm, borderRadius: radii.card },
  notice: { marginTop: spacing.sm },
});
