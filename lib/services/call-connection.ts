import { type ClientEvent, type ServerEvent, serverEventSchema } from "@/shared/call-protocol";

import type { WavBytes } from "./call-audio";

export type CallConnectionListener = {
  onOpen(): void;
  onEvent(event: ServerEvent): void;
  onAudio(wav: WavBytes): void;
  onClose(): void;
};

/** One socket of a call. Whatever is sent while it is not open is dropped. */
export type CallConnection = {
  sendEvent(event: ClientEvent): void;
  sendAudio(samples: Int16Array<ArrayBuffer>): void;
  /** The listener is not called afterwards. */
  close(): void;
};

export type OpenCallConnection = (callId: string, listener: CallConnectionListener) => CallConnection;

export function createWebSocketConnector(apiUrl: string): OpenCallConnection {
  return (callId, listener) => {
    const socket = new WebSocket(`${apiUrl.replace(/^http/, "ws")}/calls/${callId}/socket`);
    socket.binaryType = "arraybuffer";
    socket.onopen = () => listener.onOpen();
    socket.onclose = () => listener.onClose();
    socket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => {
      if (typeof data !== "string") {
        listener.onAudio(new Uint8Array(data));
        return;
      }
      // An installed app can be older than the server, so it ignores an event that it does not know.
      const event = serverEventSchema.safeParse(JSON.parse(data)).data;
      if (event) {
        listener.onEvent(event);
      }
    };

    function sendFrame(frame: string | Int16Array<ArrayBuffer>): void {
      // `send` throws while the socket is connecting.
      if (socket.readyState === WebSocket.OPEN) {
        socket.send(frame);
      }
    }

    return {
      sendEvent: (event) => sendFrame(JSON.stringify(event)),
      sendAudio: sendFrame,
      close() {
        socket.onopen = null;
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      },
    };
  };
}
