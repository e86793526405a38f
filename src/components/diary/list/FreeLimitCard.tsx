import { CrownIcon } from "@solar-icons/react-native/bold/crown";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { IconCircle } from "@/components/ui/IconCircle";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { FREE_ENTRY_LIMIT } from "@/constants/diary";
import { spacing } from "@/constants/theme";
import { useDiaryLimits } from "@/hooks/useDiary";
import { openPaywall } from "@/utils/navigation";

const WARNING_THRESHOLD = 5;

/** Counts down the last free entries. */
export function FreeLimitCard() {
  const { t } = useTranslation();
  const { remainingEntryCount: count } = useDiaryLimits();
  if (count === null || count > WARNING_THRESHOLD) return null;

  const message =
    count > 0
      ? t("diary.limits.remaining", { count })
      : t("diary.limits.reached", { limit: FREE_ENTRY_LIMIT });
  return (
    <Card variant="highlight" onPress={() => openPaywall("diary_entries")} style={styles.card}>
      <IconCircle icon={CrownIcon} />
      <View style={styles.usage}>
        <AppText variant="secondaryBold">{message}</AppText>
        <ProgressBar
          progress={1 - count / FREE_ENTRY_LIMIT}
          label={t("diary.limits.usage")}
          height={4}
        />
      </View>
      <AppText compact variant="secondaryBold" color="accent">
        {t("common.getPro")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  usage: { flex: 1, gap: 6 },
});
