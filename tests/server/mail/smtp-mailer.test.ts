import { type ParsedMail, simpleParser } from "mailparser";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";
import { describe, expect, onTestFinished } from "vitest";

import { startListening } from "@/server/http/start-listening";
import type { Mailer } from "@/server/mail/mailer";
import { createSmtpMailer } from "@/server/mail/smtp-mailer";
import { it } from "@/tests/server/fixtures";

const EMAIL = { to: "maya@example.com", subject: "Bonjour", text: "À bientôt !" };

const REJECTING_OPTIONS: SMTPServerOptions = {
  onRcptTo: ({ address }, _session, callback) => callback(new Error(`No mailbox for ${address}`)),
};

async function startSmtpServer(options?: SMTPServerOptions): Promise<{ mailer: Mailer; inbox: ParsedMail[] }> {
  const inbox: ParsedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) =>
      callback(null, { user: password === "p@ssword" ? username : undefined }),
    async onData(stream, _session, callback) {
      inbox.push(await simpleParser(stream));
      callback();
    },
    ...options,
  });
  const port = await startListening(smtpServer.server, 0, "127.0.0.1");
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(resolve)));
  const mailer = createSmtpMailer({
    SMTP_URL: `smtp://ouiallo:p%40ssword@127.0.0.1:${port}`,
    MAIL_FROM: "Ouiallo <hello@example.com>",
  });
  return { mailer, inbox };
}

describe("createSmtpMailer", () => {
  it("delivers an email from the configured sender", async () => {
    const { mailer, inbox } = await startSmtpServer();

    await mailer.sendEmail(EMAIL);

    expect(inbox).toMatchObject([
      {
        from: { value: [{ name: "Ouiallo", address: "hello@example.com" }] },
        to: { text: "maya@example.com" },
        subject: "Bonjour",
        text: expect.stringContaining("À bientôt !"),
      },
    ]);
  });

  it("keeps the recipient out of a delivery error", async () => {
    const { mailer } = await startSmtpServer(REJECTING_OPTIONS);

    await expect(mailer.sendEmail(EMAIL)).rejects.toThrow(
      /^SMTP delivery failed with code=EENVELOPE responseCode=550$/,
    );
  });

  it("names each missing or invalid variable", () => {
    expect(() => createSmtpMailer({ SMTP_URL: "mail.example.com" })).toThrow(
      /SMTP_URL: Expected.*\nMAIL_FROM: Required/,
    );
  });
});

describe("sign-in over SMTP", () => {
  it("signs in with the delivered code", async ({ startServer }) => {
    const { mailer, inbox } = await startSmtpServer();
    const server = await startServer({ services: { mailer } });
    await server.api.post("/auth/code").send({ email: "maya@example.com" });
    const code = inbox[0]?.text?.match(/\d{6}/)?.[0];

    const response = await server.api.post("/auth/verify").send({ email: "maya@example.com", code });

    expect(response.body.user.email).toBe("maya@example.com");
  });

  it("reports a refused email", async ({ startServer }) => {
    const { mailer } = await startSmtpServer(REJECTING_OPTIONS);
    const server = await startServer({ services: { mailer } });

    const response = await server.api.post("/auth/code").send({ email: "maya@example.com" });

    expect(response.body.error.code).toBe("mail_unavailable");
  });
});
