import type { Database } from "@/server/db/database";

import { listPhrasesById, updatePhrases } from "./queries";
import { type ReviewOutcome, scheduleNextReview } from "./review-schedule";

export type PhraseReview = { phraseId: string; phrase: string; outcome: ReviewOutcome };

/** Reschedules each reviewed phrase that the learner has not deleted since the call. */
export async function saveReviews(transaction: Database, reviews: PhraseReview[], reviewedAt: Date): Promise<void> {
  for (const { phraseId, outcome } of reviews) {
    const [phrase] = await listPhrasesById(transaction, [phraseId]);
    if (phrase) {
      await updatePhrases(transaction, [phraseId], scheduleNextReview(phrase, outcome, reviewedAt));
    }
  }
}
