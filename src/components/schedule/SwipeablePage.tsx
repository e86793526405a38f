import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const ACTIVATION_DISTANCE = 12;
const PAGE_CHANGE_DISTANCE = 48;
/** The share of a drag that the page follows when there is no page in that direction. */
const OVERSCROLL_RATIO = 0.2;
const SLIDE_TIMING = { duration: 200 };

type Props = { onPrevious?: () => void; onNext?: () => void; children: ReactNode };

/** Follows a horizontal drag, then slides the adjacent page in. Its height is that of `children`. */
export function SwipeablePage({ onPrevious, onNext, children }: Props) {
  const { width } = useWindowDimensions();
  const translateX = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));
  const getPageHandler = (distance: number) => (distance > 0 ? onPrevious : onNext);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      translateX.set(getPageHandler(translationX) ? translationX : translationX * OVERSCROLL_RATIO);
    })
    .onEnd(({ translationX }, isSuccessful) => {
      const changePage = getPageHandler(translationX);
      if (isSuccessful && changePage && Math.abs(translationX) > PAGE_CHANGE_DISTANCE) {
        changePage();
        translateX.set(translationX - Math.sign(translationX) * width);
      }
      translateX.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View style={slideStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
