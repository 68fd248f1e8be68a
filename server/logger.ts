import { DrizzleQueryError } from "drizzle-orm";
import { type DestinationStream, type Logger, pino } from "pino";

export type { Logger };

/** Serializes an error without the values that it carries, which can be tokens or a learner's words. */
function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    // The message and stack of a DrizzleQueryError list the query's parameters.
    return { type: "DrizzleQueryError", query: error.query, cause: serializeError(error.cause) };
  }
  if (error instanceof Error) {
    const cause = error.cause === undefined ? undefined : serializeError(error.cause);
    const code = "code" in error ? error.code : undefined;
    return { type: error.constructor.name, code, message: error.message, stack: error.stack, cause };
  }
  return { message: String(error) };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
