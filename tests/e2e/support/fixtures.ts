import { test as baseTest, expect } from "@playwright/test";
import path from "node:path";

import { BROWSER_TOKEN_KEY } from "@/dev/app/browser/browser-token-store";
import { clearDatabase, createTestDatabase } from "@/tests/support/test-database";
import { startTestServer, type TestServer } from "@/tests/support/test-server";

import { createLaunchOptions, type MicrophoneInput } from "./chromium";

type TestFixtures = {
  /** This test's own server, with an empty database and a running clock. */
  server: TestServer;
  /** Opens the preview, signed in as `user` or else as a fresh install. An uncaught error in the page fails the test. */
  openApp(user?: { token: string }): Promise<void>;
};

type WorkerFixtures = { databaseUrl: string; microphoneInput: MicrophoneInput };

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  microphoneInput: ["silence", { scope: "worker", option: true }],
  launchOptions: [
    async ({ microphoneInput }, provide, { project, workerIndex }) => {
      await provide(
        await createLaunchOptions(path.join(project.outputDir, `microphone-${workerIndex}.wav`), microphoneInput),
      );
    },
    { scope: "worker" },
  ],
  databaseUrl: [
    async ({}, provide) => {
      const database = await createTestDatabase();
      await provide(database.url);
      await database.drop();
    },
    { scope: "worker" },
  ],
  server: async ({ databaseUrl }, provide) => {
    const server = await startTestServer(databaseUrl);
    await provide(server);
    await server.stop();
    await clearDatabase(databaseUrl);
  },
  openApp: async ({ server, page }, provide) => {
    const pageErrors: Error[] = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    await provide(async (user) => {
      if (user) {
        // The marker keeps a reload after sign-out from restoring the token.
        await page.addInitScript(
          ({ key, token }) => {
            if (sessionStorage.getItem(token) === null) {
              sessionStorage.setItem(token, "installed");
              localStorage.setItem(key, token);
            }
          },
          { key: BROWSER_TOKEN_KEY, token: user.token },
        );
      }
      await page.goto(`${process.env.PREVIEW_URL}/?apiPort=${new URL(server.url).port}`);
    });
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
