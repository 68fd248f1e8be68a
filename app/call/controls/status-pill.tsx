import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { LevelBars } from "@/components/level-bars";
import { Touchable } from "@/components/touchable";
import { MIN_TOUCH_SIZE, RADII } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useLearner } from "@/hooks/use-learner";
import { useTheme, useTint } from "@/hooks/use-theme";

import { useCallController, useCallSetting, useCallState } from "../call-context";
import { Pill } from "./pill";
import { selectActivity } from "../state/selectors";

function DoneButton(): ReactElement {
  const { finishTurn } = useCallController();
  const tint = useTint("success");
  return (
    <Touchable onPress={finishTurn} style={[styles.doneButton, { backgroundColor: tint.track }]}>
      <AppText variant="rowLabel" color="textSuccess" isScaleLimited>
        Done
      </AppText>
    </Touchable>
  );
}

function ListeningPill(): ReactElement {
  const { microphoneLevel } = useCallController();
  return (
    <Pill tone="success" label="Your turn" symbol={<Icon name="mic" size={20} color="textSuccess" />}>
      <View style={styles.meter}>
        <LevelBars level={microphoneLevel} length="long" color="statusSuccess" />
      </View>
      <DoneButton />
    </Pill>
  );
}

/** Muting stops the server's silence timers, so only Done can end a turn that was spoken before it. */
function MutedPill(): ReactElement {
  const hasPendingSpeech = useCallState((state) => state.hasPendingSpeech);
  const [, toggleMute] = useCallSetting("isMuted");
  return (
    <Pill
      tone="neutral"
      label="You’re muted"
      symbol={<Icon name="mic-off" size={20} color="textError" />}
      action={hasPendingSpeech ? undefined : { label: "Tap to speak", onPress: toggleMute }}
    >
      {hasPendingSpeech && <DoneButton />}
    </Pill>
  );
}

/** Says whose turn it is, and offers the action that gives the learner the turn or ends it. */
export function StatusPill(): ReactElement {
  const { colors } = useTheme();
  const { tutor } = useLearner();
  const { interruptTutor, store, tutorLoudness } = useCallController();
  const activity = useCallState(selectActivity);
  const [, togglePause] = useCallSetting("isPaused");
  const spinner = (
    <ActivityIndicator aria-hidden color={activity === "reconnecting" ? colors.textWarning : colors.textBrand} />
  );
  // Other changes are not announced, because the open microphone would pick up the screen reader.
  useAnnouncement(activity === "reconnecting" ? "Reconnecting" : undefined);

  switch (activity) {
    case "listening":
      return <ListeningPill />;
    case "calling":
      return <Pill tone="brand" label={`Calling ${tutor.name}…`} symbol={spinner} />;
    case "thinking":
      return <Pill tone="brand" label={`${tutor.name} is thinking…`} symbol={spinner} />;
    case "reconnecting":
      return <Pill tone="warning" label="Reconnecting…" symbol={spinner} />;
    case "ending":
      return <Pill tone="neutral" label="Ending the call…" symbol={spinner} />;
    case "speaking":
      return (
        <Pill
          tone="brand"
          label={`${tutor.name} is speaking`}
          symbol={<LevelBars level={tutorLoudness} length="short" color="textBrand" />}
          action={{ label: "Tap to speak", onPress: interruptTutor }}
        />
      );
    case "paused":
      return (
        <Pill
          tone="warning"
          label="Paused"
          symbol={<Icon name="pause" size={20} color="textWarning" />}
          action={{ label: "Tap to continue", onPress: togglePause }}
        />
      );
    case "muted":
      return <MutedPill />;
    case "practicing":
      return (
        <Pill
          tone="neutral"
          label="Practicing"
          symbol={<Icon name="record-voice-over" size={20} color="textBrand" />}
          action={{ label: `Tap to answer ${tutor.name}`, onPress: () => store.dispatch({ type: "card_closed" }) }}
        />
      );
  }
}

const styles = StyleSheet.create({
  meter: { flex: 1, alignItems: "center", overflow: "hidden" },
  doneButton: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: "center",
    marginLeft: "auto",
    marginRight: -11,
    borderRadius: RADII.round,
    paddingHorizontal: 18,
  },
});
