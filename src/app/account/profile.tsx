import { Redirect } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { DisplayNameForm } from "@/components/account/DisplayNameForm";
import { AppText } from "@/components/ui/AppText";
import { FormScreen } from "@/components/ui/FormScreen";
import { GradientCard } from "@/components/ui/GradientCard";
import { StackHeader } from "@/components/ui/StackHeader";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { spacing } from "@/constants/theme";
import { useCurrentUser } from "@/hooks/useCurrentUser";
import { useFavoriteTeamId } from "@/hooks/useFavoriteTeam";
import { useLanguage } from "@/hooks/useLanguage";
import { formatNumericDate } from "@/utils/dateTime";

export default function ProfileScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const favoriteTeamId = useFavoriteTeamId();
  const user = useCurrentUser();
  if (!user) return <Redirect href="/sign-in" />;

  return (
    <FormScreen header={<StackHeader title={t("account.profile")} />}>
      <GradientCard teamId={favoriteTeamId} style={styles.card}>
        <TeamBadge teamId={favoriteTeamId} size={72} />
        <AppText variant="bodyBold" align="center" style={styles.email}>
          {user.email}
        </AppText>
        <AppText variant="secondary" color="textOnGradient">
          {t("account.joined", { date: formatNumericDate(user.created_at, language) })}
        </AppText>
      </GradientCard>
      <DisplayNameForm initialName={user.display_name} successMessage={t("account.name.saved")} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", marginBottom: spacing.sm, paddingVertical: spacing.xl },
  email: { marginTop: spacing.md },
});
