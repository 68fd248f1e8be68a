import { useCallback, useState } from "react";

import { type Playback, usePlayback } from "@/hooks/use-playback";
import { useServices } from "@/hooks/use-services";
import type { Call } from "@/shared/api/calls";
import { SECOND_MS } from "@/shared/durations";

const PLAYBACK_RATES = [1, 0.75, 1.25];

export type RecordingPlayer = Playback & { durationMs: number; rate: number; cycleRate(): void };

export function useRecordingPlayer({ recordingKey, durationSec }: Call): RecordingPlayer {
  const { api } = useServices();
  const [rateIndex, setRateIndex] = useState(0);
  const rate = PLAYBACK_RATES[rateIndex] ?? 1;
  const getSource = useCallback(() => api.getMediaSource(recordingKey ?? ""), [api, recordingKey]);
  const playback = usePlayback(getSource, rate);
  return {
    ...playback,
    durationMs: playback.durationMs ?? durationSec * SECOND_MS,
    rate,
    cycleRate: () => setRateIndex((rateIndex + 1) % PLAYBACK_RATES.length),
  };
}
