import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import darkThemeMark from "@/assets/icons/mark-on-brand.png";
import lightThemeMark from "@/assets/icons/mark.png";
import { Button } from "@/components/button";
import { ArtLayer } from "@/components/characters/art-layer";
import { EmptyState } from "@/components/empty-state";
import { QueryFallback } from "@/components/query-fallback";
import { Screen, ScreenFooter } from "@/components/screen";
import { useAccountQuery } from "@/hooks/account-queries";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useAppStateChange } from "@/hooks/use-app-state-change";
import { useServices } from "@/hooks/use-services";
import { useSessionState } from "@/hooks/use-session-state";
import { useTheme } from "@/hooks/use-theme";

/** Equals the splash screen's `imageWidth` in app.config.ts. */
const MARK_SIZE = 120;

function UnreadableToken(): ReactElement {
  const navigation = useAppNavigation();
  const { session } = useServices();
  // The token store fails while the phone is locked, so the token is read again on each foreground.
  useAppStateChange("active", session.restoreSession);
  return (
    <>
      <EmptyState
        art="lock"
        title="We couldn’t open your account"
        description="Unlock your phone, then try again."
        action={{ label: "Try again", onPress: session.restoreSession }}
      />
      <ScreenFooter>
        <Button variant="text" label="Sign in instead" onPress={() => navigation.navigate("SignIn")} />
      </ScreenFooter>
    </>
  );
}

function PendingAccount(): ReactElement {
  const { colors, isDark } = useTheme();
  const accountQuery = useAccountQuery();
  return (
    <QueryFallback query={accountQuery}>
      <View style={styles.mark}>
        <ArtLayer source={isDark ? darkThemeMark : lightThemeMark} />
        <ActivityIndicator aria-hidden color={colors.textBrand} style={styles.indicator} />
      </View>
    </QueryFallback>
  );
}

/** Shown when the app has no cached account to open with, or cannot read its token. */
export function LaunchScreen(): ReactElement {
  const { status } = useSessionState();
  return <Screen>{status === "unreadable" ? <UnreadableToken /> : <PendingAccount />}</Screen>;
}

const styles = StyleSheet.create({
  mark: { width: MARK_SIZE, height: MARK_SIZE, margin: "auto" },
  indicator: { position: "absolute", top: MARK_SIZE + 24, alignSelf: "center" },
});
