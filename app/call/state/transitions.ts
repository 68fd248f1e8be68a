import type { WavBytes } from "@/lib/services/call-audio";

import type { EndCause, LiveCallState, Sentence } from "./call-state";
import { mergeBySeq } from "./merge-by-seq";
import { selectLastPlayedSeq, selectOpenCall } from "./selectors";

export function endCall(state: LiveCallState, cause: EndCause): LiveCallState {
  const call = selectOpenCall(state);
  return call ? { ...state, phase: { status: "ending", call, cause } } : state;
}

export function hangUp(state: LiveCallState): LiveCallState {
  if (state.phase.status === "starting") {
    return { ...state, phase: { status: "cancelled" } };
  }
  // A learner who gives up on a lost connection keeps the free call.
  const isConnectionLost = state.phase.status === "reconnecting" && state.lines.length > 0;
  return endCall(state, isConnectionLost ? "network_loss" : "normal");
}

export function queueSentence(state: LiveCallState, sound: WavBytes): LiveCallState {
  const caption = state.pendingCaption;
  return caption
    ? { ...state, pendingCaption: null, playbackQueue: [...state.playbackQueue, { kind: "sentence", sound, caption }] }
    : state;
}

/** Shows the caption and the board entry of `sentence`. It starts a second time after a pause. */
export function startSentence(state: LiveCallState, sentence: Sentence, nowMs: number): LiveCallState {
  if (state.lastTurn.includes(sentence)) {
    return state;
  }
  const { caption } = sentence;
  const hasBoardEntry = state.boardEntries.some((entry) => entry.seq === caption.seq);
  return {
    ...state,
    startedAtMs: state.startedAtMs ?? nowMs,
    lines: mergeBySeq(state.lines, [{ ...caption, fix: null, recordingOffsetMs: null }]),
    lastTurn: state.lines.at(-1)?.speaker === "tutor" ? [...state.lastTurn, sentence] : [sentence],
    openCard: hasBoardEntry && state.practiceStatus === "none" ? "board" : state.openCard,
  };
}

/** Drops what the server drops at an interruption or a reconnection: everything after the last played sentence. */
function discardUnplayedSentences(state: LiveCallState): LiveCallState {
  const lastPlayedSeq = selectLastPlayedSeq(state);
  return {
    ...state,
    pendingCaption: null,
    playbackQueue: state.playbackQueue.filter((item) => item.kind !== "sentence" || item.caption.seq <= lastPlayedSeq),
    boardEntries: state.boardEntries.filter((entry) => entry.seq <= lastPlayedSeq),
  };
}

export function interruptTutor(state: LiveCallState): LiveCallState {
  return {
    ...discardUnplayedSentences(state),
    playbackQueue: [],
    isReplayRequested: false,
    ...(state.turnState === "speaking" && { turnState: "listening", isDiscardingReply: true }),
  };
}

function restoreUnconfirmedText(state: LiveCallState): LiveCallState {
  if (state.unconfirmedText === null) {
    return state;
  }
  const draft = `${state.unconfirmedText} ${state.draft}`.trim();
  return { ...state, draft, unconfirmedText: null, isTyping: true, notice: "text_not_sent" };
}

export function loseConnection(state: LiveCallState): LiveCallState {
  const call = selectOpenCall(state);
  if (!call) {
    return state;
  }
  return {
    ...restoreUnconfirmedText(discardUnplayedSentences(state)),
    phase: { status: "reconnecting", call },
    turnState: "thinking",
    isDiscardingReply: false,
    speechStartedAtMs: null,
  };
}
