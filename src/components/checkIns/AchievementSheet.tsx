import { useTranslation } from "react-i18next";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Sheet } from "@/components/ui/Sheet";
import { useLanguage } from "@/hooks/useLanguage";
import type { Achievement } from "@/types/checkIns";
import { formatNumericDate } from "@/utils/dateTime";
import { ACHIEVEMENT_ICONS } from "./achievementIcons";
import { MedalAnnouncement } from "./MedalAnnouncement";

type Props = { achievement: Achievement; onClose: () => void };

export function AchievementSheet({ achievement, onClose }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { code, progress, target, unlocked_at } = achievement;
  const title = t(`achievements.items.${code}.title`);

  return (
    <Sheet visible onClose={onClose}>
      <MedalAnnouncement
        icon={ACHIEVEMENT_ICONS[code]}
        title={title}
        message={t(`achievements.items.${code}.rule`)}
        locked={!unlocked_at}
      />
      {!unlocked_at && <ProgressBar label={title} progress={progress / target} />}
      <AppText variant="bodyBold" color="accent" align="center">
        {unlocked_at
          ? t("achievements.unlockedOn", { date: formatNumericDate(unlocked_at, language) })
          : t("achievements.progress", { progress, target })}
      </AppText>
      <Button variant="secondary" label={t("common.close")} onPress={onClose} />
    </Sheet>
  );
}
