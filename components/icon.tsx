import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ComponentProps, ReactElement } from "react";
import type { StyleProp, TextStyle } from "react-native";

import type { ColorToken } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

export type IconName = ComponentProps<typeof MaterialIcons>["name"];

type IconProps = { name: IconName; size?: number; color?: ColorToken; style?: StyleProp<TextStyle> };

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = "textPrimary", style }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
