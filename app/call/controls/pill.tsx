import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, TextSpan } from "@/components/app-text";
import { Touchable } from "@/components/touchable";
import { RADII, type Tone, TONES } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { applyOpacity } from "@/lib/colors";

type PillProps = {
  tone: Tone;
  label: string;
  symbol: ReactElement;
  /** Makes the whole pill a button. */
  action?: { label: string; onPress(): void };
  children?: ReactNode;
};

export function Pill({ tone, label, symbol, action, children }: PillProps): ReactElement {
  const baseColor = useTheme().colors[TONES[tone].base];
  const style = [
    styles.pill,
    { backgroundColor: applyOpacity(baseColor, 0.11), borderColor: applyOpacity(baseColor, 0.4) },
  ];
  const content = (
    <>
      {symbol}
      <AppText variant="rowLabel" isScaleLimited style={styles.label}>
        {label}
        {action && <TextSpan color="textBrand"> · {action.label}</TextSpan>}
      </AppText>
      {children}
    </>
  );
  return action ? (
    <Touchable onPress={action.onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
    borderRadius: RADII.round,
    borderWidth: 1,
    paddingHorizontal: 14,
  },
  label: { flexShrink: 1 },
});
