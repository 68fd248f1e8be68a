import type { Response } from "express";

import { REPLY_HEARTBEAT_INTERVAL_MS, type ReplyEvent } from "@/shared/api/messages";

type EventStream = {
  /** Aborts when the client leaves. */
  signal: AbortSignal;
  sendEvent(event: ReplyEvent): void;
  close(): void;
};

/** Starts a response of server-sent events. Heartbeat comments keep the app's inactivity timeout from expiring. */
export function openEventStream(response: Response): EventStream {
  const controller = new AbortController();
  response.once("close", () => controller.abort());
  // nginx buffers a response unless X-Accel-Buffering says otherwise.
  response.type("text/event-stream").set("X-Accel-Buffering", "no").flushHeaders();
  const heartbeatInterval = setInterval(() => response.write(":\n\n"), REPLY_HEARTBEAT_INTERVAL_MS);
  return {
    signal: controller.signal,
    sendEvent: (event) => response.write(`data: ${JSON.stringify(event)}\n\n`),
    close() {
      clearInterval(heartbeatInterval);
      response.end();
    },
  };
}
