import { z } from "zod";

import type { Database } from "@/server/db/database";
import { AI_JOB_MAX_ATTEMPTS, enqueueJob, type JobDefinition } from "@/server/jobs/job";
import { idSchema } from "@/shared/api/fields";

export const MILESTONES_JOB: JobDefinition<{ userId: string }> = {
  name: "generate_milestones",
  payloadSchema: z.object({ userId: idSchema }),
  maxAttempts: AI_JOB_MAX_ATTEMPTS,
};

export function enqueueMilestones(db: Database, userId: string): Promise<void> {
  return enqueueJob(db, MILESTONES_JOB, { userId }, userId);
}
