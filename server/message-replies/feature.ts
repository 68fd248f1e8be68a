import { z } from "zod";

import type { Feature } from "@/server/feature";
import { createJobHandler, enqueueJob, type JobDefinition } from "@/server/jobs/job";
import { findUser } from "@/server/users/queries";
import { idSchema } from "@/shared/api/fields";

import type { ReplyDependencies } from "./attempt-reply";
import { MISSED_CALL_NOTE_JOB } from "./missed-call-job";
import { createMissedCallNote, type NoteDependencies } from "./missed-call-note";
import { listUsersAwaitingReply } from "./reply-lease";
import { createReplyRouter } from "./reply-router";
import { createReplyRunner } from "./reply-runner";

/** Stores the replies that no client requested or whose process was killed. The next tick is its retry. */
const PENDING_REPLIES_JOB: JobDefinition<{ userId: string }> = {
  name: "reply_to_pending_messages",
  payloadSchema: z.object({ userId: idSchema }),
  maxAttempts: 1,
};

export function createMessageRepliesFeature(dependencies: ReplyDependencies & NoteDependencies): Feature {
  const { db } = dependencies;
  const replyRunner = createReplyRunner(dependencies);

  async function enqueuePendingReplies(): Promise<void> {
    for (const { userId } of await listUsersAwaitingReply(dependencies)) {
      await enqueueJob(db, PENDING_REPLIES_JOB, { userId }, userId);
    }
  }

  return {
    router: createReplyRouter(dependencies, replyRunner),
    jobHandlers: [
      createJobHandler(PENDING_REPLIES_JOB, async ({ userId }) => {
        if (await findUser(db, userId)) {
          await replyRunner.replyToPendingMessages(userId);
        }
      }),
      createJobHandler(MISSED_CALL_NOTE_JOB, (missedCall, { isLastAttempt }) =>
        createMissedCallNote(dependencies, missedCall, isLastAttempt),
      ),
    ],
    tickTasks: [{ name: "enqueue_pending_replies", runTask: enqueuePendingReplies }],
    stop: replyRunner.stop,
  };
}
