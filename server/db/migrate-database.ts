import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Logger as WorkerLogger, runMigrations } from "graphile-worker";
import type { Client } from "pg";

import { ConfigurationError } from "@/server/config/parse-environment";

import { connectClient } from "./connect-client";

const MIGRATION_LOCK_ID = 1;
const MIGRATIONS_DIRECTORY = "drizzle";
const SILENT_WORKER_LOGGER = new WorkerLogger(() => () => {});

async function requireCreatePrivilege(client: Client): Promise<void> {
  const { rowCount } = await client.query("SELECT WHERE has_database_privilege(current_database(), 'CREATE')");
  if (rowCount === 0) {
    throw new ConfigurationError(
      `DATABASE_URL: The role "${client.user}" cannot create schemas in the database "${client.database}". ` +
        "Name a database that it owns.",
    );
  }
}

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await requireCreatePrivilege(client);
    await client.query("SELECT pg_advisory_lock($1)", [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ connectionString: databaseUrl, logger: SILENT_WORKER_LOGGER });
  } finally {
    // Closing the connection releases the lock.
    await client.end();
  }
}
