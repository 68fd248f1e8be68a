import { z } from "zod";

import { sanitizeLine } from "@/shared/api/fields";
import { normalizeForSearch } from "@/shared/normalize-text";

import { type ExtractedItem, MAX_EXTRACTED_ITEMS } from "./extraction-prompt";
import { isLearnerQuote, type TranscriptLine } from "./transcript";

const MAX_TEXT_LENGTH = 300;
const MAX_TOPIC_KEY_LENGTH = 100;

function normalizeTopicKey(topicKey: string): string {
  return normalizeForSearch(topicKey).replace(/[ ']/g, "-");
}

const validItemSchema = z.object({
  topicKey: z.string().overwrite(normalizeTopicKey).min(1).max(MAX_TOPIC_KEY_LENGTH),
  text: z.string().overwrite(sanitizeLine).min(1).max(MAX_TEXT_LENGTH),
  eventDate: z.iso.date().nullable().catch(null),
});

export type ValidItem = Omit<ExtractedItem, "quote">;

/**
 * Returns at most five of the model's items, without those that are malformed or that the learner did not state.
 * A date before `transcriptDate` (YYYY-MM-DD) is not a plan, so it is removed.
 */
export function validateExtractedItems(
  items: ExtractedItem[],
  transcript: TranscriptLine[],
  transcriptDate: string,
): ValidItem[] {
  return items
    .filter((item) => isLearnerQuote(transcript, item.quote))
    .flatMap((item) => {
      const fields = validItemSchema.safeParse(item).data;
      if (!fields) {
        return [];
      }
      const isPlan = fields.eventDate !== null && fields.eventDate >= transcriptDate;
      return { ...fields, kind: item.kind, eventDate: isPlan ? fields.eventDate : null };
    })
    .slice(0, MAX_EXTRACTED_ITEMS);
}
