import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Logger as WorkerLogger, runMigrations } from "graphile-worker";

import { connectClient } from "./connect-client";

const MIGRATION_LOCK_ID = 1;
const MIGRATIONS_DIRECTORY = "drizzle";
const SILENT_WORKER_LOGGER = new WorkerLogger(() => () => {});

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await client.query("SELECT pg_advisory_lock($1)", [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ connectionString: databaseUrl, logger: SILENT_WORKER_LOGGER });
  } finally {
    // Closing the connection releases the lock.
    await client.end();
  }
}
