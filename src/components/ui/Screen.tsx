import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors } from "@/constants/theme";

type Props = ViewProps & {
  /** The vertical safe areas to pad. A tab's root passes `["top"]`: the tab bar pads the bottom. */
  edges?: readonly ("top" | "bottom")[];
};

export function Screen({ edges = ["top", "bottom"], style, ...props }: Props) {
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: edges.includes("top") ? insets.top : 0,
    paddingBottom: edges.includes("bottom") ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return <View style={[styles.screen, safeAreaPadding, style]} {...props} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
