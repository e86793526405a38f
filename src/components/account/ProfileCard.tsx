import { AltArrowRightIcon } from "@solar-icons/react-native/linear/alt-arrow-right";
import { CloudCheckIcon } from "@solar-icons/react-native/linear/cloud-check";
import { CloudUploadIcon } from "@solar-icons/react-native/linear/cloud-upload";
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
import { useDiaryEntries, useUnsyncedEntryCount } from "@/hooks/useDiary";
import { useFavoriteTeamId } from "@/hooks/useFavoriteTeam";
import type { UserProfile } from "@/types/account";

export function ProfileCard({ user }: { user: UserProfile }) {
  const { t } = useTranslation();
  const favoriteTeamId = useFavoriteTeamId();
  const entryCount = useDiaryEntries().length;
  return (
    <GradientCard
      teamId={favoriteTeamId}
      accessibilityHint={t("account.name.editHint")}
      onPress={() => router.push("/account/profile")}
    >
      <Row gap={spacing.md}>
        <TeamBadge teamId={favoriteTeamId} size={56} />
        <View style={styles.text}>
          <Row>
            <AppText variant="heading" numberOfLines={2} style={styles.shrinkable}>
              {user.display_name}
            </AppText>
            {user.is_pro && <Tag tone="solid" label={t("common.proTag")} />}
          </Row>
          {entryCount > 0 ? (
            <BackupStatus entryCount={entryCount} />
          ) : (
            <AppText variant="secondary" color="textOnGradient" numberOfLines={1}>
              {user.email}
            </AppText>
          )}
        </View>
        <Icon icon={AltArrowRightIcon} color="textOnGradient" size={sizes.iconSmall} />
      </Row>
    </GradientCard>
  );
}

function BackupStatus({ entryCount }: { entryCount: number }) {
  const { t } = useTranslation();
  const unsyncedCount = useUnsyncedEntryCount();
  const isBackedUp = unsyncedCount === 0;
  return (
    <Row gap={spacing.xs}>
      <Icon
        icon={isBackedUp ? CloudCheckIcon : CloudUploadIcon}
        color="textOnGradient"
        size={sizes.iconSmall}
      />
      <AppText variant="secondary" color="textOnGradient" style={styles.shrinkable}>
        {isBackedUp
          ? t("account.backup.complete", { count: entryCount })
          : t("account.backup.incomplete", { count: unsyncedCount })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: spacing.xxs },
  shrinkable: { flexShrink: 1 },
});
