import { diffArrays } from "diff";

import { pronouncePhrase, type SpokenWord } from "./pronounce-phrase";

/** Consecutive words of the expected phrase, and the words that were spoken in their position. */
type SoundDifference = { expectedWords: SpokenWord[]; actualWords: SpokenWord[] };

function sharePronunciation(first: SpokenWord, second: SpokenWord): boolean {
  return first.pronunciations.some((pronunciation) => second.pronunciations.includes(pronunciation));
}

function joinPhonemes(words: SpokenWord[]): string {
  return words.map((word) => word.pronunciations[0]).join("");
}

function joinSpellings(words: SpokenWord[]): string {
  return words.map((word) => word.spelling).join("");
}

/** "l'avoir" and "la voir", or "weekend" and "week-end". */
function differsOnlyInWordBoundaries({ expectedWords, actualWords }: SoundDifference): boolean {
  return (
    joinPhonemes(expectedWords) === joinPhonemes(actualWords) ||
    joinSpellings(expectedWords) === joinSpellings(actualWords)
  );
}

export function findSoundDifferences(expectedWords: SpokenWord[], actualWords: SpokenWord[]): SoundDifference[] {
  let difference: SoundDifference = { expectedWords: [], actualWords: [] };
  const differences = [difference];
  for (const change of diffArrays(expectedWords, actualWords, { comparator: sharePronunciation })) {
    if (change.removed) {
      difference.expectedWords.push(...change.value);
    } else if (change.added) {
      difference.actualWords.push(...change.value);
    } else {
      difference = { expectedWords: [], actualWords: [] };
      differences.push(difference);
    }
  }
  return differences.filter((entry) => !differsOnlyInWordBoundaries(entry));
}

export function areHomophones(firstPhrase: string, secondPhrase: string): boolean {
  return findSoundDifferences(pronouncePhrase(firstPhrase), pronouncePhrase(secondPhrase)).length === 0;
}
