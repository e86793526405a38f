import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const DURATION_MS = 220;

type Props = { isCollapsed: boolean; children: ReactNode };

/** Slides `children` up and out of the layout while `isCollapsed`. They stay mounted. */
export function Collapsible({ isCollapsed, children }: Props) {
  const [contentHeight, setContentHeight] = useState(0);
  const progress = useSharedValue(isCollapsed ? 1 : 0);
  const slideStyle = useAnimatedStyle(() => ({
    marginTop: -contentHeight * progress.get(),
    opacity: 1 - progress.get(),
  }));

  useEffect(() => {
    progress.set(withTiming(isCollapsed ? 1 : 0, { duration: DURATION_MS }));
  }, [isCollapsed, progress]);

  return (
    <View aria-hidden={isCollapsed} style={styles.clip}>
      <Animated.View
        onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
        style={slideStyle}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: "hidden" },
});
