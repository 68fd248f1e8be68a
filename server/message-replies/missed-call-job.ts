import { z } from "zod";

import type { Database } from "@/server/db/database";
import { AI_JOB_MAX_ATTEMPTS, enqueueJob, type JobDefinition } from "@/server/jobs/job";
import { idSchema } from "@/shared/api/fields";

export type MissedCall = { userId: string; callId: string };

export const MISSED_CALL_NOTE_JOB: JobDefinition<MissedCall> = {
  name: "create_missed_call_note",
  payloadSchema: z.object({ userId: idSchema, callId: idSchema }),
  maxAttempts: AI_JOB_MAX_ATTEMPTS,
  // Thousands of rings can expire in one minute. The lower priority keeps their notes from delaying call summaries.
  priority: 1,
};

export function enqueueMissedCallNote(db: Database, { userId, callId }: MissedCall): Promise<void> {
  return enqueueJob(db, MISSED_CALL_NOTE_JOB, { userId, callId }, callId);
}
