import cors from "cors";

import type { ServerConfig } from "@/server/config/server-config";
import { createServer, type RunningServer } from "@/server/create-server";
import type { Dependencies, ServerServices } from "@/server/dependencies";
import { createLogger } from "@/server/logger";
import { createDirectoryMediaStore } from "@/server/storage/directory-media-store";

import type { StandIns } from "./create-stand-ins";
import { createDevRouter } from "./panel/dev-router";

type DevServer = RunningServer & { dependencies: Dependencies };

/** Starts the production server with `standIns`, CORS and the `/dev` routes. `services` replaces stand-ins. */
export async function startDevServer(
  config: ServerConfig,
  standIns: StandIns,
  services: Partial<ServerServices> = {},
): Promise<DevServer> {
  const { dependencies, start } = createServer(config, {
    ...standIns,
    mediaStore: createDirectoryMediaStore(config.mediaDirectory),
    logger: createLogger(config.logLevel),
    ...services,
  });
  const server = await start([cors({ maxAge: 600 }), createDevRouter(dependencies, standIns)]);
  return { ...server, dependencies };
}
