import type { CallSound, WavBytes } from "@/lib/services/call-audio";
import type { BoardEntry, Call, CallDetails, Caption, StoredCaption } from "@/shared/api/calls";
import type { Hint, TurnState } from "@/shared/call-protocol";

export type CallRefusal =
  | { cause: "tutor_unavailable" | "offline" | "microphone_denied" }
  | { cause: "limit_reached" | "busy"; message: string };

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

export type Sentence = { kind: "sentence"; sound: WavBytes; caption: Caption };

/** A sentence from the server, or a sound that only the app knows about. `tutor_voice` moves the tutor's mouth. */
export type PlaybackItem = Sentence | { kind: "tutor_voice"; sound: WavBytes } | { kind: "other"; sound: CallSound };

export type CallNotice = "turn_failed" | "not_heard" | "replay_failed" | "text_not_sent";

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
  isTimeRunningOut: boolean;

  turnState: TurnState;
  /** True from an interruption until the server listens again. The rest of the reply is dropped meanwhile. */
  isDiscardingReply: boolean;
  /** A tutor caption whose audio is the next frame. */
  pendingCaption: Caption | null;
  playbackQueue: PlaybackItem[];
  /** What the tutor has said since the learner's previous line, for Repeat. */
  lastTurn: Sentence[];
  isReplayRequested: boolean;

  /** Null while the learner is silent. */
  speechStartedAtMs: number | null;
  learnerSpeechMs: number;
  hasHeardLearner: boolean;

  /** The captions on screen, in `seq` order. */
  lines: StoredCaption[];
  /** Includes entries whose sentence has not started. */
  boardEntries: BoardEntry[];
  hint: Hint | null;
  hasHintOpened: boolean;
  openCard: "hint" | "board" | null;
  /** Not `none` from the first hold until the hint closes. `passed` follows a good score. */
  practiceStatus: "none" | "recording" | "reviewing" | "passed";
  notice: CallNotice | null;

  draft: string;
  /** A text turn that the server has not yet echoed as a caption. */
  unconfirmedText: string | null;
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
  isTimeRunningOut: false,
  turnState: "thinking",
  isDiscardingReply: false,
  pendingCaption: null,
  playbackQueue: [],
  lastTurn: [],
  isReplayRequested: false,
  speechStartedAtMs: null,
  learnerSpeechMs: 0,
  hasHeardLearner: false,
  lines: [],
  boardEntries: [],
  hint: null,
  hasHintOpened: false,
  openCard: null,
  practiceStatus: "none",
  notice: null,
  draft: "",
  unconfirmedText: null,
};
