import { createAdjustableClock } from "@/dev/server/adjustable-clock";
import type { Environment } from "@/server/config/parse-environment";

import { type AiProtocolServer, startAiProtocolServer } from "./ai-protocol-server";
import { type ExpoPushServer, startExpoPushServer } from "./expo-push-server";
import { createMediaDirectory, removeMediaDirectory } from "./media-directory";
import { type ProductionServer, startProductionServer } from "./production-server";
import { createTestDatabase, type TestDatabase } from "./test-database";

/** Production server processes that share a new database, a media directory, loopback services and a frozen time. */
export type Cluster = {
  database: TestDatabase;
  mediaDirectory: string;
  aiServer: AiProtocolServer;
  pushServer: ExpoPushServer;
  startProcess(environment?: Environment): Promise<ProductionServer>;
  /** Advances the clock of every running process, and waits for the timers that are due. */
  advanceTime(durationMs: number): Promise<void>;
  stop(): Promise<void>;
};

/** The cluster has no process until `startProcess` is called. */
export async function createCluster(startTime: Date): Promise<Cluster> {
  const database = await createTestDatabase();
  const mediaDirectory = await createMediaDirectory();
  const aiServer = await startAiProtocolServer();
  const pushServer = await startExpoPushServer();
  const clock = createAdjustableClock(startTime);
  const servers: ProductionServer[] = [];

  return {
    database,
    mediaDirectory,
    aiServer,
    pushServer,
    async startProcess(environment) {
      const server = await startProductionServer({
        databaseUrl: database.url,
        aiServer,
        entryPath: "adjustable-clock.mjs",
        // Optimizing the voice model's WebAssembly takes almost half of a short-lived process's CPU time.
        nodeOptions: ["--liftoff-only"],
        environment: {
          FROZEN_AT: clock.now().toISOString(),
          MEDIA_DIRECTORY: mediaDirectory,
          EXPO_PUSH_URL: pushServer.url,
          ...environment,
        },
      });
      servers.push(server);
      return { ...server, clock };
    },
    async advanceTime(advanceMs) {
      await clock.advanceTime(advanceMs);
      const runningServers = servers.filter((server) => server.isRunning());
      await Promise.all(runningServers.map((server) => server.sendIpcMessage({ advanceMs })));
    },
    async stop() {
      await Promise.all(servers.map((server) => server.stop()));
      await Promise.all([aiServer.stop(), pushServer.stop(), database.drop()]);
      await removeMediaDirectory(mediaDirectory);
    },
  };
}
