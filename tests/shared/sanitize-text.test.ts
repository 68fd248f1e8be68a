import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { sanitizeText } from "@/shared/sanitize-text";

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
