import { AltArrowRightIcon } from "@solar-icons/react-native/linear/alt-arrow-right";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { GradientCard } from "@/components/ui/GradientCard";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { Tag } from "@/components/ui/Tag";
import { TeamBadge } from "@/components/ui/TeamBadge";
import { sizes, spacing } from "@/constants/theme";
import { useFavoriteTeamId } from "@/hooks/useFavoriteTeam";
import type { UserProfile } from "@/types/account";

export function ProfileCard({ user }: { user: UserProfile }) {
  const { t } = useTranslation();
  const favoriteTeamId = useFavoriteTeamId();
  return (
    <GradientCard
      teamId={favoriteTeamId}
      accessibilityHint={t("account.name.editHint")}
      onPress={() => router.push("/account/name")}
    >
      <Row gap={spacing.md}>
        <TeamBadge teamId={favoriteTeamId} size={56} />
        <View style={styles.text}>
          <Row>
            <AppText variant="heading" numberOfLines={2} style={styles.name}>
              {user.display_name}
            </AppText>
            {user.is_pro && <Tag tone="solid" label={t("account.pro")} />}
          </Row>
          <AppText variant="secondary" color="textOnGradient" numberOfLines={1}>
            {user.email}
          </AppText>
        </View>
        <Icon icon={AltArrowRightIcon} color="textOnGradient" size={sizes.iconSmall} />
      </Row>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.xxs },
  name: { flexShrink: 1 },
});
