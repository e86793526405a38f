import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Chip } from "@/components/ui/Chip";
import { Row } from "@/components/ui/Row";
import { FieldError } from "@/components/ui/TextField";
import { spacing } from "@/constants/theme";

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValues: readonly (Value | null | undefined)[];
  error?: string;
  onPress: (value: Value) => void;
};

export function ChipField<Value extends string>({
  label,
  options,
  selectedValues,
  error,
  onPress,
}: Props<Value>) {
  return (
    <View role="group" aria-label={label} style={styles.field}>
      <AppText variant="secondaryBold" color="textSecondary">
        {label}
      </AppText>
      <FieldError message={error} />
      <Row style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            selected={selectedValues.includes(option.value)}
            onPress={() => onPress(option.value)}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  chips: { flexWrap: "wrap", rowGap: 0 },
});
