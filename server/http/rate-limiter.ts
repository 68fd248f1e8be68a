import { like } from "drizzle-orm";
import { createHash } from "node:crypto";
import type { Pool } from "pg";
import { RateLimiterPostgres } from "rate-limiter-flexible";

import type { Clock } from "@/server/clock";
import type { LimitsConfig } from "@/server/config/limits-config";
import type { Database } from "@/server/db/database";
import { rateLimits } from "@/server/db/schema/rate-limits";
import { DAY_MS, HOUR_MS, SECOND_MS } from "@/shared/durations";

import { createLimitError } from "./api-error";

const WINDOW_MS_BY_LIMIT = {
  callStartsPerDay: DAY_MS,
  messagesPerDay: DAY_MS,
  freeMessagesPerDay: DAY_MS,
  uploadsPerDay: DAY_MS,
  aiRequestsPerDay: DAY_MS,
  testRingsPerDay: DAY_MS,
  exportsPerDay: DAY_MS,
  guestsPerAddressHour: HOUR_MS,
  codesPerAddressHour: HOUR_MS,
  codesPerEmailHour: HOUR_MS,
  wrongCodesPerEmailAddressDay: DAY_MS,
  wrongCodesPerEmailDay: DAY_MS,
};

type RequestLimitName = keyof typeof WINDOW_MS_BY_LIMIT;

/**
 * Counts requests in fixed UTC windows. `subject` is a user id, an IP address or an email address.
 * Each method takes its own pool connection, so call it outside a transaction.
 */
export type RateLimiter = {
  /** Counts one request, and throws `limit_reached` if it exceeds the limit. */
  consumeQuota(limitName: RequestLimitName, subject: string): Promise<void>;
  /** Reverses one `consumeQuota`. */
  refundQuota(limitName: RequestLimitName, subject: string): Promise<void>;
};

function hashSubject(subject: string): string {
  return createHash("sha256").update(subject).digest("hex");
}

export function createRateLimiter(pool: Pool, clock: Clock, limits: LimitsConfig): RateLimiter {
  const counters = new RateLimiterPostgres({
    storeClient: pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    keyPrefix: "",
    points: Number.MAX_SAFE_INTEGER,
    duration: DAY_MS / SECOND_MS,
  });

  // The library reads the system time. Putting the window index in the key makes the windows follow `clock`.
  function getCurrentWindow(limitName: RequestLimitName, subject: string): { key: string; remainingMs: number } {
    const windowMs = WINDOW_MS_BY_LIMIT[limitName];
    const nowMs = clock.now().getTime();
    return {
      key: `${hashSubject(subject)}:${limitName}:${Math.floor(nowMs / windowMs)}`,
      remainingMs: windowMs - (nowMs % windowMs),
    };
  }

  return {
    async consumeQuota(limitName, subject) {
      const { key, remainingMs } = getCurrentWindow(limitName, subject);
      const { consumedPoints } = await counters.consume(key);
      if (consumedPoints > limits[limitName]) {
        throw createLimitError(limitName, remainingMs);
      }
    },
    async refundQuota(limitName, subject) {
      await counters.reward(getCurrentWindow(limitName, subject).key);
    },
  };
}

export async function deleteRateLimitCounters(db: Database, subject: string): Promise<void> {
  await db.delete(rateLimits).where(like(rateLimits.key, `${hashSubject(subject)}:%`));
}
