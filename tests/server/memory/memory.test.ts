import { describe, expect } from "vitest";

import { parseRequestInput } from "@/dev/server/ai/fake-responder";
import type { MemoryInput } from "@/server/memory/extraction-prompt";
import { mergeMemory } from "@/server/memory/merge-memory";
import { saveMemoryItems } from "@/server/memory/save-memory-items";
import { completeCallSummary } from "@/server/post-call/complete-call-summary";
import { SECOND_MS } from "@/shared/durations";
import { it } from "@/tests/server/fixtures";
import { deferOutput } from "@/tests/support/defer-output";
import { insertFinishedCall, type TestLine } from "@/tests/support/test-calls";
import {
  completeCall,
  completeMessage,
  deleteLatestMemoryItem,
  EMPTY_ANALYSIS,
  getMemoryItems,
  getMemoryTexts,
} from "@/tests/support/test-learning";

const SISTER_LINE: TestLine = { speaker: "user", fr: "Ma sœur s’appelle Léa." };
const SISTER_ANALYSIS = {
  ...EMPTY_ANALYSIS,
  memoryItems: [
    { quote: "Léa", kind: "person", topicKey: "sister-lea", text: "Your sister Léa is thirty", eventDate: null },
  ],
};

describe("memory from a call", () => {
  it("stores a person with the call as its source", async ({ server, subscriber }) => {
    const call = await insertFinishedCall(server, subscriber.id, { lines: [SISTER_LINE] });
    await server.runPendingJobs();

    expect(await getMemoryItems(subscriber)).toMatchObject([
      { kind: "person", topicKey: "sister-lea", text: "Your sister is called Léa", sourceCallId: call.id },
    ]);
  });

  it("keeps two sisters from two calls as two items", async ({ server, subscriber }) => {
    await completeCall(server, subscriber, [SISTER_LINE]);
    await completeCall(server, subscriber, ["Mon autre sœur s’appelle Zoé."]);

    expect(await getMemoryTexts(subscriber)).toEqual(["Your sister is called Zoé", "Your sister is called Léa"]);
  });

  it("replaces the item of the same kind and topic", async ({ server, subscriber }) => {
    await completeCall(server, subscriber, ["Demain, je visite un appartement."]);
    await completeCall(server, subscriber, ["Finalement, je visite l’appartement lundi."]);

    expect(await getMemoryTexts(subscriber)).toEqual(["You have a flat viewing on Monday, January 18"]);
  });

  it("shows the model a known plan's date, so that an update can keep it", async ({ server, subscriber }) => {
    await completeCall(server, subscriber, ["Demain, je visite un appartement."]);

    await completeCall(server, subscriber, ["L’appartement est à Belleville."]);

    const { knownItems } = parseRequestInput<MemoryInput>(server.chatModel.getRequests("call_analysis")[1]!);
    expect(knownItems).toMatchObject([{ eventDate: "2027-01-14" }]);
  });

  it("stores the valid items of an output that has a malformed one", async ({ server, subscriber }) => {
    const memoryItems = [{ kind: "event", text: "No quote" }, ...SISTER_ANALYSIS.memoryItems];
    server.chatModel.queueOutput("call_analysis", { ...SISTER_ANALYSIS, memoryItems });

    await completeCall(server, subscriber, [SISTER_LINE]);

    expect(await getMemoryTexts(subscriber)).toEqual(["Your sister Léa is thirty"]);
  });

  it("does not replace a newer item with that of a delayed job", async ({ server, subscriber }) => {
    const analysis = deferOutput(server, "call_analysis");
    await insertFinishedCall(server, subscriber.id, { lines: [SISTER_LINE] });
    await server.clock.advanceTime(SECOND_MS);
    await saveMemoryItems(server.db, subscriber.id, [
      { kind: "person", topicKey: "sister-lea", text: "Your sister Léa is thirty-one", updatedAt: server.clock.now() },
    ]);

    analysis.resolveOutput(SISTER_ANALYSIS);
    await server.runPendingJobs();

    expect(await getMemoryTexts(subscriber)).toEqual(["Your sister Léa is thirty-one"]);
  });

  it("keeps 12 week items, and the people before them", async ({ server, subscriber }) => {
    await completeCall(server, subscriber, [SISTER_LINE]);
    const updatedAt = server.clock.now();
    const weekItems = Array.from({ length: 30 }, (_, index) => ({
      kind: "week" as const,
      topicKey: `event-${index}`,
      text: `Event ${index}`,
      updatedAt,
    }));

    await saveMemoryItems(server.db, subscriber.id, weekItems);

    expect((await getMemoryTexts(subscriber)).slice(11)).toEqual(["Event 18", "Your sister is called Léa"]);
  });
});

