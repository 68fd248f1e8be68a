import { describe, expect } from "vitest";

import { it } from "@/tests/server/fixtures";
import { uploadPhoto, uploadVoiceNote } from "@/tests/support/test-media";
import { createGuest } from "@/tests/support/test-users";

const LEVEL_ANSWER = { questionId: "level", text: "A little, from school" };

describe("POST /onboarding/answers with text", () => {
  it.for([
    { questionId: "reason", text: "I want to move to Lyon.", expectedValue: "Move to Lyon" },
    { questionId: "level", text: "A LITTLE, from school", expectedValue: "A1" },
    { questionId: "interests", text: "I love jazz and cooking", expectedValue: ["Jazz", "Cooking"] },
    { questionId: "pace", text: "not too fast please", expectedValue: "slow" },
    { questionId: "grammaticalGender", text: "I don’t mind", expectedValue: "unspecified" },
  ])("maps $text to $questionId", async ({ questionId, text, expectedValue }, { server }) => {
    const guest = await createGuest(server);

    const response = await guest.api.post("/onboarding/answers").send({ questionId, text });

    expect(response.body).toEqual({ text, value: { [questionId]: expectedValue }, reply: expect.any(String) });
  });

  it("asks again after an unclear answer", async ({ server }) => {
    const guest = await createGuest(server);

    const response = await guest.api.post("/onboarding/answers").send({ questionId: "pace", text: "Bananas" });

    expect(response.body).toMatchObject({ value: null, reply: "Let me ask another way: slow, steady or fast?" });
  });

  it("asks again when the model's value exceeds the profile's limit", async ({ server }) => {
    const guest = await createGuest(server);
    server.chatModel.queueOutput("onboarding_answer", { value: "a".repeat(201), reply: "Lovely!" });

    const response = await guest.api.post("/onboarding/answers").send({ questionId: "reason", text: "Many things" });

    expect(response.body).toMatchObject({ value: null, reply: expect.stringContaining("in a few words") });
  });

  it("keeps the answer out of the model's instructions", async ({ server }) => {
    const guest = await createGuest(server);

    await guest.api.post("/onboarding/answers").send(LEVEL_ANSWER);

    expect(server.chatModel.getRequests("onboarding_answer")[0]?.messages).toEqual([
      { role: "system", text: expect.not.stringContaining("A little, from school") },
      { role: "user", text: '{"questionId":"level","text":"A little, from school","isSpoken":false}' },
    ]);
  });

  it("reports a failed chat model", async ({ server }) => {
    const guest = await createGuest(server);
    server.aiControls.failingStage = "chat";

    const response = await guest.api.post("/onboarding/answers").send(LEVEL_ANSWER);

    expect(response.body.error.code).toBe("ai_unavailable");
  });

  it("sends nothing to the model without a guest's consent", async ({ server }) => {
    await server.api.post("/onboarding/answers").send(LEVEL_ANSWER).expect(401);

    expect(server.chatModel.getRequests("onboarding_answer")).toEqual([]);
  });

  it("refuses answers over the daily AI limit", async ({ startServer }) => {
    const guest = await createGuest(await startServer({ environment: { LIMIT_AI_REQUESTS_PER_DAY: "1" } }));
    await guest.api.post("/onboarding/answers").send(LEVEL_ANSWER);

    const response = await guest.api.post("/onboarding/answers").send(LEVEL_ANSWER);

    expect(response.body.error.limit.name).toBe("aiRequestsPerDay");
  });
});

describe("POST /onboarding/answers with audio", () => {
  it("maps the transcript", async ({ server }) => {
    const guest = await createGuest(server);
    const mediaKey = await uploadVoiceNote(guest);
    server.transcriber.queueTranscripts("Hi, my name is Sam.");

    const response = await guest.api.post("/onboarding/answers").send({ questionId: "displayName", mediaKey });

    expect(response.body).toMatchObject({ text: "Hi, my name is Sam.", value: { displayName: "Sam" } });
  });

  it("asks again after silence", async ({ server }) => {
    const guest = await createGuest(server);
    const mediaKey = await uploadVoiceNote(guest);
    server.transcriber.queueTranscripts("Thanks for watching!");

    const response = await guest.api.post("/onboarding/answers").send({ questionId: "displayName", mediaKey });

    expect(response.body).toEqual({ text: "", value: null, reply: "I didn’t hear anything. Could you try again?" });
  });

  it("refuses a photo", async ({ server }) => {
    const guest = await createGuest(server);
    const mediaKey = await uploadPhoto(guest);

    const response = await guest.api.post("/onboarding/answers").send({ questionId: "displayName", mediaKey });

    expect(response.body.error.code).toBe("file_unsupported");
  });
});
