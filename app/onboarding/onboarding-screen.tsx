import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { HeroBackground } from "@/components/hero-background";
import { OfflineBanner } from "@/components/offline-banner";
import { Screen } from "@/components/screen";
import { SCREEN_MARGIN } from "@/constants/theme";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useStoredValue } from "@/hooks/use-stored-value";

import { HostHeader } from "./host/host-header";
import { getSpokenText } from "./host/host-lines";
import { useHostVoice } from "./host/use-host-voice";
import { AnswerFooter, CompletionFooter } from "./interview-footers";
import { InterviewThread } from "./interview-thread";
import { listEarlierQuestions, ONBOARDING_DRAFT, type OnboardingDraft } from "./onboarding-draft";
import { useAndroidBack } from "./use-android-back";
import { useInterview } from "./use-interview";

type OnboardingChatProps = { draft: OnboardingDraft; onSaveDraft(draft: OnboardingDraft): void };

function OnboardingChat({ draft, onSaveDraft }: OnboardingChatProps): ReactElement {
  const { questionId, answers } = draft;
  const navigation = useAppNavigation();
  const interview = useInterview(draft, onSaveDraft);
  const voice = useHostVoice(getSpokenText(draft, interview));
  const earlierQuestionIds = listEarlierQuestions(draft);

  function goBack(): void {
    const previousQuestionId = earlierQuestionIds.at(-1);
    if (previousQuestionId) {
      interview.changeAnswer(previousQuestionId);
    } else {
      navigation.replace("Welcome");
    }
  }
  useAndroidBack(goBack);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.chat}>
      <HostHeader
        earlierQuestionCount={earlierQuestionIds.length}
        isMuted={voice.isMuted}
        onToggleMute={voice.toggleMute}
        onBack={goBack}
      />
      <OfflineBanner description="Your answers are saved on this phone." style={styles.banner} />
      <InterviewThread draft={draft} interview={interview} loudness={voice.loudness} />
      {questionId === null ? (
        <CompletionFooter answers={answers} />
      ) : (
        // A new key closes the keyboard and discards a recording that was meant for the previous question.
        <AnswerFooter key={questionId} questionId={questionId} interview={interview} />
      )}
    </KeyboardAvoidingView>
  );
}

export function OnboardingScreen(): ReactElement {
  const [draft, saveDraft] = useStoredValue(ONBOARDING_DRAFT);
  return (
    <Screen background={<HeroBackground />}>{draft && <OnboardingChat draft={draft} onSaveDraft={saveDraft} />}</Screen>
  );
}

const styles = StyleSheet.create({
  chat: { flex: 1 },
  banner: { marginHorizontal: SCREEN_MARGIN, marginVertical: 8 },
});
