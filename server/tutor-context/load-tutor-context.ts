import type { Dependencies } from "@/server/dependencies";
import { findGoal } from "@/server/goals/queries";
import { formatPromptDate } from "@/server/local-time";
import { listEventsToFollowUp, listUpcomingEvents } from "@/server/memory/dated-events";
import { listMemoryItems } from "@/server/memory/queries";
import { listDuePhrases } from "@/server/phrasebook/queries";
import { getUser, requireLearner } from "@/server/users/queries";
import { TUTORS } from "@/shared/characters";
import { getCurrentMilestone } from "@/shared/goal-progress";

import { getPartOfDay } from "./part-of-day";
import { loadRecentConversation } from "./recent-conversation";
import type { TutorContext } from "./tutor-context";

const MAX_MEMORY_ITEMS = 30;

/** Loads what the tutor knows about the user. Each part is bounded, so its size does not grow with their history. */
export async function loadTutorContext(
  { db, clock }: Dependencies<"db" | "clock">,
  userId: string,
): Promise<TutorContext> {
  const now = clock.now();
  const user = requireLearner(await getUser(db, userId));
  // This precedes the memory: an extraction that commits in between then appears in both, instead of in neither.
  const recentConversation = await loadRecentConversation(db, user);
  const [goal, memoryItems, upcomingEvents, pastEvents, duePhrases] = await Promise.all([
    findGoal(db, userId),
    listMemoryItems(db, userId),
    listUpcomingEvents(db, user, now),
    listEventsToFollowUp(db, user, now),
    listDuePhrases(db, userId, now),
  ]);

  return {
    tutor: TUTORS[user.tutorPersonaId],
    learnerData: {
      name: user.displayName,
      level: user.level,
      pace: user.pace,
      grammaticalGender: user.grammaticalGender,
      interests: user.interests,
      goal: goal?.reason ?? null,
      currentMilestone: (goal && getCurrentMilestone(goal)) ?? null,
      today: formatPromptDate(now, user.timezone),
      partOfDay: getPartOfDay(now, user.timezone),
      memory: memoryItems.slice(0, MAX_MEMORY_ITEMS).map(({ kind, text }) => ({ kind, text })),
      eventsToRehearse: upcomingEvents.map(({ text }) => text),
      eventsToFollowUp: pastEvents.map(({ text }) => text),
      duePhrases: duePhrases.map(({ phrase, gloss }) => ({ fr: phrase, en: gloss })),
      ...recentConversation,
    },
  };
}
