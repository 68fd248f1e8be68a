import { describe, expect } from "vitest";

import { it } from "@/tests/server/ai/fixtures";
import { startCall } from "@/tests/support/call-client";
import { createLearner } from "@/tests/support/test-users";

describe("the built production server", () => {
  it.for(["realtime", "http"])(
    "holds a call through its adapters with %s speech",
    async (protocol, { startBuiltServer }) => {
      const server = await startBuiltServer({ AI_SPEECH_PROTOCOL: protocol });
      const call = await startCall(server, await createLearner(server));

      await call.speakTurn("Ça va bien, merci.");

      expect((await call.endCall()).captions.map(({ fr }) => fr)).toEqual([
        "Bonjour Maya, moi c’est Camille !",
        "Comment ça va aujourd’hui ?",
        "Ça va bien, merci.",
        "Tant mieux !",
        "Qu’as-tu fait ce matin ?",
      ]);
    },
  );

  it("stops with the name of a missing variable", async ({ startBuiltServer }) => {
    await expect(startBuiltServer({ AI_CHAT_MODEL: undefined })).rejects.toThrow(
      "exitCode=1: AI_CHAT_MODEL: Required, but not set",
    );
  });

  it("has no /dev routes", async ({ startBuiltServer }) => {
    const learner = await createLearner(await startBuiltServer());

    await learner.api.get("/dev").expect(404);
    await learner.api.get("/dev/emails").expect(404);
    await learner.api.post("/dev/plan").send({ userId: learner.id, plan: "yearly" }).expect(404);
  });

  it("allows no cross-origin requests", async ({ startBuiltServer }) => {
    const { api } = await startBuiltServer();

    const response = await api.get("/health").set("Origin", "http://localhost:8081").expect(200);

    expect(response.headers["access-control-allow-origin"]).toBeUndefined();
  });
});
