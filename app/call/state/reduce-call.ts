import type { WavBytes } from "@/lib/services/call-audio";
import type { CallDetails } from "@/shared/api/calls";
import type { ServerEvent } from "@/shared/call-protocol";

import type { CallPhase, CallSettings, LiveCallState, PlaybackItem, Sentence } from "./call-state";
import { mergeBySeq } from "./merge-by-seq";
import { reduceServerEvent } from "./reduce-server-event";
import { endCall, hangUp, interruptTutor, loseConnection, queueSentence, startSentence } from "./transitions";

export type CallAction =
  | { type: "phase_changed"; phase: CallPhase }
  | { type: "hung_up" }
  | { type: "app_state_changed"; isInBackground: boolean }
  | { type: "event_received"; event: ServerEvent; nowMs: number }
  | { type: "audio_received"; wav: WavBytes }
  | { type: "connection_lost" }
  | { type: "reconnection_timed_out" }
  | { type: "history_loaded"; details: CallDetails }
  | { type: "sound_queued"; item: PlaybackItem }
  | { type: "sentence_started"; sentence: Sentence; nowMs: number }
  | { type: "sound_removed"; item: PlaybackItem }
  | { type: "tutor_interrupted" }
  | { type: "replay_requested" }
  | { type: "replay_ended"; hasFailed: boolean }
  | { type: "settings_changed"; settings: Partial<CallSettings> }
  | { type: "draft_changed"; draft: string }
  | { type: "text_sent"; text: string }
  | { type: "card_opened"; card: "hint" | "board" }
  | { type: "card_closed" }
  | { type: "hint_timer_elapsed" }
  | { type: "practice_changed"; status: "recording" | "reviewing" | "passed" };

export function reduceCall(state: LiveCallState, action: CallAction): LiveCallState {
  switch (action.type) {
    case "phase_changed":
      return { ...state, phase: action.phase };
    case "hung_up":
      return hangUp(state);
    case "app_state_changed":
      return { ...state, isInBackground: action.isInBackground };
    case "event_received":
      return reduceServerEvent(state, action.event, action.nowMs);
    case "audio_received":
      return queueSentence(state, action.wav);
    case "connection_lost":
      return loseConnection(state);
    case "reconnection_timed_out":
      return endCall(state, "network_loss");
    case "history_loaded":
      // Events that arrived during the request are newer than the history, which only fills the gaps.
      return {
        ...state,
        lines: mergeBySeq(action.details.captions, state.lines),
        boardEntries: mergeBySeq(action.details.boardEntries, state.boardEntries),
      };
    case "sound_queued":
      return { ...state, playbackQueue: [...state.playbackQueue, action.item] };
    case "sentence_started":
      return startSentence(state, action.sentence, action.nowMs);
    case "sound_removed":
      return { ...state, playbackQueue: state.playbackQueue.filter((item) => item !== action.item) };
    case "tutor_interrupted":
      return interruptTutor(state);
    case "replay_requested":
      return { ...state, isReplayRequested: true };
    case "replay_ended":
      return { ...state, isReplayRequested: false, notice: action.hasFailed ? "replay_failed" : null };
    case "settings_changed":
      return { ...state, ...action.settings };
    case "draft_changed":
      return { ...state, draft: action.draft };
    case "text_sent":
      return {
        ...state,
        draft: "",
        isTyping: false,
        isPaused: false,
        unconfirmedText: action.text,
        hasHeardLearner: true,
      };
    case "card_opened":
      return {
        ...state,
        openCard: action.card,
        practiceStatus: "none",
        hasHintOpened: state.hasHintOpened || action.card === "hint",
      };
    case "card_closed":
      return { ...state, openCard: null, practiceStatus: "none" };
    case "hint_timer_elapsed":
      // A hint that the learner has already seen does not open by itself again.
      return state.hint && !state.hasHintOpened ? { ...state, openCard: "hint", hasHintOpened: true } : state;
    case "practice_changed":
      return state.openCard === "hint" ? { ...state, practiceStatus: action.status } : state;
  }
}
