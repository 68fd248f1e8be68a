import type { CancelTimer } from "@/server/clock";
import type { Dependencies } from "@/server/dependencies";

export type TimerGroup = {
  /** Runs `task` at `dueAt` on `Clock`, and logs its failure. */
  scheduleTask(dueAt: Date, task: () => Promise<void>): void;
  /** Cancels the waiting tasks, and resolves when the running ones have ended. */
  stop(): Promise<void>;
};

export function createTimerGroup({ clock, logger }: Dependencies<"clock" | "logger">): TimerGroup {
  const waitingTimers = new Set<CancelTimer>();
  const runningTasks = new Set<Promise<void>>();
  let isStopped = false;

  async function runTask(task: () => Promise<void>): Promise<void> {
    const runningTask = task().catch((error: unknown) => logger.error({ error }, "ring timer failed"));
    runningTasks.add(runningTask);
    await runningTask;
    runningTasks.delete(runningTask);
  }

  function scheduleTask(dueAt: Date, task: () => Promise<void>): void {
    if (isStopped) {
      return;
    }
    const cancelTimer = clock.setTimer(Math.max(0, dueAt.getTime() - clock.now().getTime()), () => {
      waitingTimers.delete(cancelTimer);
      // `setTimeout` can fire a millisecond before the wall clock reaches `dueAt`.
      return clock.now() < dueAt ? scheduleTask(dueAt, task) : runTask(task);
    });
    waitingTimers.add(cancelTimer);
  }

  return {
    scheduleTask,
    async stop() {
      isStopped = true;
      waitingTimers.forEach((cancelTimer) => cancelTimer());
      await Promise.all(runningTasks);
    },
  };
}
