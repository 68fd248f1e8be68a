import { runAdminQuery } from "@/dev/server/manage-databases";
import { connectClient } from "@/server/db/connect-client";
import type { TestDatabase } from "@/tests/support/test-database";
import { waitUntil } from "@/tests/support/wait-until";

async function listBackendIds({ url, name }: TestDatabase, condition = "true"): Promise<number[]> {
  const statement = `SELECT pid FROM pg_stat_activity WHERE datname = $1 AND usename = current_user AND ${condition}`;
  return (await runAdminQuery(url, statement, [name])).rows.map((row) => row.pid);
}

/** Refuses new connections to `database` and terminates its open ones, as a restart of PostgreSQL does. */
export async function startOutage(database: TestDatabase): Promise<void> {
  await runAdminQuery(database.url, `ALTER DATABASE ${database.name} ALLOW_CONNECTIONS false`);
  await waitUntil(async () => {
    const backendIds = await listBackendIds(database);
    await runAdminQuery(database.url, "SELECT pg_terminate_backend(unnest($1::integer[]))", [backendIds]);
    return backendIds.length === 0;
  }, "every connection is closed");
}

export async function endOutage({ url, name }: TestDatabase): Promise<void> {
  await runAdminQuery(url, `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
}

type TableLock = {
  waitForBlockedWrite(): Promise<void>;
  terminateBlockedWrites(): Promise<void>;
  release(): Promise<void>;
};

/** Blocks writes to a table, which holds a server at a known statement. */
export async function lockTable(database: TestDatabase, tableName: string): Promise<TableLock> {
  const client = await connectClient(database.url);
  // A test that fails before `release` drops its database, which terminates this connection.
  client.on("error", () => client.end());
  await client.query(`BEGIN; LOCK TABLE ${tableName} IN SHARE MODE`);
  const listBlockedIds = (): Promise<number[]> => listBackendIds(database, "wait_event = 'relation'");

  return {
    waitForBlockedWrite: () =>
      waitUntil(async () => (await listBlockedIds()).length > 0, `a write to tableName=${tableName} is blocked`),
    async terminateBlockedWrites() {
      await client.query("SELECT pg_terminate_backend(unnest($1::integer[]))", [await listBlockedIds()]);
    },
    release: () => client.end(),
  };
}
