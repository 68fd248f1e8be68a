import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { type ColorToken, MIN_TOUCH_SIZE } from "@/constants/theme";

import { AppText } from "./app-text";
import { Touchable } from "./touchable";

export type TextLinkProps = { label: string; onPress(): void; color?: ColorToken };

/** A caption-sized action with a full-sized touch target. */
export function TextLink({ label, onPress, color = "textBrand" }: TextLinkProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <AppText variant="caption" weight="semiBold" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: "center" },
});
