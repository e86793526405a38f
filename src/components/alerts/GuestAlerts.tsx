import { BellIcon } from "@solar-icons/react-native/bold/bell";
import { SmartphoneIcon } from "@solar-icons/react-native/linear/smartphone";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { NoticeStrip } from "@/components/ui/NoticeStrip";
import { Tag } from "@/components/ui/Tag";
import { spacing } from "@/constants/theme";
import { openSignIn } from "@/utils/navigation";
import { CATEGORY_ICONS } from "./categoryIcons";

const FEATURED_CATEGORIES = ["team_score", "lead_change", "game_end", "trades"] as const;

export function GuestAlerts() {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon={BellIcon}
        title={t("alerts.guest.title")}
        message={t("alerts.guest.message")}
      >
        <View style={styles.categories}>
          {FEATURED_CATEGORIES.map((category) => (
            <Tag
              key={category}
              tone="neutral"
              icon={CATEGORY_ICONS[category]}
              label={t(`alerts.categories.${category}`)}
            />
          ))}
        </View>
        <Button label={t("common.signIn")} style={styles.button} onPress={openSignIn} />
      </EmptyState>
      <NoticeStrip icon={SmartphoneIcon} message={t("alerts.guest.liveActivityHint")} />
    </>
  );
}

const styles = StyleSheet.create({
  categories: {
    maxWidth: 230,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: spacing.sm,
    marginVertical: spacing.md,
  },
  button: { alignSelf: "stretch" },
});
