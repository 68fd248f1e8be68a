import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { TextWithAiBadge } from "@/components/ai-badge";
import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { Avatar } from "@/components/characters/avatar";
import { IconButton } from "@/components/icon-button";
import { KeepAwake } from "@/components/keep-awake";
import { TextLink } from "@/components/text-link";
import { Touchable } from "@/components/touchable";
import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { isRecordingPending } from "@/hooks/call-queries";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { formatDate, formatTime } from "@/lib/format";
import type { Call, CallDetails } from "@/shared/api/calls";
import { TUTORS } from "@/shared/characters";

import { SeekBar } from "./seek-bar";
import type { RecordingPlayer } from "./use-recording-player";

function CallHeading({ call }: { call: Call }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <View style={styles.heading}>
      <Avatar characterId={call.tutorPersonaId} size={44} />
      <View style={styles.title}>
        <TextWithAiBadge variant="cardTitle" isScaleLimited>
          Call with {TUTORS[call.tutorPersonaId].name}
        </TextWithAiBadge>
        <AppText variant="caption" color="textSecondary" isScaleLimited>
          {formatDate(call.startedAt, { weekday: "short", month: "short", day: "numeric" })} ·{" "}
          {formatTime(call.startedAt)}
        </AppText>
      </View>
      <TextLink label="Summary" onPress={() => navigation.navigate("Summary", { callId: call.id }, { pop: true })} />
    </View>
  );
}

type PlayerCardProps = {
  details: CallDetails;
  player: RecordingPlayer;
  isTranslationVisible: boolean;
  onToggleTranslation(): void;
};

export function PlayerCard({
  details,
  player,
  isTranslationVisible,
  onToggleTranslation,
}: PlayerCardProps): ReactElement {
  const { call, captions } = details;
  const { isPlaying, rate, startPlayback, pausePlayback, cycleRate, skipBackward, skipForward } = player;

  if (call.recordingKey === null) {
    return (
      <Card style={styles.card}>
        <CallHeading call={call} />
        <AppText color="textSecondary">
          {isRecordingPending(details) ? "Preparing the audio…" : "There’s no audio for this call."}
        </AppText>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <CallHeading call={call} />
      {isPlaying && <KeepAwake />}
      <SeekBar captions={captions} player={player} />
      <View style={styles.controls}>
        <Touchable aria-label={`Speed ${rate}×`} onPress={cycleRate} style={styles.rateButton}>
          <AppText variant="rowLabel" color="textSecondary" allowFontScaling={false}>
            {rate}×
          </AppText>
        </Touchable>
        <IconButton icon="replay-10" label="Back 10 seconds" size={52} onPress={skipBackward} />
        <IconButton
          icon={isPlaying ? "pause" : "play-arrow"}
          label={isPlaying ? "Pause" : "Play"}
          variant="gradient"
          size={58}
          onPress={isPlaying ? pausePlayback : startPlayback}
        />
        <IconButton icon="forward-10" label="Forward 10 seconds" size={52} onPress={skipForward} />
        <IconButton
          icon="translate"
          label={isTranslationVisible ? "Hide English" : "Show English"}
          tone={isTranslationVisible ? "brand" : "neutral"}
          onPress={onToggleTranslation}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingBottom: 14 },
  heading: { flexDirection: "row", alignItems: "center", gap: 10 },
  title: { flex: 1 },
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", marginTop: -10 },
  rateButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: "center", justifyContent: "center" },
});
