import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { LastUpdatedStrip } from "@/components/ui/LastUpdatedStrip";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { QueryState } from "@/components/ui/QueryState";
import { Row } from "@/components/ui/Row";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { radii, spacing } from "@/constants/theme";
import { useAchievements } from "@/hooks/useCheckIns";
import type { Achievement } from "@/types/checkIns";
import { ACHIEVEMENT_ICONS } from "./achievementIcons";
import { AchievementSheet } from "./AchievementSheet";
import { AchievementTile } from "./AchievementTile";

export function AchievementGrid() {
  const query = useAchievements();
  return (
    <ScrollContent onRefresh={query.refetch}>
      <LastUpdatedStrip updatedAt={query.dataUpdatedAt} isStale={query.isError} />
      <QueryState query={query} skeleton={<GridSkeleton />}>
        {(achievements) => <GridContent achievements={achievements} />}
      </QueryState>
    </ScrollContent>
  );
}

function GridContent({ achievements }: { achievements: Achievement[] }) {
  const { t } = useTranslation();
  const [selected, setSelected] = useState<Achievement | null>(null);
  const unlocked = achievements.filter((achievement) => achievement.unlocked_at !== null);
  const locked = achievements.filter((achievement) => achievement.unlocked_at === null);

  return (
    <>
      <Card style={styles.summary}>
        <Row justify="space-between">
          <AppText variant="bodyBold">{t("achievements.unlocked")}</AppText>
          <AppText variant="numeralSmall" color="textMuted">
            <AppText variant="numeralMedium" color="accent">
              {unlocked.length}
            </AppText>
            {` / ${achievements.length}`}
          </AppText>
        </Row>
        <ProgressBar
          label={t("achievements.unlocked")}
          progress={unlocked.length / achievements.length}
        />
        {unlocked.length === 0 && (
          <AppText variant="secondary" color="textSecondary">
            {t("achievements.emptyHint")}
          </AppText>
        )}
      </Card>
      <View style={styles.grid}>
        {[...unlocked, ...locked].map((achievement) => (
          <View key={achievement.code} style={styles.cell}>
            <AchievementTile achievement={achievement} onPress={() => setSelected(achievement)} />
          </View>
        ))}
      </View>
      {selected && <AchievementSheet achievement={selected} onClose={() => setSelected(null)} />}
    </>
  );
}

function GridSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={76} radius={radii.card} />
      <View style={styles.grid}>
        {Object.keys(ACHIEVEMENT_ICONS).map((code) => (
          <View key={code} style={styles.cell}>
            <SkeletonBlock width={80} height={80} radius={radii.pill} />
            <SkeletonBlock width={64} height={16} />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.lg, paddingTop: spacing.sm },
  cell: { width: "33.3%", alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.xxs },
});
