import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

import { TextWithAiBadge } from "./ai-badge";
import { AppText } from "./app-text";
import { IconButton } from "./icon-button";

type ScreenHeaderProps = {
  title: string;
  hasAiBadge?: boolean;
  /** An `IconButton` at the right edge. */
  action?: ReactNode;
};

export function ScreenHeader({ title, hasAiBadge, action }: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const Title = hasAiBadge ? TextWithAiBadge : AppText;
  return (
    <View style={[styles.header, { borderBottomColor: colors.borderDefault }]}>
      <View style={styles.side}>
        {navigation.canGoBack() && <IconButton icon="arrow-back" label="Back" onPress={navigation.goBack} />}
      </View>
      <View style={styles.title}>
        <Title
          role="heading"
          variant="navigationTitle"
          isCentered
          numberOfLines={1}
          adjustsFontSizeToFit
          isScaleLimited
        >
          {title}
        </Title>
      </View>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, flexDirection: "row", alignItems: "center", paddingHorizontal: 6, borderBottomWidth: 1 },
  side: { width: MIN_TOUCH_SIZE },
  title: { flex: 1 },
});
