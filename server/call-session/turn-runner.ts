import { AiError } from "@/server/ai/ai-error";

import type { SessionContext } from "./session-context";

const MAX_CONSECUTIVE_FAILURES = 3;

/** One exchange, from listening to the end of the tutor's reply. It must reject when `signal` aborts. */
type Turn = (signal: AbortSignal) => Promise<void>;

type TurnRunner = {
  /** Resolves when `turn` has finished, was cancelled or failed at an AI service. Any other error ends the session. */
  runTurn(turn: Turn): Promise<void>;
  cancelTurn(): void;
  hasReachedFailureLimit(): boolean;
};

function isCancellation(error: unknown, signal: AbortSignal): boolean {
  return signal.aborted && (error instanceof AiError || (error instanceof Error && error.name === "AbortError"));
}

export function createTurnRunner({ socket, transcript, logger, signal: sessionSignal }: SessionContext): TurnRunner {
  let turnController = new AbortController();
  let consecutiveFailureCount = 0;

  const cancelTurn = (): void => turnController.abort();
  sessionSignal.addEventListener("abort", cancelTurn);

  // The app keeps its microphone closed until the tutor has spoken, so a call cannot continue without an opening.
  const hasOpeningFailed = (): boolean => consecutiveFailureCount > 0 && transcript.listLines().length === 0;

  function reportFailure(error: unknown): void {
    if (!(error instanceof AiError)) {
      throw error;
    }
    consecutiveFailureCount += 1;
    logger.warn({ error, stage: error.stage, consecutiveFailureCount }, "call turn failed");
    socket.sendEvent({ type: "error", code: hasOpeningFailed() ? "ai_unavailable" : "turn_failed" });
  }

  return {
    async runTurn(turn) {
      sessionSignal.throwIfAborted();
      turnController = new AbortController();
      try {
        await turn(turnController.signal);
        consecutiveFailureCount = 0;
      } catch (error) {
        if (!isCancellation(error, turnController.signal)) {
          // A failed turn can have another AI request still running.
          cancelTurn();
          reportFailure(error);
        }
      }
    },
    cancelTurn,
    hasReachedFailureLimit: () => hasOpeningFailed() || consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES,
  };
}
