import { seedSubscriber } from "@/dev/server/seed/seed-subscriber";
import { issueToken } from "@/server/auth/tokens";

import type { TestServer } from "./test-server";
import { createApiAgent, type TestUser } from "./test-users";

/** Creates the development subscriber, with her weeks of history. */
export async function createSeededSubscriber(server: TestServer): Promise<TestUser> {
  const id = await seedSubscriber(server);
  const token = await issueToken(server, id);
  return { id, token, api: createApiAgent(server.url, token) };
}
