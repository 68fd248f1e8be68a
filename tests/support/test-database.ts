import { randomBytes } from "node:crypto";
import pRetry from "p-retry";

import { DEFAULT_DATABASE_URL } from "@/dev/server/dev-environment";
import { replaceDatabaseName, runAdminQuery } from "@/dev/server/manage-databases";
import { connectClient } from "@/server/db/connect-client";

import { readTestVariable } from "./test-environment";

export type TestDatabase = { name: string; url: string; drop(): Promise<void> };

/** Creates an empty database on the PostgreSQL server of `DATABASE_URL`. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const postgresUrl = readTestVariable("DATABASE_URL") ?? DEFAULT_DATABASE_URL;
  const name = `ouiallo_test_${randomBytes(6).toString("hex")}`;
  await runAdminQuery(postgresUrl, `CREATE DATABASE ${name}`);
  return {
    name,
    url: replaceDatabaseName(postgresUrl, name),
    async drop() {
      // FORCE fails while an autovacuum worker is connected, unless the role is a superuser.
      await pRetry(() => runAdminQuery(postgresUrl, `DROP DATABASE ${name} WITH (FORCE)`), { retries: 2 });
    },
  };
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
