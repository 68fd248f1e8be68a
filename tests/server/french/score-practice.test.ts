import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { scorePractice } from "@/server/french/score-practice";

import practicePairs from "./data/practice-pairs.json";

function listMissedWords(targetPhrase: string, transcript: string): string[] {
  return scorePractice(targetPhrase, transcript).wordResults.flatMap(({ word, isMatch }) => (isMatch ? [] : [word]));
}

describe("scorePractice", () => {
  it.each(practicePairs.filter((pair) => pair.isHomophone))(
    "gives 100 for $target as $transcript",
    ({ target, transcript }) => {
      expect(scorePractice(target, transcript).score).toBe(100);
    },
  );

  it.each(practicePairs.filter((pair) => !pair.isHomophone))(
    "marks a word of $target as $transcript",
    ({ target, transcript }) => {
      expect(scorePractice(target, transcript).score).toBeLessThanOrEqual(85);
      expect(listMissedWords(target, transcript)).not.toEqual([]);
    },
  );

  it.each([
    ["un seau", "un sot"],
    ["Je suis fatiguée.", "euh je suis, euh, fatigué"],
    ["Bon week-end !", "bon weekend"],
    ["Je vais la voir.", "je vais l'avoir"],
    ["Une baguette", "1 baguette"],
    ["Il est huit heures trente.", "Il est 8 h 30."],
    ["Ça coûte 1 200 €.", "ça coûte mille deux cents euros"],
    ["Au deuxième étage", "au 2e étage"],
    ["Cinquante pour cent", "50 %"],
    ["Un café".normalize("NFD"), "un café"],
  ])("gives 100 for %s as %s", (target, transcript) => {
    expect(scorePractice(target, transcript).score).toBe(100);
  });

  it("caps a long sentence with one wrong word at 85", () => {
    const target = "Hier soir, nous avons mangé un très bon poisson avec des légumes du jardin.";

    expect(scorePractice(target, target.replace("poisson", "poison")).score).toBe(85);
  });

  it("marks only the wrong word, as it is written in the target", () => {
    expect(listMissedWords("Ce soir, je mange du poisson, avec Léa !", "ce soir je mange du poison avec léa")).toEqual([
      "poisson,",
    ]);
  });

  it("marks an omitted word", () => {
    expect(listMissedWords("Je ne sais pas.", "je sais pas")).toEqual(["ne"]);
  });

  it("marks a wrong number that the target writes in digits", () => {
    expect(listMissedWords("J’ai 35 ans.", "j'ai trente-six ans")).toEqual(["35"]);
  });

  it("lowers the score for an added word", () => {
    expect(scorePractice("Je suis fatiguée.", "je suis pas fatiguée").score).toBe(75);
  });

  it.each(["", " … ", "euh"])("gives 0 and reports no speech for the transcript %j", (transcript) => {
    expect(scorePractice("Bonjour", transcript)).toMatchObject({ score: 0, hasSpeech: false });
  });

  it("gives 100 for any phrase compared with itself", () => {
    const property = fc.property(fc.string({ unit: "grapheme" }), (text) => {
      expect(scorePractice(`oui ${text}`, `oui ${text}`).score).toBe(100);
    });

    fc.assert(property, { seed: 1 });
  });

  it("gives 100 or an integer from 0 to 85 for any input", () => {
    const text = fc.string({ unit: fc.constantFrom(..."aeéinostuh 0129,:'-€"), maxLength: 60, size: "max" });
    const validScores = [100, ...Array.from({ length: 86 }, (_, score) => score)];
    const property = fc.property(text, text, (target, transcript) => {
      expect(validScores).toContain(scorePractice(target, transcript).score);
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});
