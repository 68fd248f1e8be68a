import { z } from "zod";

import { sanitizeLine } from "../sanitize-text";

const MAX_SPEECH_TEXT_LENGTH = 1_000;

export const speechRequestSchema = z.object({
  text: z.string().overwrite(sanitizeLine).min(1).max(MAX_SPEECH_TEXT_LENGTH),
  speaker: z.enum(["tutor", "host"]),
  isSlower: z.boolean().optional(),
});
export type SpeechRequest = z.infer<typeof speechRequestSchema>;
