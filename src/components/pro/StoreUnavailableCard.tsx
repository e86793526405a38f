import { SmartphoneIcon } from "@solar-icons/react-native/bold/smartphone";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconCircle } from "@/components/ui/IconCircle";
import { spacing } from "@/constants/theme";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { openSignIn } from "@/utils/navigation";

export function StoreUnavailableCard() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Card style={styles.card}>
      <IconCircle icon={SmartphoneIcon} />
      <AppText variant="bodyBold" align="center">
        {t("pro.unavailable.title")}
      </AppText>
      <AppText variant="secondary" color="textSecondary" align="center">
        {t("pro.unavailable.message")}
      </AppText>
      {!user && <Button label={t("common.signIn")} onPress={openSignIn} style={styles.button} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.sm },
  button: { alignSelf: "stretch", marginTop: spacing.sm },
});
