import type { WavBytes } from "@/lib/services/call-audio";
import type { CallDetails } from "@/shared/api/calls";
import type { ServerEvent } from "@/shared/call-protocol";

import type { CallPhase, CallSettings, LiveCallState, PlaybackItem, Sentence } from "./call-state";
import { reduceServerEvent } from "./reduce-server-event";
import {
  endCall,
  hangUp,
  interruptTutor,
  startReconnecting,
  mergeHistory,
  openDueHint,
  queueSentence,
  startSentence,
} from "./transitions";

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
  | { type: "sentence_half_played"; seq: number }
  | { type: "sound_removed"; item: PlaybackItem }
  | { type: "audio_interrupted" }
  | { type: "turn_finished" }
  | { type: "tutor_interrupted" }
  | { type: "replay_requested" }
  | { type: "replay_ended"; hasFailed: boolean }
  | { type: "settings_changed"; settings: Partial<CallSettings> }
  | { type: "draft_changed"; draft: string }
  | { type: "text_sent"; text: string }
  | { type: "card_opened"; card: "hint" | "board" }
  | { type: "card_closed" }
  | { type: "hint_due_changed"; isHintDue: boolean }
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
      return startReconnecting(state);
    case "reconnection_timed_out":
      return endCall(state, "network_loss");
    case "history_loaded":
      return mergeHistory(state, action.details);
    case "sound_queued":
      return { ...state, playbackQueue: [...state.playbackQueue, action.item] };
    case "sentence_started":
      return startSentence(state, action.sentence, action.nowMs);
    case "sentence_half_played":
      return { ...state, halfPlayedSeq: action.seq };
    case "sound_removed":
      return { ...state, playbackQueue: state.playbackQueue.filter((item) => item !== action.item) };
    case "audio_interrupted":
      return { ...state, isPaused: true, notice: "audio_interrupted" };
    case "turn_finished":
      return state.hasPendingSpeech ? state : { ...state, notice: "not_heard" };
    case "tutor_interrupted":
      return interruptTutor(state);
    case "replay_requested":
      return { ...state, isReplayRequested: true };
    case "replay_ended":
      return { ...state, isReplayRequested: false, notice: action.hasFailed ? "replay_failed" : null };
    case "settings_changed":
      return { ...state, ...action.settings, notice: null };
    case "draft_changed":
      return { ...state, draft: action.draft };
    case "text_sent":
      return {
        ...state,
        draft: "",
        isTyping: false,
        isPaused: false,
        unconfirmedTexts: [...state.unconfirmedTexts, action.text],
        hasLearnerInput: true,
      };
    case "card_opened":
      return {
        ...state,
        openCard: action.card,
        practiceStatus: "none",
        isHintNew: state.isHintNew && action.card !== "hint",
      };
    case "card_closed":
      return { ...state, openCard: null, practiceStatus: "none" };
    case "hint_due_changed":
      return openDueHint({ ...state, isHintDue: action.isHintDue });
    case "practice_changed":
      return state.openCard === "hint" ? { ...state, practiceStatus: action.status } : state;
  }
}
