import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { Medal } from "@/components/ui/Medal";
import { Row } from "@/components/ui/Row";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { spacing } from "@/constants/theme";
import { openSignIn } from "@/utils/navigation";
import { ACHIEVEMENT_ICONS } from "./achievementIcons";

export function GuestAchievements() {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState
        illustration={
          <Row aria-hidden style={styles.medals}>
            <Medal icon={ACHIEVEMENT_ICONS.venues_5} size={64} />
            <Medal icon={ACHIEVEMENT_ICONS.taiwan_series_game} size={104} />
            <Medal icon={ACHIEVEMENT_ICONS.win_streak_3} size={64} />
          </Row>
        }
        title={t("achievements.guestTitle")}
        message={t("achievements.guestMessage")}
        action={{ label: t("common.signIn"), onPress: openSignIn }}
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  medals: { marginBottom: spacing.lg },
});
