import type { LearnerLineAnalysis } from "@/server/call-replies/call-reply";
import type { CaptionLineRow } from "@/server/db/schema/calls";
import type { Hint } from "@/shared/call-protocol";

import type { TurnSpeech } from "./listening/turn-detector";
import type { SessionContext } from "./session-context";

// Each publish function stores before it sends, so that a crash loses nothing that the learner has seen.

/** What the learner said. A typed utterance has only `text`. */
export type Utterance = { text: string; speech?: TurnSpeech; transcriptionMs?: number };

export function sendCaption({ socket }: SessionContext, { seq, speaker, fr, en, tMs, language }: CaptionLineRow): void {
  socket.sendEvent({ type: "caption", seq, speaker, fr, en, tMs, language });
}

export async function publishLearnerLine(
  session: SessionContext,
  { text, speech }: Utterance,
): Promise<CaptionLineRow> {
  const { transcript, recorder, deadlines } = session;
  const pendingLine = transcript.addLine({
    speaker: "user",
    fr: text,
    en: "",
    tMs: deadlines.getElapsedMs(),
    turnDurationMs: speech?.durationMs ?? 0,
  });
  if (speech) {
    // The audio is queued before the insert completes, so that a session that closes meanwhile waits for it.
    recorder.recordLine(pendingLine, speech.audio);
  }
  const line = await pendingLine;
  sendCaption(session, line);
  return line;
}

export async function publishAnalysis(
  session: SessionContext,
  line: CaptionLineRow,
  { language, translation, fix, fixGloss }: LearnerLineAnalysis,
): Promise<void> {
  await session.transcript.updateLine(line, { language, en: translation, fix, fixGloss });
  sendCaption(session, { ...line, language, en: translation });
  if (fix) {
    session.socket.sendEvent({ type: "fix", seq: line.seq, ...fix });
  }
}

/** A phrase that the learner read from the hint card does not count as recalled. */
export async function recordHintOpened({ transcript }: SessionContext): Promise<void> {
  const line = transcript.listLines().findLast(({ hint }) => hint !== null);
  if (line) {
    await transcript.updateLine(line, { shownHint: line.hint });
  }
}

export async function publishHint({ transcript, socket }: SessionContext, hint: Hint): Promise<void> {
  const question = transcript.listLines().findLast((line) => line.speaker === "tutor");
  if (question) {
    await transcript.updateLine(question, { hint });
  }
  socket.sendEvent({ type: "hint", ...hint });
}
