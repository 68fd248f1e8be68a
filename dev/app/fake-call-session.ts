import type { CallConnectionListener, OpenCallConnection } from "@/lib/services/call-connection";
import { encodeWav } from "@/shared/audio/wav";
import { PAID_CALL_LIMIT_SEC } from "@/shared/call-limits";
import { CALL_SAMPLE_RATE, type ClientEvent, type ServerEvent } from "@/shared/call-protocol";

import { FAKE_CALL_SCRIPT, type ScriptedTurn } from "./fake-call-script";

const SENTENCE_DURATION_SEC = 0.25;

export type FakeCallSession = {
  openCallConnection: OpenCallConnection;
  /** Everything that the app has sent, except heartbeats. */
  clientEvents: ClientEvent[];
  audioFrameCount: number;
  /** The call time that heartbeats report. */
  elapsedMs: number;
  /** The length of the audio of a turn's last sentence. */
  lastSentenceDurationSec: number;
  /** While true, no socket opens, nothing from the app arrives, and no socket reports that it has closed. */
  isUnreachable: boolean;
  sendEvent(event: ServerEvent): void;
  /** Sends the next turn of the script. `typedText` replaces its learner line. */
  sendNextTurn(typedText?: string): void;
  closeSocket(): void;
};

/** Stands in for the server's end of a call. It replays `script`: one turn on connection, and one for each learner turn. */
export function createFakeCallSession(script: ScriptedTurn[] = FAKE_CALL_SCRIPT): FakeCallSession {
  const remainingTurns = [...script];
  let listener: CallConnectionListener | undefined;
  let seq = 0;

  function sendEvent(event: ServerEvent): void {
    listener?.onEvent(event);
  }

  function sendLearnerLine({ fr, en, fix }: NonNullable<ScriptedTurn["learnerLine"]>): void {
    seq += 1;
    sendEvent({ type: "voice_activity", isSpeaking: true });
    sendEvent({ type: "voice_activity", isSpeaking: false });
    sendEvent({ type: "caption", seq, speaker: "user", fr, en, tMs: session.elapsedMs });
    if (fix) {
      sendEvent({ type: "fix", seq, ...fix });
    }
  }

  function sendSentence({ board, ...text }: ScriptedTurn["sentences"][number], durationSec: number): void {
    const samples = new Int16Array(durationSec * CALL_SAMPLE_RATE).fill(1);
    seq += 1;
    sendEvent({ type: "caption", seq, speaker: "tutor", ...text, tMs: session.elapsedMs });
    listener?.onAudio(encodeWav({ samples, sampleRate: CALL_SAMPLE_RATE }));
    if (board) {
      sendEvent({ type: "board", seq, ...board });
    }
  }

  function sendNextTurn(typedText?: string): void {
    const turn = remainingTurns.shift();
    if (!turn) {
      return;
    }
    if (turn.learnerLine) {
      sendLearnerLine(typedText === undefined ? turn.learnerLine : { fr: typedText, en: "" });
    }
    sendEvent({ type: "turn_state", state: "speaking" });
    for (const sentence of turn.sentences) {
      const isLast = sentence === turn.sentences.at(-1);
      sendSentence(sentence, isLast ? session.lastSentenceDurationSec : SENTENCE_DURATION_SEC);
    }
    sendEvent({ type: "hint", ...turn.hint });
  }

  function handleClientEvent(event: ClientEvent): void {
    if (event.type === "heartbeat") {
      sendEvent({ type: "heartbeat", elapsedMs: session.elapsedMs });
      return;
    }
    session.clientEvents.push(event);
    if (event.type === "authenticate") {
      sendEvent({ type: "ready", elapsedMs: session.elapsedMs, limitSec: PAID_CALL_LIMIT_SEC });
      sendEvent({ type: "turn_state", state: seq === 0 ? "thinking" : "listening" });
    }
    if (event.type === "finish_turn" || (event.type === "authenticate" && seq === 0)) {
      sendNextTurn();
    } else if (event.type === "text_turn") {
      sendNextTurn(event.text);
    } else if (event.type === "interrupt" || (event.type === "playback_finished" && event.seq === seq)) {
      sendEvent({ type: "turn_state", state: "listening" });
    }
  }

  function deliverIfReachable(deliver: () => void): void {
    if (!session.isUnreachable) {
      queueMicrotask(deliver);
    }
  }

  const session: FakeCallSession = {
    clientEvents: [],
    audioFrameCount: 0,
    elapsedMs: 0,
    lastSentenceDurationSec: SENTENCE_DURATION_SEC,
    isUnreachable: false,
    sendEvent,
    sendNextTurn,
    closeSocket: () => listener?.onClose(),
    openCallConnection(_callId, newListener) {
      listener = newListener;
      deliverIfReachable(newListener.onOpen);
      return {
        sendEvent: (event) => deliverIfReachable(() => handleClientEvent(event)),
        sendAudio: () => deliverIfReachable(() => (session.audioFrameCount += 1)),
        close: () => (listener = undefined),
      };
    },
  };
  return session;
}
