import { and, eq } from "drizzle-orm";

import type { ChatModel } from "@/server/ai/chat-model";
import { generateOutput } from "@/server/ai/generate-output";
import type { Database } from "@/server/db/database";
import { goals } from "@/server/db/schema/goals";
import type { Dependencies } from "@/server/dependencies";
import { findUser, lockUser } from "@/server/users/queries";
import type { Goal } from "@/shared/api/goal";
import { countReachedMilestones, MILESTONE_COUNT } from "@/shared/goal-progress";
import type { Level } from "@/shared/learner";

import { buildMilestonesRequest } from "./milestones-prompt";
import { findGoal } from "./queries";
import { selectNewMilestones } from "./select-milestones";

/** Returns all ten milestones: those that `goal` has reached, then new ones. */
async function requestMilestones(chatModel: ChatModel, goal: Goal, level: Level): Promise<string[]> {
  const reachedMilestones = goal.milestones.slice(0, countReachedMilestones(goal.points));
  const milestoneCount = MILESTONE_COUNT - reachedMilestones.length;
  if (milestoneCount === 0) {
    return reachedMilestones;
  }
  const input = { reason: goal.reason, level, reachedMilestones, milestoneCount };
  const { milestones } = await generateOutput(chatModel, buildMilestonesRequest(input));
  return [...reachedMilestones, ...selectNewMilestones(milestones, input)];
}

/** Saves nothing if the goal was reworded or replaced during the request. A milestone reached meanwhile is kept. */
function saveMilestones(db: Database, userId: string, requestedGoal: Goal, milestones: string[]): Promise<void> {
  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const goal = await findGoal(transaction, userId);
    if (goal?.id !== requestedGoal.id || goal.reason !== requestedGoal.reason) {
      return;
    }
    const reachedCount = countReachedMilestones(goal.points);
    await transaction
      .update(goals)
      .set({
        milestones: [...goal.milestones.slice(0, reachedCount), ...milestones.slice(reachedCount)],
        milestoneStatus: "generated",
      })
      .where(eq(goals.id, goal.id));
  });
}

export async function generateMilestones(
  { db, chatModel }: Dependencies<"db" | "chatModel">,
  userId: string,
  isLastAttempt: boolean,
): Promise<void> {
  const [user, goal] = await Promise.all([findUser(db, userId), findGoal(db, userId)]);
  if (!user || !goal?.hasPendingMilestones) {
    return;
  }
  try {
    await saveMilestones(db, userId, goal, await requestMilestones(chatModel, goal, user.level));
  } catch (error) {
    if (isLastAttempt) {
      await db
        .update(goals)
        .set({ milestoneStatus: "failed" })
        .where(and(eq(goals.id, goal.id), eq(goals.reason, goal.reason), eq(goals.milestoneStatus, "pending")));
    }
    throw error;
  }
}
