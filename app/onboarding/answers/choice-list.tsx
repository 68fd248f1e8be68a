import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { FadeIn } from "@/components/fade-in";
import { OptionRow } from "@/components/option-row";
import type { PartialProfile, QuestionId } from "@/shared/api/onboarding";
import { QUESTION_TEXTS } from "@/shared/onboarding-questions";

import { type Choice, CHOICES_BY_QUESTION, findSelectedChoice } from "./answer-choices";
import { useDelayedConfirmation } from "./use-delayed-confirmation";

type ChoiceListProps = { questionId: QuestionId; answers: PartialProfile; onChoose(choice: Choice): void };

export function ChoiceList({ questionId, answers, onChoose }: ChoiceListProps): ReactElement {
  const [tappedChoice, setTappedChoice] = useDelayedConfirmation(onChoose);
  const selectedChoice = tappedChoice ?? findSelectedChoice(questionId, answers);

  return (
    <View role="radiogroup" aria-label={QUESTION_TEXTS[questionId]} style={styles.list}>
      {CHOICES_BY_QUESTION[questionId].map((choice, index) => (
        <FadeIn key={choice.option.label} index={index}>
          <OptionRow
            {...choice.option}
            isSelected={choice === selectedChoice}
            onPress={() => setTappedChoice(choice)}
          />
        </FadeIn>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
});
