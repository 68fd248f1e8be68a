import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { calculateLevel } from "@/server/post-call/calculate-level";
import type { CallLine } from "@/server/post-call/call-statistics";
import { levelSchema } from "@/shared/learner";

import { buildLine, linesArbitrary } from "./call-lines";

/** Spoken French lines that total `speechMs` and have `fixCount` different fixes. */
function buildLines(speechMs: number, fixCount: number): CallLine[] {
  return [
    buildLine({ turnDurationMs: speechMs - fixCount }),
    ...Array.from({ length: fixCount }, (_, index) => buildLine({ fix: { said: `erreur ${index}`, better: "mieux" } })),
  ];
}

const levelArbitrary = fc.constantFrom(...levelSchema.options);

describe("calculateLevel", () => {
  it.each([
    { level: "A2", speechMs: 600_000, fixCount: 2, expectedLevel: "B1" },
    { level: "A2", speechMs: 600_000, fixCount: 3, expectedLevel: "A2" },
    { level: "A2", speechMs: 200_000, fixCount: 1, expectedLevel: "A2" },
    { level: "A2", speechMs: 600_000, fixCount: 15, expectedLevel: "A2" },
    { level: "A2", speechMs: 600_000, fixCount: 16, expectedLevel: "A1" },
    { level: "A2", speechMs: 60_000, fixCount: 0, expectedLevel: "B1" },
    { level: "A2", speechMs: 59_999, fixCount: 0, expectedLevel: "A2" },
    { level: "A2", speechMs: 59_999, fixCount: 9, expectedLevel: "A2" },
    { level: "B2", speechMs: 600_000, fixCount: 0, expectedLevel: "B2" },
    { level: "A0", speechMs: 600_000, fixCount: 30, expectedLevel: "A0" },
  ] as const)("gives $expectedLevel after $fixCount fixes in $speechMs ms at $level", (row) => {
    expect(calculateLevel(row.level, buildLines(row.speechMs, row.fixCount))).toBe(row.expectedLevel);
  });

  it("counts a repeated error once", () => {
    const lines = ["j’ai allé", "J'ai allé", "j’ai allé."].map((said) =>
      buildLine({ turnDurationMs: 20_000, fix: { said, better: "je suis allée" } }),
    );

    expect(calculateLevel("A2", lines)).toBe("A2");
  });

  it("moves by at most one step", () => {
    const property = fc.property(levelArbitrary, linesArbitrary, (level, lines) => {
      const { options } = levelSchema;

      expect(Math.abs(options.indexOf(calculateLevel(level, lines)) - options.indexOf(level))).toBeLessThanOrEqual(1);
    });
    fc.assert(property, { seed: 1 });
  });

  it.each<[string, Partial<CallLine>]>([
    ["English", { language: "en" }],
    ["typed", { turnDurationMs: 0 }],
  ])("is not affected by %s lines", (_description, overrides) => {
    const property = fc.property(levelArbitrary, linesArbitrary, linesArbitrary, (level, lines, extraLines) => {
      const allLines = [...lines, ...extraLines.map((line) => ({ ...line, ...overrides }))];

      expect(calculateLevel(level, allLines)).toBe(calculateLevel(level, lines));
    });
    fc.assert(property, { seed: 1 });
  });
});
