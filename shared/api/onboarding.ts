import { z } from "zod";

import { grammaticalGenderSchema, levelSchema, paceSchema } from "../learner";
import { sanitizeLine } from "../sanitize-text";
import { displayNameSchema, messageTextSchema, reasonSchema } from "./fields";
import { mediaKeySchema } from "./media";

export const MAX_INTEREST_COUNT = 20;
const MAX_INTEREST_LENGTH = 40;

const interestSchema = z.string().overwrite(sanitizeLine).min(1).max(MAX_INTEREST_LENGTH);

/** The body of `POST /onboarding`. The host asks for its fields in this order. */
export const onboardingProfileSchema = z.object({
  displayName: displayNameSchema,
  reason: reasonSchema,
  level: levelSchema,
  interests: z.array(interestSchema).max(MAX_INTEREST_COUNT),
  pace: paceSchema,
  grammaticalGender: grammaticalGenderSchema,
});
export type OnboardingProfile = z.infer<typeof onboardingProfileSchema>;

export const partialProfileSchema = onboardingProfileSchema.partial();
export type PartialProfile = z.infer<typeof partialProfileSchema>;

export const questionIdSchema = onboardingProfileSchema.keyof();
export type QuestionId = z.infer<typeof questionIdSchema>;

/** The body of `POST /onboarding/answers`: typed text, or the key of uploaded audio. */
export const answerRequestSchema = z.union([
  z.object({ questionId: questionIdSchema, text: messageTextSchema }),
  z.object({ questionId: questionIdSchema, mediaKey: mediaKeySchema }),
]);
export type AnswerRequest = z.infer<typeof answerRequestSchema>;

export const answerResponseSchema = z.object({
  /** The typed text or the transcript. Empty for silence. */
  text: z.string(),
  /** The question's field, such as `{ level: "A2" }`. Null if the answer is unclear. */
  value: partialProfileSchema.nullable(),
  /** The host's one-line reply. */
  reply: z.string(),
});
export type AnswerResponse = z.infer<typeof answerResponseSchema>;
