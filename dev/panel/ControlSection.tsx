import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Chip } from "@/components/ui/Chip";
import { spacing } from "@/constants/theme";

type Control = { label: string; run: () => unknown; selected?: boolean };

type Props = { title: string; controls: Control[]; children?: ReactNode };

/** A group of dev panel buttons, with the result of the last one pressed. */
export function ControlSection({ title, controls, children }: Props) {
  const [result, setResult] = useState<string | null>(null);

  async function runControl({ label, run }: Control) {
    setResult(`${label}…`);
    try {
      await run();
      setResult(`${label}: done`);
    } catch (error) {
      setResult(`${label}: ${String(error)}`);
    }
  }

  return (
    <View>
      <AppText variant="bodyBold">{title}</AppText>
      <View style={styles.controls}>
        {controls.map((control) => (
          <Chip
            key={control.label}
            label={control.label}
            selected={control.selected}
            onPress={() => runControl(control)}
          />
        ))}
      </View>
      {children}
      {result !== null && (
        <AppText variant="caption" color="textSecondary">
          {result}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
