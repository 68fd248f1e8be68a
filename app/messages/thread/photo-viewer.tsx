import { Image } from "expo-image";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/icon-button";
import { PALETTE, SCREEN_MARGIN } from "@/constants/theme";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { DarkThemeContext } from "@/hooks/use-theme";
import type { MediaSource } from "@/lib/api/api-client";

import { usePhotoZoom } from "./use-photo-zoom";

type PhotoViewerProps = { source: MediaSource; aspectRatio: number; onClose(): void };

export function PhotoViewer({ source, aspectRatio, onClose }: PhotoViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [viewport = { width: 0, height: 0 }, handleLayout] = useLayoutSize();
  const { gesture, transformStyle } = usePhotoZoom(viewport, aspectRatio, onClose);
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
        {/* The gesture target is not transformed, so its coordinates do not change with the zoom. */}
        <GestureDetector gesture={gesture}>
          <View collapsable={false} onLayout={handleLayout} style={styles.gestureTarget}>
            <Animated.View style={[styles.photo, transformStyle]}>
              <Image
                source={source}
                accessibilityLabel="Your photo, full screen"
                contentFit="contain"
                style={styles.photo}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <DarkThemeContext value={true}>
          <IconButton
            icon="close"
            label="Close"
            variant="raised"
            onPress={onClose}
            style={[styles.closeButton, { top: insets.top + 8 }]}
          />
        </DarkThemeContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: "hidden", backgroundColor: PALETTE.black },
  gestureTarget: { flex: 1 },
  photo: { flex: 1, pointerEvents: "none" },
  closeButton: { position: "absolute", right: SCREEN_MARGIN },
});
