import { getCallDetails } from "@/tests/support/test-calls";
import { listMessages } from "@/tests/support/test-messages";
import { createApiAgent, type TestUser } from "@/tests/support/test-users";
import { waitUntil } from "@/tests/support/wait-until";

/** Returns `user` with requests that go to `server`, as a load balancer can route them. */
export function routeUser(user: TestUser, server: { url: string }): TestUser {
  return { ...user, api: createApiAgent(server.url, user.token) };
}

export async function waitForHighlights(user: TestUser, callId: string): Promise<string[]> {
  const getHighlights = async (): Promise<string[]> => (await getCallDetails(user, callId)).summary?.highlights ?? [];
  await waitUntil(async () => (await getHighlights()).length > 0, "the summary is complete");
  return getHighlights();
}

export async function listSenders(user: TestUser): Promise<string[]> {
  return (await listMessages(user)).map((message) => message.sender);
}
