import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { RADII, type Tone, TONES } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";

import { AppText } from "./app-text";
import { Card } from "./card";
import { Icon, type IconName } from "./icon";
import { TextLink, type TextLinkProps } from "./text-link";

const ICON_BY_TONE: Record<Tone, IconName> = {
  brand: "info",
  neutral: "info",
  success: "check-circle",
  warning: "warning",
  error: "error",
};

export type BannerProps = {
  tone: Tone;
  title: string;
  description?: string;
  icon?: IconName;
  action?: TextLinkProps;
  style?: StyleProp<ViewStyle>;
};

export function Banner({
  tone,
  title,
  description,
  icon = ICON_BY_TONE[tone],
  action,
  style,
}: BannerProps): ReactElement {
  // Covered screens stay mounted, and several of them can show the same banner.
  const isScreenFocused = useIsFocused();
  useAnnouncement(isScreenFocused ? title : undefined);
  const textColor = TONES[tone].text;
  return (
    <Card role="alert" tone={tone} style={[styles.banner, style]}>
      <Icon name={icon} size={20} color={textColor} />
      <View style={styles.text}>
        <AppText variant="rowLabel" color={tone === "neutral" ? "textPrimary" : textColor} style={styles.title}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {action && <TextLink {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: 10,
    borderRadius: RADII.row,
    paddingVertical: 0,
    paddingHorizontal: 14,
  },
  // Large text moves the action to its own line when less than `flexBasis` would remain beside it.
  text: { flexGrow: 1, flexBasis: 150, gap: 1, paddingVertical: 10 },
  title: { fontSize: 14 },
});
