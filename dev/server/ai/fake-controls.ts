import { setTimeout as delay } from "node:timers/promises";

import { AiError, type AiStage } from "@/server/ai/ai-error";

export type StageDelays = { transcriptionMs: number; firstTokenMs: number; perTokenMs: number; speechMs: number };

/** Settings that the three AI fakes read on every request. */
export type FakeControls = { failingStage: AiStage | null; delays: StageDelays };

export function createFakeControls(): FakeControls {
  return { failingStage: null, delays: { transcriptionMs: 0, firstTokenMs: 0, perTokenMs: 0, speechMs: 0 } };
}

export async function simulateLatency(delayMs: number, signal: AbortSignal | undefined): Promise<void> {
  signal?.throwIfAborted();
  if (delayMs > 0) {
    await delay(delayMs, undefined, { signal });
  }
}

export function throwIfFailing(controls: FakeControls, stage: AiStage): void {
  if (controls.failingStage === stage) {
    throw new AiError(stage, `The fake is set to fail at stage=${stage}`, { isRetryable: false });
  }
}
