import type { ConversationLine } from "./tutor-context";

/** Returns the longest suffix of `lines` whose texts total at most `maxLength` characters. */
export function takeLatestLines(lines: ConversationLine[], maxLength: number): ConversationLine[] {
  let totalLength = 0;
  const lastExcludedIndex = lines.findLastIndex((line) => {
    totalLength += line.text.length;
    return totalLength > maxLength;
  });
  return lines.slice(lastExcludedIndex + 1);
}
