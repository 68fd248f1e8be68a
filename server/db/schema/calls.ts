import { type NotNull, sql } from "drizzle-orm";
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  type PgUUIDBuilderInitial,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import type { Fix } from "@/shared/api/call-summary";
import type { Call, CallState, Caption, Language } from "@/shared/api/calls";
import type { Hint } from "@/shared/call-protocol";
import type { TutorId } from "@/shared/characters";

import { createTimestampColumn } from "./columns";
import { media } from "./media";
import { createUserIdColumn } from "./users";

export const calls = pgTable(
  "calls",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: createUserIdColumn(),
    origin: text().$type<Call["origin"]>().notNull(),
    state: text().$type<CallState>().notNull(),
    tutorPersonaId: text().$type<TutorId>().notNull(),
    isFreeCall: boolean().notNull(),
    startedAt: createTimestampColumn().notNull(),
    /** For a scheduled call: the time from which an unanswered ring counts as missed. */
    ringExpiresAt: createTimestampColumn(),
    /** The time of the tutor's first audio, from which the duration and the limit are measured. */
    connectedAt: createTimestampColumn(),
    lastHeartbeatAt: createTimestampColumn(),
    endedAt: createTimestampColumn(),
    durationSec: integer().notNull().default(0),
    /** Incremented by each `authenticate`. A session may write only while it holds the current value. */
    connectionEpoch: integer().notNull().default(0),
    /** Identifies the device whose socket is open. Null once it has closed, unless the server process was killed. */
    socketTokenHash: text(),
    /** The highest `seq` issued. The `seq` of a discarded sentence is never reused. */
    lastCaptionSeq: integer().notNull().default(0),
    recordingKey: uuid().references(() => media.key, { onDelete: "set null" }),
    /** A deleted call keeps only this row, so that its minutes still count toward the limits. */
    deletedAt: createTimestampColumn(),
  },
  (table) => [
    index("calls_user_started_index").on(table.userId, table.startedAt, table.id),
    index("calls_recording_index").on(table.recordingKey),
    uniqueIndex("calls_one_open_call_per_user")
      .on(table.userId)
      .where(sql`state IN ('ringing', 'active')`),
  ],
);
export type CallRow = typeof calls.$inferSelect;

/** The length of all users' free calls for each UTC day. It references no user, so deletion does not reduce it. */
export const freeCallTotals = pgTable("free_call_totals", {
  utcDate: date({ mode: "date" }).primaryKey(),
  totalSec: integer().notNull(),
});

/** A foreign key to the row's call. Deleting the call deletes the row. */
export function createCallIdColumn(): NotNull<PgUUIDBuilderInitial<"">> {
  return uuid()
    .notNull()
    .references(() => calls.id, { onDelete: "cascade" });
}

export const captionLines = pgTable(
  "caption_lines",
  {
    callId: createCallIdColumn(),
    seq: integer().notNull(),
    speaker: text().$type<Caption["speaker"]>().notNull(),
    fr: text().notNull(),
    en: text().notNull(),
    tMs: integer().notNull(),
    /** The language that was spoken or typed. Null for a learner line that the model has not analyzed. */
    language: text().$type<Language>(),
    /** For a spoken learner line: the length of the turn, thinking time included. 0 for other lines. */
    turnDurationMs: integer().notNull().default(0),
    fix: jsonb().$type<Fix>(),
    /** The English translation of `fix.better`. */
    fixGloss: text(),
    /** For the last tutor line of a turn: the latest hint offered for the learner's answer. */
    hint: jsonb().$type<Hint>(),
    /** The latest `hint` that the learner opened. */
    shownHint: jsonb().$type<Hint>(),
    recordingOffsetMs: integer(),
    /** True for a tutor sentence that was sent and has not played yet. It is not part of the transcript. */
    isAwaitingPlayback: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.callId, table.seq] })],
);
export type CaptionLineRow = typeof captionLines.$inferSelect;

export const boardEntries = pgTable(
  "board_entries",
  {
    callId: createCallIdColumn(),
    seq: integer().notNull(),
    phrase: text().notNull(),
    gloss: text().notNull(),
    note: text(),
  },
  (table) => [primaryKey({ columns: [table.callId, table.seq] })],
);

/** The MP3 of each spoken line, stored as the call proceeds. A job joins the parts when the call has ended. */
export const recordingParts = pgTable(
  "recording_parts",
  {
    callId: createCallIdColumn(),
    /** The part's position in the joined recording. */
    offsetMs: integer().notNull(),
    durationMs: integer().notNull(),
    mediaKey: uuid()
      .notNull()
      .references(() => media.key, { onDelete: "cascade" }),
  },
  (table) => [
    primaryKey({ columns: [table.callId, table.offsetMs] }),
    index("recording_parts_media_index").on(table.mediaKey),
  ],
);
