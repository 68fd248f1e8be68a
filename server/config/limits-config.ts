import { z } from "zod";

import type { LimitName } from "@/shared/api/errors";

import { type Environment, parseEnvironment } from "./parse-environment";

export type LimitsConfig = Record<Exclude<LimitName, "codeResend">, number>;

const limitSchema = z.coerce.number().int().positive();

const limitsEnvironmentSchema = z.object({
  LIMIT_CALL_MINUTES_PER_DAY: limitSchema.default(120),
  LIMIT_CALL_STARTS_PER_DAY: limitSchema.default(50),
  LIMIT_FREE_CALL_MINUTES_PER_DAY: limitSchema.default(10_000),
  LIMIT_MESSAGES_PER_DAY: limitSchema.default(300),
  LIMIT_FREE_MESSAGES_PER_DAY: limitSchema.default(20),
  LIMIT_UPLOADS_PER_DAY: limitSchema.default(500),
  LIMIT_AI_REQUESTS_PER_DAY: limitSchema.default(500),
  LIMIT_TEST_RINGS_PER_DAY: limitSchema.default(10),
  LIMIT_EXPORTS_PER_DAY: limitSchema.default(20),
  LIMIT_GUESTS_PER_ADDRESS_HOUR: limitSchema.default(30),
  LIMIT_CODES_PER_ADDRESS_HOUR: limitSchema.default(30),
  LIMIT_CODES_PER_EMAIL_HOUR: limitSchema.default(5),
  LIMIT_WRONG_CODES_PER_EMAIL_ADDRESS_DAY: limitSchema.default(10),
  LIMIT_WRONG_CODES_PER_EMAIL_DAY: limitSchema.default(50),
});

export function loadLimitsConfig(environment: Environment): LimitsConfig {
  const variables = parseEnvironment(limitsEnvironmentSchema, environment);
  return {
    callMinutesPerDay: variables.LIMIT_CALL_MINUTES_PER_DAY,
    callStartsPerDay: variables.LIMIT_CALL_STARTS_PER_DAY,
    freeCallMinutesPerDay: variables.LIMIT_FREE_CALL_MINUTES_PER_DAY,
    messagesPerDay: variables.LIMIT_MESSAGES_PER_DAY,
    freeMessagesPerDay: variables.LIMIT_FREE_MESSAGES_PER_DAY,
    uploadsPerDay: variables.LIMIT_UPLOADS_PER_DAY,
    aiRequestsPerDay: variables.LIMIT_AI_REQUESTS_PER_DAY,
    testRingsPerDay: variables.LIMIT_TEST_RINGS_PER_DAY,
    exportsPerDay: variables.LIMIT_EXPORTS_PER_DAY,
    guestsPerAddressHour: variables.LIMIT_GUESTS_PER_ADDRESS_HOUR,
    codesPerAddressHour: variables.LIMIT_CODES_PER_ADDRESS_HOUR,
    codesPerEmailHour: variables.LIMIT_CODES_PER_EMAIL_HOUR,
    wrongCodesPerEmailAddressDay: variables.LIMIT_WRONG_CODES_PER_EMAIL_ADDRESS_DAY,
    wrongCodesPerEmailDay: variables.LIMIT_WRONG_CODES_PER_EMAIL_DAY,
  };
}
