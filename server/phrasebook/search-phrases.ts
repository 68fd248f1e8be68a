import { and, desc, eq, like, lt, type SQL } from "drizzle-orm";

import type { Database } from "@/server/db/database";
import { phrases } from "@/server/db/schema/phrases";
import type { PhrasePage, PhraseQuery } from "@/shared/api/phrases";
import { extractSearchTerms } from "@/shared/phrase-search";

import { serializePhrase } from "./serialize-phrase";

const PAGE_SIZE = 50;

function matchSearch(userId: string, search: string): SQL | undefined {
  // A term holds only letters and digits, so it has no LIKE wildcard to escape.
  const termConditions = extractSearchTerms(search).map((term) => like(phrases.searchText, `%${term}%`));
  return and(eq(phrases.userId, userId), ...termConditions);
}

export async function searchPhrases(
  db: Database,
  userId: string,
  { search, cursor }: PhraseQuery,
): Promise<Omit<PhrasePage, "duePhrases">> {
  const searchCondition = matchSearch(userId, search);
  const [rows, totalCount] = await Promise.all([
    db
      .select()
      .from(phrases)
      .where(and(searchCondition, cursor === undefined ? undefined : lt(phrases.seq, cursor)))
      .orderBy(desc(phrases.seq))
      .limit(PAGE_SIZE + 1),
    db.$count(phrases, searchCondition),
  ]);
  const pageRows = rows.slice(0, PAGE_SIZE);
  const nextCursor = rows.length > PAGE_SIZE ? String(pageRows.at(-1)?.seq) : null;
  return { phrases: pageRows.map(serializePhrase), nextCursor, totalCount };
}
