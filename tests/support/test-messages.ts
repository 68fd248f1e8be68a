import { EventSourceParserStream } from "eventsource-parser/stream";
import { randomUUID } from "node:crypto";

import { messages, type NewMessage } from "@/server/db/schema/messages";
import type { Dependencies } from "@/server/dependencies";
import { type Message, type ReplyEvent, replyEventSchema, type SendMessageRequest } from "@/shared/api/messages";

import type { TestUser } from "./test-users";

export async function postMessage(user: TestUser, body: Partial<SendMessageRequest>): Promise<Message> {
  const response = await user.api
    .post("/messages")
    .send({ id: randomUUID(), ...body })
    .expect(201);
  return response.body.message;
}

/** Returns the newest page of the thread, oldest first. */
export async function listMessages(user: TestUser): Promise<Message[]> {
  return (await user.api.get("/messages").expect(200)).body.messages.reverse();
}

/** Resolves when the headers arrive. */
export function openReplyStream(server: { url: string }, user: TestUser, messageId: string): Promise<Response> {
  return fetch(`${server.url}/messages/${messageId}/reply`, {
    method: "POST",
    headers: { Authorization: `Bearer ${user.token}` },
  });
}

/** Yields the events of the reply as they arrive. */
export async function* streamReplyEvents(
  server: { url: string },
  user: TestUser,
  messageId: string,
): AsyncGenerator<ReplyEvent> {
  const { ok, status, body } = await openReplyStream(server, user, messageId);
  if (!ok || !body) {
    throw new Error(`The reply request failed with status=${status}`);
  }
  for await (const { data } of body.pipeThrough(new TextDecoderStream()).pipeThrough(new EventSourceParserStream())) {
    yield replyEventSchema.parse(JSON.parse(data));
  }
}

export async function requestReply(server: { url: string }, user: TestUser, messageId: string): Promise<ReplyEvent[]> {
  const events: ReplyEvent[] = [];
  for await (const event of streamReplyEvents(server, user, messageId)) {
    events.push(event);
  }
  return events;
}

/** Sends a message, and returns the events of its reply. */
export async function exchangeMessage(
  server: { url: string },
  user: TestUser,
  body: Partial<SendMessageRequest>,
): Promise<ReplyEvent[]> {
  return requestReply(server, user, (await postMessage(user, body)).id);
}

/** Inserts history that awaits no reply. A message is the learner's unless it names its `sender`. */
export async function insertMessages(
  { db, clock }: Dependencies<"db" | "clock">,
  userId: string,
  rows: Partial<NewMessage>[],
): Promise<void> {
  const defaults = { userId, sender: "user", createdAt: clock.now() } as const;
  await db.insert(messages).values(rows.map((row) => ({ ...defaults, id: randomUUID(), ...row })));
}
