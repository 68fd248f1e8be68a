import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { selectHighlights } from "@/server/post-call/highlights";

import { buildLine, linesArbitrary } from "./call-lines";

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
    const lines = [buildLine({ fr: "Can you hear me?", language: "en" })];

    expect(selectHighlights(call, lines, [])).toEqual([
      "Made time to call Camille",
      "Earned 10 points toward your goal",
      "Stayed on the line for 12 seconds",
    ]);
  });

  it("ignores the model's highlights for a very short call", () => {
    expect(selectHighlights(call, [buildLine()], ["Spoke fluently"])).not.toContain("Spoke fluently");
  });

  it("adds facts when the model has fewer than three highlights", () => {
    const lines = [buildLine({ fr: "Bonjour." }), buildLine({ fr: "Ça va." }), buildLine({ fr: "Et toi, ça va ?" })];

    expect(selectHighlights(call, lines, ["Said hello"])).toEqual([
      "Said hello",
      "Used 5 different words in French",
      "Asked 1 question in French",
    ]);
  });
});
