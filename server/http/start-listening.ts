import { once } from "node:events";
import type { Server } from "node:net";

import { ConfigurationError } from "@/server/config/parse-environment";

/** Resolves with the bound port, which the system assigns if `port` is 0. */
export async function startListening(server: Server, port: number, host: string | undefined): Promise<number> {
  await once(server.listen(port, host), "listening").catch((error: Error) => {
    throw new ConfigurationError(
      `Cannot listen on port ${port} (${error.message}). Stop the process that uses it, or set PORT and HOST in .env.`,
    );
  });
  const address = server.address();
  if (address === null || typeof address === "string") {
    throw new Error(`Expected a TCP address, but address=${address}`);
  }
  return address.port;
}
