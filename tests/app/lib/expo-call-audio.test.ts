import { AudioModule, type AudioPlayer, type AudioStream, createAudioPlayer, setAudioModeAsync } from "expo-audio";

import { createExpoCallAudio } from "@/lib/device/expo-call-audio";

const mockCalls: string[] = [];

jest.mock("expo-audio", () => ({
  AudioModule: { AudioStream: jest.fn() },
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock("@/lib/device/expo-media-files", () => ({
  createExpoMediaFiles: () => ({
    writeTemporaryFile: () => "file:///cache/sentence.wav",
    deleteFile: () => mockCalls.push("file.delete"),
  }),
}));

const WAV = new Uint8Array(44);
const listeners = new Map<string, (event: object) => void>();

function createNativeObject(objectName: string, methodNames: string[]): object {
  const methods = methodNames.map((name) => [name, () => void mockCalls.push(`${objectName}.${name}`)]);
  return {
    ...Object.fromEntries(methods),
    addListener(eventName: string, listener: (event: object) => void) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
  };
}

/** Returns the native calls since the previous use, including those of the next `durationMs`. */
async function drainNativeCalls(durationMs = 0): Promise<string[]> {
  await jest.advanceTimersByTimeAsync(durationMs);
  return mockCalls.splice(0);
}

function emitBuffer(samples: number[], sampleRate = 16_000): void {
  listeners.get("audioStreamBuffer")?.({ data: Int16Array.from(samples).buffer, sampleRate });
}

function finishSound(): void {
  listeners.get("playbackStatusUpdate")?.({ didJustFinish: true });
}

function createSignal(): AbortSignal {
  return new AbortController().signal;
}

beforeEach(() => {
  mockCalls.length = 0;
  listeners.clear();
  jest
    .mocked(AudioModule.AudioStream)
    .mockImplementation(() => createNativeObject("stream", ["start", "stop", "release"]) as AudioStream);
  jest
    .mocked(createAudioPlayer)
    .mockReset()
    .mockReturnValue(createNativeObject("player", ["replace", "play", "pause", "remove", "release"]) as AudioPlayer);
  jest.mocked(setAudioModeAsync).mockImplementation(async (mode) => {
    mockCalls.push(mode.shouldRouteThroughEarpiece && mode.allowsRecording ? "mode.earpiece" : "mode.speaker");
  });
});

describe("playback", () => {
  it("stops the stream and sets the audio mode before it plays", async () => {
    const callAudio = createExpoCallAudio();
    const capture = new AbortController();
    void callAudio.captureAudio(jest.fn(), capture.signal);
    await drainNativeCalls();

    void callAudio.playSound(WAV, createSignal());
    capture.abort();

    expect(await drainNativeCalls()).toEqual([
      "stream.stop",
      "stream.release",
      "mode.speaker",
      "player.replace",
      "player.play",
    ]);
  });

  it("plays consecutive sentences on one player that keeps the session active", async () => {
    const callAudio = createExpoCallAudio();
    void callAudio.playSound(WAV, createSignal());
    void callAudio.playSound(WAV, createSignal());
    await drainNativeCalls();

    finishSound();

    expect(await drainNativeCalls()).toEqual(["player.pause", "file.delete", "player.replace", "player.play"]);
    expect(jest.mocked(createAudioPlayer).mock.calls).toEqual([[null, { keepAudioSessionActive: true }]]);
  });

  it("sets the audio mode again after a capture", async () => {
    const callAudio = createExpoCallAudio();
    const capture = new AbortController();
    void callAudio.playSound(WAV, createSignal());
    void callAudio.captureAudio(jest.fn(), capture.signal);
    void callAudio.playSound(WAV, createSignal());
    await drainNativeCalls();
    finishSound();
    await drainNativeCalls(250);

    capture.abort();

    expect(await drainNativeCalls()).toContain("mode.speaker");
  });

  it("resets the mode before it selects the earpiece", async () => {
    const callAudio = createExpoCallAudio();
    callAudio.setSpeakerOn(false);

    void callAudio.playSound(WAV, createSignal());

    expect(await drainNativeCalls()).toEqual(["mode.speaker", "mode.earpiece", "player.replace", "player.play"]);
  });

  it("moves a playing sound to the earpiece at once", async () => {
    const callAudio = createExpoCallAudio();
    void callAudio.playSound(WAV, createSignal());
    await drainNativeCalls();

    callAudio.setSpeakerOn(false);

    expect(await drainNativeCalls()).toEqual(["mode.speaker", "mode.earpiece"]);
  });

  it("does not play a sound that is aborted during the mode change", async () => {
    const playback = new AbortController();
    jest.mocked(setAudioModeAsync).mockImplementation(async () => playback.abort());

    await createExpoCallAudio().playSound(WAV, playback.signal);

    expect(await drainNativeCalls()).toEqual([]);
  });

  it("releases an aborted player, so that the foreground cannot resume it", async () => {
    const playback = new AbortController();
    void createExpoCallAudio().playSound(WAV, playback.signal);
    await drainNativeCalls();

    playback.abort();

    expect(await drainNativeCalls()).toEqual(["player.pause", "player.remove", "player.release", "file.delete"]);
  });

  it("rejects when the player makes no progress for 3 s", async () => {
    const onError = jest.fn();
    createExpoCallAudio().playSound(WAV, createSignal()).catch(onError);

    await drainNativeCalls(3_000);

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

describe("capture", () => {
  it("starts 250 ms after the last sound", async () => {
    const callAudio = createExpoCallAudio();
    void callAudio.playSound(WAV, createSignal());
    void callAudio.captureAudio(jest.fn(), createSignal());
    await drainNativeCalls();

    finishSound();

    expect(await drainNativeCalls(249)).not.toContain("stream.start");
    expect(await drainNativeCalls(1)).toEqual(["stream.start"]);
  });

  it("does not change the audio mode when Speaker changes", async () => {
    const callAudio = createExpoCallAudio();
    void callAudio.captureAudio(jest.fn(), createSignal());
    await drainNativeCalls();

    callAudio.setSpeakerOn(false);

    expect(await drainNativeCalls()).toEqual([]);
  });

  it.each([48_000, 44_100])("resamples 100 ms at %d Hz to 1,600 samples", async (sampleRate) => {
    const onFrame = jest.fn();
    void createExpoCallAudio().captureAudio(onFrame, createSignal());
    await drainNativeCalls();

    emitBuffer(Array(sampleRate / 10).fill(500), sampleRate);

    expect(onFrame).toHaveBeenCalledWith(new Int16Array(1_600).fill(500));
  });

  it("restarts a stream after 1.5 s without a buffer", async () => {
    void createExpoCallAudio().captureAudio(jest.fn(), createSignal());
    await drainNativeCalls(1_000);

    emitBuffer([0]);

    expect(await drainNativeCalls(1_499)).toEqual([]);
    expect(await drainNativeCalls(1)).toEqual(["stream.stop", "stream.start"]);
  });

  it("rejects when the restarted stream emits no buffer", async () => {
    const onError = jest.fn();
    createExpoCallAudio().captureAudio(jest.fn(), createSignal()).catch(onError);

    await drainNativeCalls(3_000);

    expect(onError).toHaveBeenCalledTimes(1);
  });
});
