import { and, eq, gte, lte, min } from "drizzle-orm";

import { expireOverdueRings } from "@/server/calls/ring-transitions";
import { type Database, getFirstRow } from "@/server/db/database";
import { runExclusiveTransaction } from "@/server/db/exclusive-transaction";
import { calls } from "@/server/db/schema/calls";
import { rings } from "@/server/db/schema/schedule";
import type { PushDependencies } from "@/server/push/push-delivery";
import { MAX_RING_DELAY_MS, RING_TIMEOUT_MS } from "@/shared/ring-rules";

import { type RingBatch, sendRingAlerts } from "./ring-alerts";
import type { TimerGroup } from "./timer-group";

/** A push that is still pending at the timeout belonged to a killed process. The same call then gets a new timeout. */
async function restartUnpushedRings(transaction: Database, now: Date): Promise<RingBatch> {
  const expiresAt = new Date(now.getTime() + RING_TIMEOUT_MS);
  const isOverdue = and(eq(calls.state, "ringing"), lte(calls.ringExpiresAt, now));
  const isRecent = gte(calls.startedAt, new Date(now.getTime() - MAX_RING_DELAY_MS));
  const restartedCalls = await transaction
    .update(calls)
    .set({ ringExpiresAt: expiresAt })
    .from(rings)
    .where(and(eq(rings.callId, calls.id), eq(rings.isPushPending, true), isOverdue, isRecent))
    .returning({ id: calls.id });
  return { callIds: restartedCalls.map((call) => call.id), expiresAt };
}

async function findEarliestExpiry(db: Database): Promise<Date | null> {
  const rows = await db
    .select({ expiresAt: min(calls.ringExpiresAt) })
    .from(calls)
    .where(eq(calls.state, "ringing"));
  return getFirstRow(rows).expiresAt;
}

/**
 * Ends the overdue rings of every process, and repeats at the next expiry. With no ring in progress it
 * repeats after `RING_TIMEOUT_MS`, because a ring that starts later cannot expire sooner.
 */
export async function monitorRingTimeouts(dependencies: PushDependencies, timers: TimerGroup): Promise<void> {
  const { db, clock } = dependencies;
  const now = clock.now();
  let nextRunAt = new Date(now.getTime() + RING_TIMEOUT_MS);
  try {
    const restartedBatch = await runExclusiveTransaction(db, "rings", async (transaction) => {
      const batch = await restartUnpushedRings(transaction, now);
      await expireOverdueRings(transaction, now);
      return batch;
    });
    if (restartedBatch.callIds.length > 0) {
      // A task of its own, so that a slow push does not delay other timeouts.
      timers.scheduleTask(now, () => sendRingAlerts(dependencies, restartedBatch));
    }
    nextRunAt = (await findEarliestExpiry(db)) ?? nextRunAt;
  } finally {
    timers.scheduleTask(nextRunAt, () => monitorRingTimeouts(dependencies, timers));
  }
}
