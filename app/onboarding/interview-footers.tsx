import type { ReactElement } from "react";
import { StyleSheet, type TextInputProps } from "react-native";

import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Composer } from "@/components/chat/composer";
import { Divider } from "@/components/divider";
import { ErrorBanner } from "@/components/error-banner";
import { ScreenFooter } from "@/components/screen";
import { useIsOffline } from "@/hooks/use-is-offline";
import { MAX_MESSAGE_LENGTH } from "@/shared/api/fields";
import type { PartialProfile, QuestionId } from "@/shared/api/onboarding";

import { useCompleteOnboarding } from "./onboarding-queries";
import type { Interview } from "./use-interview";

const NAME_INPUT_PROPS = {
  placeholder: "Type or say your name",
  autoCapitalize: "words",
  autoComplete: "given-name",
  autoCorrect: false,
} satisfies TextInputProps;

export function AnswerFooter({
  questionId,
  interview,
}: {
  questionId: QuestionId;
  interview: Interview;
}): ReactElement {
  const isOffline = useIsOffline();
  const isPending = interview.pendingAnswer !== undefined;
  const text = interview.getTypedText(questionId);
  return (
    <>
      <Divider />
      <ScreenFooter style={styles.answerFooter}>
        {/* The text is shown in a bubble while it is interpreted, and returns to the field if that fails. */}
        <Composer
          label="Your answer"
          placeholder="Tap an answer, type or speak"
          {...(questionId === "displayName" && NAME_INPUT_PROPS)}
          value={isPending ? "" : text}
          maxLength={MAX_MESSAGE_LENGTH}
          readOnly={isPending}
          isVoiceDisabled={isOffline || isPending}
          onChangeText={(newText) => interview.setTypedText(questionId, newText)}
          onSend={() => interview.sendAnswer({ questionId, text })}
          onSendClip={(clip) => interview.sendAnswer({ questionId, clipUri: clip.uri })}
        />
      </ScreenFooter>
    </>
  );
}

export function CompletionFooter({ answers }: { answers: PartialProfile }): ReactElement {
  const completion = useCompleteOnboarding();
  return (
    <ScreenFooter>
      <ErrorBanner error={completion.error} />
      <Button
        variant="main"
        label="Meet my tutor"
        isBusy={completion.isPending}
        onPress={() => completion.mutate(answers)}
      />
      <AppText variant="caption" color="textSecondary" isCentered style={styles.hint}>
        Tap any answer to change it.
      </AppText>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  answerFooter: { paddingHorizontal: 12, paddingBottom: 8 },
  hint: { marginTop: 2 },
});
