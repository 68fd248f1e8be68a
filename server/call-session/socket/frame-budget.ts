import type { Clock } from "@/server/clock";
import { CALL_SAMPLE_RATE } from "@/shared/call-protocol";
import { SECOND_MS } from "@/shared/durations";

/** Audio that was delayed by the network arrives in one burst. */
const MAX_BUDGET_MS = 30 * SECOND_MS;
/** Above 1, to allow for text frames and for drift in the phone's audio clock. */
const REFILL_RATE = 1.5;
const TEXT_FRAME_COST_MS = 100;
const MIN_AUDIO_FRAME_COST_MS = 10;
const AUDIO_BYTES_PER_MS = (CALL_SAMPLE_RATE * Int16Array.BYTES_PER_ELEMENT) / SECOND_MS;

type FrameBudget = {
  /** Returns false if the frame exceeds the budget. */
  consumeFrame(byteLength: number, isBinary: boolean): boolean;
};

/** A token bucket, counted in milliseconds of audio, that limits a socket to about real time. */
export function createFrameBudget(clock: Clock): FrameBudget {
  let budgetMs = MAX_BUDGET_MS;
  let refilledAtMs = clock.now().getTime();

  return {
    consumeFrame(byteLength, isBinary) {
      const nowMs = clock.now().getTime();
      budgetMs = Math.min(MAX_BUDGET_MS, budgetMs + (nowMs - refilledAtMs) * REFILL_RATE);
      refilledAtMs = nowMs;
      budgetMs -= isBinary ? Math.max(MIN_AUDIO_FRAME_COST_MS, byteLength / AUDIO_BYTES_PER_MS) : TEXT_FRAME_COST_MS;
      return budgetMs >= 0;
    },
  };
}
