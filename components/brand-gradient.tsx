import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import type { ViewProps } from "react-native";

import { BRAND_GRADIENT } from "@/constants/theme";

export function BrandGradient(props: ViewProps): ReactElement {
  return <LinearGradient colors={BRAND_GRADIENT} start={[0, 0]} end={[1, 1]} {...props} />;
}
