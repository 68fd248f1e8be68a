import { randomUUID } from "node:crypto";

import { memoryItems } from "@/server/db/schema/memory";
import { insertFinishedCall } from "@/tests/support/test-calls";
import { uploadVoiceNote } from "@/tests/support/test-media";
import { insertMessages, postMessage } from "@/tests/support/test-messages";
import { PUSH_TOKEN, startRing } from "@/tests/support/test-rings";
import type { TestServer } from "@/tests/support/test-server";
import type { TestUser } from "@/tests/support/test-users";

/** `id` replaces the parameter in the path of `route`. */
type RouteRequest = { route: string; id?: string; query?: string; body?: unknown };

type ResourceIds = Record<
  "callId" | "ringId" | "mediaKey" | "messageId" | "tutorMessageId" | "memoryItemId" | "phraseId",
  string
>;

/** Gives `owner` one resource of each kind that a request can name. */
export async function createResources(server: TestServer, owner: TestUser): Promise<ResourceIds> {
  const [tutorMessageId, memoryItemId] = [randomUUID(), randomUUID()];
  const board = { phrase: "Je suis fatiguée", gloss: "I’m tired", note: null };
  const call = await insertFinishedCall(server, owner.id, { lines: [{ speaker: "tutor", fr: "On dit ça.", board }] });
  await insertMessages(server, owner.id, [{ id: tutorMessageId, sender: "tutor", text: "Salut" }]);
  const memoryItem = { id: memoryItemId, kind: "person", topicKey: "lea", text: "Your sister Léa" } as const;
  await server.db.insert(memoryItems).values({ ...memoryItem, userId: owner.id, updatedAt: server.clock.now() });
  return {
    callId: call.id,
    ringId: await startRing(server, owner),
    mediaKey: await uploadVoiceNote(owner),
    messageId: (await postMessage(owner, { text: "Bonjour" })).id,
    tutorMessageId,
    memoryItemId,
    phraseId: (await owner.api.get("/phrases")).body.phrases[0].id,
  };
}

/** Requests that name a resource, in an order in which all of them succeed for its owner. */
export function listResourceRequests(ids: ResourceIds): RouteRequest[] {
  const { callId, ringId, mediaKey } = ids;
  return [
    { route: "GET /calls/:id", id: callId },
    { route: "POST /calls/:id/end", id: callId, body: { reason: "user_request" } },
    { route: "GET /calls/:id/ring", id: ringId },
    { route: "POST /calls/:id/snooze", id: ringId },
    { route: "POST /calls/:id/decline", id: ringId },
    { route: "GET /media/:key", id: mediaKey },
    { route: "POST /messages/:id/reply", id: ids.messageId },
    { route: "POST /messages", body: { id: randomUUID(), mediaKey, waveform: [0.5] } },
    { route: "POST /onboarding/answers", body: { questionId: "reason", mediaKey } },
    { route: "POST /practice-attempts", body: { callId, audioKey: mediaKey, targetPhrase: "Bonjour" } },
    { route: "POST /reports", body: { target: { callId, seq: 1 }, reason: "other" } },
    { route: "POST /reports", body: { target: { messageId: ids.tutorMessageId }, reason: "other" } },
    { route: "DELETE /memory-items/:id", id: ids.memoryItemId },
    { route: "DELETE /phrases/:id", id: ids.phraseId },
    { route: "DELETE /calls/:id", id: callId },
  ];
}

/** Requests with a valid body that names no resource. */
export function listBodyRequests(): RouteRequest[] {
  const [email, timezone, text] = ["maya@example.com", "Europe/Paris", "Bonjour"];
  const profile = { displayName: "Maya", reason: "Travel", level: "A2", pace: "normal", grammaticalGender: "feminine" };
  return [
    { route: "POST /users/guest", body: { timezone, consentVersion: 1 } },
    { route: "POST /auth/code", body: { email } },
    { route: "POST /auth/verify", body: { email, code: "123456", timezone } },
    { route: "POST /delete-account/code", body: { email } },
    { route: "POST /delete-account", body: { email, code: "123456" } },
    { route: "POST /onboarding", body: { ...profile, interests: ["Food"] } },
    { route: "POST /onboarding/answers", body: { questionId: "displayName", text } },
    { route: "PATCH /me", body: { ...profile, timezone, waitsForDone: true, tutorPersonaId: "karim" } },
    { route: "POST /goal", body: { reason: "Work" } },
    { route: "POST /purchases", body: { receipt: "receipt" } },
    { route: "POST /speech", body: { text, speaker: "tutor", isSlower: true } },
    { route: "POST /messages", body: { id: randomUUID(), text } },
    { route: "POST /calls", body: { ringingCallId: randomUUID() } },
    { route: "PUT /schedule", body: { slots: [{ weekday: 1, localTime: "09:00", enabled: true }] } },
    { route: "PUT /push-token", body: { pushToken: PUSH_TOKEN, platform: "ios" } },
  ];
}

/** Resolves with the response's status. A `Uint8Array` body is sent as it is, and any other as JSON. */
export async function sendRequest(
  server: TestServer,
  { route, id = "", query = "", body }: RouteRequest,
  user?: TestUser,
): Promise<number> {
  const [method, path = ""] = route.split(" ");
  const response = await fetch(`${server.url}${path.replace(/:\w+/, () => id)}?${query}`, {
    method,
    headers: { "Content-Type": "application/json", ...(user && { Authorization: `Bearer ${user.token}` }) },
    body: body instanceof Uint8Array ? Buffer.from(body) : JSON.stringify(body),
  });
  await response.arrayBuffer();
  return response.status;
}
