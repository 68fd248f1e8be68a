import express, { type ErrorRequestHandler, type Request, type Response } from "express";
import multer from "multer";
import { once } from "node:events";
import http from "node:http";
import { WebSocketServer } from "ws";

import { createFakeAi, type FakeAi } from "@/dev/server/ai/create-fake-ai";
import type { Environment } from "@/server/config/parse-environment";
import { startListening } from "@/server/http/start-listening";

import { createRealtimeEndpoint, type RealtimeEndpoint } from "./ai-protocol-server-realtime";
import { createProtocolRouter } from "./ai-protocol-server-routes";

const API_KEY = "test-api-key";

/** An OpenAI-compatible service on a loopback port. It answers from the scripted fakes, whose controls it exposes. */
export type AiProtocolServer = FakeAi & {
  /** The `AI_` variables that point the real adapters at this server. */
  environment: Environment;
  httpRequests: Pick<Request, "path" | "headers" | "body" | "file">[];
  /** Replaces the handling of the next HTTP request. */
  queueHttpResponse(sendResponse: (response: Response) => void): void;
  realtime: RealtimeEndpoint;
  stop(): Promise<void>;
};

const handleError: ErrorRequestHandler = (_error, _request, response, _next) => {
  if (response.headersSent) {
    response.destroy();
  } else {
    response.status(500).json({ error: { message: "The fake failed", type: "server_error", code: null } });
  }
};

export async function startAiProtocolServer(fakeAi = createFakeAi()): Promise<AiProtocolServer> {
  const realtime = createRealtimeEndpoint(fakeAi.speechSynthesizer);
  const httpRequests: AiProtocolServer["httpRequests"] = [];
  const queuedResponses: ((response: Response) => void)[] = [];

  const app = express()
    .use(express.json({ limit: "20mb" }), multer().single("file"))
    .use(({ path, headers, body, file }, response, next) => {
      httpRequests.push({ path, headers, body, file });
      const sendResponse = queuedResponses.shift() ?? (() => next());
      sendResponse(response);
    })
    .use("/v1", createProtocolRouter(fakeAi))
    .use(handleError);

  const server = http.createServer(app);
  const isAuthorized = ({ req }: { req: http.IncomingMessage }): boolean =>
    req.headers.authorization === `Bearer ${API_KEY}`;
  new WebSocketServer({ server, path: "/v1/realtime", verifyClient: isAuthorized }).on(
    "connection",
    realtime.handleConnection,
  );
  const port = await startListening(server, 0, "127.0.0.1");

  return {
    ...fakeAi,
    environment: {
      AI_BASE_URL: `http://127.0.0.1:${port}/v1`,
      AI_API_KEY: API_KEY,
      AI_CHAT_MODEL: "test-chat",
      AI_TRANSCRIPTION_MODEL: "test-transcription",
      AI_SPEECH_MODEL: "test-speech",
      AI_SPEECH_PROTOCOL: "realtime",
    },
    httpRequests,
    queueHttpResponse: (sendResponse) => queuedResponses.push(sendResponse),
    realtime,
    async stop() {
      const closed = once(server.close(), "close");
      realtime.sockets.forEach((socket) => socket.terminate());
      server.closeAllConnections();
      await closed;
    },
  };
}
