import { and, eq } from "drizzle-orm";

import { listCaptions, listFinishedCalls } from "@/server/calls/queries";
import type { Database } from "@/server/db/database";
import { callSummaries } from "@/server/db/schema/call-summaries";
import type { CallRow, CaptionLineRow } from "@/server/db/schema/calls";
import type { MessageRow } from "@/server/db/schema/messages";
import type { UserRow } from "@/server/db/schema/users";
import { formatPromptDate } from "@/server/local-time";
import { getMemoryState } from "@/server/memory/queries";
import { listRecentMessages } from "@/server/messages/queries";
import { TUTORS } from "@/shared/characters";

import { formatMessageText } from "./message-text";
import { takeLatestLines } from "./take-latest-lines";
import type { ConversationLine, DatedLine, LearnerData } from "./tutor-context";

const MAX_SEARCHED_CALLS = 5;
const CLOSING_LINE_COUNT = 10;
const MAX_CLOSING_LINES_LENGTH = 3_000;
const RECENT_MESSAGE_COUNT = 10;
const MAX_RECENT_MESSAGES_LENGTH = 3_000;

/** More characters than 20 minutes of speech, so only a call with many long typed turns loses its start. */
export const MAX_TRANSCRIPT_LENGTH = 24_000;

export function convertCaptionToLine({
  speaker,
  language,
  fr,
  en,
}: Pick<CaptionLineRow, "speaker" | "language" | "fr" | "en">): ConversationLine {
  // A learner's own words are in `fr`, whichever language they used.
  return { speaker, text: speaker === "tutor" && language === "en" ? en : fr };
}

function convertMessageToLine(message: MessageRow, timezone: string): DatedLine {
  return {
    date: formatPromptDate(message.createdAt, timezone),
    speaker: message.sender,
    text: formatMessageText(message),
  };
}

async function isMemoryExtracted(db: Database, callId: string): Promise<boolean> {
  const condition = and(eq(callSummaries.callId, callId), eq(callSummaries.isMemoryExtracted, true));
  return (await db.$count(callSummaries, condition)) > 0;
}

/** Until its memory is extracted, the whole transcript is the only record of what the learner said in a call. */
async function selectCallLines(db: Database, call: CallRow, lines: ConversationLine[]): Promise<ConversationLine[]> {
  return (await isMemoryExtracted(db, call.id))
    ? takeLatestLines(lines.slice(-CLOSING_LINE_COUNT), MAX_CLOSING_LINES_LENGTH)
    : takeLatestLines(lines, MAX_TRANSCRIPT_LENGTH);
}

/** Skips calls without a learner line, which have no topic to continue. */
async function loadLastCall(db: Database, user: UserRow, after: Date): Promise<LearnerData["lastCall"]> {
  const latestCalls = await listFinishedCalls(db, user.id, { limit: MAX_SEARCHED_CALLS });
  for (const call of latestCalls.filter(({ endedAt }) => endedAt && endedAt > after)) {
    const lines = (await listCaptions(db, call.id)).map(convertCaptionToLine);
    if (lines.some(({ speaker }) => speaker === "user")) {
      return {
        date: formatPromptDate(call.startedAt, user.timezone),
        tutorName: TUTORS[call.tutorPersonaId].name,
        lines: await selectCallLines(db, call, lines),
      };
    }
  }
  return null;
}

/** Omits everything up to the learner's last deletion of a memory item, because it can repeat that item. */
export async function loadRecentConversation(
  db: Database,
  user: UserRow,
): Promise<Pick<LearnerData, "lastCall" | "recentMessages">> {
  const after = (await getMemoryState(db, user.id)).lastDeletedAt ?? new Date(0);
  const [lastCall, messages] = await Promise.all([
    loadLastCall(db, user, after),
    listRecentMessages(db, user.id, RECENT_MESSAGE_COUNT),
  ]);
  const messageLines = messages
    .filter(({ createdAt }) => createdAt > after)
    .map((message) => convertMessageToLine(message, user.timezone));
  return { lastCall, recentMessages: takeLatestLines(messageLines, MAX_RECENT_MESSAGES_LENGTH) };
}
