import { fork } from "node:child_process";
import { once } from "node:events";
import os from "node:os";
import path from "node:path";
import supertest from "supertest";

import { DEV_ENVIRONMENT, RAISED_ADDRESS_LIMITS } from "@/dev/server/dev-environment";
import { createSystemClock } from "@/server/clock";
import type { Environment } from "@/server/config/parse-environment";
import { createDatabase, createPool } from "@/server/db/database";
import type { Dependencies } from "@/server/dependencies";
import { createLogger } from "@/server/logger";

import type { AiProtocolServer } from "./ai-protocol-server";
import { createMediaDirectory, removeMediaDirectory } from "./media-directory";
import { buildProductionServer } from "./production-server-build";
import { waitUntil } from "./wait-until";

const LISTENING_LOG_PATTERN = /"port":(\d+),"msg":"server listening"/;

type BuiltProcess = {
  pid: number;
  /** Resolves with the exit code, which is null after a signal that the process did not handle. */
  exitCode: Promise<number | null>;
  isRunning(): boolean;
  /** Everything written to stdout and stderr so far. */
  getOutput(): string;
  sendSignal(signal: NodeJS.Signals): void;
  /** Sends `message` over the IPC channel, and resolves when the process replies. */
  sendIpcMessage(message: object): Promise<unknown>;
};

/** `db` and `clock` belong to the test's process, so that helpers such as `createLearner` accept this server. */
export type ProductionServer = BuiltProcess &
  Dependencies<"db" | "clock"> &
  Pick<AiProtocolServer, "transcriber"> & {
    url: string;
    /** Sends requests without a token. */
    api: supertest.Agent;
    /** Kills the process if it is running, and removes the media directory unless the test supplied it. */
    stop(): Promise<void>;
  };

type ProductionServerOptions = {
  databaseUrl: string;
  aiServer: AiProtocolServer;
  environment?: Environment;
  entryPath?: "index.mjs" | "adjustable-clock.mjs";
  nodeOptions?: string[];
};

/** Runs a built entry point, such as `index.mjs`, with only the variables in `environment`. */
export async function spawnBuiltProcess(
  entryPath: string,
  environment: Environment,
  commandArguments: string[] = [],
  nodeOptions: string[] = [],
): Promise<BuiltProcess> {
  const child = fork(path.join(await buildProductionServer(), entryPath), commandArguments, {
    silent: true,
    execArgv: nodeOptions,
    // A developer's .env can name real services, so the process must not load it.
    env: { NODE_ENV: "production", DOTENV_PATH: os.devNull, ...environment },
  });
  let output = "";
  [child.stdout, child.stderr].forEach((stream) => stream!.setEncoding("utf8").on("data", (text) => (output += text)));

  return {
    pid: child.pid!,
    exitCode: once(child, "close").then(([exitCode]) => exitCode),
    isRunning: () => child.exitCode === null && child.signalCode === null,
    getOutput: () => output,
    sendSignal: (signal) => child.kill(signal),
    sendIpcMessage(message) {
      child.send(message);
      return once(child, "message");
    },
  };
}

async function waitForPort({ getOutput, isRunning, exitCode }: BuiltProcess): Promise<number> {
  await waitUntil(() => LISTENING_LOG_PATTERN.test(getOutput()) || !isRunning(), "the server listens");
  const match = LISTENING_LOG_PATTERN.exec(getOutput());
  if (!match) {
    throw new Error(`The server stopped with exitCode=${await exitCode}: ${getOutput()}`);
  }
  return Number(match[1]);
}

/** Starts the built server with every outside address on `aiServer`. Rejects with its output if it does not start. */
export async function startProductionServer({
  databaseUrl,
  aiServer,
  environment,
  entryPath = "index.mjs",
  nodeOptions,
}: ProductionServerOptions): Promise<ProductionServer> {
  const temporaryDirectory = await createMediaDirectory();
  const { host } = new URL(aiServer.environment.AI_BASE_URL!);
  const serverEnvironment = {
    ...DEV_ENVIRONMENT,
    ...RAISED_ADDRESS_LIMITS,
    ...aiServer.environment,
    HOST: "127.0.0.1",
    PORT: "0",
    LOG_LEVEL: "info",
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: temporaryDirectory,
    // Mail and pushes fail there. A test that needs them supplies its own server.
    SMTP_URL: `smtp://${host}`,
    EXPO_PUSH_URL: `http://${host}/push`,
    MAIL_FROM: "hello@example.com",
    ...environment,
  };
  const serverProcess = await spawnBuiltProcess(entryPath, serverEnvironment, [], nodeOptions);
  const pool = createPool({ databaseUrl, databasePoolSize: 3 }, createLogger("silent"));
  let stopPromise: Promise<void> | undefined;

  async function stopServer(): Promise<void> {
    serverProcess.sendSignal("SIGKILL");
    await Promise.all([serverProcess.exitCode, pool.end()]);
    await removeMediaDirectory(temporaryDirectory);
  }

  const port = await waitForPort(serverProcess).catch(async (error: unknown) => {
    await stopServer();
    throw error;
  });
  const url = `http://127.0.0.1:${port}`;
  return {
    ...serverProcess,
    url,
    api: supertest.agent(url),
    db: createDatabase(pool),
    clock: createSystemClock(),
    transcriber: aiServer.transcriber,
    stop: () => (stopPromise ??= stopServer()),
  };
}
