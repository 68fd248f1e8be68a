import { useCallback, useState } from "react";

import { type Playback, usePlayback } from "@/hooks/use-playback";
import { useServices } from "@/hooks/use-services";
import type { CallDetails } from "@/shared/api/calls";

const PLAYBACK_RATES = [1, 0.75, 1.25];
const SKIP_MS = 10_000;

export type RecordingPlayer = Playback & {
  durationMs: number;
  rate: number;
  cycleRate(): void;
  skipBackward(): void;
  skipForward(): void;
};

export function useRecordingPlayer({ call: { recordingKey }, recordingDurationMs = 0 }: CallDetails): RecordingPlayer {
  const { api } = useServices();
  const [rateIndex, setRateIndex] = useState(0);
  const rate = PLAYBACK_RATES[rateIndex] ?? 1;
  const getSource = useCallback(() => api.getMediaSource(recordingKey ?? ""), [api, recordingKey]);
  const playback = usePlayback(getSource, rate);
  return {
    ...playback,
    durationMs: recordingDurationMs,
    rate,
    cycleRate: () => setRateIndex((rateIndex + 1) % PLAYBACK_RATES.length),
    skipBackward: () => playback.startPlayback(Math.max(0, playback.positionMs - SKIP_MS)),
    skipForward: () => playback.startPlayback(Math.min(recordingDurationMs, playback.positionMs + SKIP_MS)),
  };
}
