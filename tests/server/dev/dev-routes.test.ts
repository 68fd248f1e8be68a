import { describe, expect } from "vitest";

import { isLoopbackRequest } from "@/dev/server/panel/require-loopback";
import { it } from "@/tests/server/fixtures";
import { uploadVoiceNote } from "@/tests/support/test-media";
import { getAccount } from "@/tests/support/test-users";

describe("the /dev routes", () => {
  it("list the recorded emails", async ({ server }) => {
    await server.api.post("/auth/code").send({ email: "maya@example.com" });

    expect((await server.api.get("/dev/emails")).body).toMatchObject([{ to: "maya@example.com" }]);
  });

  it("advance the clock", async ({ server }) => {
    await server.api.post("/dev/clock").send({ advanceMs: 30_000 }).expect(200, { now: "2027-01-13T09:00:30.000Z" });
  });

  it("refuse to move the clock back", async ({ server }) => {
    await server.api.post("/dev/clock").send({ advanceMs: -1 }).expect(400);
  });

  it.for([
    { plan: "weekly", active: true },
    { plan: "none", active: false },
  ])("set the plan to $plan", async ({ plan, active }, { server, subscriber }) => {
    await server.api.post("/dev/plan").send({ userId: subscriber.id, plan });

    expect((await getAccount(subscriber)).entitlement).toMatchObject({ plan, active });
  });

  it("ring a learner", async ({ server, learner }) => {
    await server.api.post("/dev/ring").send({ userId: learner.id });

    expect((await learner.api.get("/calls/ringing")).body.call.state).toBe("ringing");
  });

  it("queue transcripts", async ({ server }) => {
    await server.api.post("/dev/transcripts").send({ transcripts: ["Salut"] });

    const request = { audio: new Uint8Array(), contentType: "audio/wav", purpose: "conversation" } as const;
    expect(await server.transcriber.transcribeAudio(request)).toBe("Salut");
  });

  it("make an AI stage fail", async ({ server, learner }) => {
    await server.api.put("/dev/ai").send({ failingStage: "speech" });

    await learner.api.post("/speech").send({ text: "Bonjour", speaker: "tutor" }).expect(503);
  });

  it("let another origin read only the billing scenario", async ({ server }) => {
    const api = server.api.set("Origin", "https://example.com");

    await api.get("/dev/billing-scenario").expect(200);
    await api.put("/dev/billing-scenario").send({ scenario: "slow" }).expect(404);
    await api.get("/dev/emails").expect(404);
  });
});

describe("isLoopbackRequest", () => {
  it.each([
    { address: "::ffff:127.0.0.1", host: "localhost:3000", origin: "http://localhost:8081", expected: true },
    { address: "::1", host: "[::1]:3000", expected: true },
    { address: "192.168.1.20", host: "localhost:3000", expected: false },
    { address: "127.0.0.1", host: "localhost.example.com", expected: false },
  ])("is $expected for $address and host $host", ({ expected, ...source }) => {
    expect(isLoopbackRequest(source)).toBe(expected);
  });
});

describe("the fake transcriber", () => {
  it("misses one word of a phrase that is practiced outside a call", async ({ learner }) => {
    const audioKey = await uploadVoiceNote(learner);

    const response = await learner.api.post("/practice-attempts").send({ targetPhrase: "fait maison", audioKey });

    expect(response.body.wordResults).toEqual([
      { word: "fait", isMatch: true },
      { word: "maison", isMatch: false },
    ]);
  });
});
