import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { ConfirmSheet } from "@/components/confirm-sheet";
import { Icon } from "@/components/icon";
import { TextLink } from "@/components/text-link";
import { useOpenPage } from "@/hooks/use-open-page";
import { useServices } from "@/hooks/use-services";
import { useSessionState } from "@/hooks/use-session-state";

function GuestDataNote(): ReactElement {
  return (
    <View style={styles.note}>
      <Icon name="check-circle" size={16} color="textSuccess" />
      <AppText variant="caption" color="textSecondary" style={styles.noteText}>
        Your calls and your progress come with you.
      </AppText>
    </View>
  );
}

/** Without a guest, a new email creates a user, so this repeats the disclosure of Welcome. */
function ConsentNote(): ReactElement {
  const openPage = useOpenPage();
  return (
    <View>
      <AppText variant="caption" color="textSecondary" isCentered>
        By signing in, you agree to talk with AI characters, to recorded calls, and to outside AI services processing
        your calls, texts, voice notes and photos.
      </AppText>
      <View style={styles.links}>
        <TextLink label="Terms" onPress={() => openPage("terms")} />
        <TextLink label="Privacy" onPress={() => openPage("privacy")} />
      </View>
    </View>
  );
}

function StartOverButton(): ReactElement {
  const { session } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button variant="text" label="Start over" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title="Start over?"
          description="This clears what’s saved on this phone, including unsent messages. If you have an account, you can still sign in to it later."
          confirmLabel="Clear and start over"
          onConfirm={session.endSession}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function SignInFootnote(): ReactElement {
  const { status } = useSessionState();
  if (status === "signed_in") {
    return <GuestDataNote />;
  }
  return (
    <>
      {status === "expired" && <StartOverButton />}
      <ConsentNote />
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6, marginTop: 4 },
  noteText: { flexShrink: 1 },
  links: { flexDirection: "row", justifyContent: "center", gap: 24 },
});
