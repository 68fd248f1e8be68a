import { eq, inArray, lte } from "drizzle-orm";

import { pushTickets, pushTokens } from "@/server/db/schema/push";
import type { Dependencies } from "@/server/dependencies";
import { MINUTE_MS } from "@/shared/durations";

import { MAX_MESSAGES_PER_REQUEST, MAX_RECEIPTS_PER_REQUEST, type PushMessage } from "./push-sender";
import { waitForPushCapacity } from "./push-throttle";
import { insertPushTickets } from "./queries";

const RECEIPT_DELAY_MS = 15 * MINUTE_MS;

export type PushDependencies = Dependencies<"db" | "clock" | "logger" | "pushSender">;

type FailedPush = { pushToken: string; errorCode: string };

async function handleFailedPushes({ db, logger }: PushDependencies, failedPushes: FailedPush[]): Promise<void> {
  for (const { pushToken, errorCode } of failedPushes) {
    if (errorCode === "DeviceNotRegistered") {
      await db.delete(pushTokens).where(eq(pushTokens.pushToken, pushToken));
    } else {
      logger.warn({ errorCode }, "push was refused");
    }
  }
}

async function deliverBatch(dependencies: PushDependencies, messages: PushMessage[], retryUntil: Date): Promise<void> {
  const { db, clock, pushSender } = dependencies;
  await waitForPushCapacity(db, messages.length);
  const tickets = await pushSender.sendMessages(messages, retryUntil);
  const acceptedTickets = tickets
    .filter((ticket) => ticket.status === "ok")
    .map(({ id, pushToken }) => ({ id, pushToken, sentAt: clock.now() }));
  const failedTickets = tickets.filter((ticket) => ticket.status === "error");
  await insertPushTickets(db, acceptedTickets);
  await handleFailedPushes(dependencies, failedTickets);
}

/** Sends `messages` within the push service's limits. A batch that still fails at `retryUntil` is logged and dropped. */
export async function deliverPushes(
  dependencies: PushDependencies,
  messages: PushMessage[],
  retryUntil: Date,
): Promise<void> {
  for (let offset = 0; offset < messages.length; offset += MAX_MESSAGES_PER_REQUEST) {
    const batch = messages.slice(offset, offset + MAX_MESSAGES_PER_REQUEST);
    try {
      await deliverBatch(dependencies, batch, retryUntil);
    } catch (error) {
      dependencies.logger.error({ error, messageCount: batch.length }, "push delivery failed");
    }
  }
}

/** Reads the receipts that are ready, because most uninstalled apps are reported only there. */
export async function checkPushReceipts(dependencies: PushDependencies): Promise<void> {
  const { db, clock, pushSender } = dependencies;
  const isReady = lte(pushTickets.sentAt, new Date(clock.now().getTime() - RECEIPT_DELAY_MS));
  const tickets = await db.select().from(pushTickets).where(isReady).limit(MAX_RECEIPTS_PER_REQUEST);
  if (tickets.length === 0) {
    return;
  }
  const ticketIds = tickets.map((ticket) => ticket.id);
  const receipts = await pushSender.fetchReceipts(ticketIds);
  const failedPushes = tickets.flatMap(({ id, pushToken }) => {
    const receipt = receipts[id];
    return receipt?.status === "error" ? { pushToken, errorCode: receipt.errorCode } : [];
  });
  await handleFailedPushes(dependencies, failedPushes);
  await db.delete(pushTickets).where(inArray(pushTickets.id, ticketIds));
  await checkPushReceipts(dependencies);
}
