import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { OnboardingStep } from "@/components/onboarding/OnboardingStep";
import { TeamPicker } from "@/components/teams/TeamPicker";
import { Button } from "@/components/ui/Button";
import { useFavoriteTeamId } from "@/hooks/useFavoriteTeam";
import { updatePreferences } from "@/stores/preferencesStore";

export default function TeamStepScreen() {
  const { t } = useTranslation();
  const teamId = useFavoriteTeamId();

  return (
    <OnboardingStep
      step="team"
      button={
        <Button
          label={t("common.next")}
          disabled={teamId === null}
          onPress={() => router.navigate("/onboarding/notifications")}
        />
      }
    >
      <TeamPicker
        value={teamId}
        onChange={(favoriteTeamId) => updatePreferences({ favoriteTeamId })}
      />
    </OnboardingStep>
  );
}
