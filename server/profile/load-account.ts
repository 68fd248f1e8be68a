import type { Dependencies } from "@/server/dependencies";
import { getEntitlement } from "@/server/entitlements/queries";
import { findGoal } from "@/server/goals/queries";
import { getUser } from "@/server/users/queries";
import { serializeUser } from "@/server/users/serialize-user";
import type { Account } from "@/shared/api/account";
import { TUTORS } from "@/shared/characters";

export async function loadAccount({ db, clock }: Dependencies<"db" | "clock">, userId: string): Promise<Account> {
  const [user, goal, entitlement] = await Promise.all([
    getUser(db, userId),
    findGoal(db, userId),
    getEntitlement({ db, clock }, userId),
  ]);
  const { tutorPersonaId } = user;
  const tutor = tutorPersonaId && { tutorPersonaId, city: TUTORS[tutorPersonaId].city, voiceId: tutorPersonaId };
  return { user: serializeUser(user), goal: goal ?? null, tutor, entitlement };
}
