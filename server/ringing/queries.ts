import { and, eq, inArray } from "drizzle-orm";

import type { Database } from "@/server/db/database";
import { calls } from "@/server/db/schema/calls";
import { pushTokens } from "@/server/db/schema/push";
import type { CallState } from "@/shared/api/calls";

import type { AlertRecipient } from "./alert-messages";

/** Returns the calls among `callIds` that are in `state` and whose user has a registered device. */
export function listAlertRecipients(db: Database, callIds: string[], state: CallState): Promise<AlertRecipient[]> {
  return db
    .select({ callId: calls.id, tutorPersonaId: calls.tutorPersonaId, pushToken: pushTokens.pushToken })
    .from(calls)
    .innerJoin(pushTokens, eq(pushTokens.userId, calls.userId))
    .where(and(inArray(calls.id, callIds), eq(calls.state, state)));
}
