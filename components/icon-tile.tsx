import type { ReactElement } from "react";
import { View } from "react-native";

import { RADII, type Tone, TONES } from "@/constants/theme";
import { useTint } from "@/hooks/use-theme";

import { Icon, type IconName } from "./icon";

const DEFAULT_SIZE = 36;

type IconTileProps = { icon: IconName; tone?: Tone; size?: number };

export function IconTile({ icon, tone = "brand", size = DEFAULT_SIZE }: IconTileProps): ReactElement {
  const tint = useTint(tone);
  const borderRadius = (RADII.tile * size) / DEFAULT_SIZE;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius,
        backgroundColor: tint.track,
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={TONES[tone].text} />
    </View>
  );
}
