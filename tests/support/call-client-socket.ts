import { once } from "node:events";
import { WebSocket } from "ws";

import { type ClientEvent, HEARTBEAT_INTERVAL_MS, type ServerEvent, serverEventSchema } from "@/shared/call-protocol";

import { splitIntoFrames } from "./call-client-audio";
import { waitUntil } from "./wait-until";

/** A server event, or a binary frame. */
type ReceivedEvent = ServerEvent | { type: "audio"; wav: Buffer };
type EventOf<Type extends ReceivedEvent["type"]> = Extract<ReceivedEvent, { type: Type }>;

export type TestCallSocket = {
  /** Everything received so far, in order. */
  events: ReceivedEvent[];
  listEvents<Type extends ReceivedEvent["type"]>(type: Type): EventOf<Type>[];
  /** Resolves with the `occurrence`-th event of this type, counted from 1, whether it has arrived already or not. */
  waitForEvent<Type extends ReceivedEvent["type"]>(type: Type, occurrence?: number): Promise<EventOf<Type>>;
  /** On the scale of `performance.now()`. */
  getArrivalTimeMs(event: ReceivedEvent): number;
  /** Resolves with the close code. */
  waitForClose(): Promise<number>;
  sendEvent(event: ClientEvent): void;
  /** Sends `samples` at once, in frames of the phone's size. */
  sendAudio(samples: Int16Array): void;
  sendFrame(data: string | Uint8Array): void;
  /** Sends a heartbeat at the app's interval until the socket closes. */
  startHeartbeats(): void;
  /** Drops the connection without a closing handshake. */
  disconnect(): void;
};

/** Opens a call's socket without authenticating. */
export async function openCallSocket(
  serverUrl: string,
  callId: string,
  onEvent?: (event: ReceivedEvent) => void,
): Promise<TestCallSocket> {
  const webSocket = new WebSocket(`${serverUrl}/calls/${callId}/socket`);
  const events: ReceivedEvent[] = [];
  const arrivalTimesMs = new Map<ReceivedEvent, number>();
  const closeCode = new Promise<number>((resolve) => webSocket.once("close", resolve));
  webSocket.on("message", (data: Buffer, isBinary) => {
    const event: ReceivedEvent = isBinary
      ? { type: "audio", wav: data }
      : serverEventSchema.parse(JSON.parse(data.toString()));
    events.push(event);
    arrivalTimesMs.set(event, performance.now());
    onEvent?.(event);
  });
  await once(webSocket, "open");
  // A killed server resets the connection. "close" follows, with code 1006.
  webSocket.on("error", () => webSocket.terminate());

  const sendEvent = (event: ClientEvent): void => webSocket.send(JSON.stringify(event));

  function listEvents<Type extends ReceivedEvent["type"]>(type: Type): EventOf<Type>[] {
    return events.filter((event): event is EventOf<Type> => event.type === type);
  }

  return {
    events,
    listEvents,
    async waitForEvent(type, occurrence = 1) {
      await waitUntil(() => listEvents(type).length >= occurrence, `occurrence=${occurrence} of type=${type} arrives`);
      return listEvents(type)[occurrence - 1]!;
    },
    getArrivalTimeMs: (event) => arrivalTimesMs.get(event)!,
    waitForClose: () => closeCode,
    sendEvent,
    sendAudio: (samples) => splitIntoFrames(samples).forEach((frame) => webSocket.send(frame)),
    sendFrame: (data) => webSocket.send(data),
    startHeartbeats() {
      const interval = setInterval(() => sendEvent({ type: "heartbeat" }), HEARTBEAT_INTERVAL_MS);
      void closeCode.then(() => clearInterval(interval));
    },
    disconnect: () => webSocket.terminate(),
  };
}
