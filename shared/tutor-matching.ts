import type { OnboardingProfile } from "./api/onboarding";
import { type TutorId, tutorIdSchema } from "./characters";
import type { Pace } from "./learner";
import { normalizeForSearch } from "./normalize-text";
import { type Topic, TUTOR_TOPICS } from "./tutor-topics";

export type MatchProfile = Pick<OnboardingProfile, "reason" | "interests" | "pace" | "level">;
export type MatchReason = { kind: "goal" | "interests" | "pace"; text: string };

const REASON_TOPIC_POINTS = 3;
const INTEREST_TOPIC_POINTS = 2;
const PACE_POINTS = 0.5;
const MAX_LISTED_PASTIMES = 3;

const PACE_BY_TUTOR: Record<TutorId, Pace> = {
  camille: "normal",
  bernard: "slow",
  karim: "fast",
  maude: "normal",
  awa: "normal",
  thomas: "normal",
};

const PACE_DESCRIPTIONS: Record<Pace, string> = {
  slow: "Gives you time to think",
  normal: "Keeps a steady pace",
  fast: "Keeps things lively",
};

function findMentionedTopics(tutorId: TutorId, texts: string[]): Topic[] {
  // With a space around every word, "art" does not match "partner".
  const paddedTexts = texts.map((text) => ` ${normalizeForSearch(text).replace(/[^a-z]+/g, " ")} `);
  const isMentioned = (keyword: string): boolean =>
    paddedTexts.some((text) => text.includes(` ${keyword} `) || text.includes(` ${keyword}s `));
  return TUTOR_TOPICS[tutorId].filter((topic) => topic.keywords.some(isMentioned));
}

function scoreTutor(tutorId: TutorId, { reason, interests, pace }: MatchProfile): number {
  return (
    findMentionedTopics(tutorId, [reason]).length * REASON_TOPIC_POINTS +
    findMentionedTopics(tutorId, interests).length * INTEREST_TOPIC_POINTS +
    (PACE_BY_TUTOR[tutorId] === pace ? PACE_POINTS : 0)
  );
}

/** Returns the tutor with the highest score. A tie goes to the first in `tutorIdSchema`. */
export function matchTutor(profile: MatchProfile): TutorId {
  return tutorIdSchema.options.reduce((bestId, tutorId) =>
    scoreTutor(tutorId, profile) > scoreTutor(bestId, profile) ? tutorId : bestId,
  );
}

/** Returns "films, books and art", or "" if no topic is a pastime. */
function formatPastimes(topics: Topic[]): string {
  const pastimes = topics.flatMap((topic) => topic.pastime ?? []).slice(0, MAX_LISTED_PASTIMES);
  return pastimes.join(", ").replace(/, ([^,]+)$/, " and $1");
}

/** Explains how a tutor suits the learner. It claims a shared topic only if the profile mentions it. */
export function listMatchReasons(tutorId: TutorId, { reason, interests, pace, level }: MatchProfile): MatchReason[] {
  const [reasonTopic] = findMentionedTopics(tutorId, [reason]);
  const sharedPastimes = formatPastimes(findMentionedTopics(tutorId, interests));
  return [
    { kind: "goal", text: reasonTopic?.benefit ?? "Builds your calls around your goal" },
    {
      kind: "interests",
      text: sharedPastimes ? `Loves ${sharedPastimes}, like you` : `Loves ${formatPastimes(TUTOR_TOPICS[tutorId])}`,
    },
    { kind: "pace", text: `${PACE_DESCRIPTIONS[pace]}, at level ${level}` },
  ];
}
