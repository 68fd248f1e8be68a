import { and, desc, eq, inArray, isNotNull, isNull, lte, notInArray, type SQL, sql } from "drizzle-orm";

import type { Database } from "@/server/db/database";
import { type PhraseRow, phrases } from "@/server/db/schema/phrases";
import { ApiError } from "@/server/http/api-error";

const MAX_DUE_PHRASES = 3;

export async function countPhrases(db: Database, userId: string): Promise<number> {
  return db.$count(phrases, eq(phrases.userId, userId));
}

function matchDuePhrases(userId: string, now: Date): SQL | undefined {
  return and(eq(phrases.userId, userId), lte(phrases.dueAt, now));
}

/** Longest waiting first. An offer restarts the wait, so a phrase that never comes up cannot block the others. */
function listDueReviewedPhrases(db: Database, userId: string, now: Date): Promise<PhraseRow[]> {
  return db
    .select()
    .from(phrases)
    .where(and(matchDuePhrases(userId, now), isNotNull(phrases.lastReviewedAt)))
    .orderBy(sql`greatest(${phrases.dueAt}, ${phrases.lastOfferedAt})`, phrases.seq)
    .limit(MAX_DUE_PHRASES);
}

/** Those that no call has offered come first: the latest call's, starting with its fixes. */
function listDueNewPhrases(db: Database, userId: string, now: Date): Promise<PhraseRow[]> {
  return db
    .select()
    .from(phrases)
    .where(and(matchDuePhrases(userId, now), isNull(phrases.lastReviewedAt)))
    .orderBy(
      sql`${phrases.lastOfferedAt} NULLS FIRST`,
      desc(phrases.createdAt),
      desc(eq(phrases.source, "fix")),
      phrases.seq,
    )
    .limit(MAX_DUE_PHRASES);
}

/**
 * Lists the phrases to review in a call that starts at `now`. A call saves more phrases than it reviews, so in a
 * single queue the new ones would delay every repetition by weeks. The two queues alternate instead.
 */
export async function listDuePhrases(db: Database, userId: string, now: Date): Promise<PhraseRow[]> {
  const reviewedPhrases = await listDueReviewedPhrases(db, userId, now);
  const newPhrases = await listDueNewPhrases(db, userId, now);
  return Array.from({ length: MAX_DUE_PHRASES }, (_, index) => [reviewedPhrases[index], newPhrases[index]])
    .flat()
    .filter((phrase) => phrase !== undefined)
    .slice(0, MAX_DUE_PHRASES);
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
