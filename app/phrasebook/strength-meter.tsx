import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { type Tone, TONES } from "@/constants/theme";
import { useTheme, useTint } from "@/hooks/use-theme";
import type { Phrase } from "@/shared/api/phrases";

const BAR_HEIGHTS = [7, 10, 14];

const APPEARANCE_BY_STRENGTH: Record<Phrase["strength"], { label: string; tone: Tone; barCount: number }> = {
  new: { label: "New", tone: "warning", barCount: 1 },
  growing: { label: "Growing", tone: "brand", barCount: 2 },
  strong: { label: "Strong", tone: "success", barCount: 3 },
};

export function StrengthMeter({ strength }: Pick<Phrase, "strength">): ReactElement {
  const { colors } = useTheme();
  const emptyBarColor = useTint("neutral").border;
  const { label, tone, barCount } = APPEARANCE_BY_STRENGTH[strength];
  return (
    <View style={styles.meter}>
      <AppText variant="caption" weight="semiBold" color={TONES[tone].text} style={styles.label}>
        {label}
      </AppText>
      <View style={styles.bars}>
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            style={[
              styles.bar,
              { height, backgroundColor: index < barCount ? colors[TONES[tone].base] : emptyBarColor },
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: "row", alignItems: "center", gap: 6 },
  label: { fontSize: 12 },
  bars: { flexDirection: "row", alignItems: "flex-end", gap: 2 },
  bar: { width: 4, borderRadius: 2 },
});
