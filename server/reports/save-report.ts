import { and, eq } from "drizzle-orm";

import { type Database, getFirstRow } from "@/server/db/database";
import { calls, captionLines } from "@/server/db/schema/calls";
import { reports } from "@/server/db/schema/reports";
import type { Dependencies } from "@/server/dependencies";
import { ApiError } from "@/server/http/api-error";
import { findMessage } from "@/server/messages/queries";
import type { ReportRequest, ReportTarget } from "@/shared/api/reports";

/** Returns the French and the English of `target`, a line each. */
async function findTutorText(db: Database, userId: string, target: ReportTarget): Promise<string | undefined> {
  if ("messageId" in target) {
    const message = await findMessage(db, { id: target.messageId, userId, sender: "tutor" });
    return message && `${message.text}\n${message.translation}`;
  }
  const [line] = await db
    .select({ fr: captionLines.fr, en: captionLines.en })
    .from(captionLines)
    .innerJoin(calls, and(eq(calls.id, captionLines.callId), eq(calls.userId, userId)))
    .where(and(eq(calls.id, target.callId), eq(captionLines.seq, target.seq), eq(captionLines.speaker, "tutor")));
  return line && `${line.fr}\n${line.en}`;
}

/** Returns the report's id. A second report of the same target replaces the reason of the first. */
export async function saveReport(
  { db, clock }: Dependencies<"db" | "clock">,
  userId: string,
  { target, reason }: ReportRequest,
): Promise<string> {
  const reportedText = await findTutorText(db, userId, target);
  if (reportedText === undefined) {
    throw new ApiError("not_found", `No tutor message or line for target=${JSON.stringify(target)}`);
  }
  const rows = await db
    .insert(reports)
    .values({ userId, target, reason, reportedText, createdAt: clock.now() })
    .onConflictDoUpdate({ target: [reports.userId, reports.target], set: { reason } })
    .returning({ id: reports.id });
  return getFirstRow(rows).id;
}
