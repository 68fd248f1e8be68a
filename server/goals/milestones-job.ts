import { and, eq, lte } from "drizzle-orm";
import { z } from "zod";

import type { Database } from "@/server/db/database";
import { goals } from "@/server/db/schema/goals";
import type { Dependencies } from "@/server/dependencies";
import { AI_JOB_MAX_ATTEMPTS, enqueueJob, type JobDefinition } from "@/server/jobs/job";
import { idSchema } from "@/shared/api/fields";
import { MINUTE_MS } from "@/shared/durations";

const PENDING_TIMEOUT_MS = 5 * MINUTE_MS;

export const MILESTONES_JOB: JobDefinition<{ userId: string }> = {
  name: "generate_milestones",
  payloadSchema: z.object({ userId: idSchema }),
  maxAttempts: AI_JOB_MAX_ATTEMPTS,
};

export function enqueueMilestones(db: Database, userId: string): Promise<void> {
  return enqueueJob(db, MILESTONES_JOB, { userId }, userId);
}

export async function retryMilestones(db: Database, userId: string): Promise<void> {
  await db.update(goals).set({ milestoneStatus: "pending" }).where(eq(goals.userId, userId));
  await enqueueMilestones(db, userId);
}

/** Marks the goals of killed workers as failed, so that the app stops polling. The user's next call retries them. */
export async function expirePendingMilestones({ db, clock }: Dependencies<"db" | "clock">): Promise<void> {
  const expiryCutoff = new Date(clock.now().getTime() - PENDING_TIMEOUT_MS);
  await db
    .update(goals)
    .set({ milestoneStatus: "failed" })
    .where(and(eq(goals.milestoneStatus, "pending"), lte(goals.updatedAt, expiryCutoff)));
}
