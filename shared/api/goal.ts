import { z } from "zod";

import { idSchema, reasonSchema, timestampSchema } from "./fields";

export const goalSchema = z.object({
  id: idSchema,
  reason: z.string(),
  stars: z.number(),
  points: z.number(),
  /** Ten things to be able to do, one for each half star. */
  milestones: z.array(z.string()),
  /** True while the model is writing milestones for `reason`. */
  hasPendingMilestones: z.boolean(),
  updatedAt: timestampSchema,
});
export type Goal = z.infer<typeof goalSchema>;

/** The body of `POST /goal`, which replaces a five-star goal. */
export const newGoalRequestSchema = z.object({ reason: reasonSchema });
export type NewGoalRequest = z.infer<typeof newGoalRequestSchema>;

export const goalResponseSchema = z.object({ goal: goalSchema });
export type GoalResponse = z.infer<typeof goalResponseSchema>;
