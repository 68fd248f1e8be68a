import { useIsRestoring } from "@tanstack/react-query";
import { type ReactElement, useMemo } from "react";
import { StyleSheet } from "react-native";

import { OnboardingScreen } from "@/app/onboarding/onboarding-screen";
import { SignInScreen } from "@/app/sign-in/sign-in-screen";
import { WelcomeScreen } from "@/app/welcome/welcome-screen";
import { FadeIn } from "@/components/fade-in";
import { useAccountQuery } from "@/hooks/account-queries";
import { convertToLearner, LearnerContext } from "@/hooks/use-learner";
import { useSessionState } from "@/hooks/use-session-state";
import type { SessionState } from "@/lib/session";
import type { Account } from "@/shared/api/account";

import { LaunchScreen } from "./launch-screen";
import { LearnerNavigator } from "./learner-navigator";
import { Stack, STACK_OPTIONS } from "./stack";
import { ThemedNavigationContainer } from "./themed-navigation-container";

type AppStage = "launch" | "expired" | "welcome" | "onboarding" | "learner";

function getAppStage(status: SessionState["status"], account: Account | undefined): AppStage {
  if (status === "signed_out") {
    return "welcome";
  }
  if (status === "expired") {
    return "expired";
  }
  if (status !== "signed_in" || !account) {
    return "launch";
  }
  return account.tutor && account.goal ? "learner" : "onboarding";
}

function EntryNavigator({ stage }: { stage: AppStage }): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      {stage === "launch" && <Stack.Screen name="Launch" component={LaunchScreen} />}
      {stage === "onboarding" && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
      {(stage === "welcome" || stage === "onboarding") && (
        <Stack.Screen name="Welcome" component={WelcomeScreen} options={{ animationTypeForReplace: "pop" }} />
      )}
      <Stack.Screen name="SignIn" component={SignInScreen} />
    </Stack.Navigator>
  );
}

/** Selects the screens from the session and the account. Each stage starts with a new history, at its first screen. */
export function RootNavigator(): ReactElement | null {
  const { status } = useSessionState();
  const isRestoringCache = useIsRestoring();
  const { data: account } = useAccountQuery();
  const learner = useMemo(() => (account ? convertToLearner(account) : null), [account]);

  if (status === "restoring" || isRestoringCache) {
    return null;
  }
  const stage = getAppStage(status, account);
  return (
    <LearnerContext value={learner}>
      <FadeIn key={stage} riseDistance={0} style={StyleSheet.absoluteFill}>
        <ThemedNavigationContainer>
          {stage === "learner" ? <LearnerNavigator /> : <EntryNavigator stage={stage} />}
        </ThemedNavigationContainer>
      </FadeIn>
    </LearnerContext>
  );
}
