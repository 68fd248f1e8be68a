import { Client } from "pg";

import { ConfigurationError } from "@/server/config/parse-environment";

const CONNECTION_TIMEOUT_MS = 10_000;

/** Opens a single connection at startup. A failure is reported as one line that names the variable to set. */
export async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    // A host with several addresses fails with an AggregateError, which has a code and an empty message.
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). ` +
        "Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/DATABASE in .env.",
    );
  });
  return client;
}
