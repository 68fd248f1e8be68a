import type { WavBytes } from "@/lib/services/call-audio";
import type { CallDetails } from "@/shared/api/calls";

import type { EndCause, LiveCallState, Sentence } from "./call-state";
import { mergeBySeq } from "./merge-by-seq";
import { selectHasTutorSpoken, selectLastPlayedSeq, selectOpenCall } from "./selectors";

export function endCall(state: LiveCallState, cause: EndCause): LiveCallState {
  const call = selectOpenCall(state);
  return call ? { ...state, phase: { status: "ending", call, cause } } : state;
}

export function hangUp(state: LiveCallState): LiveCallState {
  if (state.phase.status === "starting") {
    return { ...state, phase: { status: "cancelled" } };
  }
  // Hanging up during an outage has the same result as waiting for the reconnection to time out.
  const isConnectionLost = state.phase.status === "reconnecting" && selectHasTutorSpoken(state);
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

export function stopPlayback(state: LiveCallState): LiveCallState {
  return { ...discardUnplayedSentences(state), playbackQueue: [], isReplayRequested: false };
}

export function interruptTutor(state: LiveCallState): LiveCallState {
  return state.turnState === "speaking"
    ? { ...stopPlayback(state), turnState: "listening", isDiscardingReply: true }
    : stopPlayback(state);
}

export function openDueHint(state: LiveCallState): LiveCallState {
  return state.isHintDue && state.isHintNew ? { ...state, openCard: "hint", isHintNew: false } : state;
}

/** Adds what the server stored during an outage. A translation that arrived during the request is newer, and is kept. */
export function mergeHistory(state: LiveCallState, { captions, boardEntries }: CallDetails): LiveCallState {
  const translatedLines = state.lines.filter((line) => line.en !== "");
  return {
    ...state,
    lines: mergeBySeq(state.lines, [...captions, ...translatedLines]),
    boardEntries: mergeBySeq(state.boardEntries, boardEntries),
  };
}

function restoreUnconfirmedTexts(state: LiveCallState): LiveCallState {
  if (state.unconfirmedTexts.length === 0) {
    return state;
  }
  const draft = [...state.unconfirmedTexts, state.draft].join(" ").trim();
  return { ...state, draft, unconfirmedTexts: [], isTyping: true, notice: "text_not_sent" };
}

export function startReconnecting(state: LiveCallState): LiveCallState {
  const call = selectOpenCall(state);
  if (!call) {
    return state;
  }
  return {
    ...restoreUnconfirmedTexts(discardUnplayedSentences(state)),
    phase: { status: "reconnecting", call },
    turnState: "thinking",
    isDiscardingReply: false,
    speechStartedAtMs: null,
  };
}
