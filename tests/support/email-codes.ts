import type { TestServer } from "./test-server";
import { createApiAgent, type TestUser } from "./test-users";

export function readLatestCode({ mailer }: Pick<TestServer, "mailer">): string {
  const code = mailer.emails.at(-1)?.text.match(/\d{6}/)?.[0];
  if (!code) {
    throw new Error("No email with a code has been sent");
  }
  return code;
}

export function createWrongCode(code: string): string {
  return code === "000000" ? "111111" : "000000";
}

export async function requestCode(server: TestServer, email: string): Promise<string> {
  await server.api.post("/auth/code").send({ email }).expect(204);
  return readLatestCode(server);
}

/** Signs in through the API, from the phone of `guest` or else from a fresh install. */
export async function signInWithEmail(server: TestServer, email: string, guest?: TestUser): Promise<TestUser> {
  const api = guest?.api ?? server.api;
  const code = await requestCode(server, email);
  const { body } = await api.post("/auth/verify").send({ email, code }).expect(200);
  return { id: body.user.id, token: body.token, api: createApiAgent(server.url, body.token) };
}
