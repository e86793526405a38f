import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { IDENTITY_TRANSFORM, panTransform, zoomTransform } from "@/utils/photoZoom";
import { type DisplayPhoto, PhotoImage } from "./PhotoImage";

const DOUBLE_TAP_SCALE = 2.5;
const DRAG_SLOP: [number, number] = [-16, 16];
const DISMISS_DRAG_DISTANCE = 120;

type Props = {
  photo: DisplayPhoto;
  label: string;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onDismiss: () => void;
};

/** A pinch or double tap zooms. A drag pans a zoomed photo; a vertical one dismisses any other. */
export function ZoomablePhoto({ photo, label, isZoomed, onZoomChange, onDismiss }: Props) {
  const frame = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX: x, focalY: y }) => {
      transform.set(zoomTransform(transform.get(), scaleChange, { x, y }, frame.get()));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const zoomed = zoomTransform(IDENTITY_TRANSFORM, DOUBLE_TAP_SCALE, { x, y }, frame.get());
      transform.set(withTiming(isZoomed ? IDENTITY_TRANSFORM : zoomed));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX: x, changeY: y }) => {
      transform.set(panTransform(transform.get(), { x, y }, frame.get()));
    });

  const dismissDrag = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetY(DRAG_SLOP)
    .failOffsetX(DRAG_SLOP)
    .onUpdate(({ translationY }) => transform.set({ ...IDENTITY_TRANSFORM, y: translationY }))
    .onEnd(({ translationY }) => {
      if (Math.abs(translationY) > DISMISS_DRAG_DISTANCE) scheduleOnRN(onDismiss);
      else transform.set(withTiming(IDENTITY_TRANSFORM));
    });

  const transformStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector
      gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), dismissDrag, doubleTap)}
    >
      <Animated.View
        accessible
        role="img"
        aria-label={label}
        onLayout={({ nativeEvent }) => frame.set(nativeEvent.layout)}
        style={styles.frame}
      >
        <Animated.View style={[styles.fill, transformStyle]}>
          <PhotoImage photo={photo} size="full" contentFit="contain" style={styles.fill} />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  fill: { flex: 1 },
});
