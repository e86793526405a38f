import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Row } from "@/components/ui/Row";
import { spacing } from "@/constants/theme";

type Props = {
  /** Null masks the number, for the locked preview. */
  value: number | null;
  unit: "km/h" | "rpm";
};

export function MeasuredValue({ value, unit }: Props) {
  return (
    <Row gap={spacing.xxs} align="baseline" justify="flex-end" style={styles.value}>
      <AppText variant="numeralSmall">{value === null ? "???" : Math.round(value)}</AppText>
      <AppText compact variant="caption" color="textSecondary">
        {unit}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 58 },
});
