import { eq, sql } from "drizzle-orm";

import { type Database, getFirstRow } from "@/server/db/database";
import { type GoalRow, goals } from "@/server/db/schema/goals";
import type { Dependencies } from "@/server/dependencies";
import type { Goal } from "@/shared/api/goal";
import { calculateStars, countReachedMilestones } from "@/shared/goal-progress";

import { GENERAL_MILESTONES } from "./general-milestones";
import { enqueueMilestones } from "./milestones-job";

function serializeGoal({ id, reason, points, milestones, milestoneStatus, updatedAt }: GoalRow): Goal {
  return {
    id,
    reason,
    points,
    stars: calculateStars(points),
    milestones,
    hasPendingMilestones: milestoneStatus === "pending",
    updatedAt: updatedAt.toISOString(),
  };
}

export async function findGoal(db: Database, userId: string): Promise<Goal | undefined> {
  const [goal] = await db.select().from(goals).where(eq(goals.userId, userId));
  return goal && serializeGoal(goal);
}

/** Creates the user's goal, or rewords it and keeps its points and reached milestones. A job writes the others. */
export async function saveGoalReason(
  { db, clock }: Dependencies<"db" | "clock">,
  userId: string,
  reason: string,
): Promise<Goal> {
  const goal = await findGoal(db, userId);
  if (goal?.reason === reason) {
    return goal;
  }
  const reachedMilestones = goal?.milestones.slice(0, countReachedMilestones(goal.points)) ?? [];
  const changes = {
    reason,
    milestones: [...reachedMilestones, ...GENERAL_MILESTONES.slice(reachedMilestones.length)],
    milestoneStatus: "pending",
    updatedAt: clock.now(),
  } satisfies Partial<GoalRow>;
  const savedGoals = await db
    .insert(goals)
    .values({ userId, ...changes })
    .onConflictDoUpdate({ target: goals.userId, set: changes })
    .returning();
  await enqueueMilestones(db, userId);
  return serializeGoal(getFirstRow(savedGoals));
}

/** Adds `points` to the user's goal, which must exist, and returns the updated row. */
export async function addGoalPoints(
  { db, clock }: Dependencies<"db" | "clock">,
  userId: string,
  points: number,
): Promise<GoalRow> {
  return getFirstRow(
    await db
      .update(goals)
      .set({ points: sql`${goals.points} + ${points}`, updatedAt: clock.now() })
      .where(eq(goals.userId, userId))
      .returning(),
  );
}
