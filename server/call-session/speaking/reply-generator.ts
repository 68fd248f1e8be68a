import { Readable } from "node:stream";

import type { CallReplyEvent, CallTurn, TutorSentence } from "@/server/call-replies/call-reply";
import { streamCallReply } from "@/server/call-replies/stream-call-reply";
import type { ConversationLine } from "@/server/tutor-context/tutor-context";
import type { PcmAudio } from "@/shared/audio/pcm";

import type { SessionContext } from "../session-context";
import { buildGoodbyeEvents, type GoodbyeReason } from "./goodbyes";

/** More than the events of any reply. */
const READ_AHEAD_EVENT_COUNT = 64;

export type ReplyCause = CallTurn | { kind: "goodbye"; reason: GoodbyeReason };

type ReplyPart =
  | { type: "sentence"; sentence: TutorSentence; audio: PcmAudio }
  | Extract<CallReplyEvent, { type: "completed" }>
  | { type: "failed"; error: unknown };

/** From the request to the first sentence's text, and from that text to its audio. */
type ReplyTimings = { chatMs?: number; speechMs?: number };

/** Sentences after the first are synthesized only as `parts` is read. */
export type Reply = { cause: ReplyCause; parts: AsyncIterable<ReplyPart>; timings: ReplyTimings };

type ReplyRequest = { cause: ReplyCause; history: ConversationLine[]; signal: AbortSignal };

function streamEvents(
  session: SessionContext,
  { cause, history, signal }: ReplyRequest,
): AsyncIterable<CallReplyEvent> {
  const events =
    cause.kind === "goodbye"
      ? buildGoodbyeEvents(cause.reason)
      : streamCallReply(session.chatModel, { context: session.tutorContext, history, turn: cause, signal });
  // A paused call can hold a reply for minutes. Reading ahead lets the chat request finish before its timeout.
  return Readable.from(events, { highWaterMark: READ_AHEAD_EVENT_COUNT });
}

async function* generateParts(
  session: SessionContext,
  request: ReplyRequest,
  timings: ReplyTimings,
): AsyncGenerator<ReplyPart, undefined> {
  const startedAtMs = performance.now();
  const getElapsedMs = (): number => Math.round(performance.now() - startedAtMs);
  let pendingAudio: Promise<PcmAudio> | undefined;
  try {
    for await (const event of streamEvents(session, request)) {
      if (event.type === "completed") {
        yield event;
      } else if (event.type === "spoken_text") {
        // Synthesis runs while the model writes the sentence's translation. Its error surfaces at the await below.
        const chatMs = getElapsedMs();
        timings.chatMs ??= chatMs;
        pendingAudio = session.tutorVoice.synthesizeSentence(event, request.signal);
        void Promise.allSettled([pendingAudio]).then(() => {
          timings.speechMs ??= getElapsedMs() - chatMs;
        });
      } else if (pendingAudio) {
        yield { type: "sentence", sentence: event.sentence, audio: await pendingAudio };
      }
    }
  } catch (error) {
    yield { type: "failed", error };
  }
}

async function* prependPart(
  firstPart: ReplyPart | undefined,
  parts: AsyncIterable<ReplyPart>,
): AsyncIterable<ReplyPart> {
  if (firstPart) {
    yield firstPart;
  }
  yield* parts;
}

/**
 * Resolves when the reply's first sentence can be played. It never rejects: an error is the reply's last part, so
 * that it is reported only if the reply is played.
 */
export async function prepareReply(session: SessionContext, request: ReplyRequest): Promise<Reply> {
  const timings: ReplyTimings = {};
  const parts = generateParts(session, request, timings);
  const { value: firstPart } = await parts.next();
  return { cause: request.cause, parts: prependPart(firstPart, parts), timings };
}
