import { MISSED_CALLS_JOB } from "@/server/calls/ring-transitions";
import type { Feature } from "@/server/feature";
import { createJobHandler } from "@/server/jobs/job";
import { checkPushReceipts } from "@/server/push/push-delivery";
import { listDueZonedOccurrences } from "@/server/schedule/queue-due-slots";

import { notifyMissedCalls } from "./missed-calls";
import { ringDueSlots } from "./ring-queue";
import { monitorRingTimeouts } from "./ring-timeouts";
import { createRingingRouter, type RingingDependencies } from "./router";
import { createTimerGroup } from "./timer-group";

export function createRingingFeature(dependencies: RingingDependencies): Feature {
  const timers = createTimerGroup(dependencies);
  return {
    router: createRingingRouter(dependencies, timers),
    tickTasks: [
      { name: "ring_due_slots", runTask: () => ringDueSlots(dependencies) },
      { name: "check_push_receipts", runTask: () => checkPushReceipts(dependencies) },
    ],
    jobHandlers: [createJobHandler(MISSED_CALLS_JOB, ({ callIds }) => notifyMissedCalls(dependencies, callIds))],
    async start() {
      // Loads the rules of the users' time zones, which would otherwise delay the first tick.
      await listDueZonedOccurrences(dependencies.db, dependencies.clock.now());
      await monitorRingTimeouts(dependencies, timers);
    },
    stop: () => timers.stop(),
  };
}
