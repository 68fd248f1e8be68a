import { sql } from "drizzle-orm";

import type { AdjustableClock } from "@/dev/server/adjustable-clock";
import type { Dependencies } from "@/server/dependencies";

import { waitUntil } from "./wait-until";

type AdjustableServer = Dependencies<"db"> & { clock: AdjustableClock };

async function hasPendingJobs({ db }: Dependencies<"db">): Promise<boolean> {
  const { rows } = await db.execute(sql`
    SELECT FROM graphile_worker.jobs WHERE attempts < max_attempts OR locked_at IS NOT NULL LIMIT 1`);
  return rows.length > 0;
}

async function skipRetryBackoff({ db }: Dependencies<"db">): Promise<void> {
  await db.execute(sql`
    SELECT pg_notify('jobs:insert', '{"count":1}')
    FROM graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs WHERE run_at > now()), run_at => now())`);
}

export function runPendingJobs(server: Dependencies<"db">): Promise<void> {
  return waitUntil(async () => {
    await skipRetryBackoff(server);
    return !(await hasPendingJobs(server));
  }, "the job queue is empty");
}

/** Advances the clock in one step, and runs the timers and the minute tick that become due. */
export async function advanceAndRunJobs(server: AdjustableServer, durationMs: number): Promise<void> {
  await server.clock.advanceTime(durationMs);
  await runPendingJobs(server);
}

export function advanceToTime(server: AdjustableServer, timestamp: string): Promise<void> {
  return advanceAndRunJobs(server, Date.parse(timestamp) - server.clock.now().getTime());
}
