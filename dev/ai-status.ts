import { z } from "zod";

/** The body of `GET /dev/ai`. */
export const aiStatusSchema = z.object({
  isFake: z.boolean(),
  failingStage: z.enum(["transcription", "chat", "speech"]).nullable(),
  /** The line that the fake transcriber hears next, unless a transcript is queued. */
  learnerLine: z.string(),
  tip: z.string(),
});
export type AiStatus = z.infer<typeof aiStatusSchema>;
