import type { RunningServer } from "./create-server";
import type { Logger } from "./logger";

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Stops `server` on the first SIGTERM or SIGINT, then exits. Exits with status 1 if that fails or times out. */
export function stopOnSignal(server: Pick<RunningServer, "stop">, logger: Logger): void {
  const firstSignal = new Promise<NodeJS.Signals>((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
  void firstSignal.then(async (signal) => {
    logger.info({ signal }, "server stopping");
    setTimeout(() => {
      logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, "shutdown timed out");
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    await server.stop();
    process.exit(0);
  });
}

/** Node would print an uncaught error with all of its fields, which can hold a query's parameters. */
export function exitOnUncaughtError(logger: Logger): void {
  process.on("uncaughtException", (error) => {
    logger.fatal({ error }, "uncaught error");
    process.exit(1);
  });
}
