import { sql } from "drizzle-orm";

import type { Database } from "@/server/db/database";

/**
 * graphile-worker keeps a job that has no attempts left forever, and its payload can name a deleted user.
 * The failure is in the log. `complete_jobs` skips a job whose last attempt is still running.
 */
export async function deleteFailedJobs(db: Database): Promise<void> {
  await db.execute(sql`
    SELECT FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts))`);
}
