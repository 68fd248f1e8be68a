import type { PushMessage, PushSender } from "@/server/push/push-sender";

export type RecordingPushSender = PushSender & { messages: PushMessage[] };

export function createRecordingPushSender(): RecordingPushSender {
  const messages: PushMessage[] = [];
  return {
    messages,
    async sendMessages(batch) {
      messages.push(...batch);
    },
  };
}
