import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { calculateCallPoints, calculateStars, getCurrentMilestone } from "@/shared/goal-progress";

describe("calculateCallPoints", () => {
  it.each([
    [0, 10],
    [2, 14],
    [5, 20],
    [6, 20],
  ])("gives a call with %i fixes %i points", (fixCount, expectedPoints) => {
    expect(calculateCallPoints(fixCount)).toBe(expectedPoints);
  });
});

describe("calculateStars", () => {
  it.each([
    [39, 0],
    [40, 0.5],
    [148, 1.5],
    [399, 4.5],
    [400, 5],
    [10_000, 5],
  ])("gives %i points %f stars", (points, expectedStars) => {
    expect(calculateStars(points)).toBe(expectedStars);
  });

  it("rises by at most half a star with one call", () => {
    const property = fc.property(fc.nat(500), fc.nat(), (points, fixCount) => {
      const gainedStars = calculateStars(points + calculateCallPoints(fixCount)) - calculateStars(points);

      expect([0, 0.5]).toContain(gainedStars);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe("getCurrentMilestone", () => {
  const milestones = ["0.5", "1", "1.5", "2", "2.5", "3", "3.5", "4", "4.5", "5"];

  it("returns the milestone of the next half star", () => {
    const property = fc.property(fc.nat(399), (points) => {
      expect(getCurrentMilestone({ milestones, points })).toBe(String(calculateStars(points) + 0.5));
    });
    fc.assert(property, { seed: 1 });
  });

  it("returns undefined at five stars", () => {
    expect(getCurrentMilestone({ milestones, points: 400 })).toBeUndefined();
  });
});
