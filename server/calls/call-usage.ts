import { and, eq, gte, type SQL, sql } from "drizzle-orm";

import { type Database, getFirstRow, sumColumn } from "@/server/db/database";
import { type CallRow, calls, freeCallTotals } from "@/server/db/schema/calls";

/** Deleted calls count too, so that deleting a call does not reduce the usage. */
async function sumDurationSec(db: Database, ...conditions: SQL[]): Promise<number> {
  const rows = await db
    .select({ totalSec: sumColumn(calls.durationSec) })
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

export async function addToFreeCallTotal(db: Database, { startedAt, durationSec }: CallRow): Promise<void> {
  await db
    .insert(freeCallTotals)
    .values({ utcDate: startedAt, totalSec: durationSec })
    .onConflictDoUpdate({
      target: freeCallTotals.utcDate,
      set: { totalSec: sql`${freeCallTotals.totalSec} + ${durationSec}` },
    });
}

export async function getFreeCallTotalSec(db: Database, utcDate: Date): Promise<number> {
  const [row] = await db.select().from(freeCallTotals).where(eq(freeCallTotals.utcDate, utcDate));
  return row?.totalSec ?? 0;
}
