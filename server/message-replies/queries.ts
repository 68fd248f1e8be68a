import { and, desc, eq, isNull, or } from "drizzle-orm";

import type { Database } from "@/server/db/database";
import { type MessageRow, messages } from "@/server/db/schema/messages";

export type Exchange = { message: MessageRow; reply: MessageRow };

/** Returns undefined until the message has its reply. */
export async function findExchange(db: Database, messageId: string): Promise<Exchange | undefined> {
  const [message, reply] = await db
    .select()
    .from(messages)
    .where(or(eq(messages.id, messageId), eq(messages.replyToId, messageId)))
    .orderBy(messages.seq);
  return message && reply && { message, reply };
}

/** A missed-call note is the only tutor message that replies to nothing. Any later message of the learner answers it. */
export async function hasUnansweredNote(db: Database, userId: string): Promise<boolean> {
  const [lastMessage] = await db
    .select({ sender: messages.sender })
    .from(messages)
    .where(and(eq(messages.userId, userId), isNull(messages.replyToId)))
    .orderBy(desc(messages.seq))
    .limit(1);
  return lastMessage?.sender === "tutor";
}
