import type { ConversationLine } from "./tutor-context";

/** Returns the longest suffix of `lines` whose texts total at most `maxLength` characters. */
export function takeLatestLines<Line extends ConversationLine>(lines: Line[], maxLength: number): Line[] {
  let totalLength = 0;
  const lastExcludedIndex = lines.findLastIndex((line) => {
    totalLength += line.text.length;
    return totalLength > maxLength;
  });
  return lines.slice(lastExcludedIndex + 1);
}
