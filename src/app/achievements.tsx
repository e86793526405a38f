import { useTranslation } from "react-i18next";
import { AchievementGrid } from "@/components/checkIns/AchievementGrid";
import { GuestAchievements } from "@/components/checkIns/GuestAchievements";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useIsGuest } from "@/hooks/useCurrentUser";

export default function AchievementsScreen() {
  const { t } = useTranslation();
  const isGuest = useIsGuest();

  return (
    <Screen edgeToEdge>
      <StackHeader title={t("achievements.title")} />
      {isGuest ? <GuestAchievements /> : <AchievementGrid />}
    </Screen>
  );
}
