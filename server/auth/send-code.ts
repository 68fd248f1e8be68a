import { randomInt } from "node:crypto";

import type { CodePurpose } from "@/server/db/schema/auth";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/api-error";
import type { Email } from "@/server/mail/mailer";
import { CODE_LENGTH } from "@/shared/api/auth";

import { CODE_LIFETIME_MINUTES, deleteMatchingCode, type EmailCode, saveCode } from "./email-code-queries";

export type SendCodeDependencies = Dependencies<"db" | "clock" | "config" | "mailer" | "rateLimiter">;

type CodeRequest = { email: string; purpose: CodePurpose; clientAddress: string };

const EMAIL_TEXT_BY_PURPOSE: Record<CodePurpose, { codeName: string; instruction: string }> = {
  sign_in: { codeName: "sign-in code", instruction: "Enter it in the app to sign in." },
  account_deletion: {
    codeName: "account deletion code",
    instruction: "Entering it deletes your account, with its calls, recordings and messages, for good.",
  },
};

function buildEmail({ email, purpose, code }: EmailCode): Email {
  const { codeName, instruction } = EMAIL_TEXT_BY_PURPOSE[purpose];
  const paragraphs = [
    `Your Ouiallo ${codeName} is ${code}`,
    `${instruction} It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
    "If you didn’t ask for it, you can ignore this email. Never share the code with anyone.",
  ];
  return { to: email, subject: `${code} is your Ouiallo ${codeName}`, text: paragraphs.join("\n\n") };
}

async function deliverCode(dependencies: SendCodeDependencies, emailCode: EmailCode): Promise<void> {
  await saveCode(dependencies, emailCode);
  try {
    await dependencies.mailer.sendEmail(buildEmail(emailCode));
  } catch (cause) {
    // An undelivered code must not start the resend delay.
    await deleteMatchingCode(dependencies, emailCode);
    throw new ApiError("mail_unavailable", "The mail server did not accept the email", { cause });
  }
}

/** Emails a new code. It never looks up the address, so known and unknown ones get the same reply. */
export async function sendCode(
  dependencies: SendCodeDependencies,
  { email, purpose, clientAddress }: CodeRequest,
): Promise<void> {
  const { rateLimiter } = dependencies;
  await rateLimiter.consumeQuota("codesPerAddressHour", clientAddress);
  await rateLimiter.consumeQuota("codesPerEmailHour", email);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  try {
    await deliverCode(dependencies, { email, purpose, code });
  } catch (error) {
    await rateLimiter.refundQuota("codesPerEmailHour", email);
    throw error;
  }
}
