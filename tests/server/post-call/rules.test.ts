import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { calculateLevel } from "@/server/post-call/calculate-level";
import type { CallLine } from "@/server/post-call/call-statistics";
import { selectHighlights } from "@/server/post-call/highlights";
import { levelSchema } from "@/shared/learner";

function createLine(overrides: Partial<CallLine> = {}): CallLine {
  return { speaker: "user", fr: "Ça va bien.", language: "fr", turnDurationMs: 1, fix: null, ...overrides };
}

/** Spoken French lines that total `speechMs` and have `fixCount` different fixes. */
function createLines(speechMs: number, fixCount: number): CallLine[] {
  return [
    createLine({ turnDurationMs: speechMs - fixCount }),
    ...Array.from({ length: fixCount }, (_, index) =>
      createLine({ fix: { said: `erreur ${index}`, better: "mieux" } }),
    ),
  ];
}

const levelArbitrary = fc.constantFrom(...levelSchema.options);
const linesArbitrary = fc.array(
  fc.record<CallLine>({
    speaker: fc.constantFrom("user", "tutor"),
    fr: fc.string(),
    language: fc.constantFrom("fr", "en", null),
    turnDurationMs: fc.nat(60_000),
    fix: fc.option(fc.record({ said: fc.string(), better: fc.string() })),
  }),
  { maxLength: 40, size: "max" },
);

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
    expect(calculateLevel(row.level, createLines(row.speechMs, row.fixCount))).toBe(row.expectedLevel);
  });

  it("counts a repeated error once", () => {
    const lines = ["j’ai allé", "J'ai allé", "j’ai allé."].map((said) =>
      createLine({ turnDurationMs: 20_000, fix: { said, better: "je suis allée" } }),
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

describe("selectHighlights", () => {
  const call = { origin: "user", tutorPersonaId: "camille", durationSec: 12 } as const;

  it("always returns 3 to 5 different highlights", () => {
    const property = fc.property(linesArbitrary, fc.array(fc.string()), (lines, modelHighlights) => {
      const highlights = selectHighlights(call, lines, modelHighlights);

      expect([3, 4, 5]).toContain(highlights.length);
      expect(new Set(highlights).size).toBe(highlights.length);
    });
    fc.assert(property, { seed: 1 });
  });

  it("claims no French for a learner who spoke only English", () => {
    const lines = [createLine({ fr: "Can you hear me?", language: "en" })];

    expect(selectHighlights(call, lines, [])).toEqual([
      "Made time to call Camille",
      "Earned 10 points toward your goal",
      "Stayed on the line for 12 seconds",
    ]);
  });

  it("ignores the model's highlights for a very short call", () => {
    expect(selectHighlights(call, [createLine()], ["Spoke fluently"])).not.toContain("Spoke fluently");
  });

  it("adds facts when the model has fewer than three highlights", () => {
    const lines = [createLine({ fr: "Bonjour." }), createLine({ fr: "Ça va." }), createLine({ fr: "Et toi, ça va ?" })];

    expect(selectHighlights(call, lines, ["Said hello"])).toEqual([
      "Said hello",
      "Used 5 different words in French",
      "Asked 1 question in French",
    ]);
  });
});
