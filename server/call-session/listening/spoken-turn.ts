import { transcribeSpeech } from "@/server/ai/transcribe-speech";
import { generateHintCompletion } from "@/server/call-replies/generate-hint-completion";
import { classifyUtterance } from "@/server/french/classify-utterance";
import { encodeWav, WAV_CONTENT_TYPE } from "@/shared/audio/wav";
import { calculateEndOfTurnTimeoutMs } from "@/shared/level-rules";

import type { SessionContext } from "../session-context";
import { prepareReply, type Reply, type ReplyCause } from "../speaking/reply-generator";
import { publishHint, type Utterance } from "../transcript-events";
import type { SpeechPause, TurnDetector, TurnSpeech } from "./turn-detector";

const QUESTION_TIMEOUT_MS = 700;
/** The app opens the hint 2 s later. */
const HINT_COMPLETION_DELAY_MS = 4_000;
const UNFINISHED_TIMEOUT_MS = 15_000;
/** Each pause transcribes the whole turn again, so later pauses must first last the end-of-turn timeout. */
const MAX_SPECULATIVE_PAUSES = 10;

/** How the tutor responds when the learner says nothing for `timeoutMs`. */
export type SilenceRule = { timeoutMs: number; cause: ReplyCause };

/** `utterance` is undefined if the silence rule applied. */
type SpokenTurn = { utterance?: Utterance; reply: Reply };

/** `signal` aborts when speech resumes or the turn is cancelled. */
type PauseScope = { session: SessionContext; detector: TurnDetector; signal: AbortSignal };

function getEndOfTurnTimeoutMs({ learner }: SessionContext): number {
  return calculateEndOfTurnTimeoutMs(learner.level, learner.pace);
}

async function waitForEndOfTurn({ session, detector, signal }: PauseScope, timeoutMs: number): Promise<void> {
  await detector.waitForSilence(timeoutMs, signal);
  session.turnState.setState("thinking");
}

async function transcribeTurn(scope: PauseScope, speech: TurnSpeech): Promise<Utterance> {
  const { session, detector, signal } = scope;
  if (speech.segmentCount > MAX_SPECULATIVE_PAUSES) {
    await detector.waitForSilence(getEndOfTurnTimeoutMs(session), signal);
  }
  const request = { audio: encodeWav(speech.audio), contentType: WAV_CONTENT_TYPE, signal };
  const startedAtMs = performance.now();
  try {
    const text = await transcribeSpeech(session.transcriber, { ...request, purpose: "conversation" });
    signal.throwIfAborted();
    return { text, speech, transcriptionMs: Math.round(performance.now() - startedAtMs) };
  } catch (error) {
    // The learner may be in mid-sentence, in which case the next pause tries again.
    await waitForEndOfTurn(scope, getEndOfTurnTimeoutMs(session));
    throw error;
  }
}

async function offerHintCompletion({ session, signal }: PauseScope, text: string): Promise<void> {
  const { chatModel, tutorContext, transcript, logger } = session;
  try {
    const request = { context: tutorContext, history: transcript.getHistory(), text, signal };
    await publishHint(session, await generateHintCompletion(chatModel, request));
  } catch (error) {
    const logLevel = signal.aborted ? "debug" : "warn";
    logger[logLevel]({ error }, "hint completion not offered");
  }
}

function requestReply({ session, signal }: PauseScope, cause: ReplyCause): Promise<Reply> {
  return prepareReply(session, { cause, history: session.transcript.getHistory(), signal });
}

/** Prepares the reply during the silence, and resolves when it is ready and the silence has lasted `timeoutMs`. */
async function replyToCompleteSpeech(scope: PauseScope, text: string, timeoutMs: number): Promise<Reply> {
  const pendingReply = requestReply(scope, { kind: "spoken", text });
  await waitForEndOfTurn(scope, timeoutMs);
  return pendingReply;
}

async function replyToIncompleteSpeech(scope: PauseScope, text: string): Promise<Reply> {
  const { detector, signal } = scope;
  await detector.waitForSilence(HINT_COMPLETION_DELAY_MS, signal);
  if (!detector.isFinished()) {
    void offerHintCompletion(scope, text);
  }
  await waitForEndOfTurn(scope, UNFINISHED_TIMEOUT_MS);
  return requestReply(scope, { kind: detector.isFinished() ? "spoken" : "unfinished", text });
}

async function replyToSilence(scope: PauseScope, { timeoutMs, cause }: SilenceRule): Promise<Reply> {
  scope.detector.discardSpeech();
  scope.session.turnState.setState("listening");
  await waitForEndOfTurn(scope, timeoutMs);
  return requestReply(scope, cause);
}

async function handlePause(scope: PauseScope, { speech }: SpeechPause, silenceRule: SilenceRule): Promise<SpokenTurn> {
  const { session, detector } = scope;
  session.turnState.setState(detector.isFinished() ? "thinking" : "listening");
  const utterance = speech && (await transcribeTurn(scope, speech));
  if (!utterance?.text) {
    return { reply: await replyToSilence(scope, silenceRule) };
  }

  const { text } = utterance;
  switch (session.learner.waitsForDone ? "incomplete" : classifyUtterance(text)) {
    case "question":
      return { utterance, reply: await replyToCompleteSpeech(scope, text, QUESTION_TIMEOUT_MS) };
    case "complete":
      return { utterance, reply: await replyToCompleteSpeech(scope, text, getEndOfTurnTimeoutMs(session)) };
    case "incomplete":
      return { utterance, reply: await replyToIncompleteSpeech(scope, text) };
  }
}

/**
 * Resolves when the learner's turn is over and the reply can start. Each pause is treated as the possible end of the
 * turn. If speech resumes first, that work is aborted, and no line or reply has been sent or stored.
 */
export async function listenForTurn(
  session: SessionContext,
  silenceRule: SilenceRule,
  turnSignal: AbortSignal,
): Promise<SpokenTurn> {
  const detector = session.audioInput.startTurn();
  try {
    while (true) {
      session.turnState.setState("listening");
      const pause = await detector.waitForPause(turnSignal);
      const signal = AbortSignal.any([turnSignal, pause.resumeSignal]);
      try {
        const turn = await handlePause({ session, detector, signal }, pause, silenceRule);
        signal.throwIfAborted();
        return turn;
      } catch (error) {
        if (!pause.resumeSignal.aborted) {
          throw error;
        }
      }
    }
  } finally {
    session.audioInput.stopTurn();
  }
}
