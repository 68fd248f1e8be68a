import { Logger as WorkerLogger, run, type Runner } from "graphile-worker";
import type { Pool } from "pg";

import type { Logger } from "@/server/logger";

import type { JobHandler } from "./job";

type JobRunnerOptions = { pool: Pool; logger: Logger; handlers: JobHandler[]; concurrency: number };

/** graphile-worker logs and stores an error's message, which can hold query parameters. This logs it safely instead. */
function redactTaskErrors({ name, task }: JobHandler, logger: Logger): JobHandler["task"] {
  return async (payload, helpers) => {
    try {
      await task(payload, helpers);
    } catch (error) {
      logger.error({ error, jobName: name, jobId: helpers.job.id, attempt: helpers.job.attempts }, "job failed");
      throw new Error(`See the server log for jobId=${helpers.job.id}`);
    }
  };
}

export function startJobRunner({ pool, logger, handlers, concurrency }: JobRunnerOptions): Promise<Runner> {
  return run({
    pgPool: pool,
    concurrency,
    noHandleSignals: true,
    parsedCronItems: [],
    taskList: Object.fromEntries(handlers.map((handler) => [handler.name, redactTaskErrors(handler, logger)])),
    logger: new WorkerLogger(() => (level, message) => logger[level === "error" ? "warn" : "debug"](message)),
  });
}
