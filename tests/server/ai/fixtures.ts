import { type AiServices, createAiServices } from "@/server/ai/create-ai-services";
import type { Environment } from "@/server/config/parse-environment";
import { createLogger } from "@/server/logger";
import { it as serverTest } from "@/tests/server/fixtures";
import { type AiProtocolServer, startAiProtocolServer } from "@/tests/support/ai-protocol-server";
import { type ProductionServer, startProductionServer } from "@/tests/support/production-server";
import { clearDatabase } from "@/tests/support/test-database";

type AiFixtures = {
  aiServer: AiProtocolServer;
  /** Creates the real adapters, pointed at `aiServer`. */
  createAdapters(environment?: Environment): AiServices;
  /** Starts the built production server, which stops after the test. The servers of one test share a database. */
  startBuiltServer(environment?: Environment): Promise<ProductionServer>;
};

export const it = serverTest.extend<AiFixtures>({
  aiServer: async ({}, provide) => {
    const aiServer = await startAiProtocolServer();
    await provide(aiServer);
    await aiServer.stop();
  },
  createAdapters: ({ aiServer }, provide) =>
    provide((environment) => createAiServices({ ...aiServer.environment, ...environment }, createLogger("silent"))),
  startBuiltServer: async ({ databaseUrl, aiServer }, provide) => {
    const servers: ProductionServer[] = [];
    await provide(async (environment) => {
      const server = await startProductionServer({ databaseUrl, aiServer, environment });
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
    await clearDatabase(databaseUrl);
  },
});
