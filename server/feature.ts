import type { Router } from "express";
import type { IncomingMessage } from "node:http";
import type { Duplex } from "node:stream";

import type { JobHandler } from "./jobs/job";
import type { TickTask } from "./jobs/minute-tick";

/** What a feature directory adds to the server. */
export type Feature = {
  /** Routes that need no token. */
  publicRouter?: Router;
  /** Routes behind the bearer token check. */
  router?: Router;
  jobHandlers?: JobHandler[];
  tickTasks?: TickTask[];
  handleUpgrade?(request: IncomingMessage, socket: Duplex, head: Buffer): void;
  /** Runs before the server listens. */
  start?(): Promise<void>;
  /** Runs at shutdown, while the database and the job runner are still available. */
  stop?(): Promise<void>;
};
