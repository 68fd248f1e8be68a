import { createAiServices } from "./ai/create-ai-services";
import { createRefusingPurchaseVerifier } from "./billing/purchase-verifier";
import { createSystemClock } from "./clock";
import { runEntryPoint } from "./config/run-entry-point";
import { loadServerConfig } from "./config/server-config";
import { createServer } from "./create-server";
import { createLogger } from "./logger";
import { createSmtpMailer } from "./mail/smtp-mailer";
import { createExpoPushSender } from "./push/expo-push-sender";
import { stopOnSignal } from "./shutdown";
import { createDirectoryMediaStore } from "./storage/directory-media-store";

runEntryPoint(async (environment) => {
  const config = loadServerConfig(environment);
  const logger = createLogger(config.logLevel);
  const clock = createSystemClock();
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
});
