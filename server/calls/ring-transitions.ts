// Each transition is one conditional UPDATE, so an answer that races the timeout has exactly one outcome.
import { and, eq, gt, lte, type SQL, sql } from "drizzle-orm";
import { z } from "zod";

import type { Database } from "@/server/db/database";
import { type CallRow, calls } from "@/server/db/schema/calls";
import { ApiError } from "@/server/http/api-error";
import { enqueueJob, type JobDefinition } from "@/server/jobs/job";
import { idSchema } from "@/shared/api/fields";

export type RingReference = { userId: string; callId: string };

export const MISSED_CALLS_JOB: JobDefinition<{ callIds: string[] }> = {
  name: "notify_missed_calls",
  payloadSchema: z.object({ callIds: z.array(idSchema) }),
  maxAttempts: 3,
  // The phone shows "is calling" until this job has run, so it precedes the AI jobs that earlier misses enqueued.
  priority: -1,
};

function matchCall({ userId, callId }: RingReference): SQL | undefined {
  return and(eq(calls.id, callId), eq(calls.userId, userId));
}

async function updateRingingCall(
  transaction: Database,
  now: Date,
  ring: RingReference,
  changes: Partial<CallRow>,
): Promise<CallRow | undefined> {
  const isRinging = and(eq(calls.state, "ringing"), gt(calls.ringExpiresAt, now));
  const [call] = await transaction
    .update(calls)
    .set(changes)
    .where(and(matchCall(ring), isRinging))
    .returning();
  return call;
}

/** Makes a ringing call active. Throws `ring_expired` if it has stopped ringing, and `not_found` if it is not the user's. */
export async function acceptRing(
  transaction: Database,
  now: Date,
  { isFreeCall, ...ring }: RingReference & { isFreeCall: boolean },
): Promise<CallRow> {
  const call = await updateRingingCall(transaction, now, ring, {
    state: "active",
    isFreeCall,
    startedAt: now,
    lastHeartbeatAt: now,
  });
  if (call) {
    return call;
  }
  const callCount = await transaction.$count(calls, matchCall(ring));
  throw new ApiError(callCount === 0 ? "not_found" : "ring_expired", `No ringing call with callId=${ring.callId}`);
}

/** Returns undefined, and changes nothing, if the call is not ringing. */
export function declineRing(transaction: Database, now: Date, ring: RingReference): Promise<CallRow | undefined> {
  return updateRingingCall(transaction, now, ring, { state: "declined", endedAt: now });
}

/** Marks the rings that have timed out as missed: those of `userId`, or of all users. */
export function expireOverdueRings(db: Database, now: Date, userId?: string): Promise<void> {
  const matchesUser = userId === undefined ? undefined : eq(calls.userId, userId);
  return db.transaction(async (transaction) => {
    const missedCalls = await transaction
      .update(calls)
      .set({ state: "missed", endedAt: sql`${calls.ringExpiresAt}` })
      .where(and(eq(calls.state, "ringing"), lte(calls.ringExpiresAt, now), matchesUser))
      .returning({ id: calls.id });
    if (missedCalls.length > 0) {
      await enqueueJob(transaction, MISSED_CALLS_JOB, { callIds: missedCalls.map((call) => call.id) });
    }
  });
}
