import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { calculateWaveform } from "@/shared/audio/waveform";

describe("calculateWaveform", () => {
  it("scales the bars to the largest magnitude", () => {
    expect(calculateWaveform(Int16Array.of(100, -400))).toEqual([...Array(16).fill(0.25), ...Array(16).fill(1)]);
  });

  it("returns flat bars for no values", () => {
    expect(calculateWaveform([])).toEqual(Array(32).fill(0));
  });

  it("returns 32 bars from 0 to 1 for any samples", () => {
    fc.assert(
      fc.property(fc.int16Array({ maxLength: 200, size: "max" }), (samples) => {
        expect(calculateWaveform(samples).filter((level) => level >= 0 && level <= 1)).toHaveLength(32);
      }),
      { seed: 1 },
    );
  });
});
