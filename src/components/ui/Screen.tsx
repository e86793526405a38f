import { createContext, use } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors } from "@/constants/theme";

const BottomContentInsetContext = createContext(0);

type Props = ViewProps & {
  /** The vertical safe areas to pad. A tab's root passes `["top"]`: the tab bar pads the bottom. */
  edges?: readonly ("top" | "bottom")[];
  /** Lets the content scroll through the bottom safe area, which then pads the content's end. */
  edgeToEdge?: boolean;
};

export function Screen({ edges = ["top", "bottom"], edgeToEdge = false, style, ...props }: Props) {
  const insets = useSafeAreaInsets();
  const bottomInset = edges.includes("bottom") ? insets.bottom : 0;
  const safeAreaPadding = {
    paddingTop: edges.includes("top") ? insets.top : 0,
    paddingBottom: edgeToEdge ? 0 : bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <BottomContentInsetContext value={edgeToEdge ? bottomInset : 0}>
      <View style={[styles.screen, safeAreaPadding, style]} {...props} />
    </BottomContentInsetContext>
  );
}

/** Returns the extra bottom padding of a scrolling list: zero unless its `Screen` is `edgeToEdge`. */
export function useBottomContentInset(): number {
  return use(BottomContentInsetContext);
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
