import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { classifyUtterance } from "@/server/french/classify-utterance";

import utteranceEndings from "./data/utterance-endings.json";

describe("classifyUtterance", () => {
  it.each(utteranceEndings)("classifies $transcript as $expected", ({ transcript, expected }) => {
    expect(classifyUtterance(transcript)).toBe(expected);
  });

  it.each([
    "Je m’appelle",
    "Dans ma ville il y a",
    "Le matin je me",
    "Je pense que vous",
    "Hier soir, nous.",
    "Je crois qu’elle",
    "Et alors",
    "Comment dit-on…",
    "Est-ce que",
    "C’est",
    "Je ne",
    "On a marché jusqu’à",
    "Je vais en France avec un",
    "J’ai mangé, ensuite...",
    "I was tired and it",
    "I think I’m",
    "Euuuh",
  ])("waits after %s", (transcript) => {
    expect(classifyUtterance(transcript)).toBe("incomplete");
  });

  it.each([
    "Mon fils a un an.",
    "J’y vais.",
    "Ça y est !",
    "Il y en a.",
    "J’ai vu quelqu’un.",
    "J’en ai acheté une.",
    "Il est plus grand qu’elle.",
    "C’est pour nous.",
    "Je parle d’elle.",
    "J’ai un rendez-vous.",
    "Vas-y.",
    "Mais si.",
    "Je travaille aujourd’hui.",
    "Trente et un.",
    "Je ne sais pas où.",
    "Très bien, et vous.",
    "À demain alors.",
    "I played with my son.",
    "We went by car.",
    "Thank you.",
    "I like it.",
    "Yes, I am.",
    "I think so.",
    "Please help me.",
  ])("replies after %s", (transcript) => {
    expect(classifyUtterance(transcript)).toBe("complete");
  });

  it("recognizes a request for a translation without a question mark", () => {
    expect(classifyUtterance("how do I say tired")).toBe("question");
  });

  it("ignores letter case, apostrophe style and surrounding spaces", () => {
    const property = fc.property(
      fc.constantFrom(...utteranceEndings),
      fc.constantFrom("'", "’", "ʼ"),
      ({ transcript, expected }, apostrophe) => {
        expect(classifyUtterance(`  ${transcript.toUpperCase().replace(/['’]/g, apostrophe)} \n`)).toBe(expected);
      },
    );

    fc.assert(property, { seed: 1 });
  });

  it("classifies any text that ends in a question mark as a question", () => {
    const property = fc.property(fc.string({ unit: "binary" }), (text) => {
      expect(classifyUtterance(`${text} ?`)).toBe("question");
    });

    fc.assert(property, { seed: 1 });
  });
});
