import type { ViewStyle } from "react-native";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import { type AnimatedStyle, clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { MOTION } from "@/constants/theme";
import type { LayoutSize } from "@/hooks/use-layout-size";
import { animateTo } from "@/lib/motion";

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DRAG_DISTANCE = 120;

type PhotoZoom = { gesture: ComposedGesture; transformStyle: AnimatedStyle<ViewStyle> };

/** Limits `offset` on one axis, so that the photo covers the viewport, or is centred if it is shorter. */
function clampOffset(offset: number, photoLength: number, viewportLength: number): number {
  "worklet";
  const maxOffset = Math.max(0, (photoLength - viewportLength) / 2);
  return clamp(offset, -maxOffset, maxOffset);
}

/** A pinch or a double tap zooms. A drag moves a zoomed photo, and otherwise calls `onDismiss`. */
export function usePhotoZoom(viewport: LayoutSize, aspectRatio: number, onDismiss: () => void): PhotoZoom {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  const animateToScale = (targetScale: number): void => {
    "worklet";
    const photoWidth = Math.min(viewport.width, viewport.height * aspectRatio) * targetScale;
    scale.set(animateTo(targetScale, MOTION.enterMs));
    offsetX.set(animateTo(clampOffset(offsetX.get(), photoWidth, viewport.width), MOTION.enterMs));
    offsetY.set(animateTo(clampOffset(offsetY.get(), photoWidth / aspectRatio, viewport.height), MOTION.enterMs));
  };

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => animateToScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
  const pinchGesture = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => animateToScale(scale.get()));
  const dragGesture = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationY }) => {
      if (scale.get() === 1 && Math.abs(translationY) > DISMISS_DRAG_DISTANCE) {
        scheduleOnRN(onDismiss);
      } else {
        animateToScale(scale.get());
      }
    });

  return { gesture: Gesture.Race(doubleTapGesture, Gesture.Simultaneous(pinchGesture, dragGesture)), transformStyle };
}
