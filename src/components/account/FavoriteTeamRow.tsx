import { HeartIcon } from "@solar-icons/react-native/linear/heart";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/ListRow";
import { useFavoriteTeamId } from "@/hooks/useFavoriteTeam";
import { useTeamName } from "@/hooks/useTeamName";

export function FavoriteTeamRow() {
  const { t } = useTranslation();
  const teamId = useFavoriteTeamId();
  const getTeamName = useTeamName();
  return (
    <ListRow
      icon={HeartIcon}
      title={t("account.favoriteTeam.title")}
      value={teamId ? getTeamName(teamId) : t("account.favoriteTeam.none")}
      onPress={() => router.push("/account/favorite-team")}
    />
  );
}
