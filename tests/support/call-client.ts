import type { AdjustableClock } from "@/dev/server/adjustable-clock";
import type { FakeTranscriber } from "@/dev/server/ai/fake-transcriber";
import { type CallDetails, callDetailsSchema, type Caption, type EndCallRequest } from "@/shared/api/calls";
import { calculateDurationMs } from "@/shared/audio/pcm";
import { CALL_SAMPLE_RATE, type TurnState } from "@/shared/call-protocol";

import { createSilence, createSpeech } from "./call-client-audio";
import { openCallSocket, type TestCallSocket } from "./call-client-socket";
import { getCallDetails } from "./test-calls";
import { createApiAgent } from "./test-users";
import { waitUntil } from "./wait-until";

/** Longer than the end-of-turn timeout of every level and pace. */
const END_OF_TURN_SILENCE_MS = 3_000;

/** A test server, or a built server, whose clock cannot be advanced. */
type CallServer = { url: string; transcriber?: FakeTranscriber; clock?: Partial<AdjustableClock> };

type ConnectOptions = {
  lastPlayedSeq?: number;
  /** With false, the test sends `playback_finished` itself. */
  isAutoPlaying?: boolean;
};

/** Plays the app's part in a call. Speech and silence advance a test server's clock by their duration. */
export type CallClient = TestCallSocket & {
  callId: string;
  setAutoPlay(isAutoPlaying: boolean): void;
  /** Sends `text` as speech, and makes the fake transcriber hear `transcript`. No silence follows it. */
  sendSpeech(text: string, transcript?: string): Promise<void>;
  /** Sends up to 25 s of silence, and resolves when the server has processed it. */
  sendSilence(durationMs: number): Promise<void>;
  /** Sends a heartbeat, whose answer shows that the server has handled every earlier frame. */
  flushFrames(): Promise<void>;
  /** Speaks a whole turn, and resolves when the server listens again. */
  speakTurn(text: string): Promise<void>;
  /** Types a turn, and resolves when the server listens again. */
  typeTurn(text: string): Promise<void>;
  /** Resolves at the first `turn_state` of this kind after the one that was last waited for. */
  waitForTurnState(state: TurnState): Promise<void>;
  /** The latest version of each caption received. */
  listCaptions(speaker?: Caption["speaker"]): Caption[];
  getDetails(): Promise<CallDetails>;
  endCall(reason?: EndCallRequest["reason"]): Promise<CallDetails>;
};

/** Opens the socket of an existing call and sends `authenticate`. */
export async function connectToCall(
  server: CallServer,
  { token }: { token: string },
  callId: string,
  { lastPlayedSeq, isAutoPlaying = true }: ConnectOptions = {},
): Promise<CallClient> {
  const api = createApiAgent(server.url, token);
  const captionsBySeq = new Map<number, Caption>();
  let awaitedStateCount = 0;

  const socket = await openCallSocket(server.url, callId, (event) => {
    if (event.type === "caption") {
      captionsBySeq.set(event.seq, event);
    } else if (event.type === "audio" && isAutoPlaying) {
      socket.sendEvent({ type: "playback_finished", seq: Math.max(...captionsBySeq.keys()) });
    }
  });
  socket.sendEvent({ type: "authenticate", token, lastPlayedSeq });

  // The server refuses audio that runs far ahead of its clock.
  async function sendAudioInTime(samples: Int16Array): Promise<void> {
    await server.clock?.advanceTime?.(Math.round(calculateDurationMs({ samples, sampleRate: CALL_SAMPLE_RATE })));
    socket.sendAudio(samples);
    await client.flushFrames();
  }

  const client: CallClient = {
    ...socket,
    callId,
    setAutoPlay(isEnabled) {
      isAutoPlaying = isEnabled;
    },
    async sendSpeech(text, transcript = text) {
      server.transcriber?.queueTranscripts(transcript);
      // The voice would pause at punctuation, and each pause consumes a queued transcript.
      await sendAudioInTime(await createSpeech(text.replace(/[,.;:!?…]/g, "")));
    },
    sendSilence: (durationMs) => sendAudioInTime(createSilence(durationMs)),
    async flushFrames() {
      const answerCount = socket.listEvents("heartbeat").length;
      socket.sendEvent({ type: "heartbeat" });
      await waitUntil(
        () => socket.listEvents("heartbeat").length > answerCount || socket.listEvents("end").length > 0,
        "the heartbeat is answered or the call ends",
      );
    },
    async speakTurn(text) {
      await client.sendSpeech(text);
      await client.sendSilence(END_OF_TURN_SILENCE_MS);
      await client.waitForTurnState("listening");
    },
    async typeTurn(text) {
      socket.sendEvent({ type: "text_turn", text });
      await client.waitForTurnState("listening");
    },
    async waitForTurnState(state) {
      const listStates = (): TurnState[] => socket.listEvents("turn_state").map((event) => event.state);
      await waitUntil(() => listStates().includes(state, awaitedStateCount), `turn_state=${state} arrives`);
      awaitedStateCount = listStates().indexOf(state, awaitedStateCount) + 1;
    },
    listCaptions: (speaker) => [...captionsBySeq.values()].filter((caption) => !speaker || caption.speaker === speaker),
    getDetails: () => getCallDetails({ api }, callId),
    endCall: async (reason = "user_request") =>
      callDetailsSchema.parse((await api.post(`/calls/${callId}/end`).send({ reason }).expect(200)).body),
  };
  return client;
}

/** Starts a call and connects to it, without waiting for the tutor. */
export async function dialCall(
  server: CallServer,
  user: { token: string },
  options?: ConnectOptions,
): Promise<CallClient> {
  const response = await createApiAgent(server.url, user.token).post("/calls").send({}).expect(201);
  return connectToCall(server, user, response.body.call.id, options);
}

/** Starts a call, and resolves when the tutor's greeting has played. */
export async function startCall(server: CallServer, user: { token: string }): Promise<CallClient> {
  const client = await dialCall(server, user);
  await client.waitForTurnState("listening");
  return client;
}
