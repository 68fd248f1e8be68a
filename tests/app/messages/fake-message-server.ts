import { randomUUID } from "node:crypto";

import type { OutboxEntry } from "@/app/messages/outbox/outbox-entry";
import type { Message, ReplyEvent, SendMessageRequest } from "@/shared/api/messages";
import type { FakeRequest, FakeRoutes } from "@/tests/app/support/fake-api";

export function buildMessage(seq: number, overrides: Partial<Message> = {}): Message {
  return {
    id: randomUUID(),
    seq,
    sender: "user",
    text: `Message ${seq}`,
    translation: null,
    fix: null,
    mediaKind: "none",
    mediaKey: null,
    attachment: null,
    status: "sent",
    isAwaitingReply: false,
    createdAt: "2027-01-13T08:32:00.000Z",
    ...overrides,
  };
}

/** An outbox entry that failed three days before the tests' clock. */
export function buildFailedEntry(text: string): OutboxEntry {
  return { id: randomUUID(), text, media: null, mediaKey: null, failure: {}, createdAt: "2027-01-10T12:00:00Z" };
}

export function encodeEvent(event: ReplyEvent): Uint8Array<ArrayBuffer> {
  return new Uint8Array(Buffer.from(`data: ${JSON.stringify(event)}\n\n`));
}

export type FakeMessageServer = {
  /** Oldest first. */
  messages: Message[];
  getPage(): object;
  /** Stores the message once, and adds the route of its reply, "Réponse à TEXT", to `routes`. */
  storeMessage(request: FakeRequest, routes: FakeRoutes): object;
};

export function createFakeMessageServer(initialMessages: Message[] = []): FakeMessageServer {
  const messages = [...initialMessages];

  function storeReply(message: Message): Response {
    const reply = buildMessage(messages.length + 1, {
      sender: "tutor",
      text: `Réponse à ${message.text}`,
      translation: "Reply",
    });
    message.isAwaitingReply = false;
    messages.push(reply);
    return new Response(encodeEvent({ type: "done", message, reply }));
  }

  return {
    messages,
    getPage: () => ({ messages: [...messages].reverse(), nextCursor: null }),
    storeMessage({ body }, routes) {
      const { id, text = null } = body as SendMessageRequest;
      const message =
        messages.find((stored) => stored.id === id) ??
        buildMessage(messages.length + 1, { id, text, isAwaitingReply: true });
      if (!messages.includes(message)) {
        messages.push(message);
      }
      routes[`POST /messages/${id}/reply`] = () => storeReply(message);
      return { message };
    },
  };
}
