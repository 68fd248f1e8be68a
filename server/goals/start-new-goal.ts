import { eq } from "drizzle-orm";

import { goals } from "@/server/db/schema/goals";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/api-error";
import { lockUser, requireLearner } from "@/server/users/queries";
import type { Goal } from "@/shared/api/goal";
import { MAX_STARS } from "@/shared/goal-progress";

import { findGoal, saveGoalReason } from "./queries";

/** Replaces a five-star goal with a new one at 0 points. A repeated request returns that new goal. */
export function startNewGoal(
  { db, clock }: Dependencies<"db" | "clock">,
  userId: string,
  reason: string,
): Promise<Goal> {
  return db.transaction(async (transaction) => {
    requireLearner(await lockUser(transaction, userId));
    const goal = await findGoal(transaction, userId);
    if (goal?.points === 0 && goal.reason === reason) {
      return goal;
    }
    if (goal?.stars !== MAX_STARS) {
      throw new ApiError("invalid_request", `A new goal requires stars=${MAX_STARS}, but stars=${goal?.stars}`);
    }
    await transaction.delete(goals).where(eq(goals.id, goal.id));
    return saveGoalReason({ db: transaction, clock }, userId, reason);
  });
}
