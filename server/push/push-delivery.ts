import { eq, inArray, lte } from "drizzle-orm";

import { type PushTicketRow, pushTickets, pushTokens } from "@/server/db/schema/push";
import type { Dependencies } from "@/server/dependencies";
import { MINUTE_MS } from "@/shared/durations";

import { MAX_RECEIPTS_PER_REQUEST, type PushMessage, type PushTicket } from "./push-sender";
import { throttlePushBatches } from "./push-throttle";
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

async function saveTickets(dependencies: PushDependencies, tickets: PushTicket[]): Promise<void> {
  const sentAt = dependencies.clock.now();
  const acceptedTickets = tickets
    .filter((ticket) => ticket.status === "ok")
    .map(({ id, pushToken }) => ({ id, pushToken, sentAt }));
  const failedTickets = tickets.filter((ticket) => ticket.status === "error");
  await insertPushTickets(dependencies.db, acceptedTickets);
  await handleFailedPushes(dependencies, failedTickets);
}

/** Sends one batch of `throttlePushBatches`. A batch that still fails at `retryUntil` is logged and dropped. */
export async function sendPushBatch(
  dependencies: PushDependencies,
  messages: PushMessage[],
  retryUntil: Date,
): Promise<void> {
  if (messages.length === 0) {
    return;
  }
  try {
    await saveTickets(dependencies, await dependencies.pushSender.sendMessages(messages, retryUntil));
  } catch (error) {
    dependencies.logger.error({ error, messageCount: messages.length }, "push delivery failed");
  }
}

/** Sends any number of `messages` within the push service's limits. */
export async function deliverPushes(
  dependencies: PushDependencies,
  messages: PushMessage[],
  retryUntil: Date,
): Promise<void> {
  for await (const batch of throttlePushBatches(dependencies.db, messages)) {
    await sendPushBatch(dependencies, batch, retryUntil);
  }
}

function listTicketsAwaitingReceipt({ db, clock }: PushDependencies): Promise<PushTicketRow[]> {
  const isReady = lte(pushTickets.sentAt, new Date(clock.now().getTime() - RECEIPT_DELAY_MS));
  return db.select().from(pushTickets).where(isReady).limit(MAX_RECEIPTS_PER_REQUEST);
}

async function checkReceiptBatch(dependencies: PushDependencies, tickets: PushTicketRow[]): Promise<void> {
  const { db, pushSender } = dependencies;
  const ticketIds = tickets.map((ticket) => ticket.id);
  const receipts = await pushSender.fetchReceipts(ticketIds);
  const failedPushes = tickets.flatMap(({ id, pushToken }) => {
    const receipt = receipts[id];
    return receipt?.status === "error" ? { pushToken, errorCode: receipt.errorCode } : [];
  });
  await handleFailedPushes(dependencies, failedPushes);
  await db.delete(pushTickets).where(inArray(pushTickets.id, ticketIds));
}

/** Reads the receipts that are ready, because most uninstalled apps are reported only there. */
export async function checkPushReceipts(dependencies: PushDependencies): Promise<void> {
  let tickets = await listTicketsAwaitingReceipt(dependencies);
  while (tickets.length > 0) {
    await checkReceiptBatch(dependencies, tickets);
    tickets = await listTicketsAwaitingReceipt(dependencies);
  }
}
