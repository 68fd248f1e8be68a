import type { ReactElement } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { useTheme } from "@/hooks/use-theme";

export function Divider({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { colors } = useTheme();
  return <View style={[{ height: 1, backgroundColor: colors.borderDefault }, style]} />;
}
