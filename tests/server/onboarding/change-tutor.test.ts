import { describe, expect } from "vitest";

import { loadTutorContext } from "@/server/tutor-context/load-tutor-context";
import { it } from "@/tests/server/fixtures";
import { insertFinishedCall } from "@/tests/support/test-calls";

describe("changing tutor", () => {
  it("keeps the goal and its points", async ({ server, subscriber }) => {
    await insertFinishedCall(server, subscriber.id);

    const response = await subscriber.api.patch("/me").send({ tutorPersonaId: "awa" });

    expect(response.body).toMatchObject({
      tutor: { tutorPersonaId: "awa", city: "Dakar" },
      goal: { reason: "Talk with my partner’s family in Lyon", points: 10 },
    });
  });

  it("gives the new tutor the previous tutor's memory", async ({ server, subscriber }) => {
    await insertFinishedCall(server, subscriber.id, { lines: [{ speaker: "user", fr: "Ma sœur s’appelle Léa." }] });
    await server.runPendingJobs();

    await subscriber.api.patch("/me").send({ tutorPersonaId: "awa" });

    const { tutor, learnerData } = await loadTutorContext(server, subscriber.id);
    expect(tutor.name).toBe("Awa");
    expect(learnerData.memory).toContainEqual({ kind: "person", text: expect.stringContaining("Léa") });
  });
});
