import { count, eq, sql } from "drizzle-orm";

import { type Database, getFirstRow } from "@/server/db/database";
import { callSummaries } from "@/server/db/schema/call-summaries";
import { countPhrases } from "@/server/phrasebook/queries";
import type { Statistics } from "@/shared/api/account";

/** Counts the calls that have a summary, which are the finished calls that the learner has not deleted. */
export async function loadStatistics(db: Database, userId: string): Promise<Statistics> {
  const { callCount, spokenSec } = getFirstRow(
    await db
      .select({
        callCount: count(),
        spokenSec: sql`coalesce(sum(${callSummaries.learnerSpeechSec}), 0)`.mapWith(Number),
      })
      .from(callSummaries)
      .where(eq(callSummaries.userId, userId)),
  );
  return { callCount, spokenMinutes: Math.ceil(spokenSec / 60), phraseCount: await countPhrases(db, userId) };
}
