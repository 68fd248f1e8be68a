import { setTimeout as delay } from "node:timers/promises";

import type { MessageRow } from "@/server/db/schema/messages";

import { attemptReply, type ReplyDependencies, type ReplyListener } from "./attempt-reply";
import { claimNextMessage, type Exchange, findExchange } from "./queries";

const POLL_INTERVAL_MS = 200;

type ReplySubscription = { messageId: string; onEvent: ReplyListener };

export type ReplyRunner = {
  /**
   * Answers the user's messages up to `message`, or waits while another request or process does. Resolves with
   * undefined if `signal` aborts or the runner stops first. Neither interrupts a reply that has started.
   */
  waitForReply(message: MessageRow, onEvent: ReplyListener, signal: AbortSignal): Promise<Exchange | undefined>;
  answerPendingMessages(userId: string): Promise<void>;
  /** Resolves when the replies that have started are stored. */
  stop(): Promise<void>;
};

export function createReplyRunner(dependencies: ReplyDependencies): ReplyRunner {
  const activeRequests = new Set<Promise<unknown>>();
  let isStopping = false;

  /** Returns false if no message could be claimed. */
  async function answerNextMessage(userId: string, subscription?: ReplySubscription): Promise<boolean> {
    const message = await claimNextMessage(dependencies, userId);
    if (message) {
      await attemptReply(
        dependencies,
        message,
        message.id === subscription?.messageId ? subscription.onEvent : undefined,
      );
    }
    return message !== undefined;
  }

  const pollForReply: ReplyRunner["waitForReply"] = async ({ id: messageId, userId }, onEvent, signal) => {
    let exchange = await findExchange(dependencies.db, messageId);
    while (!exchange && !signal.aborted && !isStopping) {
      if (!(await answerNextMessage(userId, { messageId, onEvent }))) {
        await delay(POLL_INTERVAL_MS);
      }
      exchange = await findExchange(dependencies.db, messageId);
    }
    return exchange;
  };

  async function answerPendingMessages(userId: string): Promise<void> {
    if (!isStopping && (await answerNextMessage(userId))) {
      await answerPendingMessages(userId);
    }
  }

  return {
    waitForReply(message, onEvent, signal) {
      const request = pollForReply(message, onEvent, signal).finally(() => activeRequests.delete(request));
      activeRequests.add(request);
      return request;
    },
    answerPendingMessages,
    async stop() {
      isStopping = true;
      // The HTTP server does not wait for a request whose client has left.
      await Promise.allSettled(activeRequests);
    },
  };
}
