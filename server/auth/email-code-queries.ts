import { and, eq, gt, lte, type SQL, sql } from "drizzle-orm";
import { createHmac } from "node:crypto";

import type { Database } from "@/server/db/database";
import { type CodePurpose, emailCodes } from "@/server/db/schema/auth";
import type { Dependencies } from "@/server/dependencies";
import { createLimitError } from "@/server/http/api-error";
import { CODE_RESEND_DELAY_MS } from "@/shared/api/auth";
import { MINUTE_MS } from "@/shared/durations";

export const CODE_LIFETIME_MINUTES = 10;

export type EmailCode = { email: string; purpose: CodePurpose; code: string };

function calculateHmac(secret: string, { email, purpose, code }: EmailCode): string {
  return createHmac("sha256", secret).update(`${purpose}:${code}:${email}`).digest("hex");
}

function matchRecipient({ email, purpose }: EmailCode): SQL | undefined {
  return and(eq(emailCodes.email, email), eq(emailCodes.purpose, purpose));
}

function getExpiryCutoff(now: Date): Date {
  return new Date(now.getTime() - CODE_LIFETIME_MINUTES * MINUTE_MS);
}

/** Replaces the previous code, or throws `limit_reached` if that one was sent within the resend delay. */
export async function saveCode(
  { db, clock, config }: Dependencies<"db" | "clock" | "config">,
  emailCode: EmailCode,
): Promise<void> {
  const resendCutoff = new Date(clock.now().getTime() - CODE_RESEND_DELAY_MS);
  const values = { codeHmac: calculateHmac(config.authSecret, emailCode), attemptCount: 0, sentAt: clock.now() };
  const { rowCount } = await db
    .insert(emailCodes)
    .values({ email: emailCode.email, purpose: emailCode.purpose, ...values })
    .onConflictDoUpdate({
      target: [emailCodes.email, emailCodes.purpose],
      set: values,
      setWhere: lte(emailCodes.sentAt, resendCutoff),
    });
  if (rowCount === 0) {
    const [previous] = await db.select().from(emailCodes).where(matchRecipient(emailCode));
    throw createLimitError("codeResend", previous ? previous.sentAt.getTime() - resendCutoff.getTime() : 0);
  }
}

/** Returns the number of this attempt at the current code, or undefined if there is no unexpired code. */
export async function incrementAttemptCount(
  { db, clock }: Dependencies<"db" | "clock">,
  emailCode: EmailCode,
): Promise<number | undefined> {
  const [row] = await db
    .update(emailCodes)
    .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
    .where(and(matchRecipient(emailCode), gt(emailCodes.sentAt, getExpiryCutoff(clock.now()))))
    .returning();
  return row?.attemptCount;
}

/** Deletes the stored code if it equals `emailCode.code`. Of concurrent calls, only one returns true. */
export async function deleteMatchingCode(
  { db, config }: Dependencies<"db" | "config">,
  emailCode: EmailCode,
): Promise<boolean> {
  const { rowCount } = await db
    .delete(emailCodes)
    .where(and(matchRecipient(emailCode), eq(emailCodes.codeHmac, calculateHmac(config.authSecret, emailCode))));
  return rowCount === 1;
}

export async function deleteCodesOfEmail(db: Database, email: string): Promise<void> {
  await db.delete(emailCodes).where(eq(emailCodes.email, email));
}

export async function deleteExpiredCodes({ db, clock }: Dependencies<"db" | "clock">): Promise<void> {
  await db.delete(emailCodes).where(lte(emailCodes.sentAt, getExpiryCutoff(clock.now())));
}
