import { escapeIdentifier, type QueryResult } from "pg";

import { ConfigurationError } from "@/server/config/parse-environment";
import { connectClient } from "@/server/db/connect-client";

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement in the `postgres` database of the server at `databaseUrl`. */
export async function runAdminQuery(databaseUrl: string, statement: string, values?: unknown[]): Promise<QueryResult> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, "postgres"));
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const { rowCount } = await runAdminQuery(databaseUrl, "SELECT FROM pg_database WHERE datname = $1", [databaseName]);
  if (rowCount === 0) {
    await runAdminQuery(databaseUrl, `CREATE DATABASE ${escapeIdentifier(databaseName)}`).catch((error: Error) => {
      throw new ConfigurationError(
        `Cannot create the database "${databaseName}" (${error.message}). ` +
          "DATABASE_URL must name a database and a role with CREATEDB.",
      );
    });
  }
}
