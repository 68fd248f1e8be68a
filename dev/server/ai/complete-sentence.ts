import type { ScriptLine } from "./call-script";

const ENDINGS = [
  { pattern: /\sau$/i, fr: "marché", en: "… to the market." },
  { pattern: /\sà$/i, fr: "Paris", en: "… in Paris." },
  { pattern: /\s(un|le|du)$/i, fr: "café", en: "… coffee." },
  { pattern: /\s(une|la)$/i, fr: "baguette", en: "… baguette." },
  { pattern: /\s(des|les)$/i, fr: "fraises", en: "… strawberries." },
  { pattern: /\s(avec|chez|pour)$/i, fr: "ma sœur", en: "… my sister." },
];

/** Finishes `text` according to its last word. Returns undefined for a word that the fake does not know. */
export function completeSentence(text: string): ScriptLine | undefined {
  const start = text.replace(/(\beuh\b|[\s.,…])+$/i, "");
  const ending = ENDINGS.find(({ pattern }) => pattern.test(start));
  return ending && { fr: `${start} ${ending.fr}.`, en: ending.en };
}
