import createPrettyStream from "pino-pretty";

import { createAiServices } from "@/server/ai/create-ai-services";
import { runEntryPoint } from "@/server/config/run-entry-point";
import { loadServerConfig } from "@/server/config/server-config";
import { createLogger } from "@/server/logger";
import { stopOnSignal } from "@/server/shutdown";

import { createStandIns } from "./create-stand-ins";
import { DEV_ENVIRONMENT, RAISED_ADDRESS_LIMITS } from "./dev-environment";
import { createDatabaseIfMissing } from "./manage-databases";
import { SEED_EMAIL, seedSubscriber } from "./seed/seed-subscriber";
import { startDevServer } from "./start-dev-server";

runEntryPoint(async (environment) => {
  const config = loadServerConfig({ ...DEV_ENVIRONMENT, ...RAISED_ADDRESS_LIMITS, ...environment });
  const logger = createLogger(config.logLevel, createPrettyStream({ ignore: "pid,hostname", sync: true }));
  const standIns = createStandIns({ onEmail: ({ to, subject }) => console.log(`Email to ${to}: ${subject}`) });
  const aiServices = environment.AI_BASE_URL ? createAiServices(environment, logger) : undefined;

  await createDatabaseIfMissing(config.databaseUrl);
  const server = await startDevServer(config, standIns, { ...aiServices, logger });
  stopOnSignal(server, logger);
  await seedSubscriber(server.dependencies);

  console.log(`
  Ouiallo
  App preview  http://localhost:8081
  Dev panel    http://localhost:${server.port}/dev
  AI services  ${aiServices ? environment.AI_BASE_URL : "scripted fakes (set AI_BASE_URL in .env for real ones)"}
  Other fakes  billing, email (printed here), push
  Test login   ${SEED_EMAIL}
`);
});
