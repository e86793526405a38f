import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Medal } from "@/components/ui/Medal";
import { Touchable } from "@/components/ui/Touchable";
import { spacing } from "@/constants/theme";
import { useLanguage } from "@/hooks/useLanguage";
import type { Achievement } from "@/types/checkIns";
import { formatNumericDate } from "@/utils/dateTime";
import { ACHIEVEMENT_ICONS } from "./achievementIcons";

type Props = { achievement: Achievement; onPress: () => void };

export function AchievementTile({ achievement, onPress }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { code, progress, target, unlocked_at } = achievement;

  return (
    <Touchable style={styles.tile} onPress={onPress}>
      <Medal icon={ACHIEVEMENT_ICONS[code]} locked={!unlocked_at} />
      <AppText variant="secondaryBold" align="center" style={styles.title}>
        {t(`achievements.items.${code}.title`)}
      </AppText>
      <AppText compact variant="caption" color="textMuted">
        {unlocked_at
          ? formatNumericDate(unlocked_at, language)
          : t("achievements.progress", { progress, target })}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center" },
  title: { marginTop: spacing.sm },
});
