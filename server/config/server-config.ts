import { z } from "zod";

import { type LimitsConfig, loadLimitsConfig } from "./limits-config";
import { type Environment, parseEnvironment } from "./parse-environment";

/** The operator's details, shown on the privacy, terms and account deletion pages. */
export type OperatorConfig = { name: string; contactEmail: string; aiProviders: string };

export type ServerConfig = {
  /** Undefined listens on every interface. */
  host: string | undefined;
  port: number;
  databaseUrl: string;
  databasePoolSize: number;
  mediaDirectory: string;
  authSecret: string;
  trustedProxyCount: number;
  maxConcurrentCalls: number;
  jobConcurrency: number;
  logLevel: string;
  operator: OperatorConfig;
  limits: LimitsConfig;
};

const serverEnvironmentSchema = z.object({
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3_000),
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "Expected postgres://USER:PASSWORD@HOST:PORT/DATABASE"),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(3).default(10),
  MEDIA_DIRECTORY: z.string(),
  AUTH_SECRET: z.string().min(32),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().nonnegative().default(0),
  MAX_CONCURRENT_CALLS: z.coerce.number().int().positive().default(25),
  JOB_CONCURRENCY: z.coerce.number().int().positive().default(8),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  OPERATOR_NAME: z.string(),
  OPERATOR_CONTACT_EMAIL: z.email(),
  OPERATOR_AI_PROVIDERS: z.string(),
});

export function loadServerConfig(environment: Environment): ServerConfig {
  const variables = parseEnvironment(serverEnvironmentSchema, environment);
  return {
    host: variables.HOST,
    port: variables.PORT,
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    mediaDirectory: variables.MEDIA_DIRECTORY,
    authSecret: variables.AUTH_SECRET,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    maxConcurrentCalls: variables.MAX_CONCURRENT_CALLS,
    jobConcurrency: variables.JOB_CONCURRENCY,
    logLevel: variables.LOG_LEVEL,
    operator: {
      name: variables.OPERATOR_NAME,
      contactEmail: variables.OPERATOR_CONTACT_EMAIL,
      aiProviders: variables.OPERATOR_AI_PROVIDERS,
    },
    limits: loadLimitsConfig(environment),
  };
}
