import { sql } from "drizzle-orm";

import type { Database } from "@/server/db/database";
import { users } from "@/server/db/schema/users";

import { listDueOccurrences } from "./occurrences";

/**
 * Queues a ring for every slot that is due in its user's current time zone. One statement records the
 * occurrence on the slot and queues the ring, so each occurrence is queued exactly once.
 */
export async function queueDueSlots(transaction: Database, now: Date): Promise<void> {
  const zones = await transaction.selectDistinct({ timezone: users.timezone }).from(users);
  const occurrences = zones.flatMap(({ timezone }) =>
    listDueOccurrences(timezone, now).map((occurrence) => ({ ...occurrence, timezone })),
  );
  await transaction.execute(sql`
    WITH occurrences AS (
      SELECT * FROM jsonb_to_recordset(${JSON.stringify(occurrences)})
        AS (timezone text, weekday integer, "localTime" text, "localDate" date, "dueAt" timestamptz)
    ), due_slots AS (
      SELECT slots.id, occurrences."localDate", occurrences."dueAt"
      FROM occurrences
      JOIN schedule_slots AS slots ON slots.weekday = occurrences.weekday AND slots.local_time = occurrences."localTime"
      JOIN users ON users.id = slots.user_id AND users.timezone = occurrences.timezone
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
    ON CONFLICT (user_id, kind) DO UPDATE SET due_at = excluded.due_at`);
}
