import { count, eq } from "drizzle-orm";

import { type Database, getFirstRow, sumColumn } from "@/server/db/database";
import { callSummaries } from "@/server/db/schema/call-summaries";
import { countPhrases } from "@/server/phrasebook/queries";
import type { Statistics } from "@/shared/api/account";
import { SECONDS_PER_MINUTE } from "@/shared/durations";

/** Counts the calls that have a summary, which are the finished calls that the learner has not deleted. */
export async function loadStatistics(db: Database, userId: string): Promise<Statistics> {
  const rows = await db
    .select({ callCount: count(), spokenSec: sumColumn(callSummaries.learnerSpeechSec) })
    .from(callSummaries)
    .where(eq(callSummaries.userId, userId));
  const { callCount, spokenSec } = getFirstRow(rows);
  const spokenMinutes = Math.ceil(spokenSec / SECONDS_PER_MINUTE);
  return { callCount, spokenMinutes, phraseCount: await countPhrases(db, userId) };
}
