import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { FadeIn } from "@/components/fade-in";
import { Icon } from "@/components/icon";
import { LIGHT_COLORS, MOTION, PALETTE, RADII } from "@/constants/theme";
import { applyOpacity } from "@/lib/colors";

import { CITY_OFFSET_Y, VIEW_BOX_SIZE } from "./globe-paths";

/** The city's name, on a stem that ends at the city of a resting globe. */
export function CityPin({ city, globeSize }: { city: string; globeSize: number }): ReactElement {
  const scale = globeSize / VIEW_BOX_SIZE;
  const bottom = (VIEW_BOX_SIZE / 2 - CITY_OFFSET_Y) * scale;
  return (
    <FadeIn riseDistance={-MOTION.enterDistance} style={[styles.pin, { bottom }]}>
      <View style={styles.label}>
        <Icon name="place" size={18} style={styles.icon} />
        <AppText variant="cardTitle" allowFontScaling={false} style={styles.city}>
          {city}
        </AppText>
      </View>
      <View style={[styles.stem, { height: 30 * scale, marginBottom: 4 * scale }]} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  pin: { position: "absolute", left: 0, right: 0, alignItems: "center" },
  label: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingLeft: 10,
    paddingRight: 14,
    paddingVertical: 6,
    borderRadius: RADII.round,
    backgroundColor: PALETTE.white,
    boxShadow: `0 4px 10px ${applyOpacity(PALETTE.deepNight, 0.35)}`,
  },
  icon: { color: LIGHT_COLORS.textBrand },
  city: { color: LIGHT_COLORS.textPrimary },
  stem: { width: 2, backgroundColor: PALETTE.white },
});
