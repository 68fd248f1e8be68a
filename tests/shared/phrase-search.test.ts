import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { extractSearchTerms, matchesSearch } from "@/shared/phrase-search";

const PHRASE = { phrase: "C’était délicieux, ma sœur !", gloss: "That was lovely, sis!" };

describe("matchesSearch", () => {
  it.each(["DELICIEUX", "c'etait", "C’ÉTAIT", "cetait", "c etait", "soeur", "  déli ", "lovely", "sœur était"])(
    "finds the phrase for %j",
    (search) => {
      expect(matchesSearch(PHRASE, search)).toBe(true);
    },
  );

  it("requires every term", () => {
    expect(matchesSearch(PHRASE, "délicieux frère")).toBe(false);
  });

  it("finds any phrase by its own text", () => {
    const property = fc.property(fc.string({ unit: "binary" }), (phrase) =>
      matchesSearch({ phrase, gloss: null }, phrase),
    );
    fc.assert(property, { seed: 1 });
  });
});

describe("extractSearchTerms", () => {
  it("never returns a LIKE wildcard or escape character", () => {
    const property = fc.property(fc.string(), (search) => {
      expect(extractSearchTerms(search).join("")).not.toMatch(/[%_\\]/);
    });
    fc.assert(property, { seed: 1 });
  });
});
