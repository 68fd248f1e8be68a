import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText, FRENCH_LANGUAGE_TAG } from "@/components/app-text";
import { Bubble, MAX_BUBBLE_WIDTH } from "@/components/chat/bubble";
import { Icon } from "@/components/icon";
import { Touchable } from "@/components/touchable";
import { MIN_TOUCH_SIZE, RADII } from "@/constants/theme";
import { useTheme } from "@/hooks/use-theme";

import type { TutorItem } from "./thread-items";
import { TutorText } from "./tutor-text";
import type { ReplySpeech } from "./use-reply-speech";
import { VoiceNote } from "./voice-note";

type TutorMessageProps = { item: TutorItem; speech: ReplySpeech; onReport(): void };

function SpeechBadge({ status }: Pick<ReplySpeech, "status">): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.controlBackground, borderColor: colors.borderDefault }]}>
      {status === "loading" ? (
        <ActivityIndicator aria-hidden color={colors.textBrand} style={styles.spinner} />
      ) : (
        <Icon name={status === "playing" ? "stop" : "volume-up"} size={15} color="textBrand" />
      )}
    </View>
  );
}

/** A tap reads the message aloud and selects it. Only the selected message shows its controls. */
export function TutorMessage({ item, speech, onReport }: TutorMessageProps): ReactElement {
  const { colors } = useTheme();
  const { id, fr, en, media } = item;
  const isSelected = id === speech.selectedId;
  const isSpeaking = isSelected && speech.status !== "idle";
  const reportButton = (
    <Touchable aria-label="Report message" onPress={onReport} style={styles.reportButton}>
      <Icon name="outlined-flag" size={17} color="textSecondary" />
    </Touchable>
  );

  if (media?.attachment.kind === "voice") {
    return (
      <View style={styles.line}>
        <View style={styles.content}>
          <View style={styles.noteLabel}>
            <Icon name="phone-missed" size={15} color="textError" />
            <AppText variant="caption" weight="medium" color="textSecondary">
              Missed call
            </AppText>
          </View>
          <VoiceNote key={id} media={media} {...media.attachment} isLearner={false}>
            <TutorText fr={fr} en={en} />
          </VoiceNote>
        </View>
        {reportButton}
      </View>
    );
  }
  return (
    <View style={styles.line}>
      <Touchable
        accessibilityLanguage={FRENCH_LANGUAGE_TAG}
        accessibilityHint={isSpeaking ? "Stops reading" : "Reads the French aloud"}
        onPress={isSpeaking ? speech.stopSpeech : () => speech.speakMessage(item)}
        onLongPress={onReport}
        pressedScale={0.98}
        style={styles.content}
      >
        <Bubble isLearner={false} style={isSpeaking && { borderColor: colors.brandPrimary }}>
          <TutorText fr={fr} en={en} />
        </Bubble>
        {isSelected && <SpeechBadge status={speech.status} />}
      </Touchable>
      {isSelected && reportButton}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  reportButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
  noteLabel: { flexDirection: "row", alignItems: "center", gap: 6, marginLeft: 14, marginVertical: 4 },
  content: { maxWidth: MAX_BUBBLE_WIDTH },
  badge: {
    position: "absolute",
    right: -10,
    bottom: -4,
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.round,
    borderWidth: 1,
  },
  spinner: { transform: [{ scale: 0.7 }] },
});
