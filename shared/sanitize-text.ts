// PostgreSQL rejects NUL in text and unpaired surrogates in jsonb. With the u flag, a surrogate pair does not match.
const UNSTORABLE_CHARACTER_PATTERN = /[\u0000-\u0008\u000E-\u001F\u007F\uD800-\uDFFF]/gu;

/** Returns `text` in NFC form, trimmed, without control characters and unpaired surrogates. */
export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTER_PATTERN, "").normalize("NFC").trim();
}

/** Like `sanitizeText`, and replaces each run of whitespace with one space. */
export function sanitizeLine(text: string): string {
  return sanitizeText(text).replace(/\s+/g, " ");
}
