import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TextWithAiBadge } from "@/components/ai-badge";
import { AppText } from "@/components/app-text";
import { IconButton } from "@/components/icon-button";
import { ProgressBar } from "@/components/progress-bar";
import { SCREEN_MARGIN } from "@/constants/theme";
import { useTint } from "@/hooks/use-theme";
import { HOST } from "@/shared/characters";

import { QUESTION_IDS } from "../onboarding-draft";

type HostHeaderProps = { earlierQuestionCount: number; isMuted: boolean; onToggleMute(): void; onBack(): void };

export function HostHeader({ earlierQuestionCount, isMuted, onToggleMute, onBack }: HostHeaderProps): ReactElement {
  const tint = useTint("brand");
  const questionCount = QUESTION_IDS.length;
  const questionNumber = Math.min(earlierQuestionCount + 1, questionCount);
  return (
    <View style={[styles.header, { borderBottomColor: tint.track }]}>
      <View style={styles.row}>
        <IconButton icon="arrow-back" label="Back" onPress={onBack} />
        <View style={styles.title}>
          <TextWithAiBadge variant="navigationTitle" isCentered isScaleLimited>
            {HOST.name}
          </TextWithAiBadge>
          <AppText variant="caption" color="textSecondary" isCentered isScaleLimited>
            Your host · {questionNumber} of {questionCount}
          </AppText>
        </View>
        <IconButton
          icon={isMuted ? "volume-off" : "volume-up"}
          label={`${isMuted ? "Unmute" : "Mute"} ${HOST.name}`}
          onPress={onToggleMute}
        />
      </View>
      <ProgressBar label="Questions" progress={questionNumber / questionCount} height={4} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 4, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10, borderBottomWidth: 1 },
  row: { minHeight: 52, flexDirection: "row", alignItems: "center", marginHorizontal: -10 },
  title: { flex: 1 },
});
