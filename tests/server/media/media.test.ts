import sharp, { type Sharp } from "sharp";
import { describe, expect } from "vitest";

import { encodeWav } from "@/shared/audio/wav";
import { it } from "@/tests/server/fixtures";
import {
  createSolidImage,
  postMedia,
  readMediaFixture,
  uploadMedia,
  uploadVoiceNote,
} from "@/tests/support/test-media";
import { createLearner, type TestUser } from "@/tests/support/test-users";

const FIVE_MEGABYTES = 5 * 1024 * 1024;
const VOICE_NOTE = readMediaFixture("tone-2-seconds.m4a");

async function roundTripImage(user: TestUser, image: Sharp): Promise<Sharp> {
  const mediaKey = await uploadMedia(user, await image.toBuffer());
  return sharp((await user.api.get(`/media/${mediaKey}`)).body);
}

/** A decoder ignores the bytes after a JPEG's end marker. */
async function createJpegOfSize(sizeBytes: number): Promise<Buffer> {
  return Buffer.concat([await createSolidImage(8, 8).jpeg().toBuffer()], sizeBytes);
}

function createSilentWav(durationSec: number): Uint8Array {
  return encodeWav({ samples: new Int16Array(durationSec * 8_000), sampleRate: 8_000 });
}

describe("POST /media with a photo", () => {
  it("turns a JPEG with an EXIF rotation upright", async ({ learner }) => {
    const stored = await roundTripImage(learner, createSolidImage(400, 300).withMetadata({ orientation: 6 }).jpeg());

    expect(await stored.metadata()).toMatchObject({ width: 300, height: 400 });
  });

  it("removes the GPS position with the rest of the metadata", async ({ learner }) => {
    const exif = { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "48/1 51/1 0/1" } };

    const stored = await roundTripImage(learner, createSolidImage(400, 300).withExif(exif).jpeg());

    expect((await stored.metadata()).exif).toBeUndefined();
  });

  it.for(["png", "webp"] as const)("makes the transparent pixels of a %s white", async (format, { learner }) => {
    const stored = await roundTripImage(learner, createSolidImage(1, 1, "transparent").toFormat(format));

    expect([...(await stored.raw().toBuffer())]).toEqual([255, 255, 255]);
  });

  it.for([
    { name: "a small image", width: 200, height: 150, expected: { width: 200, height: 150 } },
    { name: "a panorama", width: 4_000, height: 500, expected: { width: 1_600, height: 200 } },
    { name: "a tall image", width: 500, height: 2_000, expected: { width: 400, height: 1_600 } },
  ])("stores $name as a JPEG within 1600 px", async ({ width, height, expected }, { learner }) => {
    const stored = await roundTripImage(learner, createSolidImage(width, height).png());

    expect(await stored.metadata()).toMatchObject({ ...expected, format: "jpeg" });
  });

  it("accepts exactly 5 MB", async ({ learner }) => {
    const response = await postMedia(learner, await createJpegOfSize(FIVE_MEGABYTES));

    expect(response.status).toBe(201);
  });

  it("refuses one byte over 5 MB", async ({ learner }) => {
    const response = await postMedia(learner, await createJpegOfSize(FIVE_MEGABYTES + 1));

    expect(response).toMatchObject({ status: 413, body: { error: { code: "file_too_large" } } });
  });

  it("refuses more than 50 megapixels from the header alone", async ({ learner }) => {
    const jpeg = await createSolidImage(8, 8).jpeg().toBuffer();
    const frameHeaderOffset = jpeg.indexOf("ffc0", 0, "hex");
    jpeg.writeUInt16BE(7_072, frameHeaderOffset + 5);
    jpeg.writeUInt16BE(7_072, frameHeaderOffset + 7);

    const response = await postMedia(learner, jpeg);

    expect(response.body.error.code).toBe("file_too_large");
  });

  it("refuses a truncated JPEG", async ({ learner }) => {
    const jpeg = await createSolidImage(800, 600).jpeg().toBuffer();

    const response = await postMedia(learner, jpeg.subarray(0, jpeg.length / 2));

    expect(response.body.error.code).toBe("file_unsupported");
  });
});

describe("POST /media", () => {
  it("identifies AAC audio by its content, not its name", async ({ learner }) => {
    const { mediaKey } = (await postMedia(learner, VOICE_NOTE, "photo.jpg")).body;

    const response = await learner.api.get(`/media/${mediaKey}`).responseType("blob");

    expect(response).toMatchObject({ type: "audio/mp4", body: VOICE_NOTE });
  });

  it("accepts a recording that stopped just after 60 s", async ({ learner }) => {
    const response = await postMedia(learner, createSilentWav(60.5));

    expect(response.status).toBe(201);
  });

  it.for([
    { name: "a text file", bytes: Buffer.from("Bonjour, this is text."), code: "file_unsupported" },
    {
      name: "an SVG",
      bytes: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      code: "file_unsupported",
    },
    { name: "a video", bytes: readMediaFixture("video-1-second.mp4"), code: "file_unsupported" },
    { name: "a truncated voice note", bytes: VOICE_NOTE.subarray(0, 1_000), code: "file_unsupported" },
    { name: "an empty file", bytes: Buffer.alloc(0), code: "file_empty" },
    { name: "audio without samples", bytes: createSilentWav(0), code: "file_empty" },
    { name: "a 90 s voice note", bytes: readMediaFixture("silence-90-seconds.m4a"), code: "audio_too_long" },
  ])("refuses $name named .jpg with $code", async ({ bytes, code }, { learner }) => {
    const response = await postMedia(learner, bytes, "photo.jpg");

    expect(response.body.error?.code).toBe(code);
  });

  it("refuses a body without the file field", async ({ learner }) => {
    const response = await learner.api.post("/media").attach("photo", VOICE_NOTE, "note.m4a");

    expect(response.body.error.code).toBe("invalid_request");
  });

  it("refuses uploads over the daily limit", async ({ startServer }) => {
    const learner = await createLearner(await startServer({ environment: { LIMIT_UPLOADS_PER_DAY: "1" } }));
    await uploadVoiceNote(learner);

    const response = await postMedia(learner, VOICE_NOTE);

    expect(response.body.error.limit.name).toBe("uploadsPerDay");
  });
});

describe("GET /media/:key", () => {
  it.for([
    { range: "bytes=0-1", expected: VOICE_NOTE.subarray(0, 2) },
    { range: "bytes=7000-", expected: VOICE_NOTE.subarray(7_000) },
    { range: "bytes=-10", expected: VOICE_NOTE.subarray(-10) },
    { range: "bytes=7000-999999", expected: VOICE_NOTE.subarray(7_000) },
  ])("sends the range $range", async ({ range, expected }, { learner }) => {
    const response = await learner.api
      .get(`/media/${await uploadVoiceNote(learner)}`)
      .set("Range", range)
      .responseType("blob");

    expect(response).toMatchObject({ status: 206, body: expected });
  });

  it("refuses a range past the end", async ({ learner }) => {
    const response = await learner.api.get(`/media/${await uploadVoiceNote(learner)}`).set("Range", "bytes=999999-");

    expect(response).toMatchObject({ status: 416, headers: { "content-range": `bytes */${VOICE_NOTE.length}` } });
  });

  it("ignores a range in another unit", async ({ learner }) => {
    const response = await learner.api.get(`/media/${await uploadVoiceNote(learner)}`).set("Range", "seconds=0-1");

    expect(response.status).toBe(200);
  });

  it("answers 404 for a malformed key", async ({ learner }) => {
    const response = await learner.api.get("/media/photo.jpg");

    expect(response.status).toBe(404);
  });
});
