import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { Modal, StyleSheet } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { IconButton } from "@/components/icon-button";
import { MOTION, PALETTE, SCREEN_MARGIN } from "@/constants/theme";
import { ForceDarkContext } from "@/hooks/use-theme";
import type { MediaSource } from "@/lib/api/api-client";
import { animateTo } from "@/lib/motion";

const MAX_SCALE = 4;
const DISMISS_DRAG_DISTANCE = 120;

/** A full-screen photo. Pinching zooms it; dragging moves it while zoomed, and closes it otherwise. */
export function PhotoViewer({ source, onClose }: { source: MediaSource; onClose(): void }): ReactElement {
  const insets = useSafeAreaInsets();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));
  const pinchGesture = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(Math.min(MAX_SCALE, Math.max(1, scale.get() * scaleChange)));
  });
  const dragGesture = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onFinalize(({ translationY }) => {
      if (scale.get() > 1) {
        return;
      }
      offsetX.set(animateTo(0, MOTION.enterMs));
      offsetY.set(animateTo(0, MOTION.enterMs));
      if (Math.abs(translationY) > DISMISS_DRAG_DISTANCE) {
        scheduleOnRN(onClose);
      }
    });

  return (
    <Modal
      aria-label="Photo"
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.backdrop}>
        <GestureDetector gesture={Gesture.Simultaneous(pinchGesture, dragGesture)}>
          <Animated.View style={[styles.photo, transformStyle]}>
            <Image
              source={source}
              accessibilityLabel="Your photo, full screen"
              contentFit="contain"
              style={styles.photo}
            />
          </Animated.View>
        </GestureDetector>
        <ForceDarkContext value={true}>
          <IconButton
            icon="close"
            label="Close"
            variant="raised"
            onPress={onClose}
            style={[styles.closeButton, { top: insets.top + 8 }]}
          />
        </ForceDarkContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: "hidden", backgroundColor: PALETTE.black },
  photo: { flex: 1 },
  closeButton: { position: "absolute", right: SCREEN_MARGIN },
});
