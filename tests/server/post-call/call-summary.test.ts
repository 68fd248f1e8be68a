import { sql } from "drizzle-orm";
import { describe, expect } from "vitest";

import { listMemoryItems } from "@/server/memory/queries";
import { startAnalysisAttempt } from "@/server/post-call/analysis-job";
import { createCallSummary } from "@/server/post-call/create-call-summary";
import { updateUser } from "@/server/users/queries";
import { MINUTE_MS } from "@/shared/durations";
import { it } from "@/tests/server/fixtures";
import { deferOutput } from "@/tests/support/defer-output";
import { insertFinishedCall, type TestLine } from "@/tests/support/test-calls";
import { advanceAndRunJobs } from "@/tests/support/test-jobs";
import { completeCall, EMPTY_ANALYSIS, getGoal, getSummary } from "@/tests/support/test-learning";
import type { TestServer } from "@/tests/support/test-server";

const FIX = { said: "j’ai allé", better: "je suis allée" };
const LINES: TestLine[] = [
  { speaker: "tutor", fr: "Bonjour Maya !" },
  { speaker: "user", fr: "Ça va bien." },
  { speaker: "user", fr: "J’ai allé au marché.", fix: FIX },
  { speaker: "user", fr: "Ma sœur s’appelle Léa." },
  { speaker: "user", fr: "Je voudrais un café." },
];
const FACTS = ["Used 15 different words in French", "Listened to 1 sentence in French", "Made time to call Camille"];

/** Leaves a call as killed workers do: its attempts are counted, its summary is pending and no job can run. */
function insertAbandonedAnalysis({ db, clock }: TestServer, userId: string, attemptCount: number): Promise<string> {
  return db.transaction(async (transaction) => {
    const call = await insertFinishedCall({ db: transaction, clock }, userId, { lines: LINES });
    for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
      await startAnalysisAttempt({ db: transaction, clock }, call.id);
    }
    await transaction.execute(sql`SELECT graphile_worker.remove_job(${`analyze_call:${call.id}`})`);
    return call.id;
  });
}

describe("the end of a call", () => {
  it("shows fixes and points before the model has answered", async ({ server, subscriber }) => {
    const analysis = deferOutput(server, "call_analysis");
    const call = await insertFinishedCall(server, subscriber.id, { lines: LINES });

    const summary = await getSummary(subscriber, call.id);
    analysis.resolveOutput(EMPTY_ANALYSIS);

    expect(summary).toMatchObject({
      isPending: true,
      fixes: [FIX],
      pointsEarned: 12,
      goalPoints: 12,
      learnerSpeechSec: 16,
    });
  });

  it("lists and rewards a repeated error once", async ({ server, subscriber }) => {
    const summary = await completeCall(server, subscriber, [...LINES, ...LINES]);

    expect(summary).toMatchObject({ fixes: [FIX], pointsEarned: 12 });
  });

  it("adds the points once", async ({ server, subscriber }) => {
    const call = await insertFinishedCall(server, subscriber.id, { lines: LINES });

    await createCallSummary(server, call);

    expect((await getGoal(subscriber)).points).toBe(12);
  });
});

describe("the analysis job", () => {
  it("adds the model's highlights", async ({ server, subscriber }) => {
    expect(await completeCall(server, subscriber, LINES)).toMatchObject({
      isPending: false,
      highlights: [
        "Introduced someone in your life",
        "Asked politely with “je voudrais”",
        "Said how you’re doing in French",
      ],
    });
  });

  it("discards a highlight that does not quote the learner", async ({ server, subscriber }) => {
    const highlights = [{ quote: "il faut que je sois", text: "Used the subjunctive" }];
    server.chatModel.queueOutput("call_analysis", { ...EMPTY_ANALYSIS, highlights });

    expect((await completeCall(server, subscriber, LINES)).highlights).toEqual(FACTS);
  });

  it("retries after malformed output", async ({ server, subscriber }) => {
    server.chatModel.queueOutput("call_analysis", "Sorry, I cannot");

    expect((await completeCall(server, subscriber, LINES)).highlights).toContain("Introduced someone in your life");
  });

  it("falls back to facts after three failed requests", async ({ server, subscriber }) => {
    server.aiControls.failingStage = "chat";

    expect((await completeCall(server, subscriber, LINES)).highlights).toEqual(FACTS);
    expect(server.chatModel.getRequests("call_analysis")).toHaveLength(3);
  });

  it("sends no request for a call in which the learner said nothing", async ({ server, subscriber }) => {
    const summary = await completeCall(server, subscriber, [{ speaker: "tutor", fr: "Allô ?" }]);

    expect(summary.highlights).toHaveLength(3);
    expect(server.chatModel.getRequests("call_analysis")).toEqual([]);
  });

  it("is enqueued again by the tick after its worker was killed", async ({ server, subscriber }) => {
    const callId = await insertAbandonedAnalysis(server, subscriber.id, 1);

    await advanceAndRunJobs(server, 2 * MINUTE_MS);

    expect((await getSummary(subscriber, callId)).highlights).toContain("Introduced someone in your life");
  });

  it("sends no further request after three killed attempts", async ({ server, subscriber }) => {
    const callId = await insertAbandonedAnalysis(server, subscriber.id, 3);

    await advanceAndRunJobs(server, 2 * MINUTE_MS);

    expect((await getSummary(subscriber, callId)).highlights).toEqual(FACTS);
    expect(server.chatModel.getRequests("call_analysis")).toEqual([]);
  });

  it.for(["call", "user"])(
    "stores no memory if the %s is deleted meanwhile",
    async (target, { server, subscriber }) => {
      const analysis = deferOutput(server, "call_analysis");
      const call = await insertFinishedCall(server, subscriber.id, { lines: LINES });
      await analysis.waitForRequest();

      await (target === "call"
        ? subscriber.api.delete(`/calls/${call.id}`)
        : updateUser(server.db, subscriber.id, { deletedAt: server.clock.now() }));
      const item = {
        quote: "Léa",
        kind: "person",
        topicKey: "sister-lea",
        text: "Your sister is Léa",
        eventDate: null,
      };
      analysis.resolveOutput({ ...EMPTY_ANALYSIS, memoryItems: [item] });
      await server.runPendingJobs();

      expect(await listMemoryItems(server.db, subscriber.id)).toEqual([]);
    },
  );
});
