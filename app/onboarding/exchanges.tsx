import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Banner } from "@/components/banner";
import { Bubble, MAX_BUBBLE_WIDTH } from "@/components/chat/bubble";
import { TypingIndicator } from "@/components/chat/typing-indicator";
import { Icon, type IconName } from "@/components/icon";
import { Touchable } from "@/components/touchable";
import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { describeError } from "@/lib/api/describe-error";
import type { PartialProfile, QuestionId } from "@/shared/api/onboarding";
import { HOST } from "@/shared/characters";
import { QUESTION_TEXTS } from "@/shared/onboarding-questions";

import { formatAnswer } from "./answers/answer-choices";
import type { Interview } from "./use-interview";

function HostBubble({ text }: { text: string }): ReactElement {
  return (
    <Bubble isLearner={false} style={styles.hostBubble}>
      <AppText>{text}</AppText>
    </Bubble>
  );
}

function LearnerBubble({ text, icon }: { text: string; icon?: IconName }): ReactElement {
  return (
    <Bubble isLearner style={styles.learnerBubble}>
      <AppText color="textOnFill" numberOfLines={8} style={styles.learnerText}>
        {text}
      </AppText>
      {icon && <Icon name={icon} size={15} color="textOnFill" />}
    </Bubble>
  );
}

type AnsweredExchangeProps = {
  questionId: QuestionId;
  answers: PartialProfile;
  onChange(questionId: QuestionId): void;
};

export function AnsweredExchange({ questionId, answers, onChange }: AnsweredExchangeProps): ReactElement {
  const answerText = formatAnswer(questionId, answers);
  return (
    <>
      <HostBubble text={QUESTION_TEXTS[questionId]} />
      <Touchable
        aria-label={`Change answer: ${answerText}`}
        onPress={() => onChange(questionId)}
        style={styles.learnerSide}
      >
        <LearnerBubble text={answerText} icon="edit" />
      </Touchable>
    </>
  );
}

/** A typed or spoken answer whose interpretation is pending, was unclear or has failed. */
export function OpenExchange({
  questionId,
  interview,
}: {
  questionId: QuestionId;
  interview: Interview;
}): ReactElement | null {
  const { pendingAnswer, unclearAnswer, error } = interview;
  if (pendingAnswer) {
    return (
      <>
        <View style={styles.learnerSide}>
          {"text" in pendingAnswer ? (
            <LearnerBubble text={pendingAnswer.text} />
          ) : (
            <LearnerBubble text="Voice answer" icon="mic" />
          )}
        </View>
        <TypingIndicator characterName={HOST.name} />
      </>
    );
  }
  if (unclearAnswer) {
    return (
      <>
        {unclearAnswer.text !== "" && (
          <View style={styles.learnerSide}>
            <LearnerBubble text={unclearAnswer.text} />
          </View>
        )}
        <HostBubble text={unclearAnswer.reply} />
      </>
    );
  }
  const alternative =
    questionId === "displayName" ? "You can type your name instead." : "You can tap an answer instead.";
  return error && <Banner tone="error" title={describeError(error)} description={alternative} />;
}

const styles = StyleSheet.create({
  hostBubble: { maxWidth: "92%" },
  learnerSide: { alignSelf: "flex-end", maxWidth: MAX_BUBBLE_WIDTH },
  learnerBubble: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 8 },
  learnerText: { flexShrink: 1 },
});
