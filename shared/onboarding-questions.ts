import type { QuestionId } from "./api/onboarding";
import { capitalizeText, normalizeForSearch } from "./normalize-text";
import { sanitizeLine } from "./sanitize-text";

export const QUESTION_TEXTS: Record<QuestionId, string> = {
  displayName: "What should your tutor call you?",
  reason: "Why do you want to speak French?",
  level: "How much French do you speak today?",
  interests: "What do you love talking about?",
  pace: "What pace feels right for you?",
  grammaticalGender: "How should French describe you?",
};

const INTRODUCTION_PATTERN =
  /^(?:(?:hi|hello|hey|bonjour|salut)[,.! ]+)?(?:my name(?: is|['’]s)|i(?: am|['’]m)|it['’]?s|(?:you can |just )?call me|je m['’]appelle|je suis|moi,? c['’]est) (.+?)[.! ]*$/i;
/** The full stop after an initial, as in "J.R.", does not match. */
const FINAL_PUNCTUATION_PATTERN = /([^.! ]{3})[.! ]+$/;
const LIST_SEPARATOR_PATTERN = /[,;.!\n]|\s(?:and|et|&)\s/i;
const PREFERENCE_PREFIX_PATTERN = /^(?:i (?:really |also )?(?:like|love|enjoy)|i['’]?m into|j['’]aime|j['’]adore) /i;

/** Returns "Maya" for "Hi, I’m Maya!" and for "maya.". A name that has a capital letter keeps its case. */
export function extractName(text: string): string {
  const line = sanitizeLine(text);
  const name = INTRODUCTION_PATTERN.exec(line)?.[1] ?? line.replace(FINAL_PUNCTUATION_PATTERN, "$1");
  return name === name.toLowerCase() ? name.replace(/[^ -]+/g, capitalizeText) : name;
}

/** Keeps the first of the interests that differ only in case, accents or punctuation. */
export function deduplicateInterests(interests: string[]): string[] {
  const keys = interests.map(normalizeForSearch);
  return interests.filter((interest, index) => keys.indexOf(normalizeForSearch(interest)) === index);
}

/** Returns ["Jazz", "Cooking"] for "I love jazz and cooking". */
export function extractInterests(text: string): string[] {
  return text
    .split(LIST_SEPARATOR_PATTERN)
    .map((item) => sanitizeLine(item).replace(PREFERENCE_PREFIX_PATTERN, ""))
    .filter((item) => item !== "")
    .map(capitalizeText);
}
