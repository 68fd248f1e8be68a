import express from "express";
import { execFileSync } from "node:child_process";
import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { OFFLINE_EXPO_ENVIRONMENT } from "@/scripts/expo-environment";

/** Builds and serves the preview, unless `PREVIEW_URL` names a running one such as that of `npm run dev`. */
export default async function servePreview(): Promise<(() => void) | undefined> {
  if (process.env.PREVIEW_URL) {
    return undefined;
  }
  execFileSync("npm", ["run", "build:preview"], {
    env: OFFLINE_EXPO_ENVIRONMENT,
    stdio: ["ignore", "ignore", "inherit"],
  });
  const server = express().use(express.static("dist/preview")).listen(0, "127.0.0.1");
  await once(server, "listening");
  process.env.PREVIEW_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => void server.close();
}
