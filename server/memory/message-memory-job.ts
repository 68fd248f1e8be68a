import { z } from "zod";

import type { Database } from "@/server/db/database";
import { AI_JOB_MAX_ATTEMPTS, enqueueJob, type JobDefinition } from "@/server/jobs/job";
import { idSchema } from "@/shared/api/fields";

export const MESSAGE_MEMORY_JOB: JobDefinition<{ userId: string }> = {
  name: "extract_message_memory",
  payloadSchema: z.object({ userId: idSchema }),
  maxAttempts: AI_JOB_MAX_ATTEMPTS,
};

/** Enqueues the extraction of memory from the user's messages that have not been extracted. */
export function enqueueMessageMemory(db: Database, userId: string): Promise<void> {
  return enqueueJob(db, MESSAGE_MEMORY_JOB, { userId }, userId);
}
