import { StyleSheet, View, type ViewProps } from "react-native";
import { radii } from "@/constants/theme";

type Props = ViewProps & { size: number; backgroundColor?: string };

/** A disc that centers its children. */
export function Circle({ size, backgroundColor, style, ...props }: Props) {
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    overflow: "hidden",
  },
});
