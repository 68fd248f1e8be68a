import { describe, expect } from "vitest";

import { memoryItems } from "@/server/db/schema/memory";
import { insertMessage } from "@/server/messages/queries";
import { loadTutorContext } from "@/server/tutor-context/load-tutor-context";
import type { LearnerData } from "@/server/tutor-context/tutor-context";
import { DAY_MS } from "@/shared/durations";
import { it } from "@/tests/server/fixtures";
import { insertFinishedCall, type TestLine } from "@/tests/support/test-calls";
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

async function insertLearnerMessage({ db, clock }: TestServer, user: TestUser, text: string): Promise<void> {
  await insertMessage(db, { id: crypto.randomUUID(), userId: user.id, sender: "user", text, createdAt: clock.now() });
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

  it("separates events to rehearse from events to follow up", async ({ server, learner }) => {
    await insertMemory(server, learner, [
      { text: "Interview", eventDate: "2027-01-12" },
      { text: "Flat viewing", eventDate: "2027-01-14" },
    ]);

    expect(await loadLearnerData(server, learner)).toMatchObject({
      eventsToFollowUp: ["Interview"],
      eventsToRehearse: ["Flat viewing"],
    });
  });

  it("has a board entry as a due phrase a week later", async ({ server, learner }) => {
    const board = { phrase: "J’ai faim.", gloss: "I’m hungry.", note: null };
    await insertFinishedCall(server, learner.id, { lines: [{ speaker: "tutor", fr: "On dit : j’ai faim.", board }] });
    await server.runPendingJobs();

    await server.clock.advanceTime(7 * DAY_MS);

    expect((await loadLearnerData(server, learner)).duePhrases).toEqual([{ fr: "J’ai faim.", en: "I’m hungry." }]);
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

  it("keeps only the latest messages that fit", async ({ server, learner }) => {
    for (const text of ["a".repeat(2_000), "b".repeat(2_000), "Salut"]) {
      await insertLearnerMessage(server, learner, text);
    }

    const { recentMessages } = await loadLearnerData(server, learner);

    expect(recentMessages.map(({ text }) => text)).toEqual(["b".repeat(2_000), "Salut"]);
  });

  it("omits a deleted memory item, and the call and messages that repeat it", async ({ server, learner }) => {
    await insertFinishedCall(server, learner.id, { lines: SISTER_LINES });
    await server.runPendingJobs();
    await insertLearnerMessage(server, learner, "Léa arrive demain.");
    const [item] = (await learner.api.get("/memory-items")).body.memoryItems;

    await learner.api.delete(`/memory-items/${item.id}`).expect(204);

    expect(JSON.stringify(await loadLearnerData(server, learner))).not.toContain("Léa");
  });

  it("omits a deleted call", async ({ server, learner }) => {
    const call = await insertFinishedCall(server, learner.id, { lines: SISTER_LINES });

    await learner.api.delete(`/calls/${call.id}`).expect(204);

    expect((await loadLearnerData(server, learner)).lastCall).toBeNull();
  });

  it("has nothing of another learner's", async ({ server, learner, subscriber }) => {
    await insertFinishedCall(server, subscriber.id, { lines: SISTER_LINES });
    await insertLearnerMessage(server, subscriber, "Salut");
    await server.runPendingJobs();

    expect(await loadLearnerData(server, learner)).toMatchObject({ memory: [], lastCall: null, recentMessages: [] });
  });
});
