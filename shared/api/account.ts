import { z } from "zod";

import { characterIdSchema, tutorIdSchema } from "../characters";
import { grammaticalGenderSchema, levelSchema, paceSchema } from "../learner";
import { entitlementSchema } from "./entitlement";
import { displayNameSchema, idSchema, reasonSchema, timestampSchema, timezoneSchema } from "./fields";
import { goalSchema } from "./goal";

export const userSchema = z.object({
  id: idSchema,
  isGuest: z.boolean(),
  email: z.string().nullable(),
  displayName: z.string(),
  level: levelSchema,
  pace: paceSchema,
  grammaticalGender: grammaticalGenderSchema,
  interests: z.array(z.string()),
  waitsForDone: z.boolean(),
  timezone: z.string(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

const tutorMatchSchema = z.object({ tutorPersonaId: tutorIdSchema, city: z.string(), voiceId: characterIdSchema });

/** The body of `GET /me`. `goal` and `tutor` are null until onboarding is complete. */
export const accountSchema = z.object({
  user: userSchema,
  goal: goalSchema.nullable(),
  tutor: tutorMatchSchema.nullable(),
  entitlement: entitlementSchema,
});
export type Account = z.infer<typeof accountSchema>;

/** The body of `PATCH /me`. */
export const accountUpdateSchema = z
  .object({
    displayName: displayNameSchema,
    level: levelSchema,
    pace: paceSchema,
    grammaticalGender: grammaticalGenderSchema,
    waitsForDone: z.boolean(),
    timezone: timezoneSchema,
    reason: reasonSchema,
    tutorPersonaId: tutorIdSchema,
  })
  .partial();
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;

/** The body of `GET /me/statistics`. */
export const statisticsSchema = z.object({ callCount: z.number(), spokenMinutes: z.number(), phraseCount: z.number() });
export type Statistics = z.infer<typeof statisticsSchema>;
