import { once } from "node:events";

import { getCallLimitSec } from "@/shared/call-limits";

import { type Conversation, createConversation } from "./conversation";
import type { FinishedState } from "./end-call";
import { openSessionContext, type SessionContext, type SessionDependencies } from "./session-context";
import type { CallSocket } from "./socket/call-socket";
import type { CallFrame } from "./socket/parse-frame";
import type { CallLease } from "./storage/call-lease";
import { recordHintOpened } from "./transcript-events";

type SessionOutcome = FinishedState | "disconnected" | "lease_lost";

function handleFrame(session: SessionContext, conversation: Conversation, frame: CallFrame): Promise<void> | void {
  const { socket, audioInput, tutorVoice, heartbeat, deadlines } = session;
  switch (frame.type) {
    case "audio":
      return audioInput.pushAudio(frame.samples);
    case "finish_turn":
      return audioInput.finishTurn();
    case "pause":
    case "resume":
      return audioInput.setPaused(frame.type === "pause");
    case "text_turn":
      return conversation.submitText(frame.text);
    case "playback_finished":
      return conversation.confirmPlayed(frame.seq);
    case "interrupt":
      return conversation.interruptTutor(frame.lastPlayedSeq);
    case "hint_opened":
      return recordHintOpened(session);
    case "set_speed":
      return tutorVoice.setSlower(frame.isSlower);
    case "heartbeat":
      void heartbeat.storeHeartbeat();
      return socket.sendEvent({ type: "heartbeat", elapsedMs: deadlines.getElapsedMs() });
    case "authenticate":
    case "invalid":
      return socket.sendEvent({ type: "error", code: "invalid_frame" });
  }
}

/** Handles one frame at a time, so that `finish_turn` and `pause` follow the audio that was sent before them. */
async function handleFrames(session: SessionContext, conversation: Conversation): Promise<SessionOutcome> {
  for await (const frame of session.socket.frames) {
    session.signal.throwIfAborted();
    session.heartbeat.recordActivity();
    await handleFrame(session, conversation, frame);
  }
  return "disconnected";
}

async function resolveOnAbort(signal: AbortSignal, outcome: SessionOutcome): Promise<SessionOutcome> {
  await once(signal, "abort");
  return outcome;
}

/** Serves a call on one socket, until the call should end or the socket can no longer serve it. */
export async function runCallSession(
  dependencies: SessionDependencies,
  lease: CallLease,
  socket: CallSocket,
): Promise<SessionOutcome> {
  const session = await openSessionContext(dependencies, lease, socket);
  const { deadlines, heartbeat } = session;
  const conversation = createConversation(session);
  try {
    const limitSec = getCallLimitSec(lease.call.isFreeCall);
    socket.sendEvent({ type: "ready", elapsedMs: deadlines.getElapsedMs(), limitSec });
    return await Promise.race([
      conversation.runTurns(),
      handleFrames(session, conversation),
      resolveOnAbort(deadlines.limitSignal, "ended"),
      resolveOnAbort(heartbeat.leaseLostSignal, "lease_lost"),
    ]);
  } finally {
    await session.close();
  }
}
