import { sql } from "drizzle-orm";
import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import supertest from "supertest";

import { createStandIns, type StandIns } from "@/dev/server/create-stand-ins";
import { DEV_ENVIRONMENT } from "@/dev/server/dev-environment";
import { startDevServer } from "@/dev/server/start-dev-server";
import type { Environment } from "@/server/config/parse-environment";
import { loadServerConfig } from "@/server/config/server-config";
import { connectClient } from "@/server/db/connect-client";
import type { Dependencies, ServerServices } from "@/server/dependencies";

import { waitUntil } from "./wait-until";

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

async function isQueueEmpty({ db }: Dependencies<"db">): Promise<boolean> {
  const { rows } = await db.execute(sql`
    SELECT FROM graphile_worker.jobs WHERE attempts < max_attempts OR locked_at IS NOT NULL LIMIT 1`);
  await db.execute(sql`
    SELECT pg_notify('jobs:insert', '{"count":1}')
    FROM graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs WHERE run_at > now()), run_at => now())`);
  return rows.length === 0;
}

export function runPendingJobs(server: Dependencies<"db">): Promise<void> {
  return waitUntil(() => isQueueEmpty(server), "the job queue is empty");
}

/** Deletes every row, which is much faster than creating and migrating a database for each test. */
export async function clearDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  const { rows } = await client.query<{ statement: string }>(`
    SELECT format('DELETE FROM %I.%I', schemaname, tablename) AS statement FROM pg_tables
    WHERE schemaname = 'public' OR (schemaname = 'graphile_worker' AND tablename LIKE '%jobs')`);
  await client.query(rows.map((row) => row.statement).join(";"));
  await client.end();
}

export async function startTestServer(databaseUrl: string, options: TestServerOptions = {}): Promise<TestServer> {
  const mediaDirectory = await fs.mkdtemp(path.join(os.tmpdir(), "ouiallo-media-"));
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
    stop: () => (stopPromise ??= stop().then(() => fs.rm(mediaDirectory, { recursive: true, force: true }))),
  };
}
