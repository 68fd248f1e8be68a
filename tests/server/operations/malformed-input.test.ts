import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { describe, expect } from "vitest";

import { encodeWav } from "@/shared/audio/wav";
import { MINUTE_MS } from "@/shared/durations";
import { it } from "@/tests/server/fixtures";
import { startCall } from "@/tests/support/call-client";
import { openCallSocket } from "@/tests/support/call-client-socket";
import { advanceAndRunJobs } from "@/tests/support/test-jobs";
import { createSolidImage, postMedia, readMediaFixture, uploadVoiceNote } from "@/tests/support/test-media";
import { saveSlots } from "@/tests/support/test-rings";
import { createLearner } from "@/tests/support/test-users";

import { listRoutes } from "./list-routes";
import { corruptBytes, corruptValue, malformedUrlComponent } from "./malformed-values";
import { createResources, listBodyRequests, listResourceRequests, sendRequest } from "./sample-requests";

const CALL_EVENTS = [
  { type: "playback_finished", seq: 1 },
  { type: "interrupt", lastPlayedSeq: 1 },
  { type: "text_turn", text: "Bonjour" },
  { type: "set_speed", isSlower: true },
  { type: "finish_turn" },
  { type: "pause" },
  { type: "resume" },
];

async function assertNoServerError<Input>(
  inputs: fc.Arbitrary<Input>,
  runCount: number,
  sendInput: (input: Input) => Promise<number>,
): Promise<void> {
  const property = fc.asyncProperty(inputs, async (input) => (await sendInput(input)) < 500);
  await fc.assert(property, { seed: 1, numRuns: runCount });
}

describe("a request never causes a server error", () => {
  it("with one part of its body corrupted", async ({ server, subscriber }) => {
    const samples = [...listBodyRequests(), ...listResourceRequests(await createResources(server, subscriber))];
    const requests = fc
      .constantFrom(...samples.filter(({ body }) => body))
      .chain((sample) => corruptValue(sample.body).map((body) => ({ ...sample, body })));

    await assertNoServerError(requests, 500, (request) => sendRequest(server, request, subscriber));
  });

  it("with corrupted JSON", async ({ server, learner }) => {
    const bodies = corruptBytes(Buffer.from('{"displayName":"Zoé Dupont"}'));

    await assertNoServerError(bodies, 50, (body) => sendRequest(server, { route: "PATCH /me", body }, learner));
  });

  it("with a malformed id", async ({ server, learner }) => {
    const route = fc.constantFrom(...listRoutes(server).filter((name) => name.includes(":")));
    const requests = fc.record({ route, id: malformedUrlComponent });

    await assertNoServerError(requests, 100, (request) => sendRequest(server, request, learner));
  });

  it("with a malformed query", async ({ server, learner }) => {
    const parameter = fc.tuple(fc.constantFrom("cursor", "search", "cursor[a]"), malformedUrlComponent);
    const requests = fc.record({
      route: fc.constantFrom("GET /calls", "GET /messages", "GET /phrases"),
      query: fc.array(parameter, { maxLength: 2 }).map((pairs) => pairs.map((pair) => pair.join("=")).join("&")),
    });

    await assertNoServerError(requests, 150, (request) => sendRequest(server, request, learner));
  });

  it("with a malformed Range header", async ({ learner }) => {
    const path = `/media/${await uploadVoiceNote(learner)}`;
    const ranges = fc.stringMatching(/^bytes=(\d{0,5}|9{30})-{0,2}(\d{0,5}|9{30})(,-?\d{0,4})?$/);

    await assertNoServerError(ranges, 50, async (range) => (await learner.api.get(path).set("Range", range)).status);
  });

  it("with a corrupted upload", async ({ learner }) => {
    const files = fc.oneof(
      corruptBytes(await createSolidImage(8, 8).jpeg().toBuffer()),
      corruptBytes(await createSolidImage(8, 8).png().toBuffer()),
      corruptBytes(encodeWav({ samples: new Int16Array(16), sampleRate: 16_000 })),
      corruptBytes(readMediaFixture("tone-2-seconds.m4a")),
    );

    await assertNoServerError(files, 100, async (bytes) => (await postMedia(learner, bytes)).status);
  });
});

describe("a call socket", () => {
  it("is closed as a policy violation after any corrupted first frame", async ({ server }) => {
    const events = corruptValue({ type: "authenticate", token: "unknown", lastPlayedSeq: 0 });

    const property = fc.asyncProperty(events, async (event) => {
      const socket = await openCallSocket(server.url, randomUUID());
      socket.sendFrame(JSON.stringify(event) ?? "");

      expect(await socket.waitForClose()).toBe(1008);
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });

  it("answers a turn after corrupted, valid and binary frames in any order", async ({ server }) => {
    const validEvents = fc.constantFrom(...CALL_EVENTS);
    const textFrames = fc
      .oneof(validEvents, validEvents.chain(corruptValue))
      .map((event) => JSON.stringify(event) ?? "");
    const frameLists = fc.array(fc.oneof(textFrames, fc.uint8Array()), { minLength: 60, maxLength: 60 });

    const property = fc.asyncProperty(frameLists, async (frames) => {
      const call = await startCall(server, await createLearner(server));
      frames.forEach(call.sendFrame);
      call.sendEvent({ type: "text_turn", text: "Ça va bien." });

      await expect.poll(() => call.listCaptions("user").at(-1)?.fr).toBe("Ça va bien.");
      await expect.poll(() => call.listCaptions().at(-1)?.speaker).toBe("tutor");
    });
    await fc.assert(property, { seed: 1, numRuns: 4 });
  });
});

describe("a time zone abbreviation", () => {
  it("of one user does not stop the rings of another", async ({ server, learner }) => {
    await server.api.post("/users/guest").send({ timezone: "PST", consentVersion: 1 }).expect(201);
    await saveSlots(learner, [{ weekday: 3, localTime: "10:01" }]);

    await advanceAndRunJobs(server, MINUTE_MS);

    expect((await learner.api.get("/calls/ringing")).body.call).toMatchObject({ state: "ringing" });
  });
});
