import { z } from "zod";

import { idSchema, timestampSchema } from "./fields";

export const goalSchema = z.object({
  id: idSchema,
  reason: z.string(),
  stars: z.number(),
  points: z.number(),
  /** Ten things to be able to do, one for each half star. */
  milestones: z.array(z.string()),
  updatedAt: timestampSchema,
});
export type Goal = z.infer<typeof goalSchema>;
