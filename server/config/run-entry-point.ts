import { config as loadDotenv } from "dotenv";

import { ConfigurationError, type Environment } from "./parse-environment";

/** Runs `main` with the process environment and `.env`. Exits with status 1 if it rejects. */
export function runEntryPoint(main: (environment: Environment) => Promise<void>): void {
  loadDotenv({ quiet: true });
  main(process.env).catch((error: unknown) => {
    console.error(error instanceof ConfigurationError ? error.message : error);
    process.exit(1);
  });
}
