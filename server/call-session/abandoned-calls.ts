import { and, eq, lte, type SQL } from "drizzle-orm";

import { calls } from "@/server/db/schema/calls";
import type { Dependencies } from "@/server/dependencies";
import { lockUser } from "@/server/users/queries";
import { MINUTE_MS } from "@/shared/durations";

import { endOpenCall } from "./end-call";

/** The time that a learner who has left the app has to come back. */
const HEARTBEAT_TIMEOUT_MS = 2 * MINUTE_MS;

function matchAbandonedCalls(now: Date): SQL | undefined {
  return and(eq(calls.state, "active"), lte(calls.lastHeartbeatAt, new Date(now.getTime() - HEARTBEAT_TIMEOUT_MS)));
}

function endIfAbandoned({ db, clock }: Dependencies<"db" | "clock">, userId: string): Promise<void> {
  return db.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    // The app can have reconnected since the call was listed.
    if ((await transaction.$count(calls, and(eq(calls.userId, userId), matchAbandonedCalls(clock.now())))) > 0) {
      await endOpenCall({ db: transaction, clock }, userId);
    }
  });
}

/** Cuts short each active call that has had no heartbeat for `HEARTBEAT_TIMEOUT_MS`. */
export async function endAbandonedCalls({ db, clock, logger }: Dependencies<"db" | "clock" | "logger">): Promise<void> {
  for (const call of await db.select().from(calls).where(matchAbandonedCalls(clock.now()))) {
    // One failure must not block the other calls. The next tick retries it.
    await endIfAbandoned({ db, clock }, call.userId).catch((error: unknown) => {
      logger.error({ error, callId: call.id }, "abandoned call not ended");
    });
  }
}
