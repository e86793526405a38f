import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { radii, spacing } from "@/constants/theme";
import { SIDES } from "@/utils/gameState";

/** The shape of Today and of Game Detail: a scoreboard above cards with a line for each team. */
export function GamesSkeleton({ hasScoreboard = true }: { hasScoreboard?: boolean }) {
  return (
    <Skeleton>
      {hasScoreboard && (
        <Card style={styles.scoreboard}>
          <TeamColumnSkeleton />
          <SkeletonBlock width={104} height={48} />
          <TeamColumnSkeleton />
        </Card>
      )}
      <SkeletonBlock width={96} height={20} style={styles.title} />
      <TeamLinesSkeleton />
      <TeamLinesSkeleton />
    </Skeleton>
  );
}

function TeamColumnSkeleton() {
  return (
    <View style={styles.teamColumn}>
      <SkeletonBlock width={46} height={46} radius={radii.pill} />
      <SkeletonBlock width={56} />
    </View>
  );
}

function TeamLinesSkeleton() {
  return (
    <Card style={styles.teamLines}>
      {SIDES.map((side) => (
        <Row key={side}>
          <SkeletonBlock width={28} height={28} radius={radii.pill} />
          <SkeletonBlock width="35%" />
          <SkeletonBlock width="20%" style={styles.trailing} />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  scoreboard: {
    height: 180,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  teamColumn: { alignItems: "center", gap: spacing.sm },
  title: { marginTop: spacing.sm },
  teamLines: { gap: spacing.xs },
  trailing: { marginLeft: "auto" },
});
