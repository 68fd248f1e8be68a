import { type Card, createEmptyCard, fsrs, type Grade, Rating, State } from "ts-fsrs";
import { z } from "zod";

import type { PhraseRow } from "@/server/db/schema/phrases";
import type { Phrase } from "@/shared/api/phrases";

const GROWING_STABILITY_DAYS = 2;
const STRONG_STABILITY_DAYS = 21;

/** How the learner used a phrase that was due. */
export const reviewOutcomeSchema = z.enum(["unaided", "after_help", "incorrect"]);
export type ReviewOutcome = z.infer<typeof reviewOutcomeSchema>;

const GRADE_BY_OUTCOME: Record<ReviewOutcome, Grade> = {
  unaided: Rating.Good,
  after_help: Rating.Hard,
  incorrect: Rating.Again,
};

export type ReviewSchedule = Pick<PhraseRow, "stabilityDays" | "difficulty" | "lastReviewedAt" | "dueAt">;

/** Without short-term steps a card is either new or in review, and its counters do not affect its schedule. */
function convertToCard({ stabilityDays, difficulty, lastReviewedAt, dueAt }: ReviewSchedule): Card {
  const newCard = createEmptyCard(dueAt);
  return lastReviewedAt
    ? { ...newCard, state: State.Review, stability: stabilityDays, difficulty, last_review: lastReviewedAt }
    : newCard;
}

/** Returns the schedule after a review. A delayed job's review that is not after the last one changes nothing. */
export function scheduleNextReview(schedule: ReviewSchedule, outcome: ReviewOutcome, reviewedAt: Date): ReviewSchedule {
  const { stabilityDays, difficulty, lastReviewedAt, dueAt } = schedule;
  if (lastReviewedAt && reviewedAt <= lastReviewedAt) {
    return { stabilityDays, difficulty, lastReviewedAt, dueAt };
  }
  const scheduler = fsrs({ enable_short_term: false });
  const { card } = scheduler.next(convertToCard(schedule), reviewedAt, GRADE_BY_OUTCOME[outcome]);
  return { stabilityDays: card.stability, difficulty: card.difficulty, lastReviewedAt: reviewedAt, dueAt: card.due };
}

export function classifyStrength(stabilityDays: number): Phrase["strength"] {
  if (stabilityDays >= STRONG_STABILITY_DAYS) {
    return "strong";
  }
  return stabilityDays >= GROWING_STABILITY_DAYS ? "growing" : "new";
}
