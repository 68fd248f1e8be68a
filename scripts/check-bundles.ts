// Compiles the production app to Hermes bytecode for iOS and Android, and checks its size and contents.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";
import { z } from "zod";

import { OFFLINE_EXPO_ENVIRONMENT } from "./expo-environment";

const OUTPUT_DIRECTORY = "dist/phone";
const PLATFORMS = ["ios", "android"] as const;
const MAX_BYTECODE_MB = 6;
const MAX_ASSETS_MB = 8;
const DEVELOPMENT_MODULE = /^\/(dev|tests|benchmarks)\/|node_modules\/(react-native-web|@echogarden)\//;

const platformMetadataSchema = z.object({
  bundle: z.string().endsWith(".hbc"),
  assets: z.array(z.object({ path: z.string() })),
});
const metadataSchema = z.object({ fileMetadata: z.record(z.enum(PLATFORMS), platformMetadataSchema) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readOutputJson(relativePath: string): unknown {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"));
}

function calculateSizeMb(relativePaths: string[]): number {
  const sizes = [...new Set(relativePaths)].map(
    (relativePath) => fs.statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size,
  );
  return sizes.reduce((totalBytes, sizeBytes) => totalBytes + sizeBytes, 0) / 1e6;
}

function checkPlatform(platform: string, { bundle, assets }: z.infer<typeof platformMetadataSchema>): void {
  const bytecodeMb = calculateSizeMb([bundle]);
  const assetsMb = calculateSizeMb(assets.map((asset) => asset.path));
  const { sources } = sourceMapSchema.parse(readOutputJson(`${bundle}.map`));
  console.log(
    `${platform}: bytecode ${bytecodeMb.toFixed(2)} MB, assets ${assetsMb.toFixed(2)} MB, ${sources.length} modules`,
  );

  // This also shows that the source paths have the form that DEVELOPMENT_MODULE expects.
  assert(sources.includes("/app/app.tsx"), `platform=${platform} does not contain /app/app.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_MODULE.test(source)),
    [],
  );
  assert(bytecodeMb < MAX_BYTECODE_MB, `platform=${platform} exceeds maxBytecodeMb=${MAX_BYTECODE_MB}`);
  assert(assetsMb < MAX_ASSETS_MB, `platform=${platform} exceeds maxAssetsMb=${MAX_ASSETS_MB}`);
}

execFileSync("npx", ["expo", "export", "--source-maps", "--output-dir", OUTPUT_DIRECTORY], {
  stdio: ["ignore", "ignore", "inherit"],
  env: { ...OFFLINE_EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: "https://api.example.com" },
});
const { fileMetadata } = metadataSchema.parse(readOutputJson("metadata.json"));
PLATFORMS.forEach((platform) => checkPlatform(platform, fileMetadata[platform]));
