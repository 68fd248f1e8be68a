import { normalizeCharacters, normalizePhrase } from "@/shared/normalize-text";

import { isFiller } from "./function-words";
import { regularizeSpelling } from "./irregular-spellings";
import { applySoundRules } from "./sound-rules";
import { spellNumbers } from "./spell-numbers";

export type SpokenWord = {
  spelling: string;
  /** The likeliest first. There are several when the spelling alone does not decide. */
  pronunciations: string[];
  /** The indexes of the space-separated tokens of the phrase that this word was read from. */
  tokenIndexes: number[];
};

/** Words whose final s or x is always sounded as z before a vowel. It alone tells "ils aiment" from "il aime". */
const LIAISON_WORD_PATTERN =
  /(^|')(ils|elles|[nv]ous|[cdlmst]es|[nv]os|leurs|aux|quel(le)?s|petite?s|grande?s|bon(ne)?s)$/;
const VERB_ENDING_PATTERN = /(?<=[aeiouyéèêâîôû].*)(?<![vt]i)ent$/;

/** A space between tokens that are read together: "8 h 30", "2,50 €", "1 000", "s' il". */
function continuesToken(previousToken: string, token: string): boolean {
  return /(\d (h\b|h\d|€|euro|\d{3}\b)|^h \d|\dh \d|^([cdjlmnst]|qu)' )/.test(`${previousToken} ${token}`);
}

function groupTokens(tokens: string[]): { text: string; tokenIndexes: number[] }[] {
  const groups: { text: string; tokenIndexes: number[] }[] = [];
  tokens.forEach((token, index) => {
    const lastGroup = groups.at(-1);
    if (lastGroup && continuesToken(tokens[index - 1] ?? "", token)) {
      lastGroup.text += ` ${token}`;
      lastGroup.tokenIndexes.push(index);
    } else {
      groups.push({ text: token, tokenIndexes: [index] });
    }
  });
  return groups;
}

function listSpellings(word: string): string[] {
  if (VERB_ENDING_PATTERN.test(word)) {
    // The ending is silent in "ils parlent" and nasal in "souvent".
    return [word, word.replace(VERB_ENDING_PATTERN, "e")];
  }
  return [regularizeSpelling(word)];
}

function pronounceWord(word: string, previousWord: string, isFromDigits: boolean): string[] {
  const parts = word.split("'");
  const mainWord = parts.pop() ?? "";
  const elidedPhonemes = parts.map((part) => applySoundRules(`${part}i`).slice(0, -1)).join("");
  const liaison = LIAISON_WORD_PATTERN.test(previousWord) && /^h?[aeiouyàâéèêîô]/.test(word) ? "z" : "";
  // The digit 1 does not show its gender.
  const spellings = isFromDigits && mainWord === "un" ? ["un", "une"] : listSpellings(mainWord);
  return spellings.map((spelling) => liaison + elidedPhonemes + applySoundRules(spelling));
}

export function splitTokens(phrase: string): string[] {
  return phrase.match(/\S+/g) ?? [];
}

/** Returns the words that are spoken when `phrase` is read aloud, without fillers. */
export function pronouncePhrase(phrase: string): SpokenWord[] {
  const words = groupTokens(splitTokens(normalizeCharacters(phrase))).flatMap(({ text, tokenIndexes }) =>
    splitTokens(normalizePhrase(spellNumbers(text)))
      .filter((word) => !isFiller(word))
      .map((word) => ({ word, tokenIndexes, isFromDigits: /\d/.test(text) })),
  );
  return words.map(({ word, tokenIndexes, isFromDigits }, index) => ({
    spelling: word,
    pronunciations: pronounceWord(word, words[index - 1]?.word ?? "", isFromDigits),
    tokenIndexes,
  }));
}
