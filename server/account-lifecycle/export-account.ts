import { and, eq, isNull } from "drizzle-orm";

import { loadCallDetails } from "@/server/calls/call-details";
import type { Database } from "@/server/db/database";
import { calls } from "@/server/db/schema/calls";
import { storeSubscriptions } from "@/server/db/schema/entitlements";
import { media } from "@/server/db/schema/media";
import { messages } from "@/server/db/schema/messages";
import { phrases } from "@/server/db/schema/phrases";
import { practiceAttempts } from "@/server/db/schema/practice-attempts";
import { reports } from "@/server/db/schema/reports";
import type { Dependencies } from "@/server/dependencies";
import { listMemoryItems } from "@/server/memory/queries";
import { serializeMessage } from "@/server/messages/serialize-message";
import { serializePhrase } from "@/server/phrasebook/serialize-phrase";
import { loadAccount } from "@/server/profile/load-account";
import { listSlots, serializeSlot } from "@/server/schedule/queries";
import { getUser } from "@/server/users/queries";
import type { CallDetails } from "@/shared/api/calls";

/** Reads one call at a time, so that a long history does not occupy the whole connection pool. */
async function exportCalls(db: Database, userId: string): Promise<CallDetails[]> {
  const callRows = await db
    .select()
    .from(calls)
    .where(and(eq(calls.userId, userId), isNull(calls.deletedAt)))
    .orderBy(calls.startedAt, calls.id);
  const exportedCalls: CallDetails[] = [];
  for (const call of callRows) {
    exportedCalls.push(await loadCallDetails(db, call));
  }
  return exportedCalls;
}

/** Returns the user's data without credentials. Audio and photos are listed, not embedded. */
export async function exportAccount({ db, clock }: Dependencies<"db" | "clock">, userId: string): Promise<object> {
  const { consentVersion, consentedAt } = await getUser(db, userId);
  const messageRows = await db.select().from(messages).where(eq(messages.userId, userId)).orderBy(messages.seq);
  const phraseRows = await db.select().from(phrases).where(eq(phrases.userId, userId)).orderBy(phrases.seq);
  return {
    exportedAt: clock.now(),
    ...(await loadAccount({ db, clock }, userId)),
    consent: { consentVersion, consentedAt },
    storeSubscriptions: await db.select().from(storeSubscriptions).where(eq(storeSubscriptions.userId, userId)),
    scheduleSlots: (await listSlots(db, userId)).map(serializeSlot),
    calls: await exportCalls(db, userId),
    messages: messageRows.map(serializeMessage),
    memoryItems: await listMemoryItems(db, userId),
    phrases: phraseRows.map(serializePhrase),
    practiceAttempts: await db.select().from(practiceAttempts).where(eq(practiceAttempts.userId, userId)),
    reports: await db.select().from(reports).where(eq(reports.userId, userId)),
    media: await db.select().from(media).where(eq(media.userId, userId)),
  };
}
