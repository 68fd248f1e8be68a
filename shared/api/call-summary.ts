import { z } from "zod";

import { levelSchema } from "../learner";

export const fixSchema = z.object({ said: z.string(), better: z.string() });
export type Fix = z.infer<typeof fixSchema>;

export const callSummarySchema = z.object({
  /** Empty while `isPending`, then 3 to 5 entries. */
  highlights: z.array(z.string()),
  isPending: z.boolean(),
  fixes: z.array(fixSchema),
  pointsEarned: z.number(),
  /** The goal's points after this call. */
  goalPoints: z.number(),
  learnerSpeechSec: z.number(),
  levelChange: z.object({ from: levelSchema, to: levelSchema }).nullable(),
  /** Phrases that were due for review and that the learner used unaided. */
  recalledPhrases: z.array(z.string()),
});
export type CallSummary = z.infer<typeof callSummarySchema>;
