import type { Dependencies } from "@/server/dependencies";
import { saveGoalReason } from "@/server/goals/queries";
import { lockUser, requireLearner, updateUser } from "@/server/users/queries";
import type { AccountUpdate } from "@/shared/api/account";

export function updateAccount(
  { db, clock }: Dependencies<"db" | "clock">,
  userId: string,
  { reason, ...profile }: AccountUpdate,
): Promise<void> {
  return db.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (reason !== undefined || profile.tutorPersonaId !== undefined) {
      // Onboarding creates the goal and the tutor together.
      requireLearner(user);
    }
    const isLevelChanged = profile.level !== undefined && profile.level !== user.level;
    const levelGroupStartedAt = isLevelChanged ? clock.now() : user.levelGroupStartedAt;
    await updateUser(transaction, userId, { ...profile, levelGroupStartedAt });
    if (reason !== undefined) {
      await saveGoalReason({ db: transaction, clock }, userId, reason);
    }
  });
}
