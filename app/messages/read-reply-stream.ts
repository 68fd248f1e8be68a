import { createParser } from "eventsource-parser";

import type { ApiClient } from "@/lib/api/api-client";
import { NetworkError, ServerError } from "@/lib/api/request-errors";
import { REPLY_HEARTBEAT_INTERVAL_MS, type ReplyEvent, replyEventSchema } from "@/shared/api/messages";

const INACTIVITY_TIMEOUT_MS = 3 * REPLY_HEARTBEAT_INTERVAL_MS;

export type ReplyProgress = Exclude<ReplyEvent, { type: "error" }>;

type ReplyStreamOptions = { signal: AbortSignal; onProgress(event: ReplyProgress): void };

async function readEvents(
  response: Response,
  onChunk: () => void,
  onEvent: (event: ReplyEvent) => void,
): Promise<void> {
  if (!response.body) {
    throw new NetworkError("The reply response has no body");
  }
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  const parser = createParser({ onEvent: ({ data }) => onEvent(replyEventSchema.parse(JSON.parse(data))) });
  let chunk = await reader.read();
  while (!chunk.done) {
    onChunk();
    // `stream` holds back the bytes of a character that continues in the next chunk.
    parser.feed(decoder.decode(chunk.value, { stream: true }));
    chunk = await reader.read();
  }
}

/** Requests the reply to a message. Rejects unless the stream reaches `done`; the request is safe to repeat. */
export async function readReplyStream(
  api: Pick<ApiClient, "sendRequest">,
  messageId: string,
  { signal, onProgress }: ReplyStreamOptions,
): Promise<void> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let inactivityTimeout: ReturnType<typeof setTimeout> | undefined;
  let isDone = false;

  function restartTimeout(): void {
    clearTimeout(inactivityTimeout);
    inactivityTimeout = setTimeout(abortRequest, INACTIVITY_TIMEOUT_MS);
  }

  function handleEvent(event: ReplyEvent): void {
    if (event.type === "error") {
      throw new ServerError(503, { code: event.code, message: `The reply to messageId=${messageId} failed` });
    }
    isDone = event.type === "done";
    onProgress(event);
  }

  signal.addEventListener("abort", abortRequest);
  restartTimeout();
  try {
    const response = await api.sendRequest("POST", `/messages/${messageId}/reply`, {
      body: {},
      signal: controller.signal,
    });
    await readEvents(response, restartTimeout, handleEvent);
  } finally {
    clearTimeout(inactivityTimeout);
    signal.removeEventListener("abort", abortRequest);
  }
  if (!isDone) {
    throw new NetworkError(`The reply stream for messageId=${messageId} ended early`);
  }
}
