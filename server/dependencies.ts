import type { ChatModel } from "./ai/chat-model";
import type { SpeechSynthesizer } from "./ai/speech-synthesizer";
import type { Transcriber } from "./ai/transcriber";
import type { PurchaseVerifier } from "./billing/purchase-verifier";
import type { Clock } from "./clock";
import type { ServerConfig } from "./config/server-config";
import type { Database } from "./db/database";
import type { RateLimiter } from "./http/rate-limiter";
import type { Logger } from "./logger";
import type { Mailer } from "./mail/mailer";
import type { PushSender } from "./push/push-sender";
import type { MediaStore } from "./storage/media-store";

/** What an entry point passes to `createServer`. */
export type ServerServices = {
  transcriber: Transcriber;
  chatModel: ChatModel;
  speechSynthesizer: SpeechSynthesizer;
  mailer: Mailer;
  pushSender: PushSender;
  purchaseVerifier: PurchaseVerifier;
  mediaStore: MediaStore;
  clock: Clock;
  logger: Logger;
};

type ServerDependencies = ServerServices & { config: ServerConfig; db: Database; rateLimiter: RateLimiter };

/** The named dependencies of a function, such as `Dependencies<"db" | "clock">`. */
export type Dependencies<Name extends keyof ServerDependencies = keyof ServerDependencies> = Pick<
  ServerDependencies,
  Name
>;
