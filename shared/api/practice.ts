import { z } from "zod";

import { sanitizeLine } from "../sanitize-text";
import { idSchema, MAX_PHRASE_LENGTH } from "./fields";
import { mediaKeySchema } from "./media";

export const practiceRequestSchema = z.object({
  callId: idSchema.optional(),
  targetPhrase: z.string().overwrite(sanitizeLine).min(1).max(MAX_PHRASE_LENGTH),
  audioKey: mediaKeySchema,
});
export type PracticeRequest = z.infer<typeof practiceRequestSchema>;

export const practiceResultSchema = z.object({
  score: z.number(),
  /** One entry for each space-separated token of `targetPhrase`, in order and as written. */
  wordResults: z.array(z.object({ word: z.string(), isMatch: z.boolean() })),
  hasSpeech: z.boolean(),
});
export type PracticeResult = z.infer<typeof practiceResultSchema>;
