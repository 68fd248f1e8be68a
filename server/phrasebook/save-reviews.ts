import type { Database } from "@/server/db/database";
import { convertToLocalTime } from "@/server/local-time";
import { getUser } from "@/server/users/queries";

import { listPhrasesById, updatePhrases } from "./queries";
import { type ReviewOutcome, scheduleNextReview } from "./review-schedule";

export type PhraseReview = { phraseId: string; phrase: string; outcome: ReviewOutcome };

/** Reschedules each reviewed phrase that the learner has not deleted since the call. */
export async function saveReviews(transaction: Database, reviews: PhraseReview[], reviewedAt: Date): Promise<void> {
  for (const { phraseId, outcome } of reviews) {
    const [phrase] = await listPhrasesById(transaction, [phraseId]);
    if (phrase) {
      const { timezone } = await getUser(transaction, phrase.userId);
      const schedule = scheduleNextReview(phrase, outcome, reviewedAt);
      // A phrase is due from local midnight, or a daily call that starts a second earlier would miss it.
      const dueAt = new Date(convertToLocalTime(schedule.dueAt, timezone).startOfDay().epochMilliseconds);
      await updatePhrases(transaction, [phraseId], { ...schedule, dueAt });
    }
  }
}
