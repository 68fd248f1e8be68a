import { describe, expect, vi } from "vitest";

import { listCaptions } from "@/server/calls/queries";
import { reports } from "@/server/db/schema/reports";
import { it } from "@/tests/server/fixtures";
import { insertFinishedCall } from "@/tests/support/test-calls";
import { insertMessages } from "@/tests/support/test-messages";
import type { TestServer } from "@/tests/support/test-server";

const TUTOR_MESSAGE = {
  id: "7d9f1c1e-3b0a-4c57-9a55-0d2b6f1e8a01",
  sender: "tutor",
  text: "Salut !",
  translation: "Hi!",
} as const;
const MESSAGE_REPORT = { target: { messageId: TUTOR_MESSAGE.id }, reason: "offensive" };

async function insertTutorLine(server: TestServer, userId: string): Promise<object> {
  const call = await insertFinishedCall(server, userId, {
    lines: [{ speaker: "tutor", fr: "Ça va ?", en: "How are you?" }],
  });
  const [line] = await listCaptions(server.db, call.id);
  return { callId: call.id, seq: line?.seq };
}

describe("POST /reports", () => {
  it("stores the tutor's message with the reason", async ({ server, learner }) => {
    await insertMessages(server, learner.id, [TUTOR_MESSAGE]);

    await learner.api.post("/reports").send(MESSAGE_REPORT).expect(204);

    expect(await server.db.select().from(reports)).toMatchObject([{ ...MESSAGE_REPORT, reportedText: "Salut !\nHi!" }]);
  });

  it("stores a line of a transcript", async ({ server, learner }) => {
    const target = await insertTutorLine(server, learner.id);

    await learner.api.post("/reports").send({ target, reason: "incorrect" }).expect(204);

    expect(await server.db.select().from(reports)).toMatchObject([{ target, reportedText: "Ça va ?\nHow are you?" }]);
  });

  it("logs the report without the text", async ({ server, learner }) => {
    const logWarning = vi.spyOn(server.logger, "warn");
    await insertMessages(server, learner.id, [TUTOR_MESSAGE]);

    await learner.api.post("/reports").send(MESSAGE_REPORT);

    const expectedFields = { ...MESSAGE_REPORT, userId: learner.id, reportId: expect.any(String) };
    expect(logWarning).toHaveBeenCalledWith(expectedFields, "tutor content reported");
  });

  it("keeps one report for a target, with the latest reason", async ({ server, learner }) => {
    await insertMessages(server, learner.id, [TUTOR_MESSAGE]);
    await learner.api.post("/reports").send(MESSAGE_REPORT);

    await learner.api.post("/reports").send({ ...MESSAGE_REPORT, reason: "unsafe" });

    expect(await server.db.select().from(reports)).toMatchObject([{ reason: "unsafe" }]);
  });

  it("refuses a seq that no integer column holds", async ({ learner }) => {
    const response = await learner.api
      .post("/reports")
      .send({ target: { callId: TUTOR_MESSAGE.id, seq: 2 ** 31 }, reason: "other" });

    expect(response.status).toBe(400);
  });
});
