export const MAX_MESSAGES_PER_REQUEST = 100;
export const MAX_RECEIPTS_PER_REQUEST = 1_000;

/** A message of Expo's push API. */
export type PushMessage = {
  to: string;
  title: string;
  body: string;
  data: { callId: string; expiresAt?: string };
  sound?: string;
  channelId: string;
  categoryId?: string;
  priority: "high";
  /** Seconds for which delivery is attempted. */
  ttl: number;
  interruptionLevel: "time-sensitive" | "passive";
  /** A later message with the same `collapseId` (iOS) and `tag` (Android) replaces this one. */
  collapseId: string;
  tag: string;
};

export type PushFailure = { status: "error"; errorCode: string };
/** Whether the push service accepted a message. */
export type PushTicket = { pushToken: string } & ({ status: "ok"; id: string } | PushFailure);
/** Whether Apple or Google accepted a message from the push service. */
type PushReceipt = { status: "ok" } | PushFailure;

export type PushSender = {
  /** Sends at most `MAX_MESSAGES_PER_REQUEST` messages. A temporary failure is retried until `retryUntil`. */
  sendMessages(messages: PushMessage[], retryUntil: Date): Promise<PushTicket[]>;
  /** Returns the available receipts of at most `MAX_RECEIPTS_PER_REQUEST` tickets, by ticket id. */
  fetchReceipts(ticketIds: string[]): Promise<Record<string, PushReceipt>>;
};
