import { and, eq, gte, type SQL, sql } from "drizzle-orm";

import { type Database, getFirstRow } from "@/server/db/database";
import { calls } from "@/server/db/schema/calls";

/** Deleted calls count too, so that deleting a call gives no minutes back. */
async function sumDurationSec(db: Database, ...conditions: SQL[]): Promise<number> {
  const totalSec = sql`coalesce(sum(${calls.durationSec}), 0)`.mapWith(Number);
  const rows = await db
    .select({ totalSec })
    .from(calls)
    .where(and(...conditions));
  return getFirstRow(rows).totalSec;
}

export function sumUserCallSec(db: Database, userId: string, since: Date): Promise<number> {
  return sumDurationSec(db, eq(calls.userId, userId), gte(calls.startedAt, since));
}

export function sumUserFreeCallSec(db: Database, userId: string): Promise<number> {
  return sumDurationSec(db, eq(calls.userId, userId), eq(calls.isFreeCall, true));
}

export function sumAllFreeCallSec(db: Database, since: Date): Promise<number> {
  return sumDurationSec(db, eq(calls.isFreeCall, true), gte(calls.startedAt, since));
}
