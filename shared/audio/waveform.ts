export const WAVEFORM_BAR_COUNT = 32;

function calculateMeanMagnitude(values: Iterable<number> & { length: number }): number {
  let sum = 0;
  for (const value of values) {
    sum += Math.abs(value);
  }
  return sum / Math.max(1, values.length);
}

/** Reduces meter levels or PCM samples to `WAVEFORM_BAR_COUNT` bar heights, from 0 to 1 relative to the highest. */
export function calculateWaveform(values: number[] | Int16Array): number[] {
  const valuesPerBar = values.length / WAVEFORM_BAR_COUNT;
  const magnitudes = Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) =>
    calculateMeanMagnitude(values.slice(Math.floor(index * valuesPerBar), Math.ceil((index + 1) * valuesPerBar))),
  );
  const peakMagnitude = Math.max(Number.EPSILON, ...magnitudes);
  return magnitudes.map((magnitude) => Math.round((magnitude / peakMagnitude) * 100) / 100);
}
