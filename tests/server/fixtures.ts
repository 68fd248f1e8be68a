import { test } from "vitest";

import { clearDatabase, createTestDatabase } from "@/tests/support/test-database";
import { startTestServer, type TestServer, type TestServerOptions } from "@/tests/support/test-server";
import { createLearner, createSubscriber, type TestUser } from "@/tests/support/test-users";

/** A Wednesday, 10:00 in Paris. */
export const TEST_START_TIME = new Date("2027-01-13T09:00:00Z");

type ServerFixtures = {
  databaseUrl: string;
  /** Starts a server that stops after the test. The servers of one test share a database. */
  startServer(options?: TestServerOptions): Promise<TestServer>;
  server: TestServer;
  learner: TestUser;
  subscriber: TestUser;
};

/** Each test gets its own server, an empty database and a clock that is stopped at `TEST_START_TIME`. */
export const it = test.extend<ServerFixtures>({
  databaseUrl: [
    async ({}, provide) => {
      const database = await createTestDatabase();
      await provide(database.url);
      await database.drop();
    },
    { scope: "worker" },
  ],
  startServer: async ({ databaseUrl }, provide) => {
    const servers: TestServer[] = [];
    await provide(async (options) => {
      const server = await startTestServer(databaseUrl, { frozenAt: TEST_START_TIME, ...options });
      servers.push(server);
      return server;
    });
    await Promise.all(servers.map((server) => server.stop()));
    await clearDatabase(databaseUrl);
  },
  server: async ({ startServer }, provide) => provide(await startServer()),
  learner: async ({ server }, provide) => provide(await createLearner(server)),
  subscriber: async ({ server }, provide) => provide(await createSubscriber(server)),
});
