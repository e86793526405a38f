import { BellOffIcon } from "@solar-icons/react-native/linear/bell-off";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconCircle } from "@/components/ui/IconCircle";
import { Row } from "@/components/ui/Row";
import { spacing } from "@/constants/theme";
import { useAdapters } from "@/hooks/useAdapters";
import { usePushPermission, useRequestPushPermission } from "@/hooks/usePushPermission";

/** Appears while the phone does not allow notifications. */
export function PermissionCard() {
  const { t } = useTranslation();
  const { systemSettings } = useAdapters();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();

  if (permission === undefined || permission === "granted") return null;
  const isDenied = permission === "denied";
  return (
    <Card variant="highlight" style={styles.card}>
      <Row gap={spacing.md} align="flex-start">
        <IconCircle icon={BellOffIcon} />
        <View style={styles.text}>
          <AppText variant="bodyBold">{t("alerts.permission.title")}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {t(`alerts.permission.${permission}`)}
          </AppText>
        </View>
      </Row>
      <Button
        label={isDenied ? t("common.openSettings") : t("alerts.permission.allow")}
        loading={requestPermission.isPending}
        onPress={() => (isDenied ? systemSettings.openAppSettings() : requestPermission.mutate())}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  text: { flex: 1 },
});
