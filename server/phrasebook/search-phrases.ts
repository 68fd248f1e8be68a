import { and, desc, eq, like, lt, type SQL } from "drizzle-orm";

import type { Database } from "@/server/db/database";
import { loadPage } from "@/server/db/load-page";
import { type PhraseRow, phrases } from "@/server/db/schema/phrases";
import type { PhrasePage, PhraseQuery } from "@/shared/api/phrases";
import { extractSearchTerms } from "@/shared/phrase-search";

import { serializePhrase } from "./serialize-phrase";

const PAGE_SIZE = 50;

function matchSearch(userId: string, search: string): SQL | undefined {
  // A term holds only letters and digits, so it has no LIKE wildcard to escape.
  const termConditions = extractSearchTerms(search).map((term) => like(phrases.searchText, `%${term}%`));
  return and(eq(phrases.userId, userId), ...termConditions);
}

function listPhrases(db: Database, condition: SQL | undefined, limit: number): Promise<PhraseRow[]> {
  return db.select().from(phrases).where(condition).orderBy(desc(phrases.seq)).limit(limit);
}

export async function searchPhrases(
  db: Database,
  userId: string,
  { search, cursor }: PhraseQuery,
): Promise<Omit<PhrasePage, "duePhrases">> {
  const searchCondition = matchSearch(userId, search);
  const pageCondition = and(searchCondition, cursor === undefined ? undefined : lt(phrases.seq, cursor));
  const [{ rows, nextCursor }, totalCount] = await Promise.all([
    loadPage({
      pageSize: PAGE_SIZE,
      listRows: (limit) => listPhrases(db, pageCondition, limit),
      getCursor: (phrase) => phrase.seq,
    }),
    db.$count(phrases, searchCondition),
  ]);
  return { phrases: rows.map(serializePhrase), nextCursor, totalCount };
}
