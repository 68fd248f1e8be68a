import { describe, expect, it } from "vitest";

import type { TranscriptLine } from "@/server/memory/transcript";
import { validateHighlights, validateReviews } from "@/server/post-call/validate-analysis";

const FIXED_LINE: TranscriptLine = {
  speaker: "learner",
  text: "Je suis faim ce matin.",
  fix: { said: "Je suis faim", better: "J’ai faim" },
};
const CORRECT_LINE: TranscriptLine = { speaker: "learner", text: "Oui, j’ai faim." };

describe("validateHighlights", () => {
  it("discards praise for words that were fixed", () => {
    expect(validateHighlights([{ quote: "Je suis faim", text: "Said how you feel" }], [FIXED_LINE])).toEqual([]);
  });

  it("keeps praise for the correct part of a fixed line", () => {
    expect(validateHighlights([{ quote: "ce matin", text: "Said when" }], [FIXED_LINE])).toEqual(["Said when"]);
  });
});

describe("validateReviews", () => {
  const duePhrases = [{ id: "phrase-id", phrase: "J’ai faim." }];
  const unaidedReview = { id: 0, quote: "j'ai faim", outcome: "unaided" } as const;

  it.each<[string, TranscriptLine]>([
    ["a tutor line", { speaker: "tutor", text: "On dit : j’ai faim." }],
    ["an opened hint", { speaker: "tutor", text: "Ça va ?", shownHint: "Non, j’ai faim." }],
    ["a fix", FIXED_LINE],
  ])("changes unaided to after_help when %s revealed the phrase", (_description, helpLine) => {
    expect(validateReviews([unaidedReview], [helpLine, CORRECT_LINE], duePhrases)).toMatchObject([
      { outcome: "after_help" },
    ]);
  });

  it("keeps unaided when the tutor says the phrase after the learner", () => {
    const transcript: TranscriptLine[] = [CORRECT_LINE, { speaker: "tutor", text: "Moi aussi, j’ai faim !" }];

    expect(validateReviews([unaidedReview], transcript, duePhrases)).toMatchObject([{ outcome: "unaided" }]);
  });

  it.each([
    ["is not_tried", { outcome: "not_tried" }],
    ["does not quote the learner", { quote: "j’ai soif" }],
    ["has an unknown id", { id: 1 }],
  ] as const)("discards a review that %s", (_description, overrides) => {
    expect(validateReviews([{ ...unaidedReview, ...overrides }], [CORRECT_LINE], duePhrases)).toEqual([]);
  });
});
