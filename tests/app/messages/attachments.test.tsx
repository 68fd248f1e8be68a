import { StackActions } from "@react-navigation/native";
import { act, screen } from "@testing-library/react-native";

import type { MediaFiles } from "@/lib/services/media-files";
import { advanceTime, setAppState } from "@/tests/app/support/device-state";
import { createErrorResponse, createPendingResponse, MEDIA_KEY } from "@/tests/app/support/fake-api";
import { createFakeMediaAudio } from "@/tests/app/support/fake-media-audio";
import { createFakeMediaFiles } from "@/tests/app/support/fake-services";
import { pressButton, pressGuardedButton } from "@/tests/app/support/user-actions";

import { buildMessage } from "./fake-message-server";
import {
  attachPhoto,
  listSentTexts,
  type RenderedMessages,
  renderMessages,
  sendText,
  typeText,
} from "./render-messages";

const OVERSIZED_FILE = { size: 5 * 1024 * 1024 + 1 } as Blob;

function renderWithMediaFiles(overrides: Partial<MediaFiles>): Promise<RenderedMessages> {
  return renderMessages({ services: { mediaFiles: { ...createFakeMediaFiles(), ...overrides } } });
}

async function recordVoice(durationMs: number): Promise<void> {
  await pressGuardedButton("Record your voice");
  await advanceTime(durationMs);
}

