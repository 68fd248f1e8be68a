import { sql } from "drizzle-orm";
import { setTimeout as delay } from "node:timers/promises";

import { type Database, getFirstRow } from "@/server/db/database";
import { pushThrottles } from "@/server/db/schema/push";
import { SECOND_MS } from "@/shared/durations";

import { MAX_MESSAGES_PER_REQUEST } from "./push-sender";

/** Expo allows 600 for each project. The margin absorbs the jitter between a reservation and its request. */
const MESSAGES_PER_SECOND = 540;

/**
 * Reserves the next free interval for `messageCount` messages, and returns its start as a `performance.now()` time.
 * It uses the database's time instead of `Clock`, because the limit is in real time and spans all processes.
 */
async function reserveInterval(db: Database, messageCount: number): Promise<number> {
  const { service, reservedUntil } = pushThrottles;
  const duration = sql`make_interval(secs => ${messageCount / MESSAGES_PER_SECOND})`;
  const { delaySec } = getFirstRow(
    await db
      .insert(pushThrottles)
      .values({ service: "expo", reservedUntil: sql`clock_timestamp() + ${duration}` })
      .onConflictDoUpdate({
        target: service,
        set: { reservedUntil: sql`greatest(${reservedUntil}, clock_timestamp()) + ${duration}` },
      })
      .returning({
        delaySec: sql`extract(epoch FROM ${reservedUntil} - ${duration} - clock_timestamp())`.mapWith(Number),
      }),
  );
  return performance.now() + delaySec * SECOND_MS;
}

/** Splits `items`, one for each message, into requests. Yields each batch when the rate limit allows sending it. */
export async function* throttlePushBatches<Item>(db: Database, items: Item[]): AsyncGenerator<Item[]> {
  for (let offset = 0; offset < items.length; offset += MAX_MESSAGES_PER_REQUEST) {
    const batch = items.slice(offset, offset + MAX_MESSAGES_PER_REQUEST);
    // In a transaction the result arrives before the commit, so a slow commit does not shift the start.
    const startMs = await db.transaction((transaction) => reserveInterval(transaction, batch.length));
    await delay(Math.max(0, startMs - performance.now()));
    yield batch;
  }
}
