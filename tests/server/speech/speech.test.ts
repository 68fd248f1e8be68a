import { describe, expect } from "vitest";

import { calculateRms } from "@/shared/audio/pcm";
import { decodeWav } from "@/shared/audio/wav";
import { it } from "@/tests/server/fixtures";
import { createGuest, createLearner } from "@/tests/support/test-users";

const TUTOR_REQUEST = { text: "Je suis fatiguée.", speaker: "tutor" };

describe("POST /speech", () => {
  it("returns audible speech as WAV", async ({ learner }) => {
    const response = await learner.api.post("/speech").send(TUTOR_REQUEST).responseType("blob");

    expect(response.type).toBe("audio/wav");
    expect(calculateRms(decodeWav(response.body).samples)).toBeGreaterThan(0.01);
  });

  it("uses the tutor's voice at the speed of the learner's level", async ({ server }) => {
    const learner = await createLearner(server, { tutorPersonaId: "karim", level: "A0" });

    await learner.api.post("/speech").send(TUTOR_REQUEST);

    expect(server.speechSynthesizer.requests).toMatchObject([{ voiceId: "karim", language: "fr", speed: 0.8 }]);
  });

  it("speaks as the host before onboarding is complete", async ({ server }) => {
    const guest = await createGuest(server);

    await guest.api.post("/speech").send({ text: "Why French?", speaker: "host" });

    expect(server.speechSynthesizer.requests).toMatchObject([{ voiceId: "ines", language: "en" }]);
  });

  it("synthesizes a repeated request once", async ({ server, learner }) => {
    await learner.api.post("/speech").send(TUTOR_REQUEST);
    await learner.api.post("/speech").send(TUTOR_REQUEST).expect(200);

    expect(server.speechSynthesizer.requests).toHaveLength(1);
  });

  it("synthesizes the slower version separately", async ({ server, learner }) => {
    await learner.api.post("/speech").send(TUTOR_REQUEST);
    await learner.api.post("/speech").send({ ...TUTOR_REQUEST, isSlower: true });

    expect(server.speechSynthesizer.requests.map((request) => request.speed)).toEqual([0.9, 0.72]);
  });

  it("reports a failed speech service", async ({ server, learner }) => {
    server.aiControls.failingStage = "speech";

    const response = await learner.api.post("/speech").send(TUTOR_REQUEST);

    expect(response.status).toBe(503);
    expect(response.body.error.code).toBe("ai_unavailable");
  });

  it("refuses requests over the daily AI limit", async ({ startServer }) => {
    const learner = await createLearner(await startServer({ environment: { LIMIT_AI_REQUESTS_PER_DAY: "1" } }));
    await learner.api.post("/speech").send(TUTOR_REQUEST);

    const response = await learner.api.post("/speech").send({ text: "Bonjour", speaker: "tutor" });

    expect(response.body.error.limit.name).toBe("aiRequestsPerDay");
  });
});