describe("memory from messages", () => {
  it("stores what the learner writes, as people type it", async ({ server, subscriber }) => {
    await completeMessage(server, subscriber, "mon frere s'appelle tom");

    expect(await getMemoryItems(subscriber)).toMatchObject([
      { text: "Your brother is called Tom", sourceCallId: null },
    ]);
  });

  it("extracts a message whose job failed together with the next one", async ({ server, subscriber }) => {
    ["", "", ""].forEach((output) => server.chatModel.queueOutput("message_memory", output));
    await completeMessage(server, subscriber, "Mon frère s’appelle Tom.");

    await completeMessage(server, subscriber, "Bonne nuit !");

    expect(await getMemoryTexts(subscriber)).toEqual(["Your brother is called Tom"]);
  });
});

describe("a deleted item", () => {
  it("is absent from the request for a later text reply", async ({ server, subscriber }) => {
    await completeMessage(server, subscriber, "Ma sœur s’appelle Zoé.");
    await deleteLatestMemoryItem(subscriber);

    await completeMessage(server, subscriber, "Bonne nuit !");

    expect(JSON.stringify(server.chatModel.getRequests("message_reply").at(-1)?.messages)).not.toContain("Zoé");
  });

  it("does not return from a message that was already extracted", async ({ server, subscriber }) => {
    await completeMessage(server, subscriber, "Mon frère s’appelle Tom.");
    await deleteLatestMemoryItem(subscriber);

    await completeMessage(server, subscriber, "J’adore le chocolat.");

    expect(await getMemoryTexts(subscriber)).toEqual(["You like chocolate"]);
  });

  it("does not return when its call's job runs twice", async ({ server, subscriber }) => {
    const call = await insertFinishedCall(server, subscriber.id, { lines: [SISTER_LINE] });
    await server.runPendingJobs();
    await deleteLatestMemoryItem(subscriber);

    await completeCallSummary(server, call.id);

    expect(await getMemoryItems(subscriber)).toEqual([]);
  });

  it("does not return from a request that was in flight", async ({ server, subscriber }) => {
    await completeCall(server, subscriber, [SISTER_LINE]);
    const analysis = deferOutput(server, "call_analysis");
    await insertFinishedCall(server, subscriber.id, { lines: [SISTER_LINE] });
    await analysis.waitForRequest();

    await deleteLatestMemoryItem(subscriber);
    analysis.resolveOutput(SISTER_ANALYSIS);
    await server.runPendingJobs();

    expect(await getMemoryItems(subscriber)).toEqual([]);
  });

  it("is stored again when the learner brings it up again", async ({ server, subscriber }) => {
    await completeCall(server, subscriber, [SISTER_LINE]);
    await deleteLatestMemoryItem(subscriber);

    await completeCall(server, subscriber, [SISTER_LINE]);

    expect(await getMemoryTexts(subscriber)).toEqual(["Your sister is called Léa"]);
  });
});

describe("mergeMemory", () => {
  it("keeps both users' topics, and the newer item of a shared one", async ({ server, subscriber, learner }) => {
    await completeCall(server, subscriber, [SISTER_LINE, "Demain, j’ai un examen."]);
    await server.clock.advanceTime(SECOND_MS);
    await completeCall(server, learner, ["Vendredi, j’ai un examen."]);

    await mergeMemory(server.db, learner.id, subscriber.id);

    expect(await getMemoryTexts(subscriber)).toEqual([
      "You have an exam on Friday, January 15",
      "Your sister is called Léa",
    ]);
  });
});
