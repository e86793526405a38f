import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Skeleton, SkeletonBlock, SkeletonChips } from "@/components/ui/Skeleton";
import { spacing } from "@/constants/theme";
import { WEEKDAYS } from "@/utils/calendar";

const WEEK_COUNT = 5;

export function ScheduleSkeleton() {
  return (
    <Skeleton>
      <SkeletonChips />
      <Card style={styles.calendar}>
        <SkeletonBlock width={120} height={20} style={styles.title} />
        {Array.from({ length: WEEK_COUNT }, (_, index) => (
          <Row key={index} gap={0} justify="space-between">
            {WEEKDAYS.map((weekday) => (
              <SkeletonBlock key={weekday} width={28} height={54} />
            ))}
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: spacing.xl },
  title: { alignSelf: "center" },
});
