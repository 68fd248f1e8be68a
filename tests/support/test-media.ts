import { createHash } from "node:crypto";
import fs from "node:fs";
import sharp, { type Sharp } from "sharp";
import type supertest from "supertest";

import type { TestUser } from "./test-users";

/** The files were encoded with FFmpeg's AAC encoder from its `sine`, `anullsrc` and `color` sources. */
export function readMediaFixture(
  fileName: "tone-2-seconds.m4a" | "silence-90-seconds.m4a" | "video-1-second.mp4",
): Buffer {
  return fs.readFileSync(`tests/server/media/data/${fileName}`);
}

export function createSolidImage(width: number, height: number, background = "royalblue"): Sharp {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** A 12-megapixel JPEG of a little over 9 MB. Noise compresses as poorly as a detailed photo does. */
export function createLargePhoto(): Promise<Buffer> {
  const raw = { width: 4_032, height: 3_024, channels: 3 } as const;
  const noise = createHash("shake256", { outputLength: raw.width * raw.height * raw.channels }).digest();
  return sharp(noise, { raw }).jpeg({ quality: 89 }).toBuffer();
}

export function postMedia(user: TestUser, bytes: Uint8Array, fileName = "upload"): supertest.Test {
  return user.api.post("/media").attach("file", Buffer.from(bytes), fileName);
}

/** Returns the media key. */
export async function uploadMedia(user: TestUser, bytes: Uint8Array): Promise<string> {
  return (await postMedia(user, bytes).expect(201)).body.mediaKey;
}

export async function uploadPhoto(user: TestUser): Promise<string> {
  return uploadMedia(user, await createSolidImage(400, 300).jpeg().toBuffer());
}

export function uploadVoiceNote(user: TestUser): Promise<string> {
  return uploadMedia(user, readMediaFixture("tone-2-seconds.m4a"));
}
