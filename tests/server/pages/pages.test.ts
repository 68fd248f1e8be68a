import type supertest from "supertest";
import { describe, expect } from "vitest";

import { it } from "@/tests/server/fixtures";
import { createWrongCode, readLatestCode, requestCode } from "@/tests/support/email-codes";
import type { TestServer } from "@/tests/support/test-server";
import { createSubscriber } from "@/tests/support/test-users";

const EMAIL = "maya@example.com";

function submitEmail(server: TestServer, email: string): supertest.Test {
  return server.api.post("/delete-account/code").type("form").send({ email });
}

function submitCode(server: TestServer, code: string): supertest.Test {
  return server.api.post("/delete-account").type("form").send({ email: EMAIL, code });
}

describe("GET /privacy", () => {
  it("shows the operator's details as text", async ({ startServer }) => {
    const environment = { OPERATOR_NAME: "Dupont & <Fils>", OPERATOR_AI_PROVIDERS: "Acme Speech" };
    const server = await startServer({ environment });

    const response = await server.api.get("/privacy");

    expect(response.text).toMatch(/Dupont &amp; &lt;Fils&gt;.*Acme Speech.*mailto:privacy@example\.com/s);
  });
});

describe("GET /terms", () => {
  it("states the configured daily limit", async ({ startServer }) => {
    const server = await startServer({ environment: { LIMIT_CALL_MINUTES_PER_DAY: "45" } });

    expect((await server.api.get("/terms")).text).toContain("45 call minutes");
  });
});

describe("the account deletion page", () => {
  it("deletes the account with the emailed code", async ({ server }) => {
    const subscriber = await createSubscriber(server, { authSubject: EMAIL });
    await submitEmail(server, " Maya@Example.com ");

    const response = await submitCode(server, readLatestCode(server));

    expect(response.text).toContain("Your account is deleted");
    expect((await subscriber.api.get("/me")).status).toBe(401);
  });

  it("explains a wrong code", async ({ server }) => {
    await submitEmail(server, EMAIL);

    const response = await submitCode(server, createWrongCode(readLatestCode(server)));

    expect(response.text).toContain("That code isn’t right.");
  });

  it("does not accept a sign-in code", async ({ server }) => {
    const subscriber = await createSubscriber(server, { authSubject: EMAIL });

    await submitCode(server, await requestCode(server, EMAIL));

    expect((await subscriber.api.get("/me")).status).toBe(200);
  });

  it("says when a verified email has no account", async ({ server }) => {
    await submitEmail(server, EMAIL);

    expect((await submitCode(server, readLatestCode(server))).text).toContain("Nothing to delete");
  });

  it("asks for the code after a repeated submission", async ({ server }) => {
    await submitEmail(server, EMAIL);

    expect((await submitEmail(server, EMAIL)).text).toContain("Check your email");
  });

  it("keeps an invalid email in the field as text", async ({ server }) => {
    const response = await submitEmail(server, '"Maya" <maya>');

    expect(response.text).toMatch(/value="&quot;Maya&quot; &lt;maya&gt;">\s*<p role="alert">Enter an email address/);
  });
});
