import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { GradientCard } from "@/components/ui/GradientCard";
import { TEAMS } from "@/constants/teams";
import { colors, radii, spacing } from "@/constants/theme";
import { useFavoriteTeamId } from "@/hooks/useFavoriteTeam";
import { useTeamName } from "@/hooks/useTeamName";

const EXAMPLES = ["gameEnd", "leadChange", "gameStart"] as const;

/** A lock screen with example alerts about the favorite team. */
export function NotificationPreviews() {
  const { t } = useTranslation();
  const getTeamName = useTeamName();
  const teamId = useFavoriteTeamId();
  const opponentId = TEAMS.find(({ id }) => id !== teamId)?.id;
  const names = { team: getTeamName(teamId), opponent: getTeamName(opponentId) };

  return (
    <GradientCard teamId={teamId} style={styles.lockScreen}>
      <View style={styles.clock}>
        <AppText variant="secondaryBold" color="textOnGradient">
          {t("onboarding.examples.label")}
        </AppText>
        <AppText aria-hidden variant="numeralHero">
          21:42
        </AppText>
      </View>
      {EXAMPLES.map((example) => (
        <Card key={example} accessible style={styles.notification}>
          <Image source={require("../../../assets/icon.png")} aria-hidden style={styles.icon} />
          <View style={styles.text}>
            <AppText variant="bodyBold">{t(`onboarding.examples.${example}.title`, names)}</AppText>
            <AppText variant="secondary" color="textOnGradient">
              {t(`onboarding.examples.${example}.body`, names)}
            </AppText>
          </View>
        </Card>
      ))}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  lockScreen: {
    flexGrow: 1,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.overlayLight,
  },
  clock: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  notification: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: colors.overlayDark,
  },
  icon: { width: 36, height: 36, borderRadius: radii.small },
  text: { flex: 1 },
});
