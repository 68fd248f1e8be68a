// The production server, with a clock that stands at FROZEN_AT until the parent process advances it.
import { createAdjustableClock } from "@/dev/server/adjustable-clock";
import { runEntryPoint } from "@/server/config/run-entry-point";
import { runServer } from "@/server/run-server";

runEntryPoint(async (environment) => {
  const clock = createAdjustableClock(new Date(environment.FROZEN_AT!));
  process.on("message", async ({ advanceMs }: { advanceMs: number }) => {
    await clock.advanceTime(advanceMs);
    process.send!({ now: clock.now() });
  });
  await runServer(environment, clock);
});
