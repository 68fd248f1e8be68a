import express, { type Express, type RequestHandler } from "express";
import helmet from "helmet";
import http from "node:http";

import { createAuthenticationMiddleware } from "./auth/authentication";
import type { ServerConfig } from "./config/server-config";
import { createFeatures } from "./create-features";
import { createDatabase, createPool } from "./db/database";
import { migrateDatabase } from "./db/migrate-database";
import type { Dependencies, ServerServices } from "./dependencies";
import type { Feature } from "./feature";
import { ApiError } from "./http/api-error";
import { createErrorHandler } from "./http/error-handler";
import { createGracefulClose } from "./http/graceful-close";
import { createRateLimiter } from "./http/rate-limiter";
import { startListening } from "./http/start-listening";
import { startJobRunner } from "./jobs/job-runner";
import { createTickJobHandler, startMinuteTick } from "./jobs/minute-tick";

export const MAX_JSON_BODY_BYTES = 64 * 1024;
/** Longer than a proxy's usual 60 s, so that the proxy never reuses a connection that the server is closing. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export type RunningServer = { port: number; stop(): Promise<void> };

type Server = {
  dependencies: Dependencies;
  /** Migrates the database, starts the job runner and listens. `middleware` runs before every route. */
  start(middleware?: RequestHandler[]): Promise<RunningServer>;
};

function createApp(dependencies: Dependencies, features: Feature[], middleware: RequestHandler[]): Express {
  return express()
    .set("trust proxy", dependencies.config.trustedProxyCount)
    .use(...middleware, helmet(), express.json({ limit: MAX_JSON_BODY_BYTES }))
    .use(features.flatMap((feature) => feature.publicRouter ?? []))
    .use(createAuthenticationMiddleware(dependencies))
    .use(features.flatMap((feature) => feature.router ?? []))
    .use((request) => {
      throw new ApiError("not_found", `No route for method=${request.method} path=${request.path}`);
    })
    .use(createErrorHandler(dependencies.logger));
}

function createHttpServer(app: Express, features: Feature[]): http.Server {
  return http.createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app).on("upgrade", (request, socket, head) => {
    features.forEach((feature) => feature.handleUpgrade?.(request, socket, head));
  });
}

export function createServer(config: ServerConfig, services: ServerServices): Server {
  const { clock, logger } = services;
  const pool = createPool(config, logger);
  const rateLimiter = createRateLimiter(pool, clock, config.limits);
  const dependencies: Dependencies = { ...services, config, db: createDatabase(pool), rateLimiter };

  async function startServer(middleware: RequestHandler[] = []): Promise<RunningServer> {
    await migrateDatabase(config.databaseUrl);
    const features = createFeatures(dependencies);
    await Promise.all(features.map((feature) => feature.start?.()));

    const tickTasks = features.flatMap((feature) => feature.tickTasks ?? []);
    const handlers = [
      ...features.flatMap((feature) => feature.jobHandlers ?? []),
      ...tickTasks.map(createTickJobHandler),
    ];
    const jobRunner = await startJobRunner({ pool, logger, handlers, concurrency: config.jobConcurrency });
    const stopMinuteTick = startMinuteTick(dependencies, tickTasks);

    const httpServer = createHttpServer(createApp(dependencies, features, middleware), features);
    const closeHttpServer = createGracefulClose(httpServer);
    const port = await startListening(httpServer, config.port, config.host);

    return {
      port,
      async stop() {
        stopMinuteTick();
        await Promise.all([closeHttpServer(), ...features.map((feature) => feature.stop?.())]);
        await jobRunner.stop();
        await pool.end();
      },
    };
  }

  return { dependencies, start: startServer };
}
