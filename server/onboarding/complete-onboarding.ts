import type { Dependencies } from "@/server/dependencies";
import { saveGoalReason } from "@/server/goals/queries";
import { lockUser, updateUser } from "@/server/users/queries";
import type { OnboardingProfile } from "@/shared/api/onboarding";
import { deduplicateInterests } from "@/shared/onboarding-questions";
import { matchTutor } from "@/shared/tutor-matching";

/** Stores the profile, the goal and the matched tutor. It changes nothing for a user who already has a tutor. */
export async function completeOnboarding(
  { db, clock }: Dependencies<"db" | "clock">,
  userId: string,
  profile: OnboardingProfile,
): Promise<void> {
  const { reason, interests, ...userFields } = profile;
  await db.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (user.tutorPersonaId !== null) {
      return;
    }
    await updateUser(transaction, userId, {
      ...userFields,
      interests: deduplicateInterests(interests),
      tutorPersonaId: matchTutor(profile),
    });
    await saveGoalReason({ db: transaction, clock }, userId, reason);
  });
}
