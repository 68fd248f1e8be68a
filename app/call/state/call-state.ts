import type { CallSound, WavBytes } from "@/lib/services/call-audio";
import type { BoardEntry, Call, CallDetails, StoredCaption } from "@/shared/api/calls";
import type { Hint, LiveCaption, TurnState } from "@/shared/call-protocol";

export type CallRefusal =
  { cause: "tutor_unavailable" | "offline" } | { cause: "limit_reached" | "busy"; message: string };

/** `normal` is a hang-up or the tutor's goodbye. Only the server reports `cut_short` and `failed`. */
export type EndCause = "normal" | "network_loss" | "cut_short" | "failed";

export type CallPhase =
  | { status: "idle" | "starting" }
  | { status: "connecting" | "connected" | "reconnecting"; call: Call }
  | { status: "ending"; call: Call; cause: EndCause }
  | { status: "finished"; details: CallDetails }
  /** The learner hung up before the tutor spoke. */
  | { status: "cancelled" }
  | { status: "plan_required" }
  | { status: "missed"; callId: string }
  | { status: "refused"; refusal: CallRefusal };

export type Sentence = { kind: "sentence"; sound: WavBytes; caption: LiveCaption };

/** A sentence from the server, or a sound that only the app knows about. `tutor_voice` moves the tutor's mouth. */
export type PlaybackItem = Sentence | { kind: "tutor_voice"; sound: WavBytes } | { kind: "other"; sound: CallSound };

export type CallNotice = "turn_failed" | "not_heard" | "replay_failed" | "text_not_sent" | "audio_interrupted";

export type CallSettings = {
  isMuted: boolean;
  isPaused: boolean;
  isSpeakerOn: boolean;
  isSlower: boolean;
  isTyping: boolean;
};

export type LiveCallState = CallSettings & {
  phase: CallPhase;
  isInBackground: boolean;
  /** The device time at which the server's call clock was 0. Null until the tutor's first audio. */
  startedAtMs: number | null;
  isNearTimeLimit: boolean;

  turnState: TurnState;
  /** True from an interruption until the server listens again. The rest of the reply is dropped meanwhile. */
  isDiscardingReply: boolean;
  /** A tutor caption whose audio is the next frame. */
  pendingCaption: LiveCaption | null;
  playbackQueue: PlaybackItem[];
  /** The `seq` of the latest sentence whose first half has played. */
  halfPlayedSeq: number;
  /** What the tutor has said since the learner's previous line, for Repeat. */
  lastTurn: Sentence[];
  isReplayRequested: boolean;

  /** Null while the learner is silent. */
  speechStartedAtMs: number | null;
  learnerSpeechMs: number;
  hasLearnerInput: boolean;
  /** The learner has spoken, and the server has not made a line of it yet. */
  hasPendingSpeech: boolean;

  /** The captions on screen, in `seq` order. */
  lines: StoredCaption[];
  /** Includes entries whose sentence has not started. */
  boardEntries: BoardEntry[];
  hint: Hint | null;
  /** False once the learner has seen `hint`, or has answered the question that it is for. */
  isHintNew: boolean;
  /** The learner's current silence has lasted long enough for a hint to open by itself. */
  isHintDue: boolean;
  openCard: "hint" | "board" | null;
  /** Not `none` from the first hold until the hint closes. `passed` follows a good score. */
  practiceStatus: "none" | "recording" | "reviewing" | "passed";
  notice: CallNotice | null;

  draft: string;
  /** The text turns that the server has not yet echoed as captions. */
  unconfirmedTexts: string[];
};

export const INITIAL_CALL_STATE: LiveCallState = {
  phase: { status: "idle" },
  isMuted: false,
  isPaused: false,
  isSpeakerOn: true,
  isSlower: false,
  isTyping: false,
  isInBackground: false,
  startedAtMs: null,
  isNearTimeLimit: false,
  turnState: "thinking",
  isDiscardingReply: false,
  pendingCaption: null,
  playbackQueue: [],
  halfPlayedSeq: 0,
  lastTurn: [],
  isReplayRequested: false,
  speechStartedAtMs: null,
  learnerSpeechMs: 0,
  hasLearnerInput: false,
  hasPendingSpeech: false,
  lines: [],
  boardEntries: [],
  hint: null,
  isHintNew: false,
  isHintDue: false,
  openCard: null,
  practiceStatus: "none",
  notice: null,
  draft: "",
  unconfirmedTexts: [],
};
