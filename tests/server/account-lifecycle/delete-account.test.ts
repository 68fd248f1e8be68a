import { sql } from "drizzle-orm";
import { describe, expect, vi } from "vitest";

import { findOpenCall } from "@/server/calls/queries";
import { deleteRateLimitCounters } from "@/server/http/rate-limiter";
import { findUser } from "@/server/users/queries";
import { DAY_MS, MINUTE_MS } from "@/shared/durations";
import { it } from "@/tests/server/fixtures";
import { deferOutput } from "@/tests/support/defer-output";
import { requestCode, signInWithEmail } from "@/tests/support/email-codes";
import { listMediaFiles } from "@/tests/support/media-directory";
import { insertActiveCall, insertFinishedCall } from "@/tests/support/test-calls";
import { advanceAndRunJobs } from "@/tests/support/test-jobs";
import { EMPTY_ANALYSIS } from "@/tests/support/test-learning";
import { saveSlots } from "@/tests/support/test-rings";
import type { TestServer } from "@/tests/support/test-server";
import { createGuest, createLearner, createSubscriber, getAccount, type TestUser } from "@/tests/support/test-users";
import { waitUntil } from "@/tests/support/wait-until";

import { countRowsByTable, insertUserData, listTables } from "./user-data";

const EMAIL = "maya@example.com";

async function createUserWithData(server: TestServer, email = EMAIL): Promise<TestUser> {
  const user = await createSubscriber(server, { authSubject: email });
  await insertUserData(server, user.id);
  await requestCode(server, email);
  // The counter of an IP address belongs to no account.
  await deleteRateLimitCounters(server.db, "127.0.0.1");
  return user;
}

/** Makes every purge fail until the returned function is called. */
function blockPurges(server: TestServer): () => void {
  const deleteFile = vi.spyOn(server.mediaStore, "deleteFile").mockRejectedValue(new Error("The disk is unavailable"));
  return () => deleteFile.mockRestore();
}

describe("the test user", () => {
  it("has a row in every table that can hold user data", async ({ server }) => {
    await createUserWithData(server);

    expect(await listTables(server, "empty")).toEqual(["free_call_totals", "push_throttles"]);
  });
});

describe("DELETE /me, before the purge", () => {
  it("revokes the token of every device", async ({ server }) => {
    const phone = await createUserWithData(server);
    await server.clock.advanceTime(MINUTE_MS);
    const tablet = await signInWithEmail(server, EMAIL);
    blockPurges(server);

    await phone.api.delete("/me");

    expect([(await phone.api.get("/calls")).status, (await tablet.api.get("/calls")).status]).toEqual([401, 401]);
  });

  it("ends an active call", async ({ server }) => {
    const user = await createUserWithData(server);
    await insertActiveCall(server, user.id);
    blockPurges(server);

    await user.api.delete("/me");

    expect(await findOpenCall(server.db, user.id)).toBeUndefined();
  });

  it("stops scheduled rings", async ({ server }) => {
    const user = await createUserWithData(server);
    await saveSlots(user, [{ weekday: 3, localTime: "10:01" }]);
    blockPurges(server);
    await user.api.delete("/me");

    await advanceAndRunJobs(server, MINUTE_MS);

    expect(await findOpenCall(server.db, user.id)).toBeUndefined();
  });

  it("lets the email sign up again as a new user", async ({ server }) => {
    const user = await createUserWithData(server);
    blockPurges(server);
    await user.api.delete("/me");

    const newUser = await signInWithEmail(server, EMAIL);

    expect(await getAccount(newUser)).toMatchObject({ goal: null, entitlement: { plan: "none" } });
  });
});

describe("the purge", () => {
  it("leaves no row or file", async ({ server }) => {
    const user = await createUserWithData(server);

    await user.api.delete("/me");
    await server.runPendingJobs();

    expect(await listTables(server, "populated")).toEqual([]);
    expect(await listMediaFiles(server)).toEqual([]);
  });

  it("removes a guest who has not completed onboarding", async ({ server }) => {
    const guest = await createGuest(server);

    await guest.api.delete("/me");
    await server.runPendingJobs();

    expect(await listTables(server, "populated")).toEqual([]);
  });

  it("keeps the rows and files of another user", async ({ server }) => {
    await createUserWithData(server, "lea@example.com");
    const expected = [await countRowsByTable(server), await listMediaFiles(server)];
    const user = await createUserWithData(server);

    await user.api.delete("/me");
    await server.runPendingJobs();

    expect([await countRowsByTable(server), await listMediaFiles(server)]).toEqual(expected);
  });

  it("leaves no permanently failed job after the next minute tick", async ({ server }) => {
    const user = await createUserWithData(server);
    const unblockPurges = blockPurges(server);
    await user.api.delete("/me");
    await server.runPendingJobs();
    expect(await server.db.$count(sql`graphile_worker.jobs`)).toBe(1);
    unblockPurges();

    await advanceAndRunJobs(server, MINUTE_MS);

    expect(await server.db.$count(sql`graphile_worker.jobs`)).toBe(0);
  });

  it("returns no minutes to the daily limit of free calls", async ({ startServer }) => {
    const server = await startServer({ environment: { LIMIT_FREE_CALL_MINUTES_PER_DAY: "5" } });
    for (const guest of [await createLearner(server), await createLearner(server)]) {
      await insertFinishedCall(server, guest.id, { durationSec: 150 });
      await guest.api.delete("/me");
    }
    await server.runPendingJobs();

    const response = await (await createLearner(server)).api.post("/calls");

    expect(response.body.error.limit.name).toBe("freeCallMinutesPerDay");
  });

  it("is not undone by a summary job that finishes after it", async ({ server }) => {
    const user = await createUserWithData(server);
    const analysis = deferOutput(server, "call_analysis");
    await insertFinishedCall(server, user.id);
    await analysis.waitForRequest();

    await user.api.delete("/me");
    await waitUntil(async () => (await countRowsByTable(server)).users === 0, "the user is purged");
    const item = { quote: "Ça va bien", kind: "week", topicKey: "mood", text: "You are well", eventDate: null };
    analysis.resolveOutput({ ...EMPTY_ANALYSIS, memoryItems: [item] });
    await server.runPendingJobs();

    expect(await listTables(server, "populated")).toEqual([]);
    expect(await server.db.$count(sql`graphile_worker.jobs`)).toBe(0);
    expect(await listMediaFiles(server)).toEqual([]);
  });

  it("is restarted by the minute tick after it has failed", async ({ server }) => {
    const user = await createUserWithData(server);
    const unblockPurges = blockPurges(server);
    await user.api.delete("/me");
    await server.runPendingJobs();
    unblockPurges();

    await advanceAndRunJobs(server, MINUTE_MS);

    expect(await listTables(server, "populated")).toEqual([]);
  });
});

describe("after 90 days without use", () => {
  it("deletes a guest", async ({ server, learner }) => {
    await advanceAndRunJobs(server, 90 * DAY_MS);

    expect(await findUser(server.db, learner.id)).toBeUndefined();
  });

  it("keeps a user who has an email", async ({ server, subscriber }) => {
    await advanceAndRunJobs(server, 90 * DAY_MS);

    expect(await findUser(server.db, subscriber.id)).toBeDefined();
  });
});
