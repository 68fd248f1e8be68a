import { WebSocketServer } from "ws";

import type { Feature } from "@/server/feature";
import { idSchema } from "@/shared/api/fields";

import type { CallCapacity } from "./call-capacity";
import { serveSocket } from "./serve-socket";
import type { SessionDependencies } from "./session-context";
import { type CallSocket, createCallSocket } from "./socket/call-socket";

const MAX_FRAME_BYTES = 64 * 1024;
const SOCKET_PATH_PATTERN = /^\/calls\/([^/]+)\/socket$/;

export function createSocketServer(
  serverDependencies: SessionDependencies,
  capacity: CallCapacity,
): Required<Pick<Feature, "handleUpgrade" | "stop">> {
  const webSocketServer = new WebSocketServer({ noServer: true, maxPayload: MAX_FRAME_BYTES });
  const completionBySocket = new Map<CallSocket, Promise<unknown>>();

  return {
    handleUpgrade(request, connection, head) {
      const callId = idSchema.safeParse(request.url?.match(SOCKET_PATH_PATTERN)?.[1]).data;
      if (!callId) {
        connection.destroy();
        return;
      }
      webSocketServer.handleUpgrade(request, connection, head, (webSocket) => {
        const dependencies = { ...serverDependencies, logger: serverDependencies.logger.child({ callId }) };
        const socket = createCallSocket(dependencies, webSocket);
        const completion = serveSocket(dependencies, { socket, callId, capacity });
        completionBySocket.set(socket, completion);
        void completion.then(() => completionBySocket.delete(socket));
      });
    },
    // The calls stay active, and each app reconnects to another process.
    async stop() {
      webSocketServer.close();
      for (const socket of completionBySocket.keys()) {
        socket.close("server_restart");
      }
      await Promise.all(completionBySocket.values());
    },
  };
}
