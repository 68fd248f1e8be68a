import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { sanitizeText } from "@/shared/api/fields";
import { findPhrase } from "@/shared/find-phrase";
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

describe("findPhrase", () => {
  it("returns the offsets of the phrase as the text writes it", () => {
    expect(findPhrase("Hier, J’ai allé chez moi.", "j'ai allé.")).toEqual({ start: 6, end: 15 });
  });

  it("does not match words in another order", () => {
    expect(findPhrase("une rouge voiture", "voiture rouge")).toBeUndefined();
  });
});

describe("sanitizeText", () => {
  it("keeps emoji and line breaks", () => {
    expect(sanitizeText("Salut 👩‍🍳\nÇa va ?")).toBe("Salut 👩‍🍳\nÇa va ?");
  });

  it("returns well-formed text without NUL for any UTF-16 input", () => {
    const codeUnit = fc.constantFrom("\0", "\uD83D", "\uDE00", "é", " ");
    const property = fc.property(fc.string({ unit: codeUnit }), (text) => {
      expect(sanitizeText(text)).toBe(sanitizeText(text).toWellFormed().replaceAll("\0", ""));
    });

    fc.assert(property, { seed: 1 });
  });
});
