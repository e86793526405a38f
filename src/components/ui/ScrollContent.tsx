import type { Ref } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet } from "react-native";
import { spacing } from "@/constants/theme";
import { PullToRefresh } from "./PullToRefresh";
import { useBottomContentInset } from "./Screen";

type Props = ScrollViewProps & { ref?: Ref<ScrollView>; onRefresh?: () => Promise<unknown> };

/** The scrolling body of a screen or tab: screen margins, card spacing and pull to refresh. */
export function ScrollContent({ onRefresh, contentContainerStyle, ...props }: Props) {
  const paddingBottom = spacing.xl + useBottomContentInset();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={[contentStyles.container, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

export const contentStyles = StyleSheet.create({
  container: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
  },
});
