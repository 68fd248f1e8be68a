import { Logger as WorkerLogger, run, type Runner } from "graphile-worker";
import pRetry from "p-retry";
import type { Pool } from "pg";

import type { Logger } from "@/server/logger";

import type { JobHandler } from "./job";

const RESTART_BACKOFF = { retries: Infinity, minTimeout: 250, maxTimeout: 5_000 };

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

/** Lowers graphile-worker's levels, because it logs every job and `redactTaskErrors` logs the failures. */
function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level, message) => (level === "error" ? logger.warn(message) : logger.debug(message)));
}

function startWorkers({ pool, logger, handlers, concurrency }: JobRunnerOptions): Promise<Runner> {
  return run({
    pgPool: pool,
    concurrency,
    noHandleSignals: true,
    parsedCronItems: [],
    // Without batching, a job's result is written by a promise that nothing awaits: `stop()` can lose it, and a
    // dropped connection becomes an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(handlers.map((handler) => [handler.name, redactTaskErrors(handler, logger)])),
    logger: createWorkerLogger(logger),
  });
}

/** graphile-worker caches a failure of its first poll, and then fails every later poll with it. */
function onFirstPollFailure({ events }: Runner, listener: () => void): void {
  const removeListener = (): void => void events.off("worker:getJob:error", listener);
  events.once("worker:getJob:error", listener);
  events.once("worker:getJob:empty", removeListener);
  events.once("job:start", removeListener);
}

/** Runs jobs until `stop()`, which waits for the running ones. */
export async function startJobRunner(options: JobRunnerOptions): Promise<{ stop(): Promise<void> }> {
  let isStopping = false;
  let runnerPromise = startSupervisedWorkers();

  function logFailure(error: unknown): void {
    options.logger.error({ error }, "job runner failed");
  }

  async function startSupervisedWorkers(): Promise<Runner> {
    const runner = await pRetry(() => startWorkers(options), { ...RESTART_BACKOFF, shouldRetry: () => !isStopping });
    onFirstPollFailure(runner, () => void runner.stop().catch(logFailure));
    // graphile-worker stops itself when it cannot store a job's result, as when the database restarts.
    void runner.promise.catch(logFailure).then(() => {
      if (!isStopping) {
        options.logger.warn("job runner restarting");
        runnerPromise = startSupervisedWorkers();
        runnerPromise.catch(logFailure);
      }
    });
    return runner;
  }

  await runnerPromise;
  return {
    async stop() {
      isStopping = true;
      await runnerPromise.then((runner) => runner.stop()).catch(logFailure);
    },
  };
}
