import { and, desc, eq, lt } from "drizzle-orm";

import { type Database, getFirstRow } from "@/server/db/database";
import { type MessageRow, messages, type NewMessage } from "@/server/db/schema/messages";

/** Returns up to `limit` messages that precede `beforeSeq`, newest first. */
export function listMessagesBefore(
  db: Database,
  userId: string,
  { limit, beforeSeq }: { limit: number; beforeSeq?: number },
): Promise<MessageRow[]> {
  return db
    .select()
    .from(messages)
    .where(and(eq(messages.userId, userId), beforeSeq === undefined ? undefined : lt(messages.seq, beforeSeq)))
    .orderBy(desc(messages.seq))
    .limit(limit);
}

/** Returns the last `limit` messages of the thread, oldest first. */
export async function listRecentMessages(db: Database, userId: string, limit: number): Promise<MessageRow[]> {
  return (await listMessagesBefore(db, userId, { limit })).reverse();
}

export async function findMessage(
  db: Database,
  { id, userId, sender }: Pick<MessageRow, "id" | "userId" | "sender">,
): Promise<MessageRow | undefined> {
  const [message] = await db
    .select()
    .from(messages)
    .where(and(eq(messages.id, id), eq(messages.userId, userId), eq(messages.sender, sender)));
  return message;
}

/** Returns undefined if the id is taken, or if the message that it replies to already has a reply. */
export async function insertMessage(db: Database, newMessage: NewMessage): Promise<MessageRow | undefined> {
  const [message] = await db.insert(messages).values(newMessage).onConflictDoNothing().returning();
  return message;
}

export async function updateMessage(db: Database, id: string, changes: Partial<NewMessage>): Promise<MessageRow> {
  return getFirstRow(await db.update(messages).set(changes).where(eq(messages.id, id)).returning());
}
