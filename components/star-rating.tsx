import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { PALETTE } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";
import { MAX_STARS } from "@/shared/goal-progress";

const LEFT_HALF_PATH = "M12 1.6L9 8.6L1.4 9.3L7.1 14.3L5.4 21.8L12 17.9";
const STAR_PATH = `${LEFT_HALF_PATH}L18.6 21.8L16.9 14.3L22.6 9.3L15 8.6Z`;

export function StarRating({ stars, size = 32 }: { stars: number; size?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={`${stars} of ${MAX_STARS} stars`} style={{ flexDirection: "row", gap: 2 }}>
      {Array.from({ length: MAX_STARS }, (_, index) => (
        <Svg key={index} width={size} height={size} viewBox="0 0 24 24">
          <Path d={STAR_PATH} fill={stars >= index + 1 ? PALETTE.star : colors.screenBackground} />
          {stars === index + 0.5 && <Path d={LEFT_HALF_PATH} fill={PALETTE.star} />}
          <Path d={STAR_PATH} fill="none" stroke={colors.starOutline} strokeWidth={1.3} strokeLinejoin="round" />
        </Svg>
      ))}
    </View>
  );
}
