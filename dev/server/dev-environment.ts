import type { Environment } from "@/server/config/parse-environment";

export const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/ouiallo_dev";

/** Values for the variables that production requires. */
export const DEV_ENVIRONMENT: Environment = {
  DATABASE_URL: DEFAULT_DATABASE_URL,
  MEDIA_DIRECTORY: ".data/media",
  AUTH_SECRET: "development-secret-not-for-production",
  OPERATOR_NAME: "Ouiallo Development",
  OPERATOR_CONTACT_EMAIL: "privacy@example.com",
  OPERATOR_AI_PROVIDERS: "the AI services configured on this development server",
  LOG_LEVEL: "warn",
};

/** In development every request comes from one address. */
export const RAISED_ADDRESS_LIMITS: Environment = {
  LIMIT_GUESTS_PER_ADDRESS_HOUR: "100000",
  LIMIT_CODES_PER_ADDRESS_HOUR: "100000",
};
