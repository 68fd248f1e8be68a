import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { type ScrollViewProps, StyleSheet, View, type ViewProps } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

/** Leaves room above the keyboard for a field's error and the button under it. */
const KEYBOARD_OFFSET = 140;

type ScreenProps = {
  /** The edges that are padded by the safe area. A tab screen omits the bottom, and full-bleed art the top. */
  edges?: ("top" | "bottom")[];
  /** Drawn behind the content and under the system bars. */
  background?: ReactNode;
  statusBarStyle?: "light" | "dark";
  children: ReactNode;
};

/** The frame of every screen: background, safe areas and status bar. */
export function Screen({ edges = ["top", "bottom"], background, statusBarStyle, children }: ScreenProps): ReactElement {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const paddingTop = edges.includes("top") ? insets.top : 0;
  const paddingBottom = edges.includes("bottom") ? insets.bottom : 0;
  return (
    <View style={[styles.screen, { backgroundColor: colors.screenBackground, paddingTop, paddingBottom }]}>
      {isFocused && <StatusBar style={statusBarStyle ?? (isDark ? "light" : "dark")} />}
      {background && <View style={[StyleSheet.absoluteFill, styles.background]}>{background}</View>}
      {children}
    </View>
  );
}

/** The scrolling body of a screen. It keeps a focused field above the keyboard. */
export function ScreenContent({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

/** Actions that stay under the scrolling body. */
export function ScreenFooter({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.footer, style]} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  background: { pointerEvents: "none" },
  content: { flexGrow: 1, gap: 12, padding: SCREEN_MARGIN },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 12 },
});
