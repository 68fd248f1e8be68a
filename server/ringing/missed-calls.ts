import { and, eq, inArray, ne } from "drizzle-orm";

import type { Database } from "@/server/db/database";
import { calls } from "@/server/db/schema/calls";
import { pushTokens } from "@/server/db/schema/push";
import { rings } from "@/server/db/schema/schedule";
import { enqueueMissedCallNote } from "@/server/message-replies/missed-call-job";
import { deliverPushes, type PushDependencies } from "@/server/push/push-delivery";
import { SECOND_MS } from "@/shared/durations";

import { type AlertRecipient, buildMissedCallMessage } from "./alert-messages";

/** Short, because a retry occupies a job worker. */
const PUSH_RETRY_DURATION_MS = 5 * SECOND_MS;

function listAlertRecipients(db: Database, callIds: string[]): Promise<AlertRecipient[]> {
  return db
    .select({ callId: calls.id, tutorPersonaId: calls.tutorPersonaId, pushToken: pushTokens.pushToken })
    .from(calls)
    .innerJoin(pushTokens, eq(pushTokens.userId, calls.userId))
    .where(inArray(calls.id, callIds));
}

async function enqueueMissedCallNotes(db: Database, callIds: string[]): Promise<void> {
  const scheduledCalls = await db
    .select({ userId: calls.userId, callId: calls.id })
    .from(calls)
    .innerJoin(rings, eq(rings.callId, calls.id))
    .where(and(inArray(calls.id, callIds), ne(rings.kind, "test")));
  for (const call of scheduledCalls) {
    await enqueueMissedCallNote(db, call);
  }
}

/** Turns each ring's alert into "Missed call". The tutor also leaves a note, unless the ring was a test. */
export async function notifyMissedCalls(dependencies: PushDependencies, callIds: string[]): Promise<void> {
  const { db, clock } = dependencies;
  await enqueueMissedCallNotes(db, callIds);
  const recipients = await listAlertRecipients(db, callIds);
  const retryUntil = new Date(clock.now().getTime() + PUSH_RETRY_DURATION_MS);
  await deliverPushes(dependencies, recipients.map(buildMissedCallMessage), retryUntil);
}
