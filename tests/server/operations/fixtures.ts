import { test } from "vitest";

import { TEST_START_TIME } from "@/tests/server/fixtures";
import type { ProductionServer } from "@/tests/support/production-server";
import { type Cluster, createCluster } from "@/tests/support/production-server-cluster";
import { runPendingJobs } from "@/tests/support/test-jobs";
import { createLearner, type TestUser } from "@/tests/support/test-users";
import { waitUntil } from "@/tests/support/wait-until";

export async function killProcess(server: ProductionServer): Promise<void> {
  server.sendSignal("SIGKILL");
  await server.exitCode;
}

export function waitForLog(server: ProductionServer, message: string): Promise<void> {
  return waitUntil(() => server.getOutput().includes(`"msg":"${message}"`), `the server logs msg="${message}"`);
}

async function provideCluster({}, provide: (cluster: Cluster) => Promise<void>): Promise<void> {
  const cluster = await createCluster(TEST_START_TIME);
  await provide(cluster);
  await cluster.stop();
}

/** Each test starts the processes that it needs. To make a job run on the first process, start the second later. */
export const it = test.extend<{ cluster: Cluster }>({ cluster: provideCluster });

type SharedFixtures = { cluster: Cluster; server: ProductionServer; otherServer: ProductionServer; learner: TestUser };

/** For tests that stop no process. The tests of a file share two, because starting one takes seconds. */
export const sharedClusterTest = test.extend<SharedFixtures>({
  cluster: [provideCluster, { scope: "file" }],
  server: [
    async ({ cluster }, provide) => provide(await cluster.startProcess({ AI_CHAT_TIMEOUT_MS: "3000" })),
    { scope: "file" },
  ],
  otherServer: [async ({ cluster }, provide) => provide(await cluster.startProcess()), { scope: "file" }],
  learner: async ({ server }, provide) => {
    const learner = await createLearner(server);
    // A job would consume the AI responses that the test queues.
    await runPendingJobs(server);
    await provide(learner);
  },
});
