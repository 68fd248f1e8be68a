import { type ReactElement, useEffect, useRef, useState } from "react";
import { type LayoutRectangle, ScrollView, StyleSheet } from "react-native";
import { type SharedValue, useReducedMotion } from "react-native-reanimated";

import type { Expression } from "@/components/characters/character";
import { FadeIn } from "@/components/fade-in";
import { SCREEN_MARGIN } from "@/constants/theme";
import { useLayoutSize } from "@/hooks/use-layout-size";

import { AnswerControls } from "./answers/answer-controls";
import { AnsweredExchange, OpenExchange } from "./exchanges";
import { getHostLines } from "./host/host-lines";
import { HostIntroduction, HostPortrait, HostPrompt } from "./host/host-prompt";
import { listEarlierQuestions, type OnboardingDraft } from "./onboarding-draft";
import type { Interview } from "./use-interview";

type InterviewThreadProps = { draft: OnboardingDraft; interview: Interview; loudness: SharedValue<number> };

/** The earlier answers, then the open question. It scrolls to that question, or to the exchange under it. */
export function InterviewThread({ draft, interview, loudness }: InterviewThreadProps): ReactElement {
  const { questionId, answers } = draft;
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportSize, handleViewportLayout] = useLayoutSize();
  const [questionLayout, setQuestionLayout] = useState<LayoutRectangle>();
  const animated = !useReducedMotion();
  const hasOpenExchange = Boolean(interview.pendingAnswer ?? interview.unclearAnswer ?? interview.error);

  useEffect(() => {
    if (hasOpenExchange) {
      scrollViewRef.current?.scrollToEnd({ animated });
    } else {
      scrollViewRef.current?.scrollTo({ y: questionLayout?.y, animated });
    }
  }, [animated, hasOpenExchange, questionLayout, viewportSize]);

  const isFirstQuestion = questionId === "displayName";
  const hostLines = getHostLines(draft);
  const expression: Expression = interview.pendingAnswer ? "thinking" : "smiling";
  const animation = { expression, loudness };

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={handleViewportLayout}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isFirstQuestion && styles.centered]}
    >
      {isFirstQuestion && <HostPortrait animation={animation} />}
      {listEarlierQuestions(draft).map((id) => (
        <AnsweredExchange key={id} questionId={id} answers={answers} onChange={interview.changeAnswer} />
      ))}
      <FadeIn
        key={questionId}
        onLayout={(event) => setQuestionLayout(event.nativeEvent.layout)}
        style={styles.question}
      >
        {isFirstQuestion ? <HostIntroduction {...hostLines} /> : <HostPrompt {...hostLines} animation={animation} />}
        {questionId !== null && (
          <>
            <AnswerControls questionId={questionId} answers={answers} interview={interview} />
            <OpenExchange questionId={questionId} interview={interview} />
          </>
        )}
      </FadeIn>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "flex-end", gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
  centered: { justifyContent: "center" },
  question: { gap: 12, paddingTop: 10 },
});
