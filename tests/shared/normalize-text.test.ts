import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { normalizeForSearch, normalizePhrase } from "@/shared/normalize-text";

describe("normalizePhrase", () => {
  it.each([
    ["  J’ai  FAIM\u00A0! ", "j'ai faim"],
    ["S' il vous plaît", "s'il vous plaît"],
    ["« Ma sœur »", "ma soeur"],
    ["Qu’est-ce que c’est ?", "qu'est ce que c'est"],
    ["'bonjour'", "bonjour"],
  ])("converts %j to %j", (text, expected) => {
    expect(normalizePhrase(text)).toBe(expected);
  });

  it("is idempotent", () => {
    const property = fc.property(fc.string({ unit: "grapheme" }), (text) => {
      expect(normalizePhrase(normalizePhrase(text))).toBe(normalizePhrase(text));
    });

    fc.assert(property, { seed: 1 });
  });
});

describe("normalizeForSearch", () => {
  it("removes accents and cedillas", () => {
    expect(normalizeForSearch("Ça a été DÉLICIEUX")).toBe("ca a ete delicieux");
  });
});
