import type { ConversationLine, LearnerData } from "@/server/tutor-context/tutor-context";

const RECENT_MEMORY_ITEM_COUNT = 5;

/** `subject` names a key of `learnerData` and never holds its value, because it is sent in a system message. */
type PlanStep = { subject: string; turnCount: number };

function listPlanSteps(learnerData: LearnerData): PlanStep[] {
  const { memory, eventsToFollowUp, eventsToRehearse, duePhrases, currentMilestone } = learnerData;
  const personIndex = memory.slice(0, RECENT_MEMORY_ITEM_COUNT).findIndex(({ kind }) => kind === "person");
  return [
    ...eventsToFollowUp.map((_, index) => ({ subject: `eventsToFollowUp[${index}]`, turnCount: 2 })),
    ...(personIndex === -1 ? [] : [{ subject: `memory[${personIndex}]`, turnCount: 1 }]),
    { subject: "their day", turnCount: 3 },
    ...eventsToRehearse.map((_, index) => ({ subject: `eventsToRehearse[${index}]`, turnCount: 5 })),
    ...duePhrases.map((_, index) => ({ subject: `duePhrases[${index}]`, turnCount: 2 })),
    ...(currentMilestone ? [{ subject: "currentMilestone", turnCount: 5 }] : []),
  ];
}

/** Returns the plan's subject for the reply after `history`. A model has no clock, and would stay on the first step. */
export function getPlanSubject(learnerData: LearnerData, history: ConversationLine[]): string {
  const turnIndex = history.filter(({ speaker }) => speaker === "user").length;
  const subjectsByTurn = listPlanSteps(learnerData).flatMap(({ subject, turnCount }) =>
    Array<string>(turnCount).fill(subject),
  );
  return subjectsByTurn[turnIndex] ?? "open conversation";
}
