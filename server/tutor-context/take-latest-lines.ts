import type { ConversationLine } from "./tutor-context";

/** Returns the longest suffix of `lines` whose texts total at most `maxLength` characters. */
export function takeLatestLines<Line extends ConversationLine>(lines: Line[], maxLength: number): Line[] {
  const latestLines: Line[] = [];
  let totalLength = 0;
  for (const line of lines.toReversed()) {
    totalLength += line.text.length;
    if (totalLength > maxLength) {
      break;
    }
    latestLines.unshift(line);
  }
  return latestLines;
}
