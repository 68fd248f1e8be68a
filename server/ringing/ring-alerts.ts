import { and, eq, inArray } from "drizzle-orm";

import type { Database } from "@/server/db/database";
import { calls } from "@/server/db/schema/calls";
import { pushTokens } from "@/server/db/schema/push";
import { rings } from "@/server/db/schema/schedule";
import { type PushDependencies, sendPushBatch } from "@/server/push/push-delivery";
import { throttlePushBatches } from "@/server/push/push-throttle";
import { SECOND_MS } from "@/shared/durations";

import { type AlertRecipient, buildRingMessage } from "./alert-messages";

/** Retries stop this long before the ring expires, so that the last request has ended by then. */
const RETRY_MARGIN_MS = 10 * SECOND_MS;

export type RingBatch = { callIds: string[]; expiresAt: Date };

/** Clears `isPushPending` of the calls that still ring, and returns those whose user has a registered device. */
async function claimPendingPushes(db: Database, callIds: string[]): Promise<AlertRecipient[]> {
  const isPending = and(eq(rings.isPushPending, true), eq(calls.state, "ringing"));
  const rows = await db
    .update(rings)
    .set({ isPushPending: false })
    .from(calls)
    .leftJoin(pushTokens, eq(pushTokens.userId, calls.userId))
    .where(and(eq(calls.id, rings.callId), inArray(calls.id, callIds), isPending))
    .returning({ callId: calls.id, tutorPersonaId: calls.tutorPersonaId, pushToken: pushTokens.pushToken });
  return rows.flatMap(({ pushToken, ...call }) => (pushToken ? { ...call, pushToken } : []));
}

/** A push is recorded just before its request, so a killed process can lose it but cannot cause a second one. */
export async function sendRingAlerts(dependencies: PushDependencies, { callIds, expiresAt }: RingBatch): Promise<void> {
  const { db } = dependencies;
  const retryUntil = new Date(expiresAt.getTime() - RETRY_MARGIN_MS);
  for await (const batchCallIds of throttlePushBatches(db, callIds)) {
    const recipients = await claimPendingPushes(db, batchCallIds);
    const messages = recipients.map((recipient) => buildRingMessage(recipient, expiresAt));
    await sendPushBatch(dependencies, messages, retryUntil);
  }
}
