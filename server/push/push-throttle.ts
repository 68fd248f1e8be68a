import { sql } from "drizzle-orm";
import { setTimeout } from "node:timers/promises";

import { type Database, getFirstRow } from "@/server/db/database";
import { pushThrottles } from "@/server/db/schema/push";
import { SECOND_MS } from "@/shared/durations";

/** Expo allows a project 600. The margin absorbs the jitter between a reservation and its request. */
const MESSAGES_PER_SECOND = 540;

/**
 * Reserves the next free interval for `messageCount` messages, and waits until it starts.
 * It uses the database's time instead of `Clock`, because the limit is in real time and spans all processes.
 */
export async function waitForPushCapacity(db: Database, messageCount: number): Promise<void> {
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
  await setTimeout(Math.max(0, delaySec * SECOND_MS));
}
