import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { FadeIn } from "@/components/fade-in";
import { IconButton } from "@/components/icon-button";
import { SCREEN_MARGIN } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

export function ScrollToEndButton({ onPress }: { onPress(): void }): ReactElement {
  const { colors } = useTheme();
  return (
    <FadeIn riseDistance={8} style={styles.container}>
      <IconButton
        icon="keyboard-arrow-down"
        label="Go to the latest message"
        variant="raised"
        tone="brand"
        onPress={onPress}
        style={[styles.button, { borderColor: colors.borderDefault }]}
      />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", right: SCREEN_MARGIN, bottom: 12 },
  button: { borderWidth: 1 },
});
