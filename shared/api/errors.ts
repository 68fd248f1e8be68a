import { z } from "zod";

export const errorCodeSchema = z.enum([
  "invalid_request",
  "code_incorrect",
  "code_expired",
  "code_exhausted",
  "receipt_refused",
  "slot_spacing",
  "slot_limit",
  "file_empty",
  "file_unsupported",
  "audio_too_long",
  "unauthorized",
  "plan_required",
  "sign_in_required",
  "not_found",
  "onboarding_required",
  "call_in_progress",
  "ring_expired",
  "receipt_in_use",
  "body_too_large",
  "file_too_large",
  "limit_reached",
  "internal_error",
  "ai_unavailable",
  "mail_unavailable",
  "storage_unavailable",
  "server_busy",
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

const limitNameSchema = z.enum([
  "callMinutesPerDay",
  "callStartsPerDay",
  "freeCallMinutesPerDay",
  "messagesPerDay",
  "freeMessagesPerDay",
  "uploadsPerDay",
  "aiRequestsPerDay",
  "testRingsPerDay",
  "exportsPerDay",
  "guestsPerAddressHour",
  "codesPerAddressHour",
  "codesPerEmailHour",
  "codeResend",
  "wrongCodesPerEmailAddressDay",
  "wrongCodesPerEmailDay",
]);
export type LimitName = z.infer<typeof limitNameSchema>;

const reachedLimitSchema = z.object({ name: limitNameSchema, retryAfterSec: z.number() });
export type ReachedLimit = z.infer<typeof reachedLimitSchema>;

export const errorResponseSchema = z.object({
  error: z.object({ code: errorCodeSchema, message: z.string(), limit: reachedLimitSchema.optional() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
