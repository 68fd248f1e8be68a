import { calculateRms } from "@/shared/audio/pcm";

import { calculateMeterLevel } from "./loudness";

/** Returns the height of a level meter for a microphone frame, from 0 to 1. */
export function calculateFrameLevel(samples: Int16Array): number {
  return calculateMeterLevel(20 * Math.log10(calculateRms(samples)));
}
