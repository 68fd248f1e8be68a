/** Replaces the space between a word and French punctuation with a no-break space, so that neither wraps alone. */
export function bindPunctuation(text: string): string {
  return text.replace(/ ([?!:;»])/g, "\u00A0$1").replace(/« /g, "«\u00A0");
}
