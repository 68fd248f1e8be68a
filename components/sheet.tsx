import { useIsFocused } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

import { MOTION, PALETTE, RADII } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { animateTo } from "@/lib/motion";

import { AppText } from "./app-text";
import { FadeIn } from "./fade-in";
import { IconButton } from "./icon-button";
import { ScrollFade } from "./scroll-fade";

const PADDING = 20;
const ENTRANCE_DISTANCE = 120;
const DISMISS_DRAG_DISTANCE = 80;

type SheetProps = {
  title: string;
  onClose(): void;
  /** Actions that stay under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A modal bottom sheet. It is open while it is mounted. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // A modal would cover a screen that opens over its own, such as an incoming call.
  const isScreenFocused = useIsFocused();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(animateTo(0, MOTION.enterMs));
      if (translationY > DISMISS_DRAG_DISTANCE) {
        scheduleOnRN(onClose);
      }
    });
  const surface = {
    backgroundColor: colors.screenBackground,
    borderColor: colors.borderDefault,
    paddingBottom: insets.bottom,
  };

  return (
    <Modal
      visible={isScreenFocused}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's root view, so gestures need a root of their own. */}
      <GestureHandlerRootView>
        <FadeIn riseDistance={0} style={StyleSheet.absoluteFill}>
          <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        </FadeIn>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + 12 }]}
        >
          <FadeIn riseDistance={ENTRANCE_DISTANCE} style={styles.shrinkable}>
            <Animated.View onAccessibilityEscape={onClose} style={[styles.sheet, surface, dragStyle]}>
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false} style={styles.header}>
                  <View style={[styles.handle, { backgroundColor: colors.borderDefault }]} />
                  <AppText role="heading" variant="title" style={styles.title}>
                    {title}
                  </AppText>
                </View>
              </GestureDetector>
              <IconButton icon="close" label="Close" tone="neutral" onPress={onClose} style={styles.closeButton} />
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                style={styles.scrollView}
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
              <ScrollFade />
              {footer && <View style={styles.footer}>{footer}</View>}
            </Animated.View>
          </FadeIn>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: PALETTE.backdrop },
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  shrinkable: { flexShrink: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, borderTopWidth: 1 },
  header: { paddingHorizontal: PADDING, paddingTop: 8, paddingBottom: 12, gap: 14 },
  handle: { alignSelf: "center", width: 36, height: 4, borderRadius: 2 },
  title: { marginRight: 36 },
  closeButton: { position: "absolute", top: 17, right: 10 },
  // A ScrollView grows by default, and Yoga would then stretch the sheet to the full height.
  scrollView: { flexGrow: 0 },
  content: { gap: 12, paddingHorizontal: PADDING, paddingBottom: 16 },
  footer: { gap: 4, paddingHorizontal: PADDING, paddingBottom: 12 },
});
