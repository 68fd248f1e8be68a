import { createTransport } from "nodemailer";
import { z } from "zod";

import { type Environment, parseEnvironment } from "@/server/config/parse-environment";

import type { Mailer } from "./mailer";

/** Shorter than the app's response timeout, so that a stalled mail server is reported as a failed send. */
const SMTP_TIMEOUT_MS = 7_000;

const smtpEnvironmentSchema = z.object({
  SMTP_URL: z.string().pipe(z.url({ protocol: /^smtps?$/, error: "Expected smtp[s]://USER:PASSWORD@HOST:PORT" })),
  MAIL_FROM: z.string().regex(/\S@\S/, 'Expected an address such as "Ouiallo <hello@example.com>"'),
});

export function createSmtpMailer(environment: Environment): Mailer {
  const variables = parseEnvironment(smtpEnvironmentSchema, environment);
  const transport = createTransport({
    url: variables.SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendEmail(email) {
      await transport
        .sendMail({ ...email, from: variables.MAIL_FROM })
        .catch(({ code, responseCode }: { code?: string; responseCode?: number }) => {
          // The original message can quote the recipient's address, which must not be logged.
          throw new Error(`SMTP delivery failed with code=${code} responseCode=${responseCode}`);
        });
    },
  };
}
