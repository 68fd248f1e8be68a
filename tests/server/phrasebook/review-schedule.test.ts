import fc from "fast-check";
import { type Card, createEmptyCard, fsrs, Rating } from "ts-fsrs";
import { describe, expect, it } from "vitest";

import {
  classifyStrength,
  type ReviewOutcome,
  reviewOutcomeSchema,
  type ReviewSchedule,
  scheduleNextReview,
} from "@/server/phrasebook/review-schedule";
import { DAY_MS } from "@/shared/durations";

type Review = { outcome: ReviewOutcome; day: number };

const NEW_SCHEDULE: ReviewSchedule = {
  stabilityDays: 0,
  difficulty: 0,
  lastReviewedAt: null,
  dueAt: convertDayToDate(0),
};

const historyArbitrary = fc
  .uniqueArray(fc.record({ outcome: fc.constantFrom(...reviewOutcomeSchema.options), day: fc.nat(364) }), {
    selector: (review) => review.day,
  })
  .map((reviews) => reviews.sort((first, second) => first.day - second.day));

function convertDayToDate(day: number): Date {
  return new Date(Date.parse("2027-01-13T09:00:00Z") + day * DAY_MS);
}

function applyReviews(reviews: Review[]): ReviewSchedule {
  return reviews.reduce(
    (schedule, { outcome, day }) => scheduleNextReview(schedule, outcome, convertDayToDate(day)),
    NEW_SCHEDULE,
  );
}

describe("scheduleNextReview", () => {
  it.each([
    ["incorrect", 1],
    ["after_help", 2],
    ["unaided", 3],
  ] as const)("schedules a first review that was %s for day %i", (outcome, expectedDay) => {
    expect(applyReviews([{ outcome, day: 0 }]).dueAt).toEqual(convertDayToDate(expectedDay));
  });

  it("schedules a better outcome later, after any history", () => {
    const property = fc.property(historyArbitrary, (history) => {
      const getDueAtMs = (outcome: ReviewOutcome): number =>
        applyReviews([...history, { outcome, day: 365 }]).dueAt.getTime();

      expect(getDueAtMs("unaided")).toBeGreaterThan(getDueAtMs("after_help"));
      expect(getDueAtMs("after_help")).toBeGreaterThan(getDueAtMs("incorrect"));
    });
    fc.assert(property, { seed: 1 });
  });

  it("gives the same due date from the stored fields as from a whole ts-fsrs card", () => {
    const grades = { unaided: Rating.Good, after_help: Rating.Hard, incorrect: Rating.Again } as const;
    const scheduler = fsrs({ enable_short_term: false });
    const property = fc.property(historyArbitrary, (history) => {
      const expectedCard = history.reduce<Card>(
        (card, { outcome, day }) => scheduler.next(card, convertDayToDate(day), grades[outcome]).card,
        createEmptyCard(convertDayToDate(0)),
      );

      expect(applyReviews(history).dueAt).toEqual(expectedCard.due);
    });
    fc.assert(property, { seed: 1 });
  });

  it("ignores a review that precedes the last one", () => {
    const schedule = applyReviews([{ outcome: "unaided", day: 5 }]);

    expect(scheduleNextReview(schedule, "incorrect", convertDayToDate(3))).toEqual(schedule);
  });
});

describe("classifyStrength", () => {
  it.each([
    [[], "new"],
    [[1], "growing"],
    [[1, 4], "growing"],
    [[1, 4, 18], "strong"],
  ])("rates a phrase recalled on days %j as %s", (days, expectedStrength) => {
    const { stabilityDays } = applyReviews(days.map((day) => ({ outcome: "unaided", day })));

    expect(classifyStrength(stabilityDays)).toBe(expectedStrength);
  });
});