describe("a photo", () => {
  it("is uploaded and sent with its caption", async () => {
    const { api } = await renderMessages();
    await attachPhoto();

    await sendText("Mon chat");

    expect(api.getRequests("POST /messages")).toMatchObject([{ body: { text: "Mon chat", mediaKey: MEDIA_KEY } }]);
  });

  it("shows the retry icon when its upload fails", async () => {
    await renderMessages({ routes: { "POST /media": () => Promise.reject(new TypeError("Connection reset")) } });
    await attachPhoto();

    await pressButton("Send");

    expect(screen.getByRole("button", { name: "Retry sending" })).toBeOnTheScreen();
  });

  it("is not uploaded again when only its message failed", async () => {
    const { api } = await renderMessages({ routes: { "POST /messages": createErrorResponse(500, "internal_error") } });
    await attachPhoto();
    await pressButton("Send");

    await pressButton("Retry sending");

    expect(api.getRequests("POST /media")).toHaveLength(1);
  });

  it("is deleted with its failed message", async () => {
    const { services } = await renderMessages({
      routes: { "POST /media": createErrorResponse(413, "file_too_large") },
    });
    await attachPhoto();
    await pressButton("Send");

    await pressButton("Delete");

    expect(screen.queryByRole("button", { name: "Open photo" })).toBeNull();
    expect(services.mediaFiles.deleteFile).toHaveBeenCalledWith("file:///documents/photo.jpeg");
  });

  it("is uploaded again when the server has deleted its upload", async () => {
    const { api, server } = await renderMessages();
    const refusals = [createErrorResponse(404, "not_found")];
    api.routes["POST /messages"] = (request) => refusals.shift() ?? server.storeMessage(request, api.routes);
    await attachPhoto();

    await pressButton("Send");

    expect(api.getRequests("POST /media")).toHaveLength(2);
    expect(screen.getByText("Sent")).toBeOnTheScreen();
  });

  it("leaves full screen while an incoming call is shown", async () => {
    const attachment = { kind: "photo" as const, widthPx: 400, heightPx: 300 };
    const { navigation } = await renderMessages({
      messages: [buildMessage(1, { mediaKind: "photo", mediaKey: MEDIA_KEY, attachment })],
    });
    await pressButton("Open photo");

    await act(async () => navigation.dispatch(StackActions.push("IncomingCall")));

    expect(screen.queryByLabelText("Your photo, full screen", { includeHiddenElements: true })).toBeNull();
  });

  it.each([
    { mimeType: "image/jpeg", expectedFormat: "jpeg" },
    { mimeType: "image/heic", expectedFormat: "jpeg" },
    { mimeType: "image/png", expectedFormat: "webp" },
    { mimeType: "image/avif", expectedFormat: "webp" },
    { mimeType: undefined, expectedFormat: "webp" },
  ])("of type $mimeType is downscaled to $expectedFormat", async ({ mimeType, expectedFormat }) => {
    const { services } = await renderWithMediaFiles({
      pickPhoto: async () => ({ status: "picked", photo: { uri: "file:///cache/picked", mimeType } }),
    });

    await attachPhoto();

    expect(services.mediaFiles.downscalePhoto).toHaveBeenCalledWith("file:///cache/picked", expectedFormat);
  });

  it("is refused when it is over 5 MB after downscaling", async () => {
    await renderWithMediaFiles({ openFile: async () => OVERSIZED_FILE });

    await attachPhoto();

    expect(screen.getByText("File too large.")).toBeOnTheScreen();
  });

  it.each([
    { file: OVERSIZED_FILE, expected: "File too large." },
    { file: new Blob([]), expected: "That file is empty." },
    { file: new Blob(["text"]), expected: "That file isn’t a photo we can open." },
  ])("that cannot be decoded is refused with: $expected", async ({ file, expected }) => {
    await renderWithMediaFiles({
      downscalePhoto: () => Promise.reject(new Error("Decoding failed")),
      openFile: async () => file,
    });

    await attachPhoto();

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it("offers the settings when the camera is refused", async () => {
    const { services } = await renderWithMediaFiles({ pickPhoto: async () => ({ status: "denied" }) });
    await attachPhoto("Camera");

    await pressButton("Open settings");

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it("is attached after Android killed the app during the pick", async () => {
    await renderWithMediaFiles({
      recoverPickedPhoto: async () => ({ status: "picked", photo: { uri: "file:///cache/picked.jpg" } }),
    });

    expect(await screen.findByText("Photo ready")).toBeOnTheScreen();
  });
});

describe("a voice note", () => {
  it("is uploaded and sent with its waveform", async () => {
    const { api } = await renderMessages();
    await recordVoice(1_000);

    await pressButton("Send recording");

    expect(api.getRequests("POST /messages")).toMatchObject([
      { body: { mediaKey: MEDIA_KEY, waveform: Array(32).fill(0) } },
    ]);
  });

  it("is deleted when the recording is cancelled", async () => {
    const { services } = await renderMessages();
    await recordVoice(1_000);

    await pressButton("Cancel recording");

    expect(services.mediaFiles.deleteFile).toHaveBeenCalledWith("file:///cache/recording.m4a");
  });

  it("stops at 60 s and is kept", async () => {
    await renderMessages({ routes: { "POST /media": createPendingResponse } });
    await recordVoice(1_000);
    jest.setSystemTime(Date.now() + 58_000);
    await advanceTime(3_000);

    await pressButton("Send recording");

    expect(screen.getByRole("button", { name: "Play voice note" })).toBeOnTheScreen();
    expect(screen.getByText("1:00")).toBeOnTheScreen();
  });

  it("stops and is kept when the app enters the background", async () => {
    const { services } = await renderMessages();
    await recordVoice(1_000);

    await setAppState("background");

    expect(services.mediaAudio.isRecording).toBe(false);
    expect(screen.getByRole("button", { name: "Send recording" })).toBeEnabled();
  });

  it("is not started by a double tap on a text's Send button", async () => {
    const { services } = await renderMessages();
    await typeText("Salut");
    await pressButton("Send");

    await pressButton("Record your voice");

    expect(services.mediaAudio.isRecording).toBe(false);
  });

  it("is not followed by a new recording after a double tap on Send", async () => {
    const startRecording = jest.fn(async () => ({ stopRecording: () => new Promise<never>(() => {}) }));
    await renderMessages({ services: { mediaAudio: { ...createFakeMediaAudio(), startRecording } } });
    await recordVoice(1_000);
    await pressButton("Send recording");

    await pressButton("Record your voice");

    expect(startRecording).toHaveBeenCalledTimes(1);
  });

  it("plays from the server with the learner's token", async () => {
    const attachment = { kind: "voice" as const, durationMs: 4_000, waveform: [] };
    const { services } = await renderMessages({
      messages: [buildMessage(1, { mediaKind: "voice", mediaKey: MEDIA_KEY, attachment })],
    });

    await pressButton("Play voice note");

    const source = { uri: `http://api.test/media/${MEDIA_KEY}`, headers: { Authorization: "Bearer test-token" } };
    expect(services.mediaAudio.players).toMatchObject([{ state: "playing", source }]);
  });
});

describe("without microphone access", () => {
  async function attemptRecording(): Promise<RenderedMessages> {
    const app = await renderMessages({ services: { mediaAudio: createFakeMediaAudio({ permission: "denied" }) } });
    await pressGuardedButton("Record your voice");
    return app;
  }

  it("offers the settings", async () => {
    const { services } = await attemptRecording();

    await pressButton("Open settings");

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  it("still sends a text", async () => {
    const app = await attemptRecording();

    await sendText("Salut");

    expect(listSentTexts(app)).toEqual(["Salut"]);
  });
});
