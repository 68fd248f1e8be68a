import { concatenateSamples, type PcmAudio } from "@/shared/audio/pcm";
import { CALL_SAMPLE_RATE } from "@/shared/call-protocol";
import { MINUTE_MS } from "@/shared/durations";

import { createCondition } from "../condition";
import { type VoiceWindow, WINDOW_MS } from "./voice-detector";

/** A shorter sound is a click or a breath. */
const MIN_SPEECH_MS = 3 * WINDOW_MS;
const MIN_PAUSE_MS = 200;
const MAX_TURN_MS = MINUTE_MS;
/** Speech is detected late, so a segment starts this many windows earlier. */
const PRE_ROLL_WINDOW_COUNT = 15;

/** The learner's speech so far. `audio` has its long pauses removed, and `durationMs` includes them. */
export type TurnSpeech = { audio: PcmAudio; durationMs: number; segmentCount: number };

export type SpeechPause = {
  /** Undefined if the learner has not spoken yet. */
  speech: TurnSpeech | undefined;
  /** Aborts when the learner speaks again. */
  resumeSignal: AbortSignal;
};

/** Follows one learner turn. Its time is the amount of audio received, so network jitter cannot end a turn. */
export type TurnDetector = {
  pushWindow(window: VoiceWindow): void;
  /** Starts a pause at once. */
  closeSegment(): void;
  /** Ends the turn at once, unless the learner has not spoken. */
  finishTurn(): void;
  isFinished(): boolean;
  /** Treats the turn as silent from its start. */
  discardSpeech(): void;
  /** Resolves when the learner is not speaking, which includes the start of the turn. */
  waitForPause(signal: AbortSignal): Promise<SpeechPause>;
  /** Resolves `durationMs` after the last speech, or when the turn is finished. */
  waitForSilence(durationMs: number, signal: AbortSignal): Promise<void>;
};

type SpeechState = { windows: Int16Array[]; startMs: number; endMs: number; segmentCount: number };

function convertToTurnSpeech({ windows, startMs, endMs, segmentCount }: SpeechState): TurnSpeech {
  const audio = { samples: concatenateSamples(windows), sampleRate: CALL_SAMPLE_RATE };
  return { audio, durationMs: endMs - startMs, segmentCount };
}

export function createTurnDetector(onVoiceActivity: (isSpeaking: boolean) => void): TurnDetector {
  const condition = createCondition();
  let status: "silent" | "speaking" | "finished" = "silent";
  let speech: SpeechState | undefined;
  let preRoll: Int16Array[] = [];
  let resumeController = new AbortController();
  let elapsedMs = 0;
  let consecutiveSpeechMs = 0;

  const getSilenceMs = (): number => elapsedMs - (speech?.endMs ?? 0);

  function openSegment(): void {
    status = "speaking";
    speech ??= { windows: [], startMs: elapsedMs - consecutiveSpeechMs, endMs: elapsedMs, segmentCount: 0 };
    speech.windows.push(...preRoll.splice(0));
    speech.endMs = elapsedMs;
    speech.segmentCount += 1;
    resumeController.abort();
    onVoiceActivity(true);
  }

  function closeSegment(): void {
    if (status === "speaking") {
      status = "silent";
      consecutiveSpeechMs = 0;
      resumeController = new AbortController();
      onVoiceActivity(false);
      condition.notifyWaiters();
    }
  }

  function finishTurn(): void {
    if (speech) {
      closeSegment();
      status = "finished";
      condition.notifyWaiters();
    }
  }

  function pushWindow({ samples, isSpeech }: VoiceWindow): void {
    if (status === "finished") {
      return;
    }
    elapsedMs += WINDOW_MS;
    consecutiveSpeechMs = isSpeech ? consecutiveSpeechMs + WINDOW_MS : 0;
    if (speech && status === "speaking") {
      speech.windows.push(samples);
      speech.endMs = isSpeech ? elapsedMs : speech.endMs;
    } else {
      preRoll = [...preRoll, samples].slice(-PRE_ROLL_WINDOW_COUNT);
    }

    if (speech && elapsedMs - speech.startMs >= MAX_TURN_MS) {
      finishTurn();
    } else if (status === "silent" && consecutiveSpeechMs >= MIN_SPEECH_MS) {
      openSegment();
    } else if (getSilenceMs() >= MIN_PAUSE_MS) {
      closeSegment();
    }
    condition.notifyWaiters();
  }

  return {
    pushWindow,
    closeSegment,
    finishTurn,
    isFinished: () => status === "finished",
    discardSpeech() {
      speech = undefined;
      status = "silent";
    },
    async waitForPause(signal) {
      await condition.waitUntil(() => status !== "speaking", signal);
      return { speech: speech && convertToTurnSpeech(speech), resumeSignal: resumeController.signal };
    },
    waitForSilence: (durationMs, signal) =>
      condition.waitUntil(() => status === "finished" || getSilenceMs() >= durationMs, signal),
  };
}
