import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { AppTextInput } from "@/components/app-text-input";
import { InputPill } from "@/components/chat/input-pill";
import { IconButton } from "@/components/icon-button";
import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { messageTextSchema } from "@/shared/api/fields";

import { useCallController, useCallSetting, useCallState } from "../call-context";
import { selectIsConversing } from "../state/selectors";

/** The draft is in the call's store, so closing the field or losing the connection keeps it. */
export function TextTurnField(): ReactElement {
  const { sendText, store } = useCallController();
  const draft = useCallState((state) => state.draft);
  const isConnected = useCallState(selectIsConversing);
  const [, toggleTyping] = useCallSetting("isTyping");
  const { data: text, error } = messageTextSchema.safeParse(draft);
  const lengthMessage = error?.issues.find((issue) => issue.code === "too_big")?.message;
  const warning = isConnected ? lengthMessage : "Reconnecting… Your text is kept.";
  const canSend = isConnected && text !== undefined;

  function sendDraft(): void {
    if (canSend) {
      sendText(text);
    }
  }

  return (
    <View style={styles.container}>
      {warning !== undefined && (
        <AppText role="alert" variant="caption" color="textWarning" isCentered>
          {warning}
        </AppText>
      )}
      <InputPill>
        <IconButton icon="keyboard-hide" label="Back to speaking" tone="neutral" onPress={toggleTyping} />
        <AppTextInput
          aria-label="Your reply"
          placeholder="Type in French or English"
          autoFocus
          // An English keyboard would rewrite French words.
          autoCorrect={false}
          returnKeyType="send"
          submitBehavior="submit"
          value={draft}
          onChangeText={(nextDraft) => store.dispatch({ type: "draft_changed", draft: nextDraft })}
          onSubmitEditing={sendDraft}
          style={styles.input}
        />
        <IconButton icon="arrow-upward" label="Send" variant="gradient" isDisabled={!canSend} onPress={sendDraft} />
      </InputPill>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  input: { flex: 1, minWidth: 0, minHeight: MIN_TOUCH_SIZE },
});
