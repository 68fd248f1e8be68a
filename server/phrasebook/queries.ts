import { and, eq, inArray, lte, notInArray, sql } from "drizzle-orm";

import type { Database } from "@/server/db/database";
import { type PhraseRow, phrases } from "@/server/db/schema/phrases";
import { ApiError } from "@/server/http/api-error";

const MAX_DUE_PHRASES = 3;

export async function countPhrases(db: Database, userId: string): Promise<number> {
  return db.$count(phrases, eq(phrases.userId, userId));
}

/**
 * Lists the phrases to review in a call that starts at `now`, longest waiting first. A phrase that was offered and never
 * came up stays due and moves to the back of the queue, so that it cannot block the others.
 */
export function listDuePhrases(db: Database, userId: string, now: Date): Promise<PhraseRow[]> {
  return db
    .select()
    .from(phrases)
    .where(and(eq(phrases.userId, userId), lte(phrases.dueAt, now)))
    .orderBy(
      sql`greatest(${phrases.dueAt}, ${phrases.lastOfferedAt})`,
      sql`${phrases.lastOfferedAt} NULLS FIRST`,
      phrases.seq,
    )
    .limit(MAX_DUE_PHRASES);
}

export function listPhrasesById(db: Database, phraseIds: string[]): Promise<PhraseRow[]> {
  return db.select().from(phrases).where(inArray(phrases.id, phraseIds)).orderBy(phrases.seq);
}

export async function updatePhrases(db: Database, phraseIds: string[], changes: Partial<PhraseRow>): Promise<void> {
  await db.update(phrases).set(changes).where(inArray(phrases.id, phraseIds));
}

export async function deletePhrase(db: Database, userId: string, phraseId: string): Promise<void> {
  const { rowCount } = await db.delete(phrases).where(and(eq(phrases.id, phraseId), eq(phrases.userId, userId)));
  if (rowCount === 0) {
    throw new ApiError("not_found", `No phrase with id=${phraseId}`);
  }
}

/** Moves the guest's phrases to the account. Where both have a phrase, the account's review schedule is kept. */
export async function mergePhrases(transaction: Database, guestId: string, accountId: string): Promise<void> {
  const accountPhrases = transaction
    .select({ normalizedPhrase: phrases.normalizedPhrase })
    .from(phrases)
    .where(eq(phrases.userId, accountId));
  await transaction
    .update(phrases)
    .set({ userId: accountId })
    .where(and(eq(phrases.userId, guestId), notInArray(phrases.normalizedPhrase, accountPhrases)));
}
