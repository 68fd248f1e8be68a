import type { UserRow } from "@/server/db/schema/users";
import type { User } from "@/shared/api/account";

export function serializeUser(user: UserRow): User {
  return {
    id: user.id,
    isGuest: user.authSubject === null,
    email: user.authSubject,
    displayName: user.displayName,
    level: user.level,
    pace: user.pace,
    grammaticalGender: user.grammaticalGender,
    interests: user.interests,
    waitsForDone: user.waitsForDone,
    timezone: user.timezone,
    createdAt: user.createdAt.toISOString(),
  };
}
