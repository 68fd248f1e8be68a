import { z } from "zod";

import { userSchema } from "./account";
import { timezoneSchema } from "./fields";

/** The version of the disclosure on Welcome. Increment it when the disclosure changes. */
export const CONSENT_VERSION = 1;

export const guestRequestSchema = z.object({ timezone: timezoneSchema, consentVersion: z.literal(CONSENT_VERSION) });
export type GuestRequest = z.infer<typeof guestRequestSchema>;

export const sessionResponseSchema = z.object({ token: z.string(), user: userSchema });
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
