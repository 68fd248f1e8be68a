import express from "express";
import { once } from "node:events";
import http from "node:http";

import { startListening } from "@/server/http/start-listening";
import type { PushMessage } from "@/server/push/push-sender";

export type SendRequest = { messages: PushMessage[]; authorization: string | undefined; receivedAtMs: number };

/** An HTTP status, a body with a status, or a connection that is closed without a response. */
type Failure = number | { status: number; body: object } | "disconnect";

/** A loopback server that follows the documented protocol of Expo's push API. */
export type ExpoPushServer = {
  url: string;
  sendRequests: SendRequest[];
  /** Each send request consumes one entry. */
  failures: Failure[];
  /** The error code of a ticket, or of a receipt, by push token. */
  ticketErrors: Record<string, string>;
  receiptErrors: Record<string, string>;
  stop(): Promise<void>;
};

function createResult(errorCode: string | undefined, id?: string): object {
  return errorCode ? { status: "error", message: "Test error", details: { error: errorCode } } : { status: "ok", id };
}

export async function startExpoPushServer({ latencyMs = 0 } = {}): Promise<ExpoPushServer> {
  const app = express().use(express.json({ limit: "1mb" }));
  const httpServer = http.createServer(app);
  const port = await startListening(httpServer, 0, "127.0.0.1");
  const tokenByTicketId = new Map<string, string>();
  const pushServer: ExpoPushServer = {
    url: `http://127.0.0.1:${port}/push`,
    sendRequests: [],
    failures: [],
    ticketErrors: {},
    receiptErrors: {},
    async stop() {
      httpServer.closeAllConnections();
      await once(httpServer.close(), "close");
    },
  };

  function createTicket({ to }: PushMessage): object {
    const ticketId = `ticket-${tokenByTicketId.size + 1}`;
    tokenByTicketId.set(ticketId, to);
    return createResult(pushServer.ticketErrors[to], ticketId);
  }

  app.post("/push/send", (request, response) => {
    const messages: PushMessage[] = request.body;
    pushServer.sendRequests.push({ messages, authorization: request.get("Authorization"), receivedAtMs: Date.now() });
    const failure = pushServer.failures.shift();
    if (failure === "disconnect") {
      response.destroy();
    } else if (typeof failure === "number") {
      response.sendStatus(failure);
    } else if (failure) {
      response.status(failure.status).json(failure.body);
    } else {
      setTimeout(() => response.json({ data: messages.map(createTicket) }), latencyMs);
    }
  });

  app.post("/push/getReceipts", (request, response) => {
    const ticketIds: string[] = request.body.ids;
    const receipts = ticketIds.map((id) => [id, createResult(pushServer.receiptErrors[tokenByTicketId.get(id)!])]);
    response.json({ data: Object.fromEntries(receipts) });
  });

  return pushServer;
}
