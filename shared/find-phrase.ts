import { normalizeCharacters } from "./normalize-text";

/** Offsets into a string. `end` is exclusive. */
export type TextRange = { start: number; end: number };

// U+02BC is an apostrophe that Unicode classifies as a letter.
const WORD_PATTERN = /(?:(?!\u02BC)[\p{L}\p{M}\p{N}])+/gu;

/** Finds the words of `phrase` in `text`, whatever their case, punctuation and apostrophe style. */
export function findPhrase(text: string, phrase: string): TextRange | undefined {
  const phraseWords = (phrase.match(WORD_PATTERN) ?? []).map(normalizeCharacters);
  const textWords = [...text.matchAll(WORD_PATTERN)].map((match) => ({
    word: normalizeCharacters(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  }));
  const firstIndex = textWords.findIndex((_, index) =>
    phraseWords.every((word, offset) => textWords[index + offset]?.word === word),
  );
  const firstWord = textWords[firstIndex];
  const lastWord = textWords[firstIndex + phraseWords.length - 1];
  return firstWord && lastWord && { start: firstWord.start, end: lastWord.end };
}
