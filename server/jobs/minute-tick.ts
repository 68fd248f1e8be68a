import { z } from "zod";

import type { CancelTimer, Clock } from "@/server/clock";
import type { Database } from "@/server/db/database";
import type { Logger } from "@/server/logger";
import { MINUTE_MS } from "@/shared/durations";

import { createJobHandler, enqueueJob, type JobDefinition, type JobHandler } from "./job";

/** Work that every process enqueues each minute, so it must be safe to run concurrently and repeatedly. */
export type TickTask = { name: string; runTask(): Promise<void> };

function defineTickJob(task: TickTask): JobDefinition<object> {
  // The priority keeps a backlog of other jobs from delaying a ring.
  return { name: task.name, payloadSchema: z.object({}), maxAttempts: 3, priority: -1 };
}

export function createTickJobHandler(task: TickTask): JobHandler {
  return createJobHandler(defineTickJob(task), () => task.runTask());
}

/** Enqueues `tasks` at the start of each minute of `clock`. graphile-worker's own crontab cannot follow a `Clock`. */
export function startMinuteTick(
  { db, clock, logger }: { db: Database; clock: Clock; logger: Logger },
  tasks: TickTask[],
): CancelTimer {
  let cancelTimer = scheduleTick();

  function scheduleTick(): CancelTimer {
    return clock.setTimer(MINUTE_MS - (clock.now().getTime() % MINUTE_MS), enqueueTasks);
  }

  async function enqueueTasks(): Promise<void> {
    cancelTimer = scheduleTick();
    try {
      // Concurrent statements would each open a connection, and delay the first task.
      for (const task of tasks) {
        await enqueueJob(db, defineTickJob(task), {});
      }
    } catch (error) {
      logger.error({ error }, "minute tick could not be enqueued");
    }
  }

  return () => cancelTimer();
}
