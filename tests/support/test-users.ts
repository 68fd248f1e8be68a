import supertest from "supertest";

import { issueToken } from "@/server/auth/tokens";
import type { UserRow } from "@/server/db/schema/users";
import type { Dependencies } from "@/server/dependencies";
import { grantPlan } from "@/server/entitlements/grant-plan";
import { updateEntitlement } from "@/server/entitlements/queries";
import { saveGoalReason } from "@/server/goals/queries";
import { insertUser, updateUser } from "@/server/users/queries";
import { type Account, accountSchema } from "@/shared/api/account";
import { CONSENT_VERSION } from "@/shared/api/auth";

export type TestUser = {
  id: string;
  token: string;
  /** Sends requests with this user's token. */
  api: supertest.Agent;
};

type UserServer = Dependencies<"db" | "clock"> & { url: string };
type LearnerOverrides = Partial<UserRow> & { reason?: string; freeCallUsed?: boolean };

export function createApiAgent(serverUrl: string, token: string): supertest.Agent {
  return supertest.agent(serverUrl).auth(token, { type: "bearer" });
}

/** Creates a guest who has not completed onboarding. */
export async function createGuest(server: UserServer): Promise<TestUser> {
  const { id } = await insertUser(server, { timezone: "Europe/Paris", consentVersion: CONSENT_VERSION });
  const token = await issueToken(server, id);
  return { id, token, api: createApiAgent(server.url, token) };
}

/** Creates a guest who has completed onboarding: Maya, at A2, with Camille. */
export async function createLearner(server: UserServer, overrides: LearnerOverrides = {}): Promise<TestUser> {
  const { reason = "Talk with my partner’s family in Lyon", freeCallUsed = false, ...profile } = overrides;
  const user = await createGuest(server);
  await updateUser(server.db, user.id, {
    displayName: "Maya",
    level: "A2",
    grammaticalGender: "feminine",
    interests: ["Food", "Films"],
    tutorPersonaId: "camille",
    ...profile,
  });
  await updateEntitlement(server.db, user.id, { freeCallUsed });
  await saveGoalReason(server, user.id, reason);
  return user;
}

/** Creates a signed-in learner who has used the free call and has a yearly plan. */
export async function createSubscriber(server: UserServer, overrides: LearnerOverrides = {}): Promise<TestUser> {
  const authSubject = `${crypto.randomUUID()}@example.com`;
  const user = await createLearner(server, { authSubject, freeCallUsed: true, ...overrides });
  await grantPlan(server, user.id, "yearly");
  return user;
}

export async function getAccount(user: TestUser): Promise<Account> {
  return accountSchema.parse((await user.api.get("/me").expect(200)).body);
}
