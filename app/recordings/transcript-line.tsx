import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AiBadge } from "@/components/ai-badge";
import { AppText, FRENCH_LANGUAGE_TAG } from "@/components/app-text";
import { Avatar } from "@/components/characters/avatar";
import { describeFix, InlineFix } from "@/components/fix-text";
import { Icon } from "@/components/icon";
import { InitialAvatar } from "@/components/initial-avatar";
import { Touchable } from "@/components/touchable";
import { MIN_TOUCH_SIZE, RADII } from "@/constants/theme";
import { useLearner } from "@/hooks/use-learner";
import { useTint } from "@/hooks/use-theme";
import { formatDuration } from "@/lib/format";
import type { StoredCaption } from "@/shared/api/calls";
import { type TutorId, TUTORS } from "@/shared/characters";
import { SECOND_MS } from "@/shared/durations";

const AVATAR_SIZE = 32;

type TranscriptLineProps = {
  caption: StoredCaption;
  tutorId: TutorId;
  isCurrent: boolean;
  isTranslationVisible: boolean;
  /** Undefined for a call without audio. */
  onSeek?(positionMs: number): void;
  onReport(seq: number): void;
};

/** Memoized, because the screen re-renders several times a second during playback. */
export const TranscriptLine = memo(function TranscriptLine({
  caption,
  tutorId,
  isCurrent,
  isTranslationVisible,
  onSeek,
  onReport,
}: TranscriptLineProps): ReactElement {
  const { user } = useLearner();
  const tint = useTint("brand");
  const { recordingOffsetMs } = caption;
  const isTutor = caption.speaker === "tutor";

  return (
    <View style={[styles.frame, isCurrent && { backgroundColor: tint.fill, borderColor: tint.border }]}>
      <Touchable
        accessibilityLanguage={FRENCH_LANGUAGE_TAG}
        accessibilityHint={caption.fix ? describeFix(caption.fix) : undefined}
        disabled={!onSeek || recordingOffsetMs === null}
        onPress={() => onSeek?.(recordingOffsetMs ?? 0)}
        pressedScale={1}
        style={styles.line}
      >
        {isTutor ? (
          <Avatar characterId={tutorId} size={AVATAR_SIZE} />
        ) : (
          <InitialAvatar name={user.displayName} size={AVATAR_SIZE} />
        )}
        <View style={styles.text}>
          <View style={styles.heading}>
            <AppText variant="caption" weight="semiBold" color="textSecondary">
              {isTutor ? TUTORS[tutorId].name : "You"}
            </AppText>
            {isTutor && <AiBadge />}
            {recordingOffsetMs !== null && (
              <AppText variant="caption" color={isCurrent ? "textBrand" : "textSecondary"}>
                {formatDuration(recordingOffsetMs / SECOND_MS)}
              </AppText>
            )}
            {isCurrent && <Icon name="graphic-eq" size={16} color="textBrand" />}
          </View>
          <AppText variant="frenchList" isFrench>
            <InlineFix text={caption.fr} fix={caption.fix} />
          </AppText>
          {isTranslationVisible && caption.en !== "" && caption.en !== caption.fr && (
            <AppText variant="caption" color="textSecondary">
              {caption.en}
            </AppText>
          )}
        </View>
      </Touchable>
      {isTutor && (
        <Touchable aria-label="Report this line" onPress={() => onReport(caption.seq)} style={styles.reportButton}>
          <Icon name="outlined-flag" size={18} color="textSecondary" />
        </Touchable>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.row, borderWidth: 1, borderColor: "transparent" },
  line: { flexDirection: "row", gap: 12, paddingHorizontal: 12, paddingVertical: 10 },
  text: { flex: 1, gap: 2 },
  heading: { flexDirection: "row", alignItems: "center", gap: 6 },
  reportButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    paddingTop: 10,
  },
});
