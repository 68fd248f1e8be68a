import type { z } from "zod";

import { idSchema } from "@/shared/api/fields";

import { ApiError } from "./api-error";

/** Parses a request's body or query. A request without a body is parsed as an empty object. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input ?? {});
  if (!result.success) {
    const issues = result.error.issues.map((issue) => `${issue.path.join(".") || "body"}: ${issue.message}`);
    throw new ApiError("invalid_request", issues.join("; "));
  }
  return result.data;
}

/** Parses an id in a request's path. A malformed id identifies no resource, so it is a 404. */
export function parsePathId(parameter: unknown): string {
  const result = idSchema.safeParse(parameter);
  if (!result.success) {
    throw new ApiError("not_found", "The id in the path is not a UUID");
  }
  return result.data;
}
