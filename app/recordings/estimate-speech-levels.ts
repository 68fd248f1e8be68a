import type { StoredCaption } from "@/shared/api/calls";

const LONG_WORD_LENGTH = 6;
const MIN_LEVEL = 0.15;

/** One level for each letter: an arc whose height grows with the word's length. */
function estimateWordLevels(word: string): number[] {
  const { length } = word;
  const peakLevel = Math.min(1, length / LONG_WORD_LENGTH);
  return Array.from({ length }, (_, index) => peakLevel * Math.sin((Math.PI * (index + 0.5)) / length));
}

function interpolateLevel(levels: number[], position: number): number {
  const previousLevel = levels[Math.floor(position)] ?? 0;
  const nextLevel = levels[Math.ceil(position)] ?? 0;
  return previousLevel + (nextLevel - previousLevel) * (position % 1);
}

/** The recording is streamed and never decoded in the app, so its waveform is estimated from the recorded words. */
export function estimateSpeechLevels(
  captions: Pick<StoredCaption, "fr" | "recordingOffsetMs">[],
  barCount: number,
): number[] {
  const letterLevels = captions
    .filter((caption) => caption.recordingOffsetMs !== null)
    .flatMap((caption) => caption.fr.split(/[\s-]/))
    .flatMap(estimateWordLevels);
  return Array.from({ length: barCount }, (_, index) => {
    const level = interpolateLevel(letterLevels, (index / barCount) * letterLevels.length);
    return MIN_LEVEL + (1 - MIN_LEVEL) * level;
  });
}
