import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { tutorIdSchema } from "@/shared/characters";
import { levelSchema, paceSchema } from "@/shared/learner";
import { listMatchReasons, type MatchProfile, matchTutor } from "@/shared/tutor-matching";
import { TUTOR_TOPICS } from "@/shared/tutor-topics";

function buildProfile(overrides: Partial<MatchProfile>): MatchProfile {
  return { reason: "Just for fun", interests: [], pace: "normal", level: "A2", ...overrides };
}

const KEYWORDS = tutorIdSchema.options.flatMap((tutorId) =>
  TUTOR_TOPICS[tutorId].flatMap((topic) => topic.keywords.map((keyword) => ({ tutorId, keyword }))),
);
const wordArbitrary = fc.oneof(fc.constantFrom(...KEYWORDS.map(({ keyword }) => keyword)), fc.string());
const profileArbitrary = fc.record({
  reason: fc.array(wordArbitrary).map((words) => words.join(" ")),
  interests: fc.array(wordArbitrary),
  pace: fc.constantFrom(...paceSchema.options),
  level: fc.constantFrom(...levelSchema.options),
});

describe("matchTutor", () => {
  it.each([
    ["Talk with someone I love", "camille"],
    ["Talk with my partner’s family in Lyon", "bernard"],
    ["I’d love to travel", "karim"],
    ["DÉMÉNAGER À MONTRÉAL", "maude"],
    ["Enjoy the culture", "awa"],
    ["Pass my exams", "thomas"],
  ])("matches the reason %j with %s", (reason, expectedTutorId) => {
    expect(matchTutor(buildProfile({ reason }))).toBe(expectedTutorId);
  });

  it.each([
    ["slow", "bernard"],
    ["normal", "camille"],
    ["fast", "karim"],
  ] as const)("matches a %s pace and no known topic with %s", (pace, expectedTutorId) => {
    expect(matchTutor(buildProfile({ pace }))).toBe(expectedTutorId);
  });

  it("ranks the reason above one interest and the pace", () => {
    expect(matchTutor(buildProfile({ reason: "Use French at work", interests: ["Food"], pace: "slow" }))).toBe(
      "thomas",
    );
  });

  it("ranks two interests above the reason", () => {
    expect(matchTutor(buildProfile({ reason: "Use French at work", interests: ["Music", "News"] }))).toBe("awa");
  });

  it("does not find the keyword sport inside passport", () => {
    expect(matchTutor(buildProfile({ reason: "Renew my passport" }))).not.toBe("karim");
  });

  it("matches every keyword with its own tutor", () => {
    const mismatches = KEYWORDS.filter(
      ({ tutorId, keyword }) => matchTutor(buildProfile({ interests: [keyword] })) !== tutorId,
    );

    expect(mismatches).toEqual([]);
  });

  it("ignores case and accents", () => {
    const restyleText = (text: string): string => text.replaceAll("e", "é").toUpperCase();
    const property = fc.property(profileArbitrary, (profile) => {
      const restyledProfile = {
        ...profile,
        reason: restyleText(profile.reason),
        interests: profile.interests.map(restyleText),
      };

      expect(matchTutor(restyledProfile)).toBe(matchTutor(profile));
    });

    fc.assert(property, { seed: 1 });
  });

  it("ignores the order and repetition of interests", () => {
    const property = fc.property(profileArbitrary, (profile) => {
      const interests = [...profile.interests, ...profile.interests].reverse();

      expect(matchTutor({ ...profile, interests })).toBe(matchTutor(profile));
    });

    fc.assert(property, { seed: 1 });
  });

  it("keeps the tutor when an interest of that tutor is added", () => {
    const property = fc.property(profileArbitrary, fc.constantFrom(...KEYWORDS), (profile, { tutorId, keyword }) => {
      fc.pre(matchTutor(profile) === tutorId);

      expect(matchTutor({ ...profile, interests: [...profile.interests, keyword] })).toBe(tutorId);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe("listMatchReasons", () => {
  const profile = buildProfile({
    reason: "Chat with my in-laws",
    interests: ["Cooking", "Films", "History"],
    pace: "slow",
  });

  it("names the goal, the shared interests, the pace and the level", () => {
    expect(listMatchReasons("bernard", profile).map(({ text }) => text)).toEqual([
      "Gets you ready for family dinners",
      "Loves food and history, like you",
      "Gives you time to think, at level A2",
    ]);
  });

  it("claims nothing in common with a tutor who shares no topic", () => {
    expect(listMatchReasons("karim", profile).map(({ text }) => text)).toEqual([
      "Builds your calls around your goal",
      "Loves travel, sports and the outdoors",
      "Gives you time to think, at level A2",
    ]);
  });
});
