import { and, eq, inArray, sql } from "drizzle-orm";

import type { Database } from "@/server/db/database";
import { calls } from "@/server/db/schema/calls";
import { pushTokens } from "@/server/db/schema/push";
import type { CallState } from "@/shared/api/calls";

import type { AlertRecipient } from "./alert-messages";

/** Runs `operation` in a transaction, one at a time across all processes. Bulk updates of rings would otherwise deadlock. */
export function runRingingTransaction<Result>(
  db: Database,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction(async (transaction) => {
    await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext('ringing'))`);
    return operation(transaction);
  });
}

/** Returns the calls among `callIds` that are in `state` and whose user has a registered device. */
export function listAlertRecipients(db: Database, callIds: string[], state: CallState): Promise<AlertRecipient[]> {
  return db
    .select({ callId: calls.id, tutorPersonaId: calls.tutorPersonaId, pushToken: pushTokens.pushToken })
    .from(calls)
    .innerJoin(pushTokens, eq(pushTokens.userId, calls.userId))
    .where(and(inArray(calls.id, callIds), eq(calls.state, state)));
}
