import type supertest from "supertest";
import { describe, expect, vi } from "vitest";

import { emailCodes } from "@/server/db/schema/auth";
import { MINUTE_MS, SECOND_MS } from "@/shared/durations";
import { it } from "@/tests/server/fixtures";
import { createWrongCode, requestCode, signInWithEmail } from "@/tests/support/email-codes";
import { advanceAndRunJobs } from "@/tests/support/test-jobs";
import type { TestServer } from "@/tests/support/test-server";
import { createSubscriber } from "@/tests/support/test-users";

const EMAIL = "maya@example.com";

function verifyCode(server: TestServer, code: string): supertest.Test {
  return server.api.post("/auth/verify").send({ email: EMAIL, code });
}

async function sendWrongCodes(server: TestServer, code: string, count: number): Promise<string[]> {
  const responses = await Promise.all(Array.from({ length: count }, () => verifyCode(server, createWrongCode(code))));
  return responses.map((response) => response.body.error.code);
}

describe("POST /auth/code", () => {
  it("gives known and unknown addresses the same reply", async ({ server }) => {
    await createSubscriber(server, { authSubject: EMAIL });

    const known = await server.api.post("/auth/code").send({ email: EMAIL });
    const unknown = await server.api.post("/auth/code").send({ email: "nobody@example.com" });

    expect([known.status, unknown.status]).toEqual([204, 204]);
  });

  it("stores the code only as an HMAC", async ({ server }) => {
    await requestCode(server, EMAIL);

    expect(await server.db.select().from(emailCodes)).toMatchObject([
      { codeHmac: expect.stringMatching(/^[0-9a-f]{64}$/) },
    ]);
  });

  it("refuses a resend within 60 seconds", async ({ server }) => {
    await requestCode(server, EMAIL);
    await server.clock.advanceTime(18 * SECOND_MS);

    const response = await server.api.post("/auth/code").send({ email: EMAIL });

    expect(response.body.error.limit).toEqual({ name: "codeResend", retryAfterSec: 42 });
  });

  it("refuses codes over the hourly limit for an email", async ({ startServer }) => {
    const server = await startServer({ environment: { LIMIT_CODES_PER_EMAIL_HOUR: "1" } });
    await requestCode(server, EMAIL);
    await server.clock.advanceTime(MINUTE_MS);

    const response = await server.api.post("/auth/code").send({ email: EMAIL });

    expect(response.body.error.limit.name).toBe("codesPerEmailHour");
  });

  it("refuses codes over the hourly limit for an IP address", async ({ startServer }) => {
    const server = await startServer({ environment: { LIMIT_CODES_PER_ADDRESS_HOUR: "1" } });
    await requestCode(server, EMAIL);

    const response = await server.api.post("/auth/code").send({ email: "lea@example.com" });

    expect(response.body.error.limit.name).toBe("codesPerAddressHour");
  });

  it("allows a retry at once after a failed send", async ({ startServer }) => {
    const server = await startServer({ environment: { LIMIT_CODES_PER_EMAIL_HOUR: "1" } });
    vi.spyOn(server.mailer, "sendEmail").mockRejectedValueOnce(new Error("Connection refused"));
    await server.api.post("/auth/code").send({ email: EMAIL }).expect(503);

    const response = await server.api.post("/auth/code").send({ email: EMAIL });

    expect(response.status).toBe(204);
  });

  it("deletes the address when its code expires", async ({ server }) => {
    await requestCode(server, EMAIL);

    await advanceAndRunJobs(server, 10 * MINUTE_MS);

    expect(await server.db.select().from(emailCodes)).toEqual([]);
  });
});

describe("POST /auth/verify", () => {
  it("accepts an email typed with capitals and spaces, and a code pasted with a space", async ({ server }) => {
    const code = await requestCode(server, " Maya@Example.com ");

    const response = await verifyCode(server, `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(response.body.user).toMatchObject({ email: "maya@example.com", isGuest: false });
  });

  it("accepts one of two concurrent verifications", async ({ server }) => {
    const code = await requestCode(server, EMAIL);

    const responses = await Promise.all([verifyCode(server, code), verifyCode(server, code)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 400]);
  });

  it("accepts a code just before it is 10 minutes old", async ({ server }) => {
    const code = await requestCode(server, EMAIL);
    await server.clock.advanceTime(10 * MINUTE_MS - 1);

    expect((await verifyCode(server, code)).status).toBe(200);
  });

  it("refuses a code that is 10 minutes old", async ({ server }) => {
    const code = await requestCode(server, EMAIL);
    await server.clock.advanceTime(10 * MINUTE_MS);

    expect((await verifyCode(server, code)).body.error.code).toBe("code_expired");
  });

  it("refuses the code of another email", async ({ server }) => {
    const code = await requestCode(server, "lea@example.com");

    expect((await verifyCode(server, code)).status).toBe(400);
  });

  it("accepts the correct code at the fifth attempt", async ({ server }) => {
    const code = await requestCode(server, EMAIL);
    await sendWrongCodes(server, code, 4);

    expect((await verifyCode(server, code)).status).toBe(200);
  });

  it("reports the fifth wrong attempt as the last", async ({ server }) => {
    const errorCodes = await sendWrongCodes(server, await requestCode(server, EMAIL), 5);

    expect(errorCodes.sort()).toEqual(["code_exhausted", ...Array(4).fill("code_incorrect")]);
  });

  it("refuses the correct code after five wrong ones", async ({ server }) => {
    const code = await requestCode(server, EMAIL);
    await sendWrongCodes(server, code, 5);

    expect((await verifyCode(server, code)).body.error.code).toBe("code_exhausted");
  });

  it("accepts a resent code after the first is exhausted", async ({ server }) => {
    await sendWrongCodes(server, await requestCode(server, EMAIL), 5);
    await server.clock.advanceTime(MINUTE_MS);

    expect((await verifyCode(server, await requestCode(server, EMAIL))).status).toBe(200);
  });

  it.for([
    ["LIMIT_WRONG_CODES_PER_EMAIL_ADDRESS_DAY", "wrongCodesPerEmailAddressDay"],
    ["LIMIT_WRONG_CODES_PER_EMAIL_DAY", "wrongCodesPerEmailDay"],
  ] as const)("counts wrong attempts across codes toward %s", async ([variable, limitName], { startServer }) => {
    const server = await startServer({ environment: { [variable]: "2" } });
    await sendWrongCodes(server, await requestCode(server, EMAIL), 2);
    await server.clock.advanceTime(MINUTE_MS);

    const response = await verifyCode(server, await requestCode(server, EMAIL));

    expect(response.body.error.limit.name).toBe(limitName);
  });

  it("does not count a correct code as wrong", async ({ startServer }) => {
    const environment = { LIMIT_WRONG_CODES_PER_EMAIL_ADDRESS_DAY: "1", LIMIT_WRONG_CODES_PER_EMAIL_DAY: "1" };
    const server = await startServer({ environment });
    await signInWithEmail(server, EMAIL);

    expect((await verifyCode(server, await requestCode(server, EMAIL))).status).toBe(200);
  });
});
