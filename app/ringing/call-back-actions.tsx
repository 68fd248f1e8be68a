import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/components/button";
import { FadeIn } from "@/components/fade-in";
import { OfflineBanner } from "@/components/offline-banner";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useStartCall } from "@/hooks/use-start-call";

/** What the learner can do once the call has stopped ringing. */
export function CallBackActions(): ReactElement {
  const navigation = useAppNavigation();
  const { isCallDisabled, startCall } = useStartCall();

  function startReturnCall(): void {
    // Closing first keeps this screen out of the history under the call.
    navigation.goBack();
    void startCall();
  }

  return (
    <FadeIn style={styles.actions}>
      <OfflineBanner description="You can call back once you’re connected." />
      <Button variant="main" icon="call" label="Call back" onPress={startReturnCall} isDisabled={isCallDisabled} />
      <Button variant="text" label="Not now" onPress={navigation.goBack} />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 8 },
});
