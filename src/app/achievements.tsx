import { MedalStarIcon } from "@solar-icons/react-native/bold/medal-star";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { AchievementGrid } from "@/components/checkIns/AchievementGrid";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useCurrentUserId } from "@/hooks/useCurrentUser";

export default function AchievementsScreen() {
  const { t } = useTranslation();
  const isGuest = useCurrentUserId() === null;

  return (
    <Screen>
      <StackHeader title={t("achievements.title")} />
      {isGuest ? (
        <EmptyState
          icon={MedalStarIcon}
          title={t("achievements.guestTitle")}
          message={t("achievements.guestMessage")}
          action={{ label: t("common.signIn"), onPress: () => router.push("/sign-in") }}
        />
      ) : (
        <AchievementGrid />
      )}
    </Screen>
  );
}
