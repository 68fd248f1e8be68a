import { and, eq, gt, lte } from "drizzle-orm";
import { createHash, randomBytes } from "node:crypto";

import type { Database } from "@/server/db/database";
import { authTokens } from "@/server/db/schema/auth";
import type { Dependencies } from "@/server/dependencies";
import { DAY_MS, HOUR_MS } from "@/shared/durations";

const TOKEN_BYTES = 32;
export const TOKEN_IDLE_TIMEOUT_DAYS = 90;
/** `lastUsedAt` is written at most this often, so that most requests only read. */
const LAST_USE_RESOLUTION_MS = HOUR_MS;

export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("hex");
}

function getExpiryCutoff(now: Date): Date {
  return new Date(now.getTime() - TOKEN_IDLE_TIMEOUT_DAYS * DAY_MS);
}

export async function issueToken({ db, clock }: Dependencies<"db" | "clock">, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString("base64url");
  await db.insert(authTokens).values({ tokenHash: hashToken(token), userId, lastUsedAt: clock.now() });
  return token;
}

/** Returns the id of the user who owns `token`, or null if it is unknown or expired. */
export async function authenticateToken(
  { db, clock }: Dependencies<"db" | "clock">,
  token: string,
): Promise<string | null> {
  const now = clock.now();
  const matchesToken = eq(authTokens.tokenHash, hashToken(token));
  const isUnexpired = gt(authTokens.lastUsedAt, getExpiryCutoff(now));
  const [row] = await db.select().from(authTokens).where(and(matchesToken, isUnexpired));
  if (!row) {
    return null;
  }
  if (now.getTime() - row.lastUsedAt.getTime() >= LAST_USE_RESOLUTION_MS) {
    await db.update(authTokens).set({ lastUsedAt: now }).where(matchesToken);
  }
  return row.userId;
}

export async function revokeToken(db: Database, token: string): Promise<void> {
  await db.delete(authTokens).where(eq(authTokens.tokenHash, hashToken(token)));
}

export async function revokeUserTokens(db: Database, userId: string): Promise<void> {
  await db.delete(authTokens).where(eq(authTokens.userId, userId));
}

export function deleteExpiredTokens({ db, clock }: Dependencies<"db" | "clock">): Promise<{ userId: string }[]> {
  return db
    .delete(authTokens)
    .where(lte(authTokens.lastUsedAt, getExpiryCutoff(clock.now())))
    .returning({ userId: authTokens.userId });
}
