import { config as loadDotenv } from "dotenv";

/** Reads one variable from the environment or `.env`. The rest of `.env`, such as real AI services, stays unloaded. */
export function readTestVariable(name: "DATABASE_URL" | "CHROMIUM_PATH"): string | undefined {
  return process.env[name] || loadDotenv({ quiet: true, processEnv: {} }).parsed?.[name] || undefined;
}
