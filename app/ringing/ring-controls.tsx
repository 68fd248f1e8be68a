import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";

import { ErrorBanner } from "@/components/error-banner";
import { FadeIn } from "@/components/fade-in";
import { MicrophoneBanner } from "@/components/microphone-banner";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useLearner } from "@/hooks/use-learner";
import { useMicrophonePermission } from "@/hooks/use-microphone-permission";
import { useToast } from "@/hooks/use-toast";
import { SNOOZE_DELAY_MINUTES } from "@/shared/ring-rules";

import { AnswerButton, SnoozeButton } from "./ring-buttons";
import { useDeclineRing, useSnoozeRing } from "./ring-queries";
import { useRingtone } from "./use-ringtone";

type RingControlsProps = {
  callId: string;
  canSnooze: boolean;
  /** The learner has already pressed Accept on the system's alert. */
  shouldAccept: boolean;
};

/** Plays the ringtone while it is mounted, and offers the ways to answer. */
export function RingControls({ callId, canSnooze, shouldAccept }: RingControlsProps): ReactElement {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { tutor } = useLearner();
  const microphoneRequest = useMutation({ mutationFn: useMicrophonePermission().requestPermission });
  const snooze = useSnoozeRing();
  const { mutate: declineRing } = useDeclineRing();
  const isAccepting = microphoneRequest.isPending || microphoneRequest.data === true;
  const isAnswered = isAccepting || snooze.isPending || snooze.isSuccess;
  useRingtone(!isAnswered && !shouldAccept);

  function acceptCall(): void {
    microphoneRequest.mutate(undefined, {
      onSuccess: (isGranted) =>
        isGranted
          ? navigation.replace("Call", { ringingCallId: callId })
          : showToast("Turn on the microphone in Settings to answer."),
    });
  }

  function snoozeCall(): void {
    snooze.mutate(callId, {
      onSuccess() {
        showToast(`${tutor.name} will call again in ${SNOOZE_DELAY_MINUTES} minutes.`);
        navigation.pop();
      },
    });
  }

  const acceptFromAlert = useEffectEvent(acceptCall);
  useEffect(() => {
    if (shouldAccept) {
      acceptFromAlert();
    }
  }, [shouldAccept]);

  // Going back declines, whether through the Decline button or Android's back gesture.
  useEffect(
    () => navigation.addListener("beforeRemove", ({ data }) => data.action.type === "GO_BACK" && declineRing(callId)),
    [callId, declineRing, navigation],
  );

  return (
    <FadeIn style={styles.controls}>
      <MicrophoneBanner />
      <ErrorBanner error={snooze.error} />
      {canSnooze && <SnoozeButton onPress={snoozeCall} isDisabled={isAnswered} isBusy={snooze.isPending} />}
      <View style={styles.answers}>
        <AnswerButton answer="decline" onPress={navigation.goBack} isDisabled={isAnswered} />
        <AnswerButton answer="accept" onPress={acceptCall} isDisabled={isAnswered} />
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 12 },
  answers: { flexDirection: "row", justifyContent: "space-between", marginTop: 20, paddingHorizontal: 40 },
});
