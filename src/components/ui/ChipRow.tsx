import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "@/constants/theme";

type Props = {
  children: ReactNode;
  /** Set inside a parent with the screen margin, so that the chips scroll to the screen's edges. */
  bleed?: boolean;
};

export function ChipRow({ children, bleed = false }: Props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, bleed && styles.bleed]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  bleed: { marginHorizontal: -spacing.lg },
  content: { alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.lg },
});
