import { type SQL, sql } from "drizzle-orm";
import { setImmediate as yieldToEventLoop } from "node:timers/promises";

import type { Database } from "@/server/db/database";
import { runExclusiveTransaction } from "@/server/db/exclusive-transaction";
import { users } from "@/server/db/schema/users";

import { getEquivalentTimezone, listDueOccurrences, type Occurrence } from "./occurrences";

/** Limits the time for which the first ring of a minute waits for the statement. */
const MAX_SLOTS_PER_STATEMENT = 1_000;

/** An occurrence, with the time zones in which it is due. */
export type ZonedOccurrence = Occurrence & { timezones: string[] };

/** Returns the users' time zones, keyed by `getEquivalentTimezone`. */
async function groupUserTimezones(db: Database, now: Date): Promise<Map<string, string[]>> {
  const groups = new Map<string, string[]>();
  for (const { timezone } of await db.selectDistinct({ timezone: users.timezone }).from(users)) {
    const equivalentTimezone = getEquivalentTimezone(timezone, now);
    groups.set(equivalentTimezone, [...(groups.get(equivalentTimezone) ?? []), timezone]);
    // Loading the rules of all 400 zones takes about 200 ms, which would stall the audio of live calls.
    await yieldToEventLoop();
  }
  return groups;
}

export async function listDueZonedOccurrences(db: Database, now: Date): Promise<ZonedOccurrence[]> {
  const groups = await groupUserTimezones(db, now);
  return [...groups].flatMap(([equivalentTimezone, timezones]) =>
    listDueOccurrences(equivalentTimezone, now).map((occurrence) => ({ ...occurrence, timezones })),
  );
}

function buildQueueStatement(occurrences: ZonedOccurrence[]): SQL {
  return sql`
    WITH due_slots AS (
      SELECT slots.id, occurrences."localDate", occurrences."dueAt"
      FROM jsonb_to_recordset(${JSON.stringify(occurrences)})
        AS occurrences (timezones text[], weekday integer, "localTime" text, "localDate" date, "dueAt" timestamptz)
      JOIN schedule_slots AS slots ON slots.weekday = occurrences.weekday AND slots.local_time = occurrences."localTime"
      JOIN users ON users.id = slots.user_id AND users.timezone = ANY (occurrences.timezones)
      WHERE slots.enabled
        AND slots.updated_at < occurrences."dueAt"
        AND slots.last_queued_date IS DISTINCT FROM occurrences."localDate"
      LIMIT ${MAX_SLOTS_PER_STATEMENT}
      FOR KEY SHARE OF users
    ), queued_slots AS (
      UPDATE schedule_slots AS slots SET last_queued_date = due_slots."localDate"
      FROM due_slots WHERE slots.id = due_slots.id
      RETURNING slots.user_id, due_slots."dueAt"
    )
    INSERT INTO queued_rings (user_id, kind, due_at)
    SELECT user_id, 'slot', max("dueAt") FROM queued_slots GROUP BY user_id
    ON CONFLICT (user_id, kind) DO UPDATE SET due_at = excluded.due_at`;
}

/**
 * Queues a ring for up to `MAX_SLOTS_PER_STATEMENT` slots that match `occurrences`, and returns the ring count.
 * One statement records the occurrence on the slot and queues the ring, so each occurrence is queued exactly once.
 */
export function queueDueSlots(db: Database, occurrences: ZonedOccurrence[]): Promise<number> {
  return runExclusiveTransaction(db, "schedule_slots", async (transaction) => {
    const { rowCount } = await transaction.execute(buildQueueStatement(occurrences));
    return rowCount ?? 0;
  });
}
