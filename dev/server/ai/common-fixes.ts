import type { Fix } from "@/shared/api/call-summary";
import type { GrammaticalGender } from "@/shared/learner";

import { applyGender } from "./apply-gender";

/** `recast` is a reply that uses the correct form. */
type CommonFix = Fix & { gloss: string; recast: { fr: string; en: string } };

/** In each text, `$1` is the first group of `pattern`. */
const COMMON_ERRORS = [
  {
    pattern: /j['’]ai all[ée]e?(?= au march[ée])/i,
    better: "je suis allé(e)",
    gloss: "I went",
    recast: { fr: "Ah, tu es allé(e) au marché !", en: "Oh, you went to the market!" },
  },
  {
    pattern: /j['’]ai all[ée]e?(?!\p{L})/iu,
    better: "je suis allé(e)",
    gloss: "I went",
    recast: { fr: "Ah, tu y es allé(e) !", en: "Oh, you went there!" },
  },
  {
    pattern: /j['’]ai rest[ée]e?(?!\p{L})/iu,
    better: "je suis resté(e)",
    gloss: "I stayed",
    recast: { fr: "Ah, tu y es resté(e) !", en: "Oh, you stayed there!" },
  },
  {
    pattern: /je suis ([\p{L}\d-]+) ans/iu,
    better: "j’ai $1 ans",
    gloss: "I am … years old",
    recast: { fr: "Ah, tu as $1 ans !", en: "Oh, that’s how old you are!" },
  },
  {
    pattern: /je suis faim/i,
    better: "j’ai faim",
    gloss: "I’m hungry",
    recast: { fr: "Ah, tu as faim !", en: "Oh, you’re hungry!" },
  },
  {
    pattern: /je suis finie?\b/i,
    better: "j’ai fini",
    gloss: "I’ve finished",
    recast: { fr: "Ah, tu as fini !", en: "Oh, you’ve finished!" },
  },
  {
    pattern: /à le (marché|cinéma|parc|restaurant|travail|bureau)/i,
    better: "au $1",
    gloss: "to the …, at the …",
    recast: { fr: "Au $1, très bien !", en: "There, very good!" },
  },
  {
    pattern: /beaucoup des\b/i,
    better: "beaucoup de",
    gloss: "a lot of",
    recast: { fr: "Ça fait beaucoup de choses !", en: "That’s a lot of things!" },
  },
];

/** Returns the fix for the first of a few common errors that `text` contains. */
export function findCommonFix(text: string, gender: GrammaticalGender): CommonFix | undefined {
  for (const { pattern, better, gloss, recast } of COMMON_ERRORS) {
    const [said, firstGroup = ""] = pattern.exec(text) ?? [];
    if (said) {
      const fillTemplate = (template: string): string => applyGender(template, gender).replace("$1", firstGroup);
      return { said, better: fillTemplate(better), gloss, recast: { fr: fillTemplate(recast.fr), en: recast.en } };
    }
  }
  return undefined;
}
