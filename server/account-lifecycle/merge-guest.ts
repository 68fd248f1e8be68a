import { eq } from "drizzle-orm";

import { endOpenCall } from "@/server/call-session/end-call";
import type { Database } from "@/server/db/database";
import { callSummaries } from "@/server/db/schema/call-summaries";
import { calls } from "@/server/db/schema/calls";
import { goals } from "@/server/db/schema/goals";
import { media } from "@/server/db/schema/media";
import { messages } from "@/server/db/schema/messages";
import { practiceAttempts } from "@/server/db/schema/practice-attempts";
import { reports } from "@/server/db/schema/reports";
import { scheduleSlots } from "@/server/db/schema/schedule";
import type { UserRow } from "@/server/db/schema/users";
import type { Dependencies } from "@/server/dependencies";
import { getEntitlement, updateEntitlement } from "@/server/entitlements/queries";
import { enqueueMilestones } from "@/server/goals/milestones-job";
import { addGoalPoints, findGoal } from "@/server/goals/queries";
import { mergeMemory } from "@/server/memory/merge-memory";
import { enqueueMessageMemory } from "@/server/memory/message-memory-job";
import { mergePhrases } from "@/server/phrasebook/queries";
import { lockUser, updateUser } from "@/server/users/queries";

import { deleteAccount } from "./delete-account";

/** Tables whose rows cannot conflict between two users. Captions follow their call. */
const HISTORY_TABLES = [calls, callSummaries, messages, media, practiceAttempts, reports];
const PROFILE_TABLES = [goals, scheduleSlots];

type MovableTable = (typeof HISTORY_TABLES | typeof PROFILE_TABLES)[number];

async function moveRows(db: Database, tables: MovableTable[], guestId: string, accountId: string): Promise<void> {
  for (const table of tables) {
    await db.update(table).set({ userId: accountId }).where(eq(table.userId, guestId));
  }
}

async function moveGuestProfile(db: Database, guest: UserRow, accountId: string): Promise<void> {
  await updateUser(db, accountId, {
    displayName: guest.displayName,
    level: guest.level,
    levelGroupStartedAt: guest.levelGroupStartedAt,
    pace: guest.pace,
    grammaticalGender: guest.grammaticalGender,
    interests: guest.interests,
    waitsForDone: guest.waitsForDone,
    tutorPersonaId: guest.tutorPersonaId,
    timezone: guest.timezone,
  });
  await db.delete(scheduleSlots).where(eq(scheduleSlots.userId, accountId));
  await moveRows(db, PROFILE_TABLES, guest.id, accountId);
  // A pending milestones job has the guest's userId, so the account needs its own.
  await enqueueMilestones(db, accountId);
}

/**
 * Moves the guest's history to the account and deletes the guest. `db` must be a transaction.
 * The account keeps its plan, and also its profile, goal and schedule if it has completed onboarding.
 */
export async function mergeGuest(
  dependencies: Dependencies<"db" | "clock">,
  guestId: string,
  accountId: string,
): Promise<void> {
  const { db } = dependencies;
  const guest = await lockUser(db, guestId);
  const account = await lockUser(db, accountId);
  await endOpenCall(dependencies, guestId);

  const guestGoal = await findGoal(db, guestId);
  if (account.tutorPersonaId === null) {
    await moveGuestProfile(db, guest, accountId);
  } else if (guestGoal) {
    await addGoalPoints(dependencies, accountId, guestGoal.points);
  }
  if ((await getEntitlement(dependencies, guestId)).freeCallUsed) {
    await updateEntitlement(db, accountId, { freeCallUsed: true });
  }

  await moveRows(db, HISTORY_TABLES, guestId, accountId);
  await mergeMemory(db, guestId, accountId);
  // A pending extraction job has the guest's userId, so the account needs its own.
  await enqueueMessageMemory(db, accountId);
  await mergePhrases(db, guestId, accountId);
  await deleteAccount(dependencies, guestId);
}
