import { randomUUID } from "node:crypto";

import { createAdjustableClock } from "@/dev/server/adjustable-clock";
import { goals } from "@/server/db/schema/goals";
import { messages } from "@/server/db/schema/messages";
import type { Dependencies } from "@/server/dependencies";
import { grantPlan } from "@/server/entitlements/grant-plan";
import { replaceSlots } from "@/server/schedule/queries";
import { findUserByEmail, insertUser, updateUser } from "@/server/users/queries";
import { CONSENT_VERSION } from "@/shared/api/auth";
import { DAY_MS, MINUTE_MS } from "@/shared/durations";

import { SEED_CALLS } from "./call-data";
import { SEED_GOAL, SEED_MESSAGES, SEED_PROFILE, SEED_SLOTS } from "./profile-data";
import { seedCall } from "./seed-call";

export const SEED_EMAIL = "maya@example.com";
const ACCOUNT_AGE_DAYS = 24;

type SeedDependencies = Dependencies<"db" | "clock" | "mediaStore">;

function backdateClock(dependencies: SeedDependencies, ageDays: number): SeedDependencies {
  const frozenAt = new Date(dependencies.clock.now().getTime() - ageDays * DAY_MS);
  return { ...dependencies, clock: createAdjustableClock(frozenAt) };
}

async function seedAccount(dependencies: SeedDependencies): Promise<string> {
  const { db, clock } = dependencies;
  const { id: userId } = await insertUser(dependencies, {
    authSubject: SEED_EMAIL,
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    consentVersion: CONSENT_VERSION,
  });
  await updateUser(db, userId, SEED_PROFILE);
  await db.insert(goals).values({ ...SEED_GOAL, userId, milestoneStatus: "generated", updatedAt: clock.now() });
  await grantPlan(dependencies, userId, "yearly");
  return userId;
}

async function seedMessages({ db, clock }: SeedDependencies, userId: string): Promise<void> {
  let previousId: string | null = null;
  for (const { ageMinutes, ...message } of SEED_MESSAGES) {
    const id = randomUUID();
    const replyToId = message.sender === "tutor" ? previousId : null;
    const createdAt = new Date(clock.now().getTime() - ageMinutes * MINUTE_MS);
    await db.insert(messages).values({ ...message, id, userId, replyToId, createdAt });
    previousId = id;
  }
}

/** Creates Maya and her history unless she exists, and returns her user id. */
export async function seedSubscriber({ db, clock, mediaStore }: SeedDependencies): Promise<string> {
  const existingUser = await findUserByEmail(db, SEED_EMAIL);
  if (existingUser) {
    return existingUser.id;
  }
  // In one transaction every summary is complete before its job can start, so seeding makes no AI request.
  return db.transaction(async (transaction) => {
    const dependencies = { db: transaction, clock, mediaStore };
    const userId = await seedAccount(backdateClock(dependencies, ACCOUNT_AGE_DAYS));
    for (const call of SEED_CALLS) {
      await seedCall(backdateClock(dependencies, call.ageDays), userId, call);
    }
    await seedMessages(dependencies, userId);
    await replaceSlots(dependencies, userId, SEED_SLOTS);
    return userId;
  });
}
