import {
  deleteUnplayedLines,
  insertCaptionLine,
  markLinesPlayed,
  type NewCaptionLine,
  updateCaptionLine,
} from "@/server/calls/caption-lines";
import type { CaptionLineRow } from "@/server/db/schema/calls";
import { convertCaptionToLine } from "@/server/tutor-context/recent-conversation";
import type { ConversationLine } from "@/server/tutor-context/tutor-context";

import type { CallLease } from "./call-lease";

/** A write-through cache of the call's caption lines. */
export type CallTranscript = {
  /** Includes the sentences that await playback. */
  listLines(): CaptionLineRow[];
  /** The lines before `beforeSeq`, as the model reads them. */
  getHistory(beforeSeq?: number): ConversationLine[];
  addLine(line: NewCaptionLine): Promise<CaptionLineRow>;
  updateLine(line: CaptionLineRow, changes: Partial<CaptionLineRow>): Promise<void>;
  markPlayed(lastPlayedSeq: number): Promise<void>;
  discardUnplayed(): Promise<void>;
};

export function createCallTranscript(lease: CallLease, storedLines: CaptionLineRow[]): CallTranscript {
  const callId = lease.call.id;
  let lines = storedLines;

  return {
    listLines: () => lines,
    getHistory: (beforeSeq = Infinity) => lines.filter((line) => line.seq < beforeSeq).map(convertCaptionToLine),
    async addLine(newLine) {
      const line = await lease.runTransaction((transaction) => insertCaptionLine(transaction, callId, newLine));
      lines = [...lines, line];
      return line;
    },
    async updateLine({ seq }, changes) {
      await lease.runTransaction((transaction) => updateCaptionLine(transaction, { callId, seq }, changes));
      lines = lines.map((line) => (line.seq === seq ? { ...line, ...changes } : line));
    },
    async markPlayed(lastPlayedSeq) {
      await lease.runTransaction((transaction) => markLinesPlayed(transaction, callId, lastPlayedSeq));
      lines = lines.map((line) => (line.seq <= lastPlayedSeq ? { ...line, isAwaitingPlayback: false } : line));
    },
    async discardUnplayed() {
      await lease.runTransaction((transaction) => deleteUnplayedLines(transaction, callId));
      lines = lines.filter((line) => !line.isAwaitingPlayback);
    },
  };
}
