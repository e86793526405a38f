import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";
import { spacing } from "@/constants/theme";

type Props = ViewProps & {
  gap?: number;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
};

export function Row({ gap = spacing.sm, align = "center", justify, style, ...props }: Props) {
  return (
    <View
      style={[styles.row, { gap, alignItems: align, justifyContent: justify }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
});
