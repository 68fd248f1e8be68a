import { calculateDayNumbers } from "@/lib/calendar-days";
import type { Attachment, Message } from "@/shared/api/messages";
import { HOUR_MS } from "@/shared/durations";

import type { OutboxEntry } from "../outbox/outbox-entry";

/** Within a day, messages this far apart also get a separator, which shows the time. */
const SEPARATOR_INTERVAL_MS = HOUR_MS;

/** A file on the server, or on this phone until its message is sent. */
export type MessageMedia = { attachment: Attachment } & ({ mediaKey: string } | { fileId: string });

/** A sent or unsent message. Both have one shape, so that a bubble stays mounted when its message is confirmed. */
export type LearnerItem = Pick<Message, "id" | "text" | "fix" | "createdAt"> &
  Pick<OutboxEntry, "failure"> & {
    type: "learner";
    media: MessageMedia | null;
    /** Null for a sent message other than the latest. */
    status: "sending" | "sent" | "failed" | null;
  };

export type TutorItem = Pick<Message, "id" | "createdAt"> & {
  type: "tutor";
  fr: string;
  en: string;
  media: MessageMedia | null;
};

type MessageItem = LearnerItem | TutorItem;
type MarkerItem = { type: "day_separator" | "pending_reply"; id: string; createdAt: string };
export type ThreadItem = MessageItem | MarkerItem;

function convertMessage(
  { id, sender, text, translation, fix, attachment, mediaKey, createdAt }: Message,
  lastSentId: string | undefined,
): MessageItem {
  const media = attachment && mediaKey ? { attachment, mediaKey } : null;
  return sender === "tutor"
    ? { type: "tutor", id, fr: text ?? "", en: translation ?? "", media, createdAt }
    : { type: "learner", id, text, fix, media, createdAt, failure: null, status: id === lastSentId ? "sent" : null };
}

function convertEntry({ id, text, media, failure, createdAt }: OutboxEntry): LearnerItem {
  return { type: "learner", id, text, fix: null, media, createdAt, failure, status: failure ? "failed" : "sending" };
}

/** A failed message is listed after newer ones, so each item is compared with the latest of those before it. */
function insertDaySeparators(items: ThreadItem[]): ThreadItem[] {
  const dayNumbers = calculateDayNumbers(items.map((item) => item.createdAt));
  const rows: ThreadItem[] = [];
  let latest = { timeMs: 0, dayNumber: 0 };
  for (const [index, item] of items.entries()) {
    const current = { timeMs: Date.parse(item.createdAt), dayNumber: dayNumbers[index] ?? 0 };
    if (current.dayNumber > latest.dayNumber || current.timeMs - latest.timeMs >= SEPARATOR_INTERVAL_MS) {
      rows.push({ type: "day_separator", id: `day-${item.id}`, createdAt: item.createdAt });
    }
    rows.push(item);
    if (current.timeMs > latest.timeMs) {
      latest = current;
    }
  }
  return rows;
}

/** Returns the rows of the thread: the sent messages, the reply in progress, then the unsent messages. */
export function buildThreadItems(messages: Message[], unsentEntries: OutboxEntry[]): ThreadItem[] {
  const lastMessage = messages.at(-1);
  const lastSentId = messages.findLast((message) => message.sender === "user")?.id;
  const items: ThreadItem[] = messages.map((message) => convertMessage(message, lastSentId));
  if (lastMessage && messages.some((message) => message.isAwaitingReply)) {
    items.push({ type: "pending_reply", id: "pending-reply", createdAt: lastMessage.createdAt });
  }
  // After a lost response, a message is in both the thread and the outbox.
  const unconfirmedEntries = unsentEntries.filter((entry) => !messages.some(({ id }) => id === entry.id));
  return insertDaySeparators([...items, ...unconfirmedEntries.map(convertEntry)]);
}
