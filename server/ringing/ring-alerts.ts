import { inArray } from "drizzle-orm";

import { rings } from "@/server/db/schema/schedule";
import { deliverPushes, type PushDependencies } from "@/server/push/push-delivery";
import { SECOND_MS } from "@/shared/durations";

import { createRingMessage } from "./alert-messages";
import { listAlertRecipients } from "./queries";

/** Retries stop this long before the ring expires, so that the last request has ended by then. */
const RETRY_MARGIN_MS = 10 * SECOND_MS;

export type RingBatch = { callIds: string[]; expiresAt: Date };

export async function sendRingAlerts(dependencies: PushDependencies, { callIds, expiresAt }: RingBatch): Promise<void> {
  const { db } = dependencies;
  const recipients = await listAlertRecipients(db, callIds, "ringing");
  const messages = recipients.map((recipient) => createRingMessage(recipient, expiresAt));
  await deliverPushes(dependencies, messages, new Date(expiresAt.getTime() - RETRY_MARGIN_MS));
  await db.update(rings).set({ isPushPending: false }).where(inArray(rings.callId, callIds));
}
