import { sql } from "drizzle-orm";
import type { Pool } from "pg";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { z } from "zod";

import { createDatabase, createPool } from "@/server/db/database";
import { migrateDatabase } from "@/server/db/migrate-database";
import { convertToApiError } from "@/server/http/error-handler";
import { createJobHandler, enqueueJob } from "@/server/jobs/job";
import { startJobRunner } from "@/server/jobs/job-runner";
import { createLogger } from "@/server/logger";
import { createTestDatabase, type TestDatabase } from "@/tests/support/test-database";

import { lockTable } from "./database-faults";

const logger = createLogger("silent");

const it = test.extend<{ database: TestDatabase; pool: Pool }>({
  database: async ({}, provide) => {
    const database = await createTestDatabase();
    await provide(database);
    await database.drop();
  },
  pool: async ({ database }, provide) => {
    const pool = createPool({ databaseUrl: database.url, databasePoolSize: 3 }, logger);
    await provide(pool);
    await pool.end();
  },
});

describe("a transaction", () => {
  it("releases a connection that drops before BEGIN", async ({ pool }) => {
    pool.once("acquire", (client) => void client.end());

    await expect(createDatabase(pool).transaction(async () => {})).rejects.toThrow("begin");

    expect(pool.totalCount).toBe(0);
  });

  it("reports an invalid query as an internal error, and not as an outage", async ({ pool }) => {
    const result = createDatabase(pool).transaction((transaction) => transaction.execute(sql`SELECT 1 / 0`));

    expect(await result.catch(convertToApiError)).toMatchObject({ code: "internal_error" });
  });
});

describe("the job runner", () => {
  it("runs jobs after the connection of its first poll has dropped", async ({ database, pool }) => {
    const job = { name: "test_job", payloadSchema: z.object({}), maxAttempts: 1 };
    const runJob = vi.fn(async () => {});
    // graphile-worker prints the failure of each worker that it stops.
    const traceSpy = vi.spyOn(console, "trace").mockReturnValue();
    onTestFinished(() => traceSpy.mockRestore());
    await migrateDatabase(database.url);
    await enqueueJob(createDatabase(pool), job, {});
    const jobsLock = await lockTable(database, "graphile_worker.jobs");
    const jobRunner = await startJobRunner({ pool, logger, handlers: [createJobHandler(job, runJob)], concurrency: 1 });

    await jobsLock.waitForBlockedWrite();
    await jobsLock.terminateBlockedWrites();
    await jobsLock.release();

    await expect.poll(() => runJob).toHaveBeenCalledOnce();
    await jobRunner.stop();
  });
});
