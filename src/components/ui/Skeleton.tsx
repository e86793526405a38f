import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { colors, radii, sizes, spacing } from "@/constants/theme";
import { ListGroup } from "./ListGroup";
import { Row } from "./Row";

const PULSE_DURATION_MS = 800;

type StyleProps = { style?: StyleProp<ViewStyle> };

/** Pulses its `SkeletonBlock` children, and reads as one "Loading" element. */
export function Skeleton({ children, style }: StyleProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.skeleton, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

type BlockProps = StyleProps & { width?: DimensionValue; height?: number; radius?: number };

export function SkeletonBlock({ width, height = 14, radius = radii.small, style }: BlockProps) {
  return <View style={[styles.block, { width, height, borderRadius: radius }, style]} />;
}

/** The placeholder for a `ChipRow`. */
export function SkeletonChips({ count = 3 }: { count?: number }) {
  return (
    <Row style={styles.chips}>
      {Array.from({ length: count }, (_, index) => (
        <SkeletonBlock key={index} width={80} height={sizes.control} radius={radii.pill} />
      ))}
    </Row>
  );
}

/** The skeleton of a list whose rows have a badge and two lines of text. */
export function SkeletonRows({ count = 5, style }: StyleProps & { count?: number }) {
  return (
    <Skeleton style={style}>
      <ListGroup>
        {Array.from({ length: count }, (_, index) => (
          <Row key={index} gap={spacing.md} style={styles.row}>
            <SkeletonBlock width={36} height={36} radius={radii.pill} />
            <View style={styles.lines}>
              <SkeletonBlock width="65%" />
              <SkeletonBlock width="40%" height={10} />
            </View>
          </Row>
        ))}
      </ListGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  block: { backgroundColor: colors.surfaceRaised },
  chips: { height: sizes.touchTarget },
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
