import { describe, expect } from "vitest";

import { memoryItems } from "@/server/db/schema/memory";
import { loadTutorContext } from "@/server/tutor-context/load-tutor-context";
import type { LearnerData } from "@/server/tutor-context/tutor-context";
import { DAY_MS } from "@/shared/durations";
import { it } from "@/tests/server/fixtures";
import { insertFinishedCall, type TestLine } from "@/tests/support/test-calls";
import { insertMessages } from "@/tests/support/test-messages";
import type { TestServer } from "@/tests/support/test-server";
import { createLearner, type TestUser } from "@/tests/support/test-users";

const THIRTY_LINES = Array.from({ length: 30 }, (_value, index): TestLine => ({
  speaker: "user",
  fr: `Ligne ${index + 1}`,
}));
const SISTER_LINES: TestLine[] = [{ speaker: "user", fr: "Ma sœur s’appelle Léa." }];

async function loadLearnerData(server: TestServer, user: TestUser): Promise<LearnerData> {
  return (await loadTutorContext(server, user.id)).learnerData;
}

async function insertMemory(
  { db, clock }: TestServer,
  user: TestUser,
  items: { text: string; eventDate?: string }[],
): Promise<void> {
  const common = { userId: user.id, kind: "week", updatedAt: clock.now() } as const;
  await db.insert(memoryItems).values(items.map((item) => ({ ...common, topicKey: item.text, ...item })));
}

describe("loadTutorContext", () => {
  it("gives the date in the learner's time zone", async ({ server }) => {
    const learner = await createLearner(server, { timezone: "Pacific/Honolulu" });

    expect(await loadLearnerData(server, learner)).toMatchObject({ today: "Tuesday 2027-01-12", partOfDay: "evening" });
  });

  it("has the latest 30 of 1,000 memory items", async ({ server, learner }) => {
    await insertMemory(
      server,
      learner,
      Array.from({ length: 1_000 }, (_value, index) => ({ text: `Item ${index + 1}` })),
    );

    const { memory } = await loadLearnerData(server, learner);

    expect([memory.length, memory[0]?.text, memory.at(-1)?.text]).toEqual([30, "Item 1000", "Item 971"]);
  });

  it("has the whole last call while its extraction is pending", async ({ server, learner }) => {
    server.aiControls.failingStage = "chat";
    await insertFinishedCall(server, learner.id, { lines: THIRTY_LINES });

    expect((await loadLearnerData(server, learner)).lastCall?.lines).toHaveLength(30);
  });

  it("has the closing lines of the last call after its extraction", async ({ server, learner }) => {
    await insertFinishedCall(server, learner.id, { lines: THIRTY_LINES });
    await server.runPendingJobs();

    const lines = (await loadLearnerData(server, learner)).lastCall?.lines;

    expect([lines?.[0]?.text, lines?.at(-1)?.text]).toEqual(["Ligne 21", "Ligne 30"]);
  });

  it("skips a last call in which the learner said nothing", async ({ server, subscriber }) => {
    await insertFinishedCall(server, subscriber.id, { lines: SISTER_LINES });
    await server.clock.advanceTime(DAY_MS);
    await insertFinishedCall(server, subscriber.id, { lines: [{ speaker: "tutor", fr: "Allô ?" }] });

    const { lastCall } = await loadLearnerData(server, subscriber);

    expect(lastCall?.lines).toEqual([{ speaker: "user", text: "Ma sœur s’appelle Léa." }]);
  });

  it("names the previous tutor after a change of tutor", async ({ server, learner }) => {
    await insertFinishedCall(server, learner.id);

    await learner.api.patch("/me").send({ tutorPersonaId: "karim" }).expect(200);

    expect((await loadLearnerData(server, learner)).lastCall?.tutorName).toBe("Camille");
  });

  it("dates each message", async ({ server, learner }) => {
    await insertMessages(server, learner.id, [{ text: "Demain, j’ai un examen." }]);

    await server.clock.advanceTime(21 * DAY_MS);

    expect((await loadLearnerData(server, learner)).recentMessages).toMatchObject([{ date: "Wednesday 2027-01-13" }]);
  });

  it("keeps only the latest messages that fit", async ({ server, learner }) => {
    for (const text of ["a".repeat(2_000), "b".repeat(2_000), "Salut"]) {
      await insertMessages(server, learner.id, [{ text }]);
    }

    const { recentMessages } = await loadLearnerData(server, learner);

    expect(recentMessages.map(({ text }) => text)).toEqual(["b".repeat(2_000), "Salut"]);
  });

  it("omits a deleted call", async ({ server, learner }) => {
    const call = await insertFinishedCall(server, learner.id, { lines: SISTER_LINES });

    await learner.api.delete(`/calls/${call.id}`).expect(204);

    expect((await loadLearnerData(server, learner)).lastCall).toBeNull();
  });

  it("has nothing of another learner's", async ({ server, learner, subscriber }) => {
    await insertFinishedCall(server, subscriber.id, { lines: SISTER_LINES });
    await insertMessages(server, subscriber.id, [{ text: "Salut" }]);
    await server.runPendingJobs();

    expect(await loadLearnerData(server, learner)).toMatchObject({ memory: [], lastCall: null, recentMessages: [] });
  });
});
