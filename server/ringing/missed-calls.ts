import { and, eq, inArray, ne } from "drizzle-orm";

import { calls } from "@/server/db/schema/calls";
import { rings } from "@/server/db/schema/schedule";
import { enqueueMissedCallNote } from "@/server/message-replies/missed-call-job";
import { deliverPushes, type PushDependencies } from "@/server/push/push-delivery";
import { SECOND_MS } from "@/shared/durations";

import { createMissedCallMessage } from "./alert-messages";
import { listAlertRecipients } from "./queries";

/** Short, because a retry occupies a job worker. */
const PUSH_RETRY_DURATION_MS = 5 * SECOND_MS;

/** Turns each ring's alert into "Missed call". The tutor also leaves a note, unless the ring was a test. */
export async function notifyMissedCalls(dependencies: PushDependencies, callIds: string[]): Promise<void> {
  const { db, clock } = dependencies;
  const scheduledCalls = await db
    .select({ userId: calls.userId, callId: calls.id })
    .from(calls)
    .innerJoin(rings, eq(rings.callId, calls.id))
    .where(and(inArray(calls.id, callIds), ne(rings.kind, "test")));
  for (const call of scheduledCalls) {
    await enqueueMissedCallNote(db, call);
  }

  const recipients = await listAlertRecipients(db, callIds, "missed");
  const retryUntil = new Date(clock.now().getTime() + PUSH_RETRY_DURATION_MS);
  await deliverPushes(dependencies, recipients.map(createMissedCallMessage), retryUntil);
}
