import { type PgTimestampBuilderInitial, timestamp } from "drizzle-orm/pg-core";

/** A `timestamptz` column. It has no default, because values come from `Clock`. */
export function createTimestampColumn(): PgTimestampBuilderInitial<""> {
  return timestamp({ withTimezone: true, precision: 3 });
}
