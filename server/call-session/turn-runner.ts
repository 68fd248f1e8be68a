import { AiError } from "@/server/ai/ai-error";

import type { SessionContext } from "./session-context";

/** One exchange, from listening to the end of the tutor's reply. It must reject when `signal` aborts. */
export type Turn = (signal: AbortSignal) => Promise<void>;

export type TurnRunner = {
  /** Resolves when `turn` has finished, was cancelled or failed at an AI service. Any other error ends the session. */
  runTurn(turn: Turn): Promise<void>;
  cancelTurn(): void;
  getConsecutiveFailureCount(): number;
};

function isCancellation(error: unknown, signal: AbortSignal): boolean {
  return signal.aborted && (error instanceof AiError || (error instanceof Error && error.name === "AbortError"));
}

export function createTurnRunner({ socket, deadlines, logger, signal: sessionSignal }: SessionContext): TurnRunner {
  let turnController = new AbortController();
  let consecutiveFailureCount = 0;

  const cancelTurn = (): void => turnController.abort();
  sessionSignal.addEventListener("abort", cancelTurn);

  function reportFailure(error: unknown): void {
    if (!(error instanceof AiError)) {
      throw error;
    }
    consecutiveFailureCount += 1;
    logger.warn({ error, stage: error.stage, consecutiveFailureCount }, "call turn failed");
    socket.sendEvent({ type: "error", code: deadlines.hasStarted() ? "turn_failed" : "ai_unavailable" });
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
    getConsecutiveFailureCount: () => consecutiveFailureCount,
  };
}
