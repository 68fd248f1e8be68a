import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import { calculateRms, concatenateSamples } from "@/shared/audio/pcm";
import { CALL_SAMPLE_RATE } from "@/shared/call-protocol";
import { SECOND_MS } from "@/shared/durations";

import { type SileroStream, WINDOW_SAMPLE_COUNT } from "./silero-model";

export const WINDOW_MS = (WINDOW_SAMPLE_COUNT / CALL_SAMPLE_RATE) * SECOND_MS;

// Silero's recommended thresholds.
const SPEECH_START_PROBABILITY = 0.5;
const SPEECH_END_PROBABILITY = 0.35;

/** Speech this far under the learner's recent peak is taken for a background talker. */
const BACKGROUND_MARGIN_DB = 15;
/** The peak decays, so that a learner who moves away from the phone is heard again. */
const PEAK_DECAY_DB_PER_MS = 0.5 / SECOND_MS;

export type VoiceWindow = { samples: Int16Array; isSpeech: boolean };

export type VoiceDetector = {
  /** Splits `samples` into windows of `WINDOW_MS`, and keeps the remainder for the next invocation. */
  detectVoice(samples: Int16Array): Promise<VoiceWindow[]>;
};

export function createVoiceDetector(stream: SileroStream): VoiceDetector {
  let remainder: Int16Array = new Int16Array();
  let hasVoice = false;
  let peakDb = -Infinity;

  async function isLearnerSpeech(window: Int16Array): Promise<boolean> {
    const threshold = hasVoice ? SPEECH_END_PROBABILITY : SPEECH_START_PROBABILITY;
    hasVoice = (await stream.estimateSpeechProbability(window)) >= threshold;
    peakDb -= PEAK_DECAY_DB_PER_MS * WINDOW_MS;
    if (!hasVoice) {
      return false;
    }
    const levelDb = 20 * Math.log10(calculateRms(window));
    peakDb = Math.max(peakDb, levelDb);
    return levelDb > peakDb - BACKGROUND_MARGIN_DB;
  }

  return {
    async detectVoice(samples) {
      const windows: VoiceWindow[] = [];
      remainder = concatenateSamples([remainder, samples]);
      while (remainder.length >= WINDOW_SAMPLE_COUNT) {
        // Inference is synchronous, so a burst of frames would otherwise block the other calls.
        await yieldToEventLoop();
        const window = remainder.subarray(0, WINDOW_SAMPLE_COUNT);
        windows.push({ samples: window, isSpeech: await isLearnerSpeech(window) });
        remainder = remainder.subarray(WINDOW_SAMPLE_COUNT);
      }
      return windows;
    },
  };
}
