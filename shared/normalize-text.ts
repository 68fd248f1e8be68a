/** Lowercases `text`, and gives apostrophes, hyphens and ligatures one spelling each. */
export function normalizeCharacters(text: string): string {
  return text
    .normalize("NFC")
    .toLowerCase()
    .replace(/[’‘ʼ´`]/g, "'")
    .replace(/[‐‑]/g, "-")
    .replace(/œ/g, "oe")
    .replace(/æ/g, "ae");
}

/** Returns the words of `text` in lowercase, one space apart, without punctuation. Accents and elisions are kept. */
export function normalizePhrase(text: string): string {
  const words = normalizeCharacters(text)
    .replace(/(^|\s)([cdjlmnst]|qu)'\s+/g, "$1$2'")
    .match(/[\p{L}\p{N}]+(?:'[\p{L}\p{N}]+)*/gu);
  return words?.join(" ") ?? "";
}

/** Like `normalizePhrase`, and removes accents. */
export function normalizeForSearch(text: string): string {
  return normalizePhrase(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036F]/g, "");
}

export function hasLetterOrDigit(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
