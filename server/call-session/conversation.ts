import type { CaptionLineRow } from "@/server/db/schema/calls";
import { MINUTE_MS, SECOND_MS } from "@/shared/durations";

import type { FinishedState } from "./end-call";
import { listenForTurn, type SilenceRule } from "./listening/spoken-turn";
import type { SessionContext } from "./session-context";
import { prepareReply, type Reply, type ReplyCause } from "./speaking/reply-generator";
import { createReplyPlayback } from "./speaking/reply-playback";
import { publishLearnerLine } from "./transcript-events";
import { createTurnRunner } from "./turn-runner";

/** Bounds the AI cost of a call. It is a turn every 4 s for 20 minutes. */
const MAX_LEARNER_TURNS = 300;

const SILENCE_PROMPT: SilenceRule = { timeoutMs: 15 * SECOND_MS, cause: { kind: "silence" } };
const SILENCE_GOODBYE: SilenceRule = {
  timeoutMs: 2 * MINUTE_MS - SILENCE_PROMPT.timeoutMs,
  cause: { kind: "goodbye", reason: "silence" },
};

export type Conversation = {
  /** Takes turns until the call should end, and resolves with the state to end it in. */
  runTurns(): Promise<FinishedState>;
  submitText(text: string): void;
  confirmPlayed(lastPlayedSeq: number): Promise<void>;
  interruptTutor(lastPlayedSeq: number): Promise<void>;
};

export function createConversation(session: SessionContext): Conversation {
  const { socket, turnState, transcript, deadlines, logger } = session;
  const playback = createReplyPlayback(session);
  const { runTurn, cancelTurn, hasReachedFailureLimit } = createTurnRunner(session);
  const typedTexts: string[] = [];
  let lastCause: ReplyCause | undefined;

  const countLearnerTurns = (): number => transcript.listLines().filter((line) => line.speaker === "user").length;

  function acceptReply({ cause, timings }: Reply, transcriptionMs?: number): void {
    lastCause = cause;
    logger.info({ turnKind: cause.kind, transcriptionMs, ...timings }, "call turn timings");
  }

  async function takeSpokenTurn(signal: AbortSignal): Promise<void> {
    const silenceRule = lastCause === SILENCE_PROMPT.cause ? SILENCE_GOODBYE : SILENCE_PROMPT;
    const { utterance, reply } = await listenForTurn(session, silenceRule, signal);
    acceptReply(reply, utterance?.transcriptionMs);
    const learnerLine = utterance && (await publishLearnerLine(session, utterance));
    await playback.playReply(reply, signal, learnerLine);
  }

  async function speakReply(cause: ReplyCause, signal: AbortSignal, learnerLine?: CaptionLineRow): Promise<void> {
    turnState.setState("thinking");
    const reply = await prepareReply(session, { cause, history: transcript.getHistory(learnerLine?.seq), signal });
    acceptReply(reply);
    await playback.playReply(reply, signal, learnerLine);
  }

  async function takeNextTurn(signal: AbortSignal): Promise<void> {
    turnState.setState("listening");
    const text = typedTexts.shift();
    if (text === undefined) {
      return takeSpokenTurn(signal);
    }
    turnState.setState("thinking");
    return speakReply({ kind: "typed", text }, signal, await publishLearnerLine(session, { text }));
  }

  /** Opens a new call, or continues a resumed one from its transcript. */
  async function takeFirstTurn(signal: AbortSignal): Promise<void> {
    const lastLine = transcript.listLines().at(-1);
    if (!lastLine) {
      await speakReply({ kind: "opening" }, signal);
    } else if (lastLine.speaker === "user") {
      await speakReply({ kind: lastLine.turnDurationMs > 0 ? "spoken" : "typed", text: lastLine.fr }, signal, lastLine);
    } else if (lastLine.hint) {
      socket.sendEvent({ type: "hint", ...lastLine.hint });
    }
  }

  return {
    async runTurns() {
      deadlines.goodbyeSignal.addEventListener("abort", cancelTurn);
      await runTurn(takeFirstTurn);
      while (!deadlines.goodbyeSignal.aborted && countLearnerTurns() < MAX_LEARNER_TURNS) {
        if (hasReachedFailureLimit()) {
          return "cut_short";
        }
        if (lastCause === SILENCE_GOODBYE.cause) {
          return countLearnerTurns() > 0 ? "ended" : "cut_short";
        }
        await runTurn(takeNextTurn);
      }
      await runTurn((signal) => speakReply({ kind: "goodbye", reason: "limit" }, signal));
      return "ended";
    },
    submitText(text) {
      typedTexts.push(text);
      if (turnState.isListening()) {
        cancelTurn();
      }
    },
    confirmPlayed: playback.confirmPlayed,
    async interruptTutor(lastPlayedSeq) {
      // A learner who interrupts is present, so the silence rules start over.
      lastCause = undefined;
      // Without this, interrupting the opening before its audio would leave the call with no time limit.
      await deadlines.startClock();
      await playback.confirmPlayed(lastPlayedSeq);
      if (turnState.isListening()) {
        // The app drops audio until it receives this.
        socket.sendEvent({ type: "turn_state", state: "listening" });
      } else {
        cancelTurn();
      }
    },
  };
}
