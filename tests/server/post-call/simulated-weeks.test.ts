import { describe, expect } from "vitest";

import { readTutorRequest } from "@/dev/server/ai/read-tutor-request";
import { calls } from "@/server/db/schema/calls";
import { memoryItems } from "@/server/db/schema/memory";
import { savePhrases } from "@/server/phrasebook/save-phrases";
import { DAY_MS, HOUR_MS } from "@/shared/durations";
import { it } from "@/tests/server/fixtures";
import { completeCall, completeMessage, deleteLatestMemoryItem, runSocketCall } from "@/tests/support/test-learning";
import type { TestServer } from "@/tests/support/test-server";
import { createSubscriber, type TestUser } from "@/tests/support/test-users";

/** Says `turn` in a call on each of `callDays`, and returns the days on which the instructions had a due phrase. */
async function listReviewDays(server: TestServer, user: TestUser, callDays: number[], turn: string): Promise<number[]> {
  const reviewDays = [];
  for (const [index, day] of callDays.entries()) {
    await server.clock.advanceTime((day - (callDays[index - 1] ?? 0)) * DAY_MS);
    const { learnerData } = await runSocketCall(server, user, [turn]);
    if (learnerData.duePhrases.length > 0) {
      reviewDays.push(day);
    }
  }
  return reviewDays;
}

describe("a fix", () => {
  it("comes back in the next call's instructions", async ({ server, subscriber }) => {
    await runSocketCall(server, subscriber, ["J’ai allé au marché."]);
    await server.clock.advanceTime(DAY_MS);

    const { learnerData } = await runSocketCall(server, subscriber);

    expect(learnerData.duePhrases).toEqual([{ fr: "je suis allée", en: "I went" }]);
  });

  it("becomes the subject of the next call after three turns", async ({ server, subscriber }) => {
    await runSocketCall(server, subscriber, ["J’ai allé au marché."]);

    await runSocketCall(server, subscriber, ["Oui.", "Non.", "Oui.", "Non."]);

    const { turnInstructions } = readTutorRequest(server.chatModel.getRequests("call_reply").at(-1)!);
    expect(turnInstructions).toContain("The plan's current subject: duePhrases[0].");
  });

  it("comes back less often once it is used unaided", async ({ server, subscriber }) => {
    await runSocketCall(server, subscriber, ["J’ai allé au marché."]);

    const reviewDays = await listReviewDays(server, subscriber, [1, 3, 4, 17, 18, 40], "Je suis allée au parc.");

    expect(reviewDays).toEqual([1, 4, 18]);
  });

  it("comes back every day while the learner gets it wrong", async ({ server, subscriber }) => {
    await runSocketCall(server, subscriber, ["J’ai allé au marché."]);

    expect(await listReviewDays(server, subscriber, [1, 2, 3], "J’ai allé au parc.")).toEqual([1, 2, 3]);
  });
});

describe("a dated plan", () => {
  const viewing = "You have a flat viewing on Saturday, January 16";

  it("is rehearsed until its day and asked about in the first call after it", async ({ server, subscriber }) => {
    await runSocketCall(server, subscriber, ["Samedi, je visite un appartement."]);

    const instructions = [];
    for (const dayCount of [1, 2, 2, 1]) {
      await server.clock.advanceTime(dayCount * DAY_MS);
      const { today, eventsToRehearse, eventsToFollowUp } = (await runSocketCall(server, subscriber)).learnerData;
      instructions.push({ today, eventsToRehearse, eventsToFollowUp });
    }

    expect(instructions).toEqual([
      { today: expect.stringContaining("Thursday"), eventsToRehearse: [viewing], eventsToFollowUp: [] },
      { today: expect.stringContaining("Saturday"), eventsToRehearse: [viewing], eventsToFollowUp: [] },
      { today: expect.stringContaining("Monday"), eventsToRehearse: [], eventsToFollowUp: [viewing] },
      { today: expect.stringContaining("Tuesday"), eventsToRehearse: [], eventsToFollowUp: [] },
    ]);
  });

  it("is asked about again after a call in which the learner said nothing", async ({ server, subscriber }) => {
    await completeCall(server, subscriber, ["Samedi, je visite un appartement."]);
    await server.clock.advanceTime(5 * DAY_MS);
    await runSocketCall(server, subscriber, []);

    expect((await runSocketCall(server, subscriber)).learnerData.eventsToFollowUp).toEqual([viewing]);
  });

  it("is over at midnight in the learner's time zone", async ({ server, subscriber }) => {
    await completeCall(server, subscriber, ["Samedi, je visite un appartement."]);

    // Sunday 00:00 in Paris is Saturday 23:00 UTC.
    await server.clock.advanceTime(3 * DAY_MS + 14 * HOUR_MS);

    expect((await runSocketCall(server, subscriber)).learnerData.eventsToFollowUp).toEqual([viewing]);
  });
});

