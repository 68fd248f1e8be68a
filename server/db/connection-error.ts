import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseError } from "pg";
import { z } from "zod";

const driverErrorSchema = z.union([
  z.object({
    code: z.enum(["ECONNREFUSED", "ECONNRESET", "EPIPE", "ETIMEDOUT", "EHOSTUNREACH", "ENOTFOUND", "EAI_AGAIN"]),
  }),
  // The errors that pg raises itself have no code.
  z.object({ message: z.string().regex(/^Connection terminated|is not queryable$|when trying to connect$/) }),
]);

/** Whether a query failed because of its connection and not its content, so that it can succeed later. */
export function isConnectionError(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  // PostgreSQL reports FATAL when it refuses or ends a session.
  return cause instanceof DatabaseError ? cause.severity === "FATAL" : driverErrorSchema.safeParse(cause).success;
}
