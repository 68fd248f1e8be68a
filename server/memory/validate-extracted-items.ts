import { z } from "zod";

import { normalizeListItem } from "@/server/ai/output-list";
import { normalizeForSearch } from "@/shared/normalize-text";

import { type ExtractedItem, type MemoryFact, MAX_EXTRACTED_ITEMS } from "./extraction-prompt";
import { isLearnerQuote, type TranscriptLine } from "./transcript";

const MAX_TEXT_LENGTH = 300;
const MAX_TOPIC_KEY_LENGTH = 100;

export function isSameTopic(first: MemoryFact, second: MemoryFact): boolean {
  return first.kind === second.kind && first.topicKey === second.topicKey;
}

/** Accepts a weekday or a time around the date. A date before `transcriptDate` is not a plan, so it gives null. */
function parseEventDate(eventDate: string | null, transcriptDate: string): string | null {
  const date = z.iso.date().safeParse(eventDate?.match(/\d{4}-\d{2}-\d{2}/)?.[0]).data;
  return date !== undefined && date >= transcriptDate ? date : null;
}

function normalizeItem({ kind, topicKey, text, eventDate }: ExtractedItem, transcriptDate: string): MemoryFact {
  return {
    kind,
    topicKey: normalizeForSearch(topicKey).replace(/[ ']/g, "-"),
    text: normalizeListItem(text),
    eventDate: parseEventDate(eventDate, transcriptDate),
  };
}

/** Joins the items of one topic, because the last would otherwise replace the others when they are saved. */
function mergeTopics(items: MemoryFact[]): MemoryFact[] {
  const mergedItems: MemoryFact[] = [];
  for (const item of items) {
    const earlierItem = mergedItems.find((candidate) => isSameTopic(candidate, item));
    if (!earlierItem) {
      mergedItems.push({ ...item });
    } else if (!earlierItem.text.includes(item.text)) {
      earlierItem.text += `. ${item.text}`;
      earlierItem.eventDate ??= item.eventDate;
    }
  }
  return mergedItems;
}

function truncateText(text: string): string {
  return text.length > MAX_TEXT_LENGTH ? text.slice(0, MAX_TEXT_LENGTH).replace(/\s*\S*$/, "…") : text;
}

/** Models often quote a learner's line in its corrected form. */
function appendFix(line: TranscriptLine): TranscriptLine {
  return line.fix ? { ...line, text: `${line.text} ${line.fix.better}` } : line;
}

/** Returns at most five of the model's items that the learner stated. `transcriptDate` is YYYY-MM-DD. */
export function validateExtractedItems(
  items: ExtractedItem[],
  transcript: TranscriptLine[],
  transcriptDate: string,
): MemoryFact[] {
  const statedItems = items
    .filter(({ quote }) => isLearnerQuote(transcript.map(appendFix), quote))
    .map((item) => normalizeItem(item, transcriptDate))
    .filter(({ topicKey, text }) => text !== "" && topicKey !== "" && topicKey.length <= MAX_TOPIC_KEY_LENGTH);
  return mergeTopics(statedItems)
    .slice(0, MAX_EXTRACTED_ITEMS)
    .map((item) => ({ ...item, text: truncateText(item.text) }));
}
