import { StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { radii, sizes, spacing } from "@/constants/theme";
import { WEEKDAYS } from "@/utils/calendar";

const FILTER_COUNT = 3;
const WEEK_COUNT = 5;

export function ScheduleSkeleton() {
  return (
    <Skeleton>
      <Row style={styles.filters}>
        {Array.from({ length: FILTER_COUNT }, (_, index) => (
          <SkeletonBlock key={index} width={88} height={sizes.control} radius={radii.pill} />
        ))}
      </Row>
      <Card style={styles.calendar}>
        <SkeletonBlock width={120} height={20} style={styles.title} />
        {Array.from({ length: WEEK_COUNT }, (_, index) => (
          <Row key={index} gap={0} justify="space-between">
            {WEEKDAYS.map((weekday) => (
              <SkeletonBlock key={weekday} width={28} height={44} />
            ))}
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  filters: { height: sizes.touchTarget },
  calendar: { gap: spacing.xl },
  title: { alignSelf: "center" },
});
