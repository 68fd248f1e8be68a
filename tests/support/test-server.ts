import supertest from "supertest";

import { createStandIns, type StandIns } from "@/dev/server/create-stand-ins";
import { DEV_ENVIRONMENT } from "@/dev/server/dev-environment";
import { startDevServer } from "@/dev/server/start-dev-server";
import type { Environment } from "@/server/config/parse-environment";
import { loadServerConfig } from "@/server/config/server-config";
import type { Dependencies, ServerServices } from "@/server/dependencies";

import { createMediaDirectory, removeMediaDirectory } from "./media-directory";
import { runPendingJobs } from "./test-jobs";

export type TestServerOptions = {
  /** Stops the clock at this time. Without it the clock runs. */
  frozenAt?: Date;
  environment?: Environment;
  /** Replaces stand-ins, for example with a real adapter that points at a local server. */
  services?: Partial<ServerServices>;
};

/** The production server on a loopback port. It can be passed to any function that takes `Dependencies`. */
export type TestServer = Omit<Dependencies, keyof StandIns> &
  StandIns & {
    url: string;
    /** Sends requests without a token. */
    api: supertest.Agent;
    /** Resolves when the job queue is empty. A failed job is retried without its backoff. */
    runPendingJobs(): Promise<void>;
    stop(): Promise<void>;
  };

export async function startTestServer(databaseUrl: string, options: TestServerOptions = {}): Promise<TestServer> {
  const mediaDirectory = await createMediaDirectory();
  const config = loadServerConfig({
    ...DEV_ENVIRONMENT,
    HOST: "127.0.0.1",
    PORT: "0",
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: "6",
    JOB_CONCURRENCY: "3",
    MEDIA_DIRECTORY: mediaDirectory,
    LOG_LEVEL: process.env.LOG_LEVEL ?? "silent",
    ...options.environment,
  });
  const standIns = createStandIns({ frozenAt: options.frozenAt });
  const { dependencies, port, stop } = await startDevServer(config, standIns, options.services);
  const url = `http://127.0.0.1:${port}`;
  let stopPromise: Promise<void> | undefined;

  return {
    ...dependencies,
    ...standIns,
    url,
    api: supertest.agent(url),
    runPendingJobs: () => runPendingJobs(dependencies),
    stop: () => (stopPromise ??= stop().then(() => removeMediaDirectory(mediaDirectory))),
  };
}
