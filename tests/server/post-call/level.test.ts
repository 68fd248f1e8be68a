import { describe, expect } from "vitest";

import type { CallSummary } from "@/shared/api/call-summary";
import { SECOND_MS } from "@/shared/durations";
import { it } from "@/tests/server/fixtures";
import type { TestLine } from "@/tests/support/test-calls";
import { completeCall } from "@/tests/support/test-learning";
import type { TestServer } from "@/tests/support/test-server";
import { getAccount, type TestUser } from "@/tests/support/test-users";

const CORRECT_FRENCH: TestLine = { speaker: "user", fr: "Je suis allée au marché.", turnDurationMs: 60_000 };

/** Makes one call for each line, and returns the level change that each summary announces. */
async function listLevelChanges(
  server: TestServer,
  user: TestUser,
  lines: TestLine[],
): Promise<CallSummary["levelChange"][]> {
  const levelChanges = [];
  for (const line of lines) {
    levelChanges.push((await completeCall(server, user, [line])).levelChange);
    await server.clock.advanceTime(SECOND_MS);
  }
  return levelChanges;
}

describe("the level", () => {
  it("is recomputed after each group of three calls", async ({ server, subscriber }) => {
    const levelChanges = await listLevelChanges(server, subscriber, Array(6).fill(CORRECT_FRENCH));

    expect(levelChanges).toEqual([null, null, { from: "A2", to: "B1" }, null, null, { from: "B1", to: "B2" }]);
  });

  it("drops after three fixes in a minute of French", async ({ server, subscriber }) => {
    const lines = ["j’ai allé", "je suis faim", "beaucoup des"].map<TestLine>((said) => ({
      speaker: "user",
      fr: said,
      turnDurationMs: 20_000,
      fix: { said, better: "mieux" },
    }));

    await listLevelChanges(server, subscriber, lines);

    expect((await getAccount(subscriber)).user.level).toBe("A1");
  });

  it("holds after three calls of English only", async ({ server, subscriber }) => {
    const englishLine: TestLine = {
      speaker: "user",
      fr: "I went to the market.",
      language: "en",
      turnDurationMs: 60_000,
    };

    await listLevelChanges(server, subscriber, Array(3).fill(englishLine));

    expect((await getAccount(subscriber)).user.level).toBe("A2");
  });

  it("starts a new group when the learner edits it", async ({ server, subscriber }) => {
    await listLevelChanges(server, subscriber, Array(2).fill(CORRECT_FRENCH));

    await subscriber.api.patch("/me").send({ level: "A1" });

    const levelChanges = await listLevelChanges(server, subscriber, Array(3).fill(CORRECT_FRENCH));
    expect(levelChanges).toEqual([null, null, { from: "A1", to: "A2" }]);
  });
});
