import { type Column, type SQL, sql } from "drizzle-orm";
import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import { Pool } from "pg";

import type { ServerConfig } from "@/server/config/server-config";
import type { Logger } from "@/server/logger";

/** The connection pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 8_000;
/** TCP keepalive detects a database host that disappeared without closing its connections. */
const KEEPALIVE_DELAY_MS = 10_000;
/** A frozen or disconnected process would otherwise hold its locks, and block every other process. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
const DRIZZLE_CONFIG = { casing: "snake_case" } as const;

export function createPool(config: Pick<ServerConfig, "databaseUrl" | "databasePoolSize">, logger: Logger): Pool {
  const pool = new Pool({
    connectionString: config.databaseUrl,
    max: config.databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // A dropped connection emits "error" on its client, and on the pool if idle. Either crashes the process if unhandled.
  const logConnectionError = (error: Error): void => logger.warn({ error }, "database connection lost");
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));
  return pool;
}

export function createDatabase(pool: Pool): Database {
  const db: Database = drizzle(pool, DRIZZLE_CONFIG);
  // drizzle-orm 0.45 never releases a connection whose BEGIN fails, so each database outage would shrink the pool.
  db.transaction = async (operation, transactionConfig) => {
    const client = await pool.connect();
    try {
      return await drizzle(client, DRIZZLE_CONFIG).transaction(operation, transactionConfig);
    } finally {
      client.release();
    }
  };
  return db;
}

/** Returns the row of a query that always yields one, such as `INSERT … RETURNING`. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) {
    throw new Error("Expected the query to return a row, but rowCount=0");
  }
  return row;
}

/** Unlike SQL's `sum`, the result is 0 when no row matches. */
export function sumColumn(column: Column): SQL<number> {
  return sql`coalesce(sum(${column}), 0)`.mapWith(Number);
}
