import { type ReactNode, useEffect, useMemo } from "react";
import { PanResponder, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, spacing } from "@/constants/theme";
import { AppText } from "./AppText";
import { Overlay } from "./Overlay";

const DISMISS_DRAG_DISTANCE = 64;
const SLIDE_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

type Props = {
  visible: boolean;
  onClose: () => void;
  title?: string;
  /** False for rows that bring their own horizontal padding. */
  padded?: boolean;
  /** False when `children` contains its own scrolling list. */
  scrollable?: boolean;
  children: ReactNode;
};

/** A bottom sheet. Dragging its handle down closes it. */
export function Sheet({ visible, ...props }: Props) {
  if (!visible) return null;
  return (
    <Overlay position="flex-end" onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({
  onClose,
  title,
  padded = true,
  scrollable = true,
  children,
}: Omit<Props, "visible">) {
  const insets = useSafeAreaInsets();
  const translateY = useSharedValue(useWindowDimensions().height / 2);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.get() }] }));

  useEffect(() => translateY.set(withTiming(0, SLIDE_TIMING)), [translateY]);

  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => translateY.set(Math.max(dy, 0)),
        onPanResponderRelease: (_event, { dy }) => {
          translateY.set(withTiming(0, SLIDE_TIMING));
          if (dy > DISMISS_DRAG_DISTANCE) onClose();
        },
      }),
    [translateY, onClose],
  );

  const marginTop = insets.top + spacing.xxl;
  const paddingBottom = insets.bottom + spacing.lg;
  const contentStyle = [styles.content, padded && styles.padded, { paddingBottom }];
  return (
    <Animated.View style={[styles.panel, { marginTop }, slideStyle]}>
      <View style={styles.header} {...dragResponder.panHandlers}>
        <View style={styles.handle} />
        {title !== undefined && (
          <AppText role="heading" variant="heading" align="center" numberOfLines={2}>
            {title}
          </AppText>
        )}
      </View>
      {scrollable ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[contentStyle, styles.shrink]}>{children}</View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 480,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  header: { alignItems: "center", gap: spacing.md, padding: spacing.md },
  handle: { width: 36, height: 4, borderRadius: radii.pill, backgroundColor: colors.neutral },
  content: { gap: spacing.md, paddingTop: spacing.xs },
  padded: { paddingHorizontal: spacing.lg },
  shrink: { flexShrink: 1 },
});
