import { setTimeout as delay } from "node:timers/promises";

import type { MessageRow } from "@/server/db/schema/messages";

import { attemptReply, type ReplyDependencies, type ReplyListener } from "./attempt-reply";
import { type Exchange, findExchange } from "./queries";
import { acquireReplyLease } from "./reply-lease";

const POLL_INTERVAL_MS = 200;

type ReplySubscription = { messageId: string; onEvent: ReplyListener };

export type ReplyRunner = {
  /**
   * Replies to the user's messages up to `message`, or waits while another request or process does. Resolves with
   * undefined if `signal` aborts or the runner stops first. Neither interrupts a reply that has started.
   */
  waitForReply(message: MessageRow, onEvent: ReplyListener, signal: AbortSignal): Promise<Exchange | undefined>;
  replyToPendingMessages(userId: string): Promise<void>;
  /** Resolves when the replies that have started are stored. */
  stop(): Promise<void>;
};

export function createReplyRunner(dependencies: ReplyDependencies): ReplyRunner {
  const activeRequests = new Set<Promise<unknown>>();
  let isStopping = false;

  /** Returns false if no lease could be acquired. */
  async function replyToNextMessage(userId: string, subscription?: ReplySubscription): Promise<boolean> {
    const message = await acquireReplyLease(dependencies, userId);
    if (!message) {
      return false;
    }
    const onEvent = message.id === subscription?.messageId ? subscription.onEvent : undefined;
    await attemptReply(dependencies, message, onEvent);
    return true;
  }

  async function pollForReply(
    { id: messageId, userId }: MessageRow,
    onEvent: ReplyListener,
    signal: AbortSignal,
  ): Promise<Exchange | undefined> {
    let exchange = await findExchange(dependencies.db, messageId);
    while (!exchange && !signal.aborted && !isStopping) {
      if (!(await replyToNextMessage(userId, { messageId, onEvent }))) {
        await delay(POLL_INTERVAL_MS);
      }
      exchange = await findExchange(dependencies.db, messageId);
    }
    return exchange;
  }

  async function replyToPendingMessages(userId: string): Promise<void> {
    let hasReplied = true;
    while (hasReplied && !isStopping) {
      hasReplied = await replyToNextMessage(userId);
    }
  }

  return {
    waitForReply(message, onEvent, signal) {
      const request = pollForReply(message, onEvent, signal).finally(() => activeRequests.delete(request));
      activeRequests.add(request);
      return request;
    },
    replyToPendingMessages,
    async stop() {
      isStopping = true;
      // The HTTP server does not wait for a request whose client has left.
      await Promise.allSettled(activeRequests);
    },
  };
}
