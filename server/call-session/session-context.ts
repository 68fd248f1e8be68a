import { listCaptions } from "@/server/calls/queries";
import type { UserRow } from "@/server/db/schema/users";
import type { Dependencies } from "@/server/dependencies";
import { loadTutorContext } from "@/server/tutor-context/load-tutor-context";
import type { TutorContext } from "@/server/tutor-context/tutor-context";
import { getUser } from "@/server/users/queries";
import { TUTORS } from "@/shared/characters";

import { type CallDeadlines, createCallDeadlines } from "./call-deadlines";
import { type CallHeartbeat, startCallHeartbeat } from "./call-heartbeat";
import { createAudioInput, type AudioInput } from "./listening/audio-input";
import { openSileroStream } from "./listening/silero-model";
import { createVoiceDetector } from "./listening/voice-detector";
import type { CallSocket } from "./socket/call-socket";
import { createTurnStateReporter, type TurnStateReporter } from "./socket/turn-state";
import { createTutorVoice, type TutorVoice } from "./speaking/tutor-voice";
import type { CallLease } from "./storage/call-lease";
import { type CallRecorder, createCallRecorder } from "./storage/call-recorder";
import { type CallTranscript, createCallTranscript } from "./storage/call-transcript";

export type SessionDependencies = Dependencies<
  "db" | "clock" | "logger" | "mediaStore" | "transcriber" | "chatModel" | "speechSynthesizer"
>;

/** The parts that serve one socket of a call. All of their persistent state is in the database. */
export type SessionContext = Dependencies<"logger" | "transcriber" | "chatModel"> & {
  learner: UserRow;
  tutorContext: TutorContext;
  socket: CallSocket;
  turnState: TurnStateReporter;
  audioInput: AudioInput;
  tutorVoice: TutorVoice;
  transcript: CallTranscript;
  recorder: CallRecorder;
  deadlines: CallDeadlines;
  heartbeat: CallHeartbeat;
  /** Aborts when the session closes. */
  signal: AbortSignal;
  close(): Promise<void>;
};

export async function openSessionContext(
  dependencies: SessionDependencies,
  lease: CallLease,
  socket: CallSocket,
): Promise<SessionContext> {
  const { db, clock, logger, transcriber, chatModel, speechSynthesizer } = dependencies;
  const { id: callId, userId, tutorPersonaId } = lease.call;
  const [learner, { learnerData }, lines, recorder, sileroStream] = await Promise.all([
    getUser(db, userId),
    loadTutorContext(dependencies, userId),
    listCaptions(db, callId),
    createCallRecorder(dependencies, lease),
    openSileroStream(),
  ]);
  const closeController = new AbortController();
  const tutorVoice = createTutorVoice(speechSynthesizer.openSession(tutorPersonaId), learner.level);
  const deadlines = createCallDeadlines(clock, lease, socket);
  const heartbeat = startCallHeartbeat(dependencies, lease);

  return {
    logger,
    transcriber,
    chatModel,
    learner,
    tutorContext: { tutor: TUTORS[tutorPersonaId], learnerData },
    socket,
    turnState: createTurnStateReporter(socket),
    audioInput: createAudioInput(socket, createVoiceDetector(sileroStream)),
    tutorVoice,
    transcript: createCallTranscript(lease, lines),
    recorder,
    deadlines,
    heartbeat,
    signal: closeController.signal,
    async close() {
      closeController.abort();
      deadlines.cancelTimers();
      heartbeat.cancelTimer();
      tutorVoice.close();
      await recorder.waitUntilStored();
    },
  };
}
