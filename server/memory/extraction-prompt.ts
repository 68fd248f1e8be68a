import { z } from "zod";

import { createOutputListSchema } from "@/server/ai/output-list";
import type { MemoryItemRow } from "@/server/db/schema/memory";
import { convertToLocalTime, formatPromptDate } from "@/server/local-time";
import { memoryKindSchema } from "@/shared/api/memory";

export const MAX_EXTRACTED_ITEMS = 5;
const CALENDAR_PAST_DAYS = 7;
const CALENDAR_FUTURE_DAYS = 14;

/** The part of a prompt that extracts memory. The request's input must have `MemoryInput` and a `transcript`. */
export const MEMORY_INSTRUCTIONS = `"memoryItems": up to ${MAX_EXTRACTED_ITEMS} facts about the learner's life that a \
friend would bring up next time: people and dated plans first. The list is empty if there is nothing new.
- Keep only what the learner states or confirms as true of their own life in this transcript, in either language. Skip \
what only the tutor says, role-play, practice sentences, and what "knownItems" already says. Skip passwords, card or \
document numbers, exact addresses, and anything that the learner asks not to be remembered.
- "quote": the learner's own words that state or confirm the fact, copied exactly, errors included.
- "kind": "person" for someone in their life or a pet, "week" for a recent event or a plan, "goal" for what they want \
French for, "preference" for a lasting taste or fact about the learner, such as their job or town.
- "topicKey": the subject in lowercase English words joined by hyphens, such as "sister-lea" or "flat-viewing". Write \
one item for each subject, with all of its facts. Two sisters, or two appointments, are two subjects.
- An item replaces the known item of the same kind and key. To add to a known item or correct it, copy its kind and \
key unchanged, and repeat the facts and the "eventDate" that are still true.
- "text": one American English sentence of at most 25 words with no full stop, addressed to the learner, who will read it: \
"Your sister Léa is thirty". It is read weeks later, so a "week" item says when, and dates are absolute: "on Thursday, \
January 14" or "in March", never "tomorrow" or "on Thursday". Look days up in "calendar".
- "eventDate": for a plan on a known day that is still to come, that day (or its first day) as YYYY-MM-DD. For anything \
else, a cancelled plan included, null.`;

export const extractedItemsSchema = createOutputListSchema(
  z.object({
    quote: z.string(),
    kind: memoryKindSchema,
    topicKey: z.string(),
    text: z.string(),
    eventDate: z.string().nullable().default(null),
  }),
);
export type ExtractedItem = z.infer<typeof extractedItemsSchema>[number];

export type MemoryFact = Pick<MemoryItemRow, "kind" | "topicKey" | "text" | "eventDate">;
export type MemoryInput = { knownItems: MemoryFact[]; calendar: string[] };

/** Lists the days around `time`, because models miscalculate dates such as "next Thursday". */
function buildCalendar(time: Date, timezone: string): string[] {
  const firstDay = convertToLocalTime(time, timezone).subtract({ days: CALENDAR_PAST_DAYS });
  return Array.from({ length: CALENDAR_PAST_DAYS + 1 + CALENDAR_FUTURE_DAYS }, (_, days) =>
    formatPromptDate(new Date(firstDay.add({ days }).epochMilliseconds), timezone),
  );
}

export function buildMemoryInput(items: MemoryItemRow[], transcriptTime: Date, timezone: string): MemoryInput {
  return {
    knownItems: items.map(({ kind, topicKey, text, eventDate }) => ({ kind, topicKey, text, eventDate })),
    calendar: buildCalendar(transcriptTime, timezone),
  };
}
