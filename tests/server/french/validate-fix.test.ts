import { describe, expect, it } from "vitest";

import { isValidFix } from "@/server/french/validate-fix";

describe("isValidFix", () => {
  it("accepts a fix whose original differs from the transcript only in case and apostrophe", () => {
    expect(isValidFix({ said: "J’ai allé", better: "Je suis allée" }, "Hier, j'ai allé au marché.", true)).toBe(true);
  });

  it("accepts an original that follows an elision", () => {
    expect(isValidFix({ said: "ai allé", better: "suis allée" }, "J’ai allé au marché.", true)).toBe(true);
  });

  it("rejects an original that the learner did not say", () => {
    expect(isValidFix({ said: "j’ai allé", better: "je suis allée" }, "Je suis allée au marché.", true)).toBe(false);
  });

  it("rejects an original that is only part of a word", () => {
    expect(isValidFix({ said: "le", better: "la" }, "Elle parle.", true)).toBe(false);
  });

  it("rejects a spoken fix that sounds the same", () => {
    expect(isValidFix({ said: "allé", better: "allée" }, "Je suis allé au marché.", true)).toBe(false);
  });

  it("accepts a typed fix that sounds the same", () => {
    expect(isValidFix({ said: "allé", better: "allée" }, "Je suis allé au marché.", false)).toBe(true);
  });

  it("rejects a fix of punctuation alone", () => {
    expect(isValidFix({ said: "ça va", better: "Ça va !" }, "ça va", false)).toBe(false);
  });

  it("rejects an empty original", () => {
    expect(isValidFix({ said: "", better: "Bonjour" }, "Salut", false)).toBe(false);
  });
});
