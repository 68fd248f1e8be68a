import { type SQL, sql } from "drizzle-orm";
import { setImmediate } from "node:timers/promises";

import type { Database } from "@/server/db/database";
import { runExclusiveTransaction } from "@/server/db/exclusive-transaction";
import { users } from "@/server/db/schema/users";

import { listDueOccurrences, type Occurrence } from "./occurrences";

type ZonedOccurrence = Occurrence & { timezone: string };

async function listOccurrencesInAllZones(db: Database, now: Date): Promise<ZonedOccurrence[]> {
  const occurrences: ZonedOccurrence[] = [];
  for (const { timezone } of await db.selectDistinct({ timezone: users.timezone }).from(users)) {
    occurrences.push(...listDueOccurrences(timezone, now).map((occurrence) => ({ ...occurrence, timezone })));
    // All 400 zones take about 200 ms, which would stall the audio of live calls.
    await setImmediate();
  }
  return occurrences;
}

/** Zones that share a local time are grouped, so that each slot is joined once instead of once for each zone. */
function createQueueStatement(occurrences: ZonedOccurrence[]): SQL {
  return sql`
    WITH occurrences AS (
      SELECT weekday, "localTime", "localDate", "dueAt", array_agg(timezone) AS timezones
      FROM jsonb_to_recordset(${JSON.stringify(occurrences)})
        AS (timezone text, weekday integer, "localTime" text, "localDate" date, "dueAt" timestamptz)
      GROUP BY weekday, "localTime", "localDate", "dueAt"
    ), due_slots AS (
      SELECT slots.id, occurrences."localDate", occurrences."dueAt"
      FROM occurrences
      JOIN schedule_slots AS slots ON slots.weekday = occurrences.weekday AND slots.local_time = occurrences."localTime"
      JOIN users ON users.id = slots.user_id AND users.timezone = ANY (occurrences.timezones)
      WHERE slots.enabled
        AND slots.updated_at < occurrences."dueAt"
        AND slots.last_queued_date IS DISTINCT FROM occurrences."localDate"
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
 * Queues a ring for every slot that is due in its user's current time zone. One statement records the
 * occurrence on the slot and queues the ring, so each occurrence is queued exactly once.
 */
export async function queueDueSlots(db: Database, now: Date): Promise<void> {
  const statement = createQueueStatement(await listOccurrencesInAllZones(db, now));
  await runExclusiveTransaction(db, "schedule_slots", (transaction) => transaction.execute(statement));
}
