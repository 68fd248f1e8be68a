import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { TextLink } from "@/components/text-link";
import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useTheme } from "@/hooks/use-theme";

import { useThread } from "../message-queries";

function StatusContent(): ReactElement {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const { isFetchingNextPage, fetchNextPage } = useThread();
  if (isOffline) {
    return (
      <AppText variant="caption" color="textSecondary" isCentered>
        Earlier messages will load when you’re online.
      </AppText>
    );
  }
  return isFetchingNextPage ? (
    <ActivityIndicator aria-label="Loading earlier messages" color={colors.textBrand} />
  ) : (
    <TextLink label="Load earlier messages" onPress={() => fetchNextPage()} />
  );
}

/** The row above the oldest loaded message, while the server has older ones. */
export function OlderMessagesStatus(): ReactElement | null {
  const { hasNextPage } = useThread();
  return hasNextPage ? (
    <View style={styles.row}>
      <StatusContent />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
});
