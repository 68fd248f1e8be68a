import { describe, expect, it } from "vitest";

import { findPhrase } from "@/shared/find-phrase";

describe("findPhrase", () => {
  it("returns the offsets of the phrase as the text writes it", () => {
    expect(findPhrase("Hier, J’ai allé chez moi.", "j'ai allé.")).toEqual({ start: 6, end: 15 });
  });

  it("does not match words in another order", () => {
    expect(findPhrase("une rouge voiture", "voiture rouge")).toBeUndefined();
  });
});
