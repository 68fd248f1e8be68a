import type { BoardEntry, Call, StoredCaption } from "@/shared/api/calls";

import type { LiveCallState, PlaybackItem } from "./call-state";

/** The call, from its creation until it starts to end. */
export function selectOpenCall({ phase }: LiveCallState): Call | undefined {
  return "call" in phase && phase.status !== "ending" ? phase.call : undefined;
}

export function selectIsLive(state: LiveCallState): boolean {
  return state.phase.status === "starting" || selectOpenCall(state) !== undefined;
}

export function selectHasTutorSpoken(state: LiveCallState): boolean {
  return state.lines.length > 0;
}

/** The tutor has answered and the socket is up. */
export function selectIsConversing(state: LiveCallState): boolean {
  return state.phase.status === "connected" && selectHasTutorSpoken(state);
}

export function selectLastTutorLine(state: LiveCallState): StoredCaption | undefined {
  return state.lines.findLast((line) => line.speaker === "tutor");
}

/** A sentence counts as played once it has started, because the learner can read all of its caption. */
export function selectLastPlayedSeq(state: LiveCallState): number {
  return selectLastTutorLine(state)?.seq ?? 0;
}

export function selectVisibleBoardEntry(state: LiveCallState): BoardEntry | undefined {
  const lastPlayedSeq = selectLastPlayedSeq(state);
  return state.boardEntries.findLast((entry) => entry.seq <= lastPlayedSeq);
}

/** The last visible part of the board entry `seq`. They appear at the start, the middle and the end of its sentence. */
export function selectBoardStep(state: LiveCallState, seq: number): "phrase" | "gloss" | "note" {
  if (!state.playbackQueue.some((item) => item.kind === "sentence" && item.caption.seq === seq)) {
    return "note";
  }
  return state.halfPlayedSeq === seq ? "gloss" : "phrase";
}

export function selectIsRingbackPlaying(state: LiveCallState): boolean {
  return (
    selectIsLive(state) && !state.isInBackground && !selectHasTutorSpoken(state) && state.playbackQueue.length === 0
  );
}

/** Pause holds the tutor's sentences, but a sound that the learner asks for still plays. */
export function selectPlayingItem(state: LiveCallState): PlaybackItem | undefined {
  if (!selectIsLive(state) || state.isInBackground || state.practiceStatus === "recording") {
    return undefined;
  }
  return state.playbackQueue.find((item) => !state.isPaused || item.kind !== "sentence");
}

/** While this is true the server receives no audio, and its silence timers are paused. */
export function selectIsInputSuspended(state: LiveCallState): boolean {
  return (
    state.isMuted ||
    state.isPaused ||
    state.isTyping ||
    state.isInBackground ||
    state.isReplayRequested ||
    state.practiceStatus !== "none" ||
    state.playbackQueue.some((item) => item.kind !== "sentence")
  );
}

function selectIsStreamingInput(state: LiveCallState): boolean {
  const isTutorSilent = state.turnState !== "speaking" && state.playbackQueue.length === 0;
  return selectIsConversing(state) && isTutorSilent && !selectIsInputSuspended(state);
}

export function selectIsMicrophoneOpen(state: LiveCallState): boolean {
  return selectIsStreamingInput(state) || (selectIsLive(state) && state.practiceStatus === "recording");
}

export function selectIsAwaitingSpeech(state: LiveCallState): boolean {
  return selectIsStreamingInput(state) && state.turnState === "listening" && state.speechStartedAtMs === null;
}

type CallActivity =
  "calling" | "reconnecting" | "ending" | "paused" | "practicing" | "speaking" | "thinking" | "muted" | "listening";

/** What the call is doing, as the learner sees it. The earlier conditions take precedence. */
export function selectActivity(state: LiveCallState): CallActivity {
  const conditions: [CallActivity, boolean][] = [
    ["ending", !selectIsLive(state)],
    ["calling", !selectHasTutorSpoken(state)],
    ["reconnecting", state.phase.status === "reconnecting"],
    ["paused", state.isPaused],
    ["practicing", state.practiceStatus !== "none"],
    ["speaking", state.turnState === "speaking" || state.isReplayRequested],
    ["speaking", state.playbackQueue.some((item) => item.kind !== "other")],
    ["thinking", state.turnState === "thinking"],
    ["muted", state.isMuted],
  ];
  return conditions.find(([, isMet]) => isMet)?.[0] ?? "listening";
}
