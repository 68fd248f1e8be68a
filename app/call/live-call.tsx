import { usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { ConfirmSheet } from "@/components/confirm-sheet";
import { KeepAwake } from "@/components/keep-awake";
import { Screen } from "@/components/screen";
import { SCREEN_MARGIN } from "@/constants/theme";
import { useLayoutSize } from "@/hooks/use-layout-size";
import { FREE_CALL_LIMIT_SEC } from "@/shared/call-limits";
import { MINUTE_MS } from "@/shared/durations";

import { useCallController, useCallSetting, useCallState } from "./call-context";
import { IsCompactContext, MIN_REGULAR_HEIGHT } from "./call-layout";
import { CallControls } from "./controls/call-controls";
import { StatusPill } from "./controls/status-pill";
import { TextTurnField } from "./controls/text-turn-field";
import { TurnControls } from "./controls/turn-controls";
import { CallBanner } from "./conversation/call-banner";
import { Conversation } from "./conversation/conversation";
import { CallStage } from "./stage/call-stage";
import { selectHasTutorSpoken, selectIsLive } from "./state/selectors";

const FREE_CALL_CONFIRMATION = {
  title: "End your free call?",
  description: `You have one free call, of up to ${FREE_CALL_LIMIT_SEC / 60} minutes. Ending it now uses it up.`,
};
const CONFIRMATION = { title: "End this call?", description: "You’ll see your summary next." };

export function LiveCall(): ReactElement {
  const { store } = useCallController();
  const isAnswered = useCallState((state) => selectIsLive(state) && selectHasTutorSpoken(state));
  const isUsingFreeCall = useCallState(({ phase }) => phase.status === "connected" && phase.call.isFreeCall);
  const [isTyping, toggleTyping] = useCallSetting("isTyping");
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const [screenSize, handleLayout] = useLayoutSize();
  const isCompact = screenSize !== undefined && screenSize.height < MIN_REGULAR_HEIGHT;

  function hangUp(): void {
    store.dispatch({ type: "hung_up" });
  }

  function handleEndPress(): void {
    const { startedAtMs } = store.getState();
    if (isAnswered && isUsingFreeCall && startedAtMs !== null && Date.now() - startedAtMs < MINUTE_MS) {
      setIsConfirmingEnd(true);
    } else {
      hangUp();
    }
  }

  // Android's back gesture is easy to make by accident, so it always asks.
  usePreventRemove(isAnswered, () => (isTyping ? toggleTyping() : setIsConfirmingEnd(true)));

  return (
    <Screen edges={["bottom"]}>
      <KeepAwake />
      <View onLayout={handleLayout} style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <IsCompactContext value={isCompact}>
            <CallStage />
            <View style={[styles.conversation, { gap: isCompact ? 8 : 12 }]}>
              <Conversation />
              <CallBanner />
              {isTyping ? (
                <TextTurnField />
              ) : (
                <View style={!isCompact && styles.spacedControls}>
                  <StatusPill />
                  <TurnControls />
                  <CallControls onEndPress={handleEndPress} />
                </View>
              )}
            </View>
          </IsCompactContext>
        </KeyboardAvoidingView>
      </View>
      {isConfirmingEnd && isAnswered && (
        <ConfirmSheet
          {...(isUsingFreeCall ? FREE_CALL_CONFIRMATION : CONFIRMATION)}
          confirmLabel="End call"
          cancelLabel="Keep talking"
          onConfirm={hangUp}
          onClose={() => setIsConfirmingEnd(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  conversation: { flexShrink: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  spacedControls: { gap: 4 },
});
