import { describe, expect } from "vitest";

import { practiceAttempts } from "@/server/db/schema/practice-attempts";
import { it } from "@/tests/server/fixtures";
import { insertFinishedCall } from "@/tests/support/test-calls";
import { uploadVoiceNote } from "@/tests/support/test-media";
import { createLearner } from "@/tests/support/test-users";

const targetPhrase = "Je mange du poisson.";

describe("POST /practice-attempts", () => {
  it("scores the transcript of the audio against the target", async ({ server, learner }) => {
    const audioKey = await uploadVoiceNote(learner);
    server.transcriber.queueTranscripts("Je mange du poison.");

    const response = await learner.api.post("/practice-attempts").send({ targetPhrase, audioKey });

    expect(response.body.score).toBe(75);
    expect(response.body.wordResults).toContainEqual({ word: "poisson.", isMatch: false });
  });

  it("stores the attempt", async ({ server, learner }) => {
    const audioKey = await uploadVoiceNote(learner);
    server.transcriber.queueTranscripts(targetPhrase);

    await learner.api.post("/practice-attempts").send({ targetPhrase, audioKey });

    expect(await server.db.select().from(practiceAttempts)).toMatchObject([{ targetPhrase, audioKey, score: 100 }]);
  });

  it("does not give the target to the transcriber", async ({ server, learner }) => {
    const audioKey = await uploadVoiceNote(learner);

    await learner.api.post("/practice-attempts").send({ targetPhrase, audioKey }).expect(201);

    expect(JSON.stringify(server.transcriber.requests)).not.toContain("poisson");
  });

  it("treats a subtitle credit as silence", async ({ server, learner }) => {
    const audioKey = await uploadVoiceNote(learner);
    server.transcriber.queueTranscripts("Sous-titrage Société Radio-Canada");

    const response = await learner.api.post("/practice-attempts").send({ targetPhrase, audioKey });

    expect(response.body).toMatchObject({ score: 0, hasSpeech: false });
  });

  it("answers 404 for another user's audio", async ({ learner, subscriber }) => {
    const audioKey = await uploadVoiceNote(subscriber);

    const response = await learner.api.post("/practice-attempts").send({ targetPhrase, audioKey });

    expect(response.status).toBe(404);
  });

  it("answers 404 for another user's call", async ({ server, learner, subscriber }) => {
    const call = await insertFinishedCall(server, subscriber.id);
    const audioKey = await uploadVoiceNote(learner);

    const response = await learner.api.post("/practice-attempts").send({ callId: call.id, targetPhrase, audioKey });

    expect(response.status).toBe(404);
  });

  it("refuses attempts over the daily AI limit", async ({ startServer }) => {
    const learner = await createLearner(await startServer({ environment: { LIMIT_AI_REQUESTS_PER_DAY: "1" } }));
    const audioKey = await uploadVoiceNote(learner);
    await learner.api.post("/practice-attempts").send({ targetPhrase, audioKey });

    const response = await learner.api.post("/practice-attempts").send({ targetPhrase, audioKey });

    expect(response.body.error.limit.name).toBe("aiRequestsPerDay");
  });
});
