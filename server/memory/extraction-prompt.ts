import { z } from "zod";

import type { MemoryItemRow } from "@/server/db/schema/memory";
import { memoryKindSchema } from "@/shared/api/memory";

export const MAX_EXTRACTED_ITEMS = 5;

/** The part of a prompt that extracts memory. The request's input must have `knownItems` and `transcript`. */
export const MEMORY_INSTRUCTIONS = `"memoryItems": up to ${MAX_EXTRACTED_ITEMS} facts about the learner's life that a \
friend would bring up next time, most useful first. An empty list is a good answer.
- Keep only what the learner states as true of their own life in this transcript. Skip what only the tutor says, \
role-play, practice sentences, and what "knownItems" already says. Skip passwords, card or document numbers, exact \
addresses, and anything that the learner asks not to be remembered.
- "quote": the learner's own words that state the fact, copied exactly from one learner line.
- "kind": "person" for someone in their life, "week" for a recent event or a plan, "goal" for what they want French \
for, "preference" for a lasting taste or fact about the learner.
- "topicKey": the subject in lowercase English words joined by hyphens, such as "sister-lea" or "flat-viewing". Each \
person has their own key, with their name in it: two sisters are two items. An item replaces the known item of the \
same kind and key, so reuse that key to update or correct it, and keep what is still true.
- "text": one English sentence of at most 25 words with no full stop, addressed to the learner, who will read it: \
"Your sister Léa is thirty". Dates are absolute: "on Thursday, January 14", never "tomorrow" or "on Thursday".
- "eventDate": for a plan on a known day that is still to come, that day as YYYY-MM-DD. Otherwise null.`;

export const extractedItemSchema = z.object({
  quote: z.string(),
  kind: memoryKindSchema,
  topicKey: z.string(),
  text: z.string(),
  eventDate: z.string().nullable(),
});
export type ExtractedItem = z.infer<typeof extractedItemSchema>;

export type KnownItem = Pick<MemoryItemRow, "kind" | "topicKey" | "text">;

export function convertToKnownItem({ kind, topicKey, text }: MemoryItemRow): KnownItem {
  return { kind, topicKey, text };
}
