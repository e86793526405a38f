import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TeamPicker } from "@/components/teams/TeamPicker";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { StackHeader } from "@/components/ui/StackHeader";
import { TeamGradient } from "@/components/ui/TeamGradient";
import { useFavoriteTeamId } from "@/hooks/useFavoriteTeam";
import { updatePreferences } from "@/stores/preferencesStore";
import { goBack } from "@/utils/navigation";

export default function FavoriteTeamScreen() {
  const { t } = useTranslation();
  const teamId = useFavoriteTeamId();
  return (
    <Screen edgeToEdge>
      {teamId && (
        <View style={styles.backdrop}>
          <TeamGradient teamId={teamId} fadeOut />
        </View>
      )}
      <StackHeader title={t("account.favoriteTeam.title")} />
      <ScrollContent>
        <AppText color="textOnGradient">{t("account.favoriteTeam.message")}</AppText>
        <TeamPicker
          value={teamId}
          onChange={(favoriteTeamId) => updatePreferences({ favoriteTeamId })}
        />
        <Button label={t("common.done")} onPress={goBack} />
        {teamId && (
          <Button
            variant="text"
            label={t("account.favoriteTeam.clear")}
            onPress={() => updatePreferences({ favoriteTeamId: null })}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", top: 0, left: 0, right: 0, height: 300 },
});
