import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

export const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Ignores touches for `DOUBLE_TAP_INTERVAL_MS` after it mounts. It wraps a control that appears
 * at the position of one that was just tapped, and would otherwise receive the second tap.
 */
export function DoubleTapGuard({ style, children }: Pick<ViewProps, "style" | "children">): ReactElement {
  const [isGuarding, setIsGuarding] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsGuarding(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <View collapsable={false} style={[style, isGuarding && styles.guarding]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  guarding: { pointerEvents: "none" },
});
