import { and, eq, isNull, type SQL } from "drizzle-orm";

import { type Database, getFirstRow } from "@/server/db/database";
import { entitlements } from "@/server/db/schema/entitlements";
import { type UserRow, users } from "@/server/db/schema/users";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/api-error";
import type { TutorId } from "@/shared/characters";

/** A user who has completed onboarding, and so has a tutor and a goal. */
type LearnerRow = UserRow & { tutorPersonaId: TutorId };

type NewUser = Pick<typeof users.$inferInsert, "timezone" | "consentVersion" | "authSubject">;

function matchUser(userId: string): SQL | undefined {
  return and(eq(users.id, userId), isNull(users.deletedAt));
}

function requireUser([user]: UserRow[], userId: string): UserRow {
  if (!user) {
    throw new ApiError("unauthorized", `userId=${userId} is deleted`);
  }
  return user;
}

export function insertUser({ db, clock }: Dependencies<"db" | "clock">, newUser: NewUser): Promise<UserRow> {
  const now = clock.now();
  return db.transaction(async (transaction) => {
    const values = { ...newUser, consentedAt: now, levelGroupStartedAt: now, createdAt: now };
    const user = getFirstRow(await transaction.insert(users).values(values).returning());
    await transaction.insert(entitlements).values({ userId: user.id });
    return user;
  });
}

/** Returns undefined for a deleted user. */
export async function findUser(db: Database, userId: string): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(matchUser(userId));
  return user;
}

/** Deleting an account clears its email, so the result is never a deleted user. */
export async function findUserByEmail(db: Database, email: string): Promise<UserRow | undefined> {
  const [user] = await db.select().from(users).where(eq(users.authSubject, email));
  return user;
}

export async function getUser(db: Database, userId: string): Promise<UserRow> {
  return requireUser(await db.select().from(users).where(matchUser(userId)), userId);
}

/** Serializes transactions on one user's data. To avoid deadlocks, take this lock before any other. */
export async function lockUser(transaction: Database, userId: string): Promise<UserRow> {
  return requireUser(await transaction.select().from(users).where(matchUser(userId)).for("no key update"), userId);
}

export function requireLearner(user: UserRow): LearnerRow {
  if (user.tutorPersonaId === null) {
    throw new ApiError("onboarding_required", `userId=${user.id} has not completed onboarding`);
  }
  return { ...user, tutorPersonaId: user.tutorPersonaId };
}

export async function updateUser(db: Database, userId: string, changes: Partial<UserRow>): Promise<void> {
  await db.update(users).set(changes).where(matchUser(userId));
}
