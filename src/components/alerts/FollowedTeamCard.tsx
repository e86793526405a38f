import { AltArrowRightIcon } from "@solar-icons/react-native/linear/alt-arrow-right";
import { HeartIcon } from "@solar-icons/react-native/linear/heart";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconCircle } from "@/components/ui/IconCircle";
import { Row } from "@/components/ui/Row";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { sizes, spacing } from "@/constants/theme";
import { useFavoriteTeamId } from "@/hooks/useFavoriteTeam";
import { useTeamName } from "@/hooks/useTeamName";

export function FollowedTeamCard() {
  const { t } = useTranslation();
  const teamId = useFavoriteTeamId();
  const getTeamName = useTeamName();
  return (
    <Card style={styles.card} onPress={() => router.push("/account/favorite-team")}>
      {teamId ? <TeamBadge teamId={teamId} size={36} /> : <IconCircle icon={HeartIcon} />}
      <View style={styles.text}>
        <AppText variant="caption" color="textSecondary">
          {t("alerts.team.title")}
        </AppText>
        <AppText variant="bodyBold">{teamId ? getTeamName(teamId) : t("alerts.team.none")}</AppText>
      </View>
      <Row gap={spacing.xs}>
        {teamId !== null && (
          <AppText variant="secondary" color="textSecondary">
            {t("alerts.team.change")}
          </AppText>
        )}
        <Icon icon={AltArrowRightIcon} color="textSecondary" size={sizes.iconSmall} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
