import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { EmptyState } from "@/components/empty-state";
import { QueryFallback } from "@/components/query-fallback";
import { Screen } from "@/components/screen";
import { useAccountQuery } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-services";
import { useSessionState } from "@/hooks/use-session-state";
import { useTheme } from "@/hooks/use-theme";

/** Shown when the app has no cached account to open with, or cannot read its token. */
export function LaunchScreen(): ReactElement {
  const { colors } = useTheme();
  const { session } = useServices();
  const { status } = useSessionState();
  const accountQuery = useAccountQuery();

  return (
    <Screen>
      {status === "unreadable" ? (
        <EmptyState
          art="lock"
          title="We couldn’t open your account"
          description="Unlock your phone, then try again."
          action={{ label: "Try again", onPress: session.restoreSession }}
        />
      ) : (
        <QueryFallback query={accountQuery}>
          <ActivityIndicator aria-hidden size="large" color={colors.brandPrimary} style={StyleSheet.absoluteFill} />
        </QueryFallback>
      )}
    </Screen>
  );
}
