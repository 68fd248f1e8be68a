import { and, eq, gt, inArray } from "drizzle-orm";

import { type PhraseRow, phrases } from "@/server/db/schema/phrases";
import type { Dependencies } from "@/server/dependencies";
import { MAX_PHRASE_LENGTH } from "@/shared/api/fields";
import { normalizePhrase } from "@/shared/normalize-text";
import { buildSearchText } from "@/shared/phrase-search";

export type NewPhrase = Pick<PhraseRow, "phrase" | "gloss" | "source"> & Partial<Pick<PhraseRow, "note" | "said">>;

/** Saves the phrases that the user does not have yet. They are due at once, as is a saved one that needed a fix. */
export async function savePhrases(
  { db, clock }: Dependencies<"db" | "clock">,
  userId: string,
  newPhrases: NewPhrase[],
): Promise<void> {
  const now = clock.now();
  const rows = newPhrases
    .map((newPhrase) => ({
      ...newPhrase,
      userId,
      normalizedPhrase: normalizePhrase(newPhrase.phrase),
      searchText: buildSearchText(newPhrase),
      dueAt: now,
      createdAt: now,
    }))
    .filter((row) => row.normalizedPhrase !== "" && row.phrase.length <= MAX_PHRASE_LENGTH);
  if (rows.length > 0) {
    await db.insert(phrases).values(rows).onConflictDoNothing();
  }
  const fixedPhrases = rows.filter((row) => row.source === "fix").map((row) => row.normalizedPhrase);
  await db
    .update(phrases)
    .set({ dueAt: now })
    .where(and(eq(phrases.userId, userId), inArray(phrases.normalizedPhrase, fixedPhrases), gt(phrases.dueAt, now)));
}
