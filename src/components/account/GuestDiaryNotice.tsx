import { CloudUploadIcon } from "@solar-icons/react-native/linear/cloud-upload";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { sizes, spacing } from "@/constants/theme";
import { useAccountId } from "@/hooks/useCurrentUser";
import { useDiaryEntries } from "@/hooks/useDiary";

/** Tells a guest who has diary entries that signing in keeps them. */
export function GuestDiaryNotice() {
  const { t } = useTranslation();
  const isGuest = useAccountId() === null;
  const entryCount = useDiaryEntries().length;
  if (!isGuest || entryCount === 0) return null;

  return (
    <Card style={styles.card}>
      <Icon icon={CloudUploadIcon} color="accent" size={sizes.iconLarge} />
      <AppText variant="secondary" color="textSecondary" style={styles.message}>
        {t("signIn.code.guestEntries", { count: entryCount })}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginTop: spacing.md },
  message: { flex: 1 },
});
