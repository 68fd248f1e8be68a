import type { z } from "zod";

export type Environment = Record<string, string | undefined>;

/** A startup failure that the operator fixes by changing a variable. Its message is printed without a stack trace. */
export class ConfigurationError extends Error {}

/** Parses `environment` with `schema`. An empty variable counts as unset. */
export function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.output<Schema> {
  const definedVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== ""));
  const result = schema.safeParse(definedVariables, {
    error: (issue) => (issue.input === undefined ? "Required, but not set" : undefined),
  });
  if (!result.success) {
    throw new ConfigurationError(
      result.error.issues.map((issue) => `${issue.path.join(".")}: ${issue.message}`).join("\n"),
    );
  }
  return result.data;
}
