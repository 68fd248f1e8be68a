import { once } from "node:events";
import type { Server } from "node:http";

/**
 * Returns a function that closes `httpServer` once its requests have been answered. `close()` alone also waits for
 * connections that a client opened in advance and never used, which takes a minute.
 */
export function createGracefulClose(httpServer: Server): () => Promise<void> {
  let activeRequestCount = 0;

  function closeConnectionsIfDrained(): void {
    if (!httpServer.listening && activeRequestCount === 0) {
      httpServer.closeAllConnections();
    }
  }

  httpServer.on("request", (_request, response) => {
    activeRequestCount += 1;
    response.once("close", () => {
      activeRequestCount -= 1;
      closeConnectionsIfDrained();
    });
  });

  return async () => {
    httpServer.close();
    closeConnectionsIfDrained();
    await once(httpServer, "close");
  };
}
