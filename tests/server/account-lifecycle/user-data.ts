import { eq, sql } from "drizzle-orm";
import { randomUUID } from "node:crypto";

import { appendRecordingPart } from "@/server/calls/recording-parts";
import { authTokens } from "@/server/db/schema/auth";
import { storeSubscriptions } from "@/server/db/schema/entitlements";
import { memoryItems, memoryStates } from "@/server/db/schema/memory";
import { messages } from "@/server/db/schema/messages";
import { practiceAttempts } from "@/server/db/schema/practice-attempts";
import { pushTickets, pushTokens } from "@/server/db/schema/push";
import { reports } from "@/server/db/schema/reports";
import { queuedRings, rings, scheduleSlots } from "@/server/db/schema/schedule";
import { saveMedia } from "@/server/media/queries";
import { insertFinishedCall } from "@/tests/support/test-calls";
import type { TestServer } from "@/tests/support/test-server";

/** Returns the row count of every table of the app, so that a test also covers tables that are added later. */
export async function countRowsByTable({ db }: TestServer): Promise<Record<string, number>> {
  const { rows: tables } = await db.execute<{ name: string }>(sql`
    SELECT table_name AS name FROM information_schema.tables WHERE table_schema = 'public' ORDER BY table_name`);
  const rowCounts: Record<string, number> = {};
  for (const { name } of tables) {
    rowCounts[name] = await db.$count(sql`${sql.identifier(name)}`);
  }
  return rowCounts;
}

export async function listTables(server: TestServer, state: "empty" | "populated"): Promise<string[]> {
  const entries = Object.entries(await countRowsByTable(server));
  return entries.filter(([, rowCount]) => (rowCount === 0 ? "empty" : "populated") === state).map(([name]) => name);
}

/** Gives a learner a row in every table that references a user. */
export async function insertUserData(server: TestServer, userId: string): Promise<void> {
  const { db } = server;
  const now = server.clock.now();
  const board = { phrase: "Je suis fatiguée", gloss: "I’m tired", note: null };
  const call = await insertFinishedCall(server, userId, { lines: [{ speaker: "tutor", fr: "On dit ça.", board }] });
  await server.runPendingJobs();

  const bytes = new Uint8Array([1, 2, 3]);
  const { key: audioKey } = await saveMedia(server, userId, { kind: "audio", contentType: "audio/wav", bytes });
  const messageId = randomUUID();
  const pushToken = `ExponentPushToken[${userId}]`;
  const [session] = await db.select().from(authTokens).where(eq(authTokens.userId, userId));
  await appendRecordingPart(db, { callId: call.id, mediaKey: audioKey, durationMs: 100 });
  await db.insert(practiceAttempts).values({ userId, audioKey, targetPhrase: "Bonjour", score: 100, createdAt: now });
  await db.insert(messages).values({ id: messageId, userId, sender: "tutor", text: "Salut", createdAt: now });
  await db
    .insert(reports)
    .values({ userId, target: { messageId }, reason: "other", reportedText: "Salut", createdAt: now });
  await db
    .insert(memoryItems)
    .values({ userId, kind: "person", topicKey: "lea", text: "Your sister Léa", updatedAt: now });
  await db.insert(memoryStates).values({ userId }).onConflictDoNothing();
  await db.insert(scheduleSlots).values({ userId, weekday: 1, localTime: "09:00", enabled: true, updatedAt: now });
  await db.insert(queuedRings).values({ userId, kind: "slot", dueAt: new Date("2027-01-18T08:00:00Z") });
  await db.insert(rings).values({ callId: call.id, kind: "slot", isPushPending: false });
  await db.insert(pushTokens).values({ userId, pushToken, platform: "ios", authTokenHash: session?.tokenHash });
  await db.insert(pushTickets).values({ id: randomUUID(), pushToken, sentAt: now });
  await db.insert(storeSubscriptions).values({ userId, subscriptionId: randomUUID() });
  await server.rateLimiter.consumeQuota("uploadsPerDay", userId);
}
