import type { TutorSentence } from "@/server/call-replies/call-reply";
import type { CaptionLineRow } from "@/server/db/schema/calls";
import type { PcmAudio } from "@/shared/audio/pcm";

import { createCondition } from "../condition";
import type { SessionContext } from "../session-context";
import { publishAnalysis, publishHint, sendCaption } from "../transcript-events";
import type { Reply } from "./reply-generator";

type ReplyPlayback = {
  /**
   * Sends `reply`, and resolves when the app has played it. If `signal` aborts first, the sentences that have not
   * played are discarded. `learnerLine` is the line that it answers.
   */
  playReply(reply: Reply, signal: AbortSignal, learnerLine?: CaptionLineRow): Promise<void>;
  /** Adds the sentences up to `lastPlayedSeq` to the transcript and the recording. */
  confirmPlayed(lastPlayedSeq: number): Promise<void>;
};

export function createReplyPlayback(session: SessionContext): ReplyPlayback {
  const { socket, turnState, transcript, recorder, deadlines } = session;
  const condition = createCondition();
  const unplayedAudio = new Map<CaptionLineRow, PcmAudio>();

  // The sentence is stored before it is sent, because the app may confirm it after reconnecting to another process.
  async function sendSentence(sentence: TutorSentence, audio: PcmAudio, signal: AbortSignal): Promise<void> {
    await deadlines.startClock();
    const tMs = deadlines.getElapsedMs();
    const line = await transcript.addLine({ ...sentence, speaker: "tutor", tMs, isAwaitingPlayback: true });
    unplayedAudio.set(line, audio);
    signal.throwIfAborted();

    turnState.setState("speaking");
    sendCaption(session, line);
    socket.sendAudio(audio);
    if (sentence.board) {
      socket.sendEvent({ type: "board", seq: line.seq, ...sentence.board });
    }
  }

  function waitUntilPlayed(signal: AbortSignal): Promise<void> {
    return condition.waitUntil(() => unplayedAudio.size === 0, signal);
  }

  async function sendParts(reply: Reply, signal: AbortSignal, learnerLine?: CaptionLineRow): Promise<void> {
    for await (const part of reply.parts) {
      signal.throwIfAborted();
      switch (part.type) {
        case "sentence":
          await sendSentence(part.sentence, part.audio, signal);
          break;
        case "completed":
          if (learnerLine && part.learnerLine) {
            await publishAnalysis(session, learnerLine, part.learnerLine);
          }
          await publishHint(session, part.hint);
          break;
        case "failed":
          await waitUntilPlayed(signal);
          throw part.error;
      }
    }
  }

  return {
    async playReply(reply, signal, learnerLine) {
      try {
        await sendParts(reply, signal, learnerLine);
        await waitUntilPlayed(signal);
        await recorder.waitUntilStored();
      } finally {
        // After a disconnection, the next socket reports which sentences played.
        if (unplayedAudio.size > 0 && !session.signal.aborted) {
          unplayedAudio.clear();
          await transcript.discardUnplayed();
        }
      }
    },
    async confirmPlayed(lastPlayedSeq) {
      for (const [line, audio] of [...unplayedAudio].filter(([{ seq }]) => seq <= lastPlayedSeq)) {
        await transcript.markPlayed(line.seq);
        recorder.recordLine(line, audio);
        unplayedAudio.delete(line);
      }
      condition.notifyWaiters();
    },
  };
}
