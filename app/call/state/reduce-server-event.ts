import type { BoardEntry, CallState, Caption } from "@/shared/api/calls";
import type { CallErrorCode, Hint, LiveCaption, ServerEvent, TurnState } from "@/shared/call-protocol";

import type { EndCause, LiveCallState } from "./call-state";
import { mergeBySeq } from "./merge-by-seq";
import { selectLastPlayedSeq, selectOpenCall } from "./selectors";
import { endCall, openDueHint, stopPlayback } from "./transitions";

function receiveLearnerCaption(state: LiveCallState, caption: Caption): LiveCallState {
  const previousLine = state.lines.find((line) => line.seq === caption.seq && line.speaker === "user");
  const lines = mergeBySeq(state.lines, [{ ...caption, fix: previousLine?.fix ?? null, recordingOffsetMs: null }]);
  // A repeated `seq` only adds the translation.
  return previousLine
    ? { ...state, lines }
    : {
        ...state,
        lines,
        unconfirmedTexts: state.unconfirmedTexts.filter((text) => text !== caption.fr),
        hasPendingSpeech: false,
        isHintNew: false,
        notice: null,
        openCard: null,
        practiceStatus: "none",
        isReplayRequested: false,
      };
}

function receiveCaption(state: LiveCallState, { seq, speaker, fr, en, tMs, language }: LiveCaption): LiveCallState {
  const caption = { seq, speaker, fr, en, tMs };
  if (speaker === "user") {
    return receiveLearnerCaption(state, caption);
  }
  return state.isDiscardingReply ? state : { ...state, pendingCaption: { ...caption, language } };
}

function receiveBoardEntry(state: LiveCallState, { seq, phrase, gloss, note }: BoardEntry): LiveCallState {
  const hasSentenceStarted = seq <= selectLastPlayedSeq(state);
  if (state.isDiscardingReply && !hasSentenceStarted) {
    return state;
  }
  return {
    ...state,
    boardEntries: mergeBySeq(state.boardEntries, [{ seq, phrase, gloss, note }]),
    openCard: hasSentenceStarted && state.practiceStatus === "none" ? "board" : state.openCard,
  };
}

function receiveHint(state: LiveCallState, { fr, en }: Hint): LiveCallState {
  // The phrase that is being practised stays on the card.
  if (state.practiceStatus !== "none") {
    return state;
  }
  return openDueHint({ ...state, hint: { fr, en }, isHintNew: state.openCard !== "hint" });
}

function startLearnerTurn(state: LiveCallState): LiveCallState {
  const nextState: LiveCallState = { ...state, turnState: "listening", isDiscardingReply: false };
  // The server made no line of the speech: it was lost with a socket, or its transcript was empty.
  const isSpeechLost = state.turnState === "thinking" && state.hasPendingSpeech && state.speechStartedAtMs === null;
  return isSpeechLost ? { ...nextState, hasPendingSpeech: false, notice: "turn_failed" } : nextState;
}

function receiveTurnState(state: LiveCallState, turnState: TurnState): LiveCallState {
  if (turnState === "listening") {
    return startLearnerTurn(state);
  }
  if (state.isDiscardingReply) {
    return state;
  }
  if (turnState === "speaking") {
    return { ...state, turnState, hasPendingSpeech: false };
  }
  // `thinking` follows `speaking` only when the server has cancelled its reply for the goodbye.
  if (state.turnState === "speaking") {
    return { ...stopPlayback(state), turnState };
  }
  // Before the learner has been heard, the tutor takes a turn only to prompt after a long silence.
  const isSilencePrompt = state.turnState === "listening" && !state.hasLearnerInput;
  return { ...state, turnState, notice: isSilencePrompt ? "not_heard" : state.notice };
}

function receiveVoiceActivity(state: LiveCallState, isSpeaking: boolean, nowMs: number): LiveCallState {
  if (isSpeaking) {
    return { ...state, speechStartedAtMs: nowMs, hasLearnerInput: true, hasPendingSpeech: true, notice: null };
  }
  const learnerSpeechMs = state.learnerSpeechMs + nowMs - (state.speechStartedAtMs ?? nowMs);
  return { ...state, speechStartedAtMs: null, learnerSpeechMs };
}

/** A delayed heartbeat implies a later start, so the earliest estimate is kept and the timer never runs backward. */
function receiveHeartbeat(state: LiveCallState, elapsedMs: number, nowMs: number): LiveCallState {
  return state.startedAtMs === null ? state : { ...state, startedAtMs: Math.min(state.startedAtMs, nowMs - elapsedMs) };
}

function receiveError(state: LiveCallState, code: CallErrorCode): LiveCallState {
  if (code === "unauthorized" || code === "not_found") {
    return endCall(state, "network_loss");
  }
  // `end` follows `ai_unavailable`, and `invalid_frame` drops only that frame.
  return code === "turn_failed" ? { ...state, notice: "turn_failed" } : state;
}

function getEndCause(finalState: CallState): EndCause {
  return finalState === "cut_short" || finalState === "failed" ? finalState : "normal";
}

export function reduceServerEvent(state: LiveCallState, event: ServerEvent, nowMs: number): LiveCallState {
  const call = selectOpenCall(state);
  if (!call) {
    return state;
  }
  switch (event.type) {
    case "ready":
      return { ...state, phase: { status: "connected", call } };
    case "heartbeat":
      return receiveHeartbeat(state, event.elapsedMs, nowMs);
    case "caption":
      return receiveCaption(state, event);
    case "board":
      return receiveBoardEntry(state, event);
    case "fix": {
      const fix = { said: event.said, better: event.better };
      return { ...state, lines: state.lines.map((line) => (line.seq === event.seq ? { ...line, fix } : line)) };
    }
    case "hint":
      return receiveHint(state, event);
    case "turn_state":
      return receiveTurnState(state, event.state);
    case "voice_activity":
      return receiveVoiceActivity(state, event.isSpeaking, nowMs);
    case "warning":
      return { ...state, isNearTimeLimit: true };
    case "error":
      return receiveError(state, event.code);
    case "end":
      return endCall(state, getEndCause(event.state));
  }
}
