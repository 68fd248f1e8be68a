import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import brandMark from "@/assets/icons/mark-on-brand.png";
import { AppText } from "@/components/app-text";
import { BrandGradient } from "@/components/brand-gradient";
import { Button } from "@/components/button";
import { ArtLayer } from "@/components/characters/art-layer";
import { DoubleTapGuard } from "@/components/double-tap-guard";
import { ErrorBanner } from "@/components/error-banner";
import { Screen } from "@/components/screen";
import { RADII, SCREEN_MARGIN } from "@/constants/theme";
import { useSessionState } from "@/hooks/use-session-state";
import { useTheme } from "@/hooks/use-theme";
import type { ScreenProps } from "@/lib/routes";

import { CharacterLineup } from "./character-lineup";
import { Disclosure } from "./disclosure";
import { useStartGuest } from "./use-start-guest";

function Wordmark(): ReactElement {
  return (
    <View style={styles.wordmark}>
      <View style={styles.mark}>
        <ArtLayer source={brandMark} />
      </View>
      <AppText variant="display" color="textOnFill">
        Ouiallo
      </AppText>
    </View>
  );
}

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { status } = useSessionState();
  const guestCreation = useStartGuest();

  function startOnboarding(): void {
    // A guest who came back from the first question already has a session.
    if (status === "signed_in") {
      navigation.replace("Onboarding");
    } else {
      guestCreation.mutate();
    }
  }

  return (
    <Screen edges={["top"]} statusBarStyle="light" background={<BrandGradient style={styles.gradient} />}>
      {/* Start scrolls with the disclosure, so with large text it cannot be reached without passing it. */}
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <Wordmark />
        <CharacterLineup />
        <View style={[styles.panel, { backgroundColor: colors.screenBackground, paddingBottom: insets.bottom + 4 }]}>
          <AppText role="heading" variant="heading" isCentered>
            A French tutor who calls you
          </AppText>
          <AppText color="textSecondary" isCentered style={styles.tagline}>
            Talk about your day. Learn as you speak.
          </AppText>
          <Disclosure />
          <ErrorBanner error={guestCreation.error} style={styles.error} />
          {/* Start gives consent, and appears at the position of Sign out and Delete account. */}
          <DoubleTapGuard>
            <Button variant="main" label="Start" isBusy={guestCreation.isPending} onPress={startOnboarding} />
          </DoubleTapGuard>
          <Button
            variant="text"
            label="I already have an account"
            onPress={() => navigation.navigate("SignIn")}
            style={styles.signIn}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  gradient: { height: "70%" },
  content: { flexGrow: 1 },
  wordmark: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingTop: 4,
    paddingBottom: 6,
  },
  mark: { width: 44, height: 44 },
  panel: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 20,
  },
  tagline: { marginTop: 4, marginBottom: 14 },
  error: { marginBottom: 10 },
  signIn: { marginTop: 4 },
});
