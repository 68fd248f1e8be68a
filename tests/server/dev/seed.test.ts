import { parseBuffer } from "music-metadata";
import { describe, expect, vi } from "vitest";

import { SEED_EMAIL, seedSubscriber } from "@/dev/server/seed/seed-subscriber";
import { it } from "@/tests/server/fixtures";
import { createSeededSubscriber } from "@/tests/support/seeded-subscriber";
import { createSubscriber } from "@/tests/support/test-users";

describe("seedSubscriber", () => {
  it("creates a subscriber's history without an AI request", async ({ server }) => {
    const chatRequest = vi.spyOn(server.chatModel, "streamCompletion");

    const { api } = await createSeededSubscriber(server);
    await server.runPendingJobs();

    expect((await api.get("/me")).body).toMatchObject({
      user: { level: "A2" },
      goal: { stars: 1 },
      entitlement: { active: true },
    });
    expect((await api.get("/me/statistics")).body).toEqual({ callCount: 8, spokenMinutes: 24, phraseCount: 24 });
    expect(chatRequest).not.toHaveBeenCalled();
  });

  it("stores a playable recording", async ({ server }) => {
    const { api } = await createSeededSubscriber(server);
    const [call] = (await api.get("/calls")).body.calls;

    const { format } = await parseBuffer((await api.get(`/media/${call.recordingKey}`).responseType("blob")).body);

    expect(format.duration).toBeGreaterThan(5);
  });

  it("leaves an existing account unchanged", async ({ server }) => {
    const { api } = await createSubscriber(server, { authSubject: SEED_EMAIL });

    await seedSubscriber(server);

    expect((await api.get("/calls")).body.calls).toEqual([]);
  });
});
