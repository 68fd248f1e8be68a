import { describe, expect } from "vitest";

import { saveMedia } from "@/server/media/queries";
import { it } from "@/tests/server/fixtures";
import { requestCode, signInWithEmail } from "@/tests/support/email-codes";
import { insertActiveCall, insertFinishedCall } from "@/tests/support/test-calls";
import { insertMessages } from "@/tests/support/test-messages";
import { createGuest, createLearner, createSubscriber, getAccount } from "@/tests/support/test-users";

import { countRowsByTable, insertUserData } from "./user-data";

const EMAIL = "maya@example.com";

describe("signing in with a new email", () => {
  it("attaches the email to the guest", async ({ server, learner }) => {
    const account = await signInWithEmail(server, EMAIL, learner);

    const { body } = await account.api.get("/me");

    expect(body.user).toMatchObject({ id: learner.id, email: EMAIL, isGuest: false, displayName: "Maya" });
  });

  it("creates a user in the phone's time zone when there is no guest", async ({ server }) => {
    const code = await requestCode(server, EMAIL);

    const { body } = await server.api.post("/auth/verify").send({ email: EMAIL, code, timezone: "Asia/Tokyo" });

    expect(body.user).toMatchObject({ email: EMAIL, displayName: "", timezone: "Asia/Tokyo" });
  });

  it("does not take over an account that is already signed in", async ({ server, subscriber }) => {
    const account = await signInWithEmail(server, EMAIL, subscriber);

    expect(account.id).not.toBe(subscriber.id);
  });

  it("can be repeated with the revoked guest token after a lost response", async ({ server, learner }) => {
    await signInWithEmail(server, EMAIL, learner);

    const account = await signInWithEmail(server, EMAIL, learner);

    expect(account.id).toBe(learner.id);
  });
});

describe("signing in with a known email", () => {
  it("gives one account with both histories and its plan", async ({ server, learner }) => {
    const subscriber = await createSubscriber(server, { authSubject: EMAIL });
    await insertFinishedCall(server, subscriber.id);
    await insertFinishedCall(server, learner.id);

    const account = await signInWithEmail(server, EMAIL, learner);

    expect((await account.api.get("/calls")).body.calls).toHaveLength(2);
    expect(await getAccount(account)).toMatchObject({
      user: { id: subscriber.id },
      goal: { points: 20 },
      entitlement: { plan: "yearly", active: true },
    });
  });

  it("drops none of the guest's rows except their profile, plan, schedule and device", async ({ server, learner }) => {
    await createSubscriber(server, { authSubject: EMAIL });
    await insertUserData(server, learner.id);
    const countsBefore = await countRowsByTable(server);

    await signInWithEmail(server, EMAIL, learner);
    await server.runPendingJobs();

    const countsAfter = await countRowsByTable(server);
    expect(Object.keys(countsBefore).filter((table) => countsAfter[table] !== countsBefore[table])).toEqual([
      "entitlements",
      "goals",
      "push_tickets",
      "push_tokens",
      "queued_rings",
      "rate_limits",
      "schedule_slots",
      "store_subscriptions",
      "users",
    ]);
  });

  it("keeps one copy of a phrase or memory topic that both have", async ({ server, learner }) => {
    const subscriber = await createSubscriber(server, { authSubject: EMAIL });
    await insertUserData(server, subscriber.id);
    await insertUserData(server, learner.id);

    await signInWithEmail(server, EMAIL, learner);
    await server.runPendingJobs();

    expect(await countRowsByTable(server)).toMatchObject({ phrases: 1, memory_items: 1 });
  });

  it("extracts memory from a message that the guest has just sent", async ({ server, learner }) => {
    await createSubscriber(server, { authSubject: EMAIL });
    await insertMessages(server, learner.id, [{ text: "Ma sœur s’appelle Léa." }]);

    const account = await signInWithEmail(server, EMAIL, learner);
    await server.runPendingJobs();

    expect((await account.api.get("/memory-items")).body.memoryItems).toMatchObject([
      { text: expect.stringContaining("Léa") },
    ]);
  });

  it("keeps the account's profile, tutor and goal", async ({ server }) => {
    await createSubscriber(server, { authSubject: EMAIL, reason: "Read Colette" });
    const guest = await createLearner(server, { displayName: "M", tutorPersonaId: "karim", reason: "Sail" });

    const account = await signInWithEmail(server, EMAIL, guest);

    expect(await getAccount(account)).toMatchObject({
      user: { displayName: "Maya" },
      tutor: { tutorPersonaId: "camille" },
      goal: { reason: "Read Colette" },
    });
  });

  it("keeps the guest's profile, tutor and goal if the account never completed onboarding", async ({ server }) => {
    const { id } = await signInWithEmail(server, EMAIL);
    const guest = await createLearner(server, { displayName: "M", tutorPersonaId: "karim", reason: "Sail" });

    const account = await signInWithEmail(server, EMAIL, guest);

    expect(await getAccount(account)).toMatchObject({
      user: { id, displayName: "M" },
      tutor: { tutorPersonaId: "karim" },
      goal: { reason: "Sail" },
    });
  });

  it("accepts a guest who has not completed onboarding", async ({ server }) => {
    const subscriber = await createSubscriber(server, { authSubject: EMAIL });

    const account = await signInWithEmail(server, EMAIL, await createGuest(server));

    expect(account.id).toBe(subscriber.id);
  });

  it.for(["guest", "account"])("keeps the free call used if the %s used it", async (caller, { server }) => {
    await createLearner(server, { authSubject: EMAIL, freeCallUsed: caller === "account" });
    const guest = await createLearner(server, { freeCallUsed: caller === "guest" });

    const account = await signInWithEmail(server, EMAIL, guest);

    expect((await getAccount(account)).entitlement.freeCallUsed).toBe(true);
  });

  it("ends the guest's call when both are on a call", async ({ server, learner }) => {
    await insertActiveCall(server, (await createSubscriber(server, { authSubject: EMAIL })).id);
    const guestCall = await insertActiveCall(server, learner.id);

    const account = await signInWithEmail(server, EMAIL, learner);

    expect((await account.api.get(`/calls/${guestCall.id}`)).body.call.state).toBe("cut_short");
  });

  it("changes the guest's call and media from 404 to readable", async ({ server, learner }) => {
    const { api } = await createSubscriber(server, { authSubject: EMAIL });
    const call = await insertFinishedCall(server, learner.id);
    const { key } = await saveMedia(server, learner.id, {
      kind: "photo",
      contentType: "image/jpeg",
      bytes: new Uint8Array(1),
    });
    const readStatuses = async (): Promise<number[]> => [
      (await api.get(`/calls/${call.id}`)).status,
      (await api.get(`/media/${key}`)).status,
    ];
    expect(await readStatuses()).toEqual([404, 404]);

    await signInWithEmail(server, EMAIL, learner);
    await server.runPendingJobs();

    expect(await readStatuses()).toEqual([200, 200]);
  });
});
