import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useCallback, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { ReportSheet } from "@/app/reports/report-sheet";
import { Banner } from "@/components/banner";
import { Divider } from "@/components/divider";
import { OfflineBanner } from "@/components/offline-banner";
import { SectionHeader } from "@/components/section-header";
import { SCREEN_MARGIN } from "@/constants/theme";
import { useIsOffline } from "@/hooks/use-is-offline";
import { useScrollEndPadding } from "@/hooks/use-scroll-end-padding";
import type { CallDetails, StoredCaption } from "@/shared/api/calls";

import { PlayerCard } from "./player-card";
import { TranscriptLine } from "./transcript-line";
import { useRecordingPlayer } from "./use-recording-player";

/** A seek lands on an MP3 frame, which can start just before the line. */
const SEEK_TOLERANCE_MS = 100;

function findCaptionIndexAt(captions: StoredCaption[], positionMs: number): number {
  return captions.findLastIndex(
    ({ recordingOffsetMs }) => recordingOffsetMs !== null && recordingOffsetMs <= positionMs + SEEK_TOLERANCE_MS,
  );
}

/** The player, and under it the transcript, which follows playback until the learner scrolls it. */
export function RecordingContent({ details }: { details: CallDetails }): ReactElement {
  const { call, captions } = details;
  const isOffline = useIsOffline();
  const endPadding = useScrollEndPadding();
  const animated = !useReducedMotion();
  const player = useRecordingPlayer(details);
  const { status, positionMs, startPlayback } = player;
  const listRef = useRef<FlashListRef<StoredCaption>>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  const [isTranslationVisible, setIsTranslationVisible] = useState(true);
  const [reportedSeq, setReportedSeq] = useState<number>();
  const hasAudio = call.recordingKey !== null;
  const currentIndex = status === "playing" || positionMs > 0 ? findCaptionIndexAt(captions, positionMs) : -1;

  const playLine = useCallback(
    (offsetMs: number) => {
      setIsFollowing(true);
      startPlayback(offsetMs);
    },
    [startPlayback],
  );
  useEffect(() => {
    if (isFollowing && currentIndex >= 0) {
      void listRef.current?.scrollToIndex({ index: currentIndex, viewPosition: 0.3, animated });
    }
  }, [animated, currentIndex, isFollowing]);

  return (
    <>
      <View style={styles.header}>
        <OfflineBanner description="Connect to play this recording." />
        {status === "failed" && !isOffline && (
          <Banner
            tone="error"
            title="This recording didn’t play"
            action={{ label: "Try again", onPress: startPlayback }}
          />
        )}
        <PlayerCard
          details={details}
          player={player}
          isTranslationVisible={isTranslationVisible}
          onToggleTranslation={() => setIsTranslationVisible(!isTranslationVisible)}
        />
        <SectionHeader title="Transcript" detail={hasAudio ? "Tap a line to hear it" : undefined} />
      </View>
      <Divider />
      <FlashList
        ref={listRef}
        data={captions}
        keyExtractor={(caption) => String(caption.seq)}
        getItemType={(caption) => caption.speaker}
        renderItem={({ item, index }) => (
          <TranscriptLine
            caption={item}
            tutorId={call.tutorPersonaId}
            isCurrent={index === currentIndex}
            isTranslationVisible={isTranslationVisible}
            onSeek={hasAudio ? playLine : undefined}
            onReport={setReportedSeq}
          />
        )}
        onScrollBeginDrag={() => setIsFollowing(false)}
        contentContainerStyle={[styles.transcript, endPadding]}
      />
      {reportedSeq !== undefined && (
        <ReportSheet target={{ callId: call.id, seq: reportedSeq }} onClose={() => setReportedSeq(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, padding: SCREEN_MARGIN, paddingBottom: 12 },
  transcript: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
});
