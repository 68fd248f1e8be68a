import type { Phrase } from "./api/phrases";
import { normalizeForSearch } from "./normalize-text";

type SearchablePhrase = Pick<Phrase, "phrase" | "gloss">;

/** Returns the words of `text` without case, accents, punctuation or apostrophes: "C’était" gives "cetait". */
export function extractSearchTerms(text: string): string[] {
  return normalizeForSearch(text).replace(/'/g, "").split(" ").filter(Boolean);
}

export function buildSearchText({ phrase, gloss }: SearchablePhrase): string {
  return [...extractSearchTerms(phrase), ...extractSearchTerms(gloss ?? "")].join(" ");
}

/** The rule of `GET /phrases`, for searching cached phrases: each term occurs in the phrase or its gloss. */
export function matchesSearch(phrase: SearchablePhrase, search: string): boolean {
  const searchText = buildSearchText(phrase);
  return extractSearchTerms(search).every((term) => searchText.includes(term));
}
