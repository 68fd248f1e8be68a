import { sql } from "drizzle-orm";
import type { Task } from "graphile-worker";
import type { z } from "zod";

import type { Database } from "@/server/db/database";

/** The attempts of a job that calls an AI service. Its last attempt stores a fallback instead of failing. */
export const AI_JOB_MAX_ATTEMPTS = 3;

/** A kind of background job. A payload holds ids, never a learner's words. */
export type JobDefinition<Payload> = {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  maxAttempts: number;
  /** Jobs with a lower value run first. The default is 0. */
  priority?: number;
};

export type JobHandler = { name: string; task: Task };

/** `runJob` must be safe to run twice with the same payload. */
export function createJobHandler<Payload>(
  definition: JobDefinition<Payload>,
  runJob: (payload: Payload, attempt: { isLastAttempt: boolean }) => Promise<void>,
): JobHandler {
  return {
    name: definition.name,
    task: (payload, { job }) =>
      runJob(definition.payloadSchema.parse(payload), { isLastAttempt: job.attempts >= job.max_attempts }),
  };
}

/**
 * Adds a job to the queue. With a transaction as `db`, the job exists only if the transaction commits.
 * It replaces a waiting job of the same definition that has the same `deduplicationKey`.
 */
export async function enqueueJob<Payload>(
  db: Database,
  definition: JobDefinition<Payload>,
  payload: Payload,
  deduplicationKey?: string,
): Promise<void> {
  const jobKey = deduplicationKey === undefined ? null : `${definition.name}:${deduplicationKey}`;
  await db.execute(sql`
    SELECT graphile_worker.add_job(
      ${definition.name}, ${JSON.stringify(payload)}::json,
      max_attempts => ${definition.maxAttempts}, priority => ${definition.priority ?? 0}, job_key => ${jobKey}
    )`);
}