describe("the milestone", () => {
  it("advances with each half star", async ({ server, subscriber }) => {
    await server.runPendingJobs();

    const milestones = [];
    for (let callIndex = 0; callIndex < 9; callIndex += 1) {
      milestones.push((await runSocketCall(server, subscriber)).learnerData.currentMilestone);
      await server.clock.advanceTime(2 * DAY_MS);
    }

    expect(milestones).toEqual([
      ...Array(4).fill("Greet everyone and introduce yourself"),
      ...Array(4).fill("Talk about your family"),
      "Describe your day",
    ]);
  });
});

describe("a memory item", () => {
  it("is still sent weeks later", async ({ server, subscriber }) => {
    await runSocketCall(server, subscriber, ["Ma sœur s’appelle Zoé."]);
    await server.clock.advanceTime(28 * DAY_MS);

    const { learnerData } = await runSocketCall(server, subscriber);

    expect(learnerData.memory).toEqual([{ kind: "person", text: "Your sister is called Zoé" }]);
  });

  it("is no longer sent once deleted, nor are the call lines that state it", async ({ server, subscriber }) => {
    await runSocketCall(server, subscriber, ["Ma sœur s’appelle Zoé."]);
    await deleteLatestMemoryItem(subscriber);
    await server.clock.advanceTime(DAY_MS);

    const { request } = await runSocketCall(server, subscriber);

    expect(JSON.stringify(request.messages)).not.toContain("Zoé");
  });

  it("is no longer sent once deleted, nor is the message that states it", async ({ server, subscriber }) => {
    await completeMessage(server, subscriber, "Ma sœur s’appelle Zoé.");
    await deleteLatestMemoryItem(subscriber);
    await server.clock.advanceTime(DAY_MS);

    const { request } = await runSocketCall(server, subscriber);

    expect(JSON.stringify(request.messages)).not.toContain("Zoé");
  });
});

describe("the instructions", () => {
  /** Each past call has left three memory items and three phrases, all of one length. */
  async function measureInstructions(server: TestServer, callCount: number): Promise<number> {
    const user = await createSubscriber(server);
    const userId = user.id;
    const pastTime = new Date(server.clock.now().getTime() - DAY_MS);
    const keys = Array.from({ length: callCount * 3 }, (_, index) => String(index).padStart(4, "0"));
    const call = {
      userId,
      origin: "user",
      state: "ended",
      tutorPersonaId: "camille",
      isFreeCall: false,
      startedAt: pastTime,
    };
    await server.db.insert(calls).values(Array(callCount).fill(call));
    await server.db.insert(memoryItems).values(
      keys.map((key) => ({
        userId,
        kind: "preference" as const,
        topicKey: key,
        text: `You like ${key}`,
        updatedAt: pastTime,
      })),
    );
    await savePhrases(
      server,
      userId,
      keys.map((key) => ({ phrase: `phrase ${key}`, gloss: key, source: "board" })),
    );
    await completeCall(server, user, ["Ça va bien."]);

    const { request } = await runSocketCall(server, user);
    return JSON.stringify(request.messages).length;
  }

  it("have the same size after 10 calls and after 1,000", async ({ server }) => {
    expect(await measureInstructions(server, 1_000)).toBe(await measureInstructions(server, 10));
  });
});
