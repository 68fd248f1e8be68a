import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, TextSpan } from "@/components/app-text";
import { FadeIn } from "@/components/fade-in";
import { Icon, type IconName } from "@/components/icon";
import { Touchable } from "@/components/touchable";
import { MIN_TOUCH_SIZE, PALETTE, RADII } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useTheme, useTint } from "@/hooks/use-theme";
import { applyOpacity } from "@/lib/colors";
import type { PracticeResult } from "@/shared/api/practice";

import { getPracticeFeedback } from "./practice-feedback";
import type { Practice } from "./use-practice";

type ResultButtonProps = { label: string; icon?: IconName; isPrimary?: boolean; onPress(): void };

function ResultButton({ label, icon, isPrimary, onPress }: ResultButtonProps): ReactElement {
  const tint = useTint("brand");
  return (
    <Touchable onPress={onPress} style={[styles.button, { backgroundColor: isPrimary ? PALETTE.indigo : tint.track }]}>
      {icon && <Icon name={icon} size={18} color="textBrand" />}
      <AppText
        variant="rowLabel"
        color={isPrimary ? "textOnFill" : "textPrimary"}
        isScaleLimited
        style={styles.buttonLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

type ResultPanelProps = { result: PracticeResult; practice: Practice; onContinue(): void };

export function ResultPanel({ result, practice, onContinue }: ResultPanelProps): ReactElement {
  const { colors } = useTheme();
  const { message, missedWord } = getPracticeFeedback(result);
  useAnnouncement(`${result.score} out of 100. ${message} ${missedWord ?? ""}`);

  return (
    <FadeIn style={styles.panel}>
      <Touchable
        accessibilityHint="Plays the phrase."
        onPress={practice.playPhrase}
        style={[styles.feedback, { backgroundColor: applyOpacity(colors.screenBackground, 0.55) }]}
      >
        <Icon name="volume-up" size={18} color={result.score === 100 ? "textSuccess" : "textWarning"} />
        <AppText variant="caption" weight="medium" isScaleLimited style={styles.message}>
          {message}
          {missedWord && (
            <>
              {" "}
              <TextSpan color="textWarning" weight="bold">
                {missedWord}
              </TextSpan>
              .
            </>
          )}
        </AppText>
      </Touchable>
      <View style={styles.buttons}>
        {practice.activity === "playing_recording" ? (
          <ResultButton label="Playing" icon="stop" onPress={practice.stopActivity} />
        ) : (
          <ResultButton label="Replay" icon="play-arrow" onPress={practice.replayRecording} />
        )}
        <ResultButton label="Try again" icon="mic" onPress={practice.resetAttempt} />
        <ResultButton label="Continue" isPrimary onPress={onContinue} />
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 8 },
  feedback: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    borderRadius: RADII.row,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  message: { flex: 1 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: {
    flexGrow: 1,
    minHeight: 46,
    minWidth: 82,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    borderRadius: RADII.row,
    paddingHorizontal: 4,
  },
  buttonLabel: { fontSize: 14 },
});
