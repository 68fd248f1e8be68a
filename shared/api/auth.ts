import { z } from "zod";

import { MINUTE_MS } from "../durations";
import { userSchema } from "./account";
import { timezoneSchema } from "./fields";

/** The version of the disclosure on Welcome. Increment it when the disclosure changes. */
export const CONSENT_VERSION = 1;

export const guestRequestSchema = z.object({ timezone: timezoneSchema, consentVersion: z.literal(CONSENT_VERSION) });
export type GuestRequest = z.infer<typeof guestRequestSchema>;

export const sessionResponseSchema = z.object({ token: z.string(), user: userSchema });
export type SessionResponse = z.infer<typeof sessionResponseSchema>;

export const CODE_LENGTH = 6;
export const CODE_RESEND_DELAY_MS = MINUTE_MS;
const MAX_EMAIL_LENGTH = 254;

// Forms show these messages beside the field, so they are in the learner's words.
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((email) => email.replaceAll("’", "'"))
  .max(MAX_EMAIL_LENGTH, "That email address is too long.")
  .pipe(z.email("Enter an email address like name@example.com."));

/** Keeps only the digits of a typed or pasted code, such as "482 193". NFKC converts full-width digits. */
export function extractDigits(text: string): string {
  return text.normalize("NFKC").replace(/\D/g, "");
}

export const codeSchema = z
  .string()
  .overwrite(extractDigits)
  .length(CODE_LENGTH, `Enter the ${CODE_LENGTH} digits from the email.`);

export const codeRequestSchema = z.object({ email: emailSchema });

/** `timezone` applies only when the request creates a user. */
export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  timezone: timezoneSchema.optional(),
});
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;
