import { on } from "node:events";
import type { WebSocket } from "ws";

import type { Dependencies } from "@/server/dependencies";
import type { PcmAudio } from "@/shared/audio/pcm";
import { encodeWav } from "@/shared/audio/wav";
import type { ServerEvent } from "@/shared/call-protocol";

import { createFrameBudget } from "./frame-budget";
import { type CallFrame, parseFrame } from "./parse-frame";

/** The socket stops reading while this many frames wait to be handled. */
const MAX_BUFFERED_FRAMES = 64;
/** A phone without a network never answers the closing handshake. */
const CLOSE_TIMEOUT_MS = 2_000;

const CLOSE_CODE_BY_REASON = {
  call_ended: 1000,
  policy_violation: 1008,
  internal_error: 1011,
  server_restart: 1012,
  server_busy: 1013,
  superseded: 4000,
};
type CloseReason = keyof typeof CLOSE_CODE_BY_REASON;

export type CallSocket = {
  /** The app's frames, in order. It ends when the socket closes. */
  frames: AsyncGenerator<CallFrame, undefined>;
  sendEvent(event: ServerEvent): void;
  sendAudio(audio: PcmAudio): void;
  close(reason: CloseReason): void;
};

export function createCallSocket(
  { clock, logger }: Dependencies<"clock" | "logger">,
  webSocket: WebSocket,
): CallSocket {
  const frameBudget = createFrameBudget(clock);
  const messages = on(webSocket, "message", { close: ["close"], highWaterMark: MAX_BUFFERED_FRAMES });
  // ws closes the socket after a protocol error. Without a listener the error would also crash the process.
  webSocket.on("error", (error) => logger.debug({ error }, "call socket error"));

  function closeSocket(reason: CloseReason): void {
    webSocket.close(CLOSE_CODE_BY_REASON[reason], reason);
    webSocket.resume();
    setTimeout(() => webSocket.terminate(), CLOSE_TIMEOUT_MS).unref();
  }

  async function* readFrames(): AsyncGenerator<CallFrame, undefined> {
    try {
      for await (const [data, isBinary] of messages) {
        if (!frameBudget.consumeFrame(data.length, isBinary)) {
          throw new RangeError("Frames arrive faster than real time");
        }
        yield parseFrame(data, isBinary);
      }
    } catch (error) {
      logger.warn({ error }, "call socket violated the protocol");
      closeSocket("policy_violation");
    }
  }

  return {
    frames: readFrames(),
    sendEvent: (event) => webSocket.send(JSON.stringify(event)),
    sendAudio: (audio) => webSocket.send(encodeWav(audio)),
    close: closeSocket,
  };
}
