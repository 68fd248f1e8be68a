import { randomUUID } from "node:crypto";

import type { PushMessage, PushSender } from "@/server/push/push-sender";

export type RecordingPushSender = PushSender & { messages: PushMessage[] };

export function createRecordingPushSender(): RecordingPushSender {
  const messages: PushMessage[] = [];
  return {
    messages,
    async sendMessages(batch) {
      messages.push(...batch);
      return batch.map((message) => ({ pushToken: message.to, status: "ok", id: randomUUID() }));
    },
    fetchReceipts: async (ticketIds) => Object.fromEntries(ticketIds.map((ticketId) => [ticketId, { status: "ok" }])),
  };
}
