import { eq } from "drizzle-orm";

import type { Database } from "@/server/db/database";
import { goals } from "@/server/db/schema/goals";
import type { Dependencies } from "@/server/dependencies";
import type { Goal } from "@/shared/api/goal";
import { calculateStars } from "@/shared/goal-progress";

import { GENERAL_MILESTONES } from "./general-milestones";

export async function findGoal(db: Database, userId: string): Promise<Goal | undefined> {
  const [goal] = await db.select().from(goals).where(eq(goals.userId, userId));
  if (!goal) {
    return undefined;
  }
  const { id, reason, points, milestones, updatedAt } = goal;
  return { id, reason, points, stars: calculateStars(points), milestones, updatedAt: updatedAt.toISOString() };
}

/** Creates the user's goal, or rewords it and keeps its points. */
export async function saveGoalReason(
  { db, clock }: Dependencies<"db" | "clock">,
  userId: string,
  reason: string,
): Promise<void> {
  const updatedAt = clock.now();
  await db
    .insert(goals)
    .values({ userId, reason, milestones: GENERAL_MILESTONES, updatedAt })
    .onConflictDoUpdate({ target: goals.userId, set: { reason, updatedAt } });
}
