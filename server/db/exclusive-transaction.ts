import { sql } from "drizzle-orm";

import type { Database } from "./database";

/** Runs one transaction with `lockName` at a time, across all processes. Concurrent bulk updates could deadlock. */
export function runExclusiveTransaction<Result>(
  db: Database,
  lockName: "schedule_slots" | "rings",
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (transaction) => {
    await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext(${lockName}))`);
    return operation(transaction);
  });
}
