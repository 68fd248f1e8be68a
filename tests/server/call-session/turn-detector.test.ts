import { describe, expect, it, vi } from "vitest";

import { createTurnDetector, type TurnDetector } from "@/server/call-session/listening/turn-detector";
import { WINDOW_MS } from "@/server/call-session/listening/voice-detector";
import { calculateDurationMs } from "@/shared/audio/pcm";

const { signal } = new AbortController();

function pushAudio(detector: TurnDetector, kind: "speech" | "silence", durationMs: number): void {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += WINDOW_MS) {
    detector.pushWindow({ samples: new Int16Array(512), isSpeech: kind === "speech" });
  }
}

describe("createTurnDetector", () => {
  it("ignores a sound of 64 ms", () => {
    const onVoiceActivity = vi.fn();
    const detector = createTurnDetector(onVoiceActivity);

    pushAudio(detector, "speech", 64);
    pushAudio(detector, "silence", 320);

    expect(onVoiceActivity).not.toHaveBeenCalled();
  });

  it("does not treat a gap of 160 ms as a pause", () => {
    const onVoiceActivity = vi.fn();
    const detector = createTurnDetector(onVoiceActivity);

    pushAudio(detector, "speech", 320);
    pushAudio(detector, "silence", 160);
    pushAudio(detector, "speech", 320);

    expect(onVoiceActivity.mock.calls).toEqual([[true]]);
  });

  it("counts a long pause in the duration, and shortens it in the audio", async () => {
    const detector = createTurnDetector(vi.fn());
    pushAudio(detector, "speech", 960);
    pushAudio(detector, "silence", 4_000);
    pushAudio(detector, "speech", 960);
    pushAudio(detector, "silence", 320);

    const { speech } = await detector.waitForPause(signal);

    expect(speech?.durationMs).toBe(5_920);
    expect(calculateDurationMs(speech!.audio)).toBeLessThan(3_000);
  });

  it("finishes a turn 60 s after its first speech", () => {
    const detector = createTurnDetector(vi.fn());
    pushAudio(detector, "silence", 5_000);

    pushAudio(detector, "speech", 59_900);
    expect(detector.isFinished()).toBe(false);
    pushAudio(detector, "speech", 100);
    expect(detector.isFinished()).toBe(true);
  });

  it("does not resume a finished turn", async () => {
    const detector = createTurnDetector(vi.fn());
    pushAudio(detector, "speech", 320);
    detector.finishTurn();
    const { resumeSignal } = await detector.waitForPause(signal);

    pushAudio(detector, "speech", 320);

    expect(resumeSignal.aborted).toBe(false);
  });
});
