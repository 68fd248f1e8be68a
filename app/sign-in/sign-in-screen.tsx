import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { OfflineBanner } from "@/components/offline-banner";
import { Screen, ScreenContent } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import type { ScreenProps } from "@/lib/routes";

import { CodeStep } from "./code-step";
import { EmailStep } from "./email-step";
import { SignInFootnote } from "./sign-in-footnote";
import type { SentCode } from "./sign-in-queries";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactElement {
  const [email, setEmail] = useState("");
  const [sentCode, setSentCode] = useState<SentCode>();

  // Outside the learner's screens, `RootNavigator` replaces this screen when the session starts.
  function leaveScreen(): void {
    if (navigation.canGoBack()) {
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Sign in" />
      <ScreenContent contentContainerStyle={styles.content}>
        <OfflineBanner description="Connect to sign in." />
        {sentCode ? (
          <CodeStep
            key={sentCode.resendAtMs}
            sentCode={sentCode}
            onCodeSent={setSentCode}
            onChangeEmail={() => setSentCode(undefined)}
            onSignedIn={leaveScreen}
          />
        ) : (
          <EmailStep email={email} onChangeEmail={setEmail} onCodeSent={setSentCode} />
        )}
        <SignInFootnote />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: 24 },
});
