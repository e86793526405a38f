import { StyleSheet, View } from "react-native";
import { Row } from "@/components/ui/Row";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { radii, spacing } from "@/constants/theme";

const BUBBLE_WIDTHS = ["62%", "78%", "45%", "70%", "55%"] as const;

export function TimelineSkeleton() {
  return (
    <Skeleton style={styles.container}>
      {BUBBLE_WIDTHS.map((width) => (
        <Row key={width} align="flex-start">
          <SkeletonBlock width={32} height={32} radius={radii.pill} />
          <View style={styles.body}>
            <SkeletonBlock width={88} height={12} />
            <SkeletonBlock width={width} height={38} radius={radii.card} />
          </View>
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", padding: spacing.lg },
  body: { flex: 1, gap: spacing.sm },
});
