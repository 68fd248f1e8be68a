import { describe, expect } from "vitest";

import { callSummaries } from "@/server/db/schema/call-summaries";
import { boardEntries, captionLines } from "@/server/db/schema/calls";
import { practiceAttempts } from "@/server/db/schema/practice-attempts";
import type { Call } from "@/shared/api/calls";
import { SECOND_MS } from "@/shared/durations";
import { it } from "@/tests/server/fixtures";
import { startCall } from "@/tests/support/call-client";
import { listMediaFiles } from "@/tests/support/media-directory";
import { getCallDetails, insertActiveCall, insertFinishedCall, type TestLine } from "@/tests/support/test-calls";
import { uploadVoiceNote } from "@/tests/support/test-media";
import { createSubscriber, getAccount } from "@/tests/support/test-users";

const BOARD = { phrase: "Ça va ?", gloss: "How are you?", note: null };
const LINES: TestLine[] = [{ speaker: "tutor", fr: "Ça va ?", en: "How are you?", board: BOARD }];

function listIds(calls: Pick<Call, "id">[]): string[] {
  return calls.map((call) => call.id);
}

describe("GET /calls", () => {
  it("lists only the user's finished calls, newest first", async ({ server, learner, subscriber }) => {
    const olderCall = await insertFinishedCall(server, subscriber.id);
    await server.clock.advanceTime(SECOND_MS);
    const newerCall = await insertFinishedCall(server, subscriber.id, { state: "cut_short" });
    await insertActiveCall(server, subscriber.id);
    await insertFinishedCall(server, learner.id);

    const response = await subscriber.api.get("/calls");

    expect(response.body).toMatchObject({ calls: [{ id: newerCall.id }, { id: olderCall.id }], nextCursor: null });
  });

  it("pages through calls with the same start time, each once", async ({ server, subscriber }) => {
    const calls = [];
    for (let index = 0; index < 21; index += 1) {
      calls.push(await insertFinishedCall(server, subscriber.id, { lines: [] }));
    }

    const firstPage = (await subscriber.api.get("/calls")).body;
    const secondPage = (await subscriber.api.get("/calls").query({ cursor: firstPage.nextCursor })).body;

    expect(listIds([...firstPage.calls, ...secondPage.calls]).sort()).toEqual(listIds(calls).sort());
    expect(secondPage.nextCursor).toBeNull();
  });

  it("refuses a malformed cursor", async ({ learner }) => {
    await learner.api.get("/calls").query({ cursor: "\0" }).expect(400);
  });
});

describe("GET /calls/:id", () => {
  it("answers with the summary, captions and board entries", async ({ server, learner }) => {
    const { id } = await insertFinishedCall(server, learner.id, { lines: LINES });

    const details = await getCallDetails(learner, id);

    expect(details).toMatchObject({
      call: { id, state: "ended", durationSec: 300 },
      summary: { pointsEarned: 10 },
      captions: [{ seq: 1, speaker: "tutor", fr: "Ça va ?", en: "How are you?" }],
      boardEntries: [{ seq: 1, ...BOARD }],
    });
  });
});

describe("DELETE /calls/:id", () => {
  it("hides the call", async ({ server, learner }) => {
    const { id } = await insertFinishedCall(server, learner.id);

    await learner.api.delete(`/calls/${id}`).expect(204);

    await learner.api.get(`/calls/${id}`).expect(404);
    expect((await learner.api.get("/calls")).body.calls).toEqual([]);
  });

  it("removes the transcript, the board and the summary", async ({ server, learner }) => {
    const { id } = await insertFinishedCall(server, learner.id, { lines: LINES });

    await learner.api.delete(`/calls/${id}`);
    await server.runPendingJobs();

    const rowCounts = await Promise.all(
      [captionLines, boardEntries, callSummaries].map((table) => server.db.$count(table)),
    );
    expect(rowCounts).toEqual([0, 0, 0]);
  });

  it("removes the recording and the practice audio", async ({ server, learner }) => {
    const { callId, endCall } = await startCall(server, learner);
    const attempt = { callId, audioKey: await uploadVoiceNote(learner), targetPhrase: "Ça va." };
    await learner.api.post("/practice-attempts").send(attempt).expect(201);
    await endCall();

    await learner.api.delete(`/calls/${callId}`).expect(204);
    await server.runPendingJobs();

    expect(await listMediaFiles(server)).toEqual([]);
    expect(await server.db.$count(practiceAttempts)).toBe(0);
  });

  it("keeps the points, and the free call used", async ({ server, learner }) => {
    const { id } = await insertFinishedCall(server, learner.id);

    await learner.api.delete(`/calls/${id}`);
    await learner.api.post(`/calls/${id}/end`).send({ reason: "user_request" }).expect(404);

    expect(await getAccount(learner)).toMatchObject({
      goal: { points: 10 },
      entitlement: { freeCallUsed: true },
    });
  });

  it("does not refund the minutes of a cut-short free call", async ({ server, learner }) => {
    const { id } = await insertFinishedCall(server, learner.id, { state: "cut_short", durationSec: 300 });
    await learner.api.delete(`/calls/${id}`);

    await insertFinishedCall(server, learner.id, { state: "cut_short", durationSec: 300 });

    await learner.api.post("/calls").expect(402);
  });

  it("does not refund daily minutes", async ({ startServer }) => {
    const server = await startServer({ environment: { LIMIT_CALL_MINUTES_PER_DAY: "5" } });
    const subscriber = await createSubscriber(server);
    const { id } = await insertFinishedCall(server, subscriber.id, { durationSec: 300 });

    await subscriber.api.delete(`/calls/${id}`);

    await subscriber.api.post("/calls").expect(429);
  });

  it("refuses an active call", async ({ server, learner }) => {
    const { id } = await insertActiveCall(server, learner.id);

    await learner.api.delete(`/calls/${id}`).expect(409);
  });
});
