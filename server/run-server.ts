import { createAiServices } from "./ai/create-ai-services";
import { createRefusingPurchaseVerifier } from "./billing/purchase-verifier";
import type { Clock } from "./clock";
import type { Environment } from "./config/parse-environment";
import { loadServerConfig } from "./config/server-config";
import { createServer } from "./create-server";
import { createLogger } from "./logger";
import { createSmtpMailer } from "./mail/smtp-mailer";
import { createExpoPushSender } from "./push/expo-push-sender";
import { exitOnUncaughtError, stopOnSignal } from "./shutdown";
import { createDirectoryMediaStore, verifyMediaDirectory } from "./storage/directory-media-store";

/** Starts the server with the production services. It runs until the process receives a signal. */
export async function runServer(environment: Environment, clock: Clock): Promise<void> {
  const config = loadServerConfig(environment);
  const logger = createLogger(config.logLevel);
  exitOnUncaughtError(logger);
  await verifyMediaDirectory(config.mediaDirectory);
  const server = await createServer(config, {
    ...createAiServices(environment, logger),
    mailer: createSmtpMailer(environment),
    pushSender: createExpoPushSender(environment, { clock, logger }),
    purchaseVerifier: createRefusingPurchaseVerifier(),
    mediaStore: createDirectoryMediaStore(config.mediaDirectory),
    clock,
    logger,
  }).start();
  stopOnSignal(server, logger);
  logger.info({ port: server.port }, "server listening");
}
