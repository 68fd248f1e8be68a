import { AudioModule, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";

import { createExpoMediaAudio } from "@/lib/device/expo-media-audio";

const mockPlayer = {
  play: jest.fn(),
  pause: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
};
const mockRecorder = {
  uri: "file:///cache/take.m4a",
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
  getStatus: () => ({ durationMillis: 2_500, metering: -27.5 }),
};

jest.mock("expo-audio", () => ({
  ...jest.requireActual("expo-audio/build/RecordingConstants"),
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(async () => {}),
}));

const SOURCE = { uri: "file:///cache/speech.wav" };

describe("a media player", () => {
  it("keeps the audio session active", () => {
    createExpoMediaAudio().createPlayer(SOURCE);

    expect(createAudioPlayer).toHaveBeenCalledWith(SOURCE, expect.objectContaining({ keepAudioSessionActive: true }));
  });

  it("plays with the silent switch on", async () => {
    createExpoMediaAudio().createPlayer(SOURCE).play();
    await jest.advanceTimersByTimeAsync(0);

    expect(setAudioModeAsync).toHaveBeenCalledWith(expect.objectContaining({ playsInSilentMode: true }));
    expect(mockPlayer.play).toHaveBeenCalledTimes(1);
  });

  it("applies playsInSilentMode=false until it is released", () => {
    const player = createExpoMediaAudio().createPlayer(SOURCE, { playsInSilentMode: false });

    player.play();
    player.release();

    expect(jest.mocked(setAudioModeAsync).mock.calls.map(([mode]) => mode.playsInSilentMode)).toEqual([false, true]);
  });

  it("does not start if it is released while the audio mode is being set", async () => {
    const player = createExpoMediaAudio().createPlayer(SOURCE);

    player.play();
    player.release();
    await jest.advanceTimersByTimeAsync(0);

    expect(mockPlayer.play).not.toHaveBeenCalled();
  });
});

describe("a recording", () => {
  it("is AAC in an .m4a file", async () => {
    await createExpoMediaAudio().startRecording(jest.fn());

    const expectedCodec = Platform.OS === "ios" ? { outputFormat: "aac " } : { audioEncoder: "aac" };
    expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
      expect.objectContaining({ extension: ".m4a", ...expectedCodec }),
    );
  });

  it("reports the input level", async () => {
    const onLevel = jest.fn();
    await createExpoMediaAudio().startRecording(onLevel);

    await jest.advanceTimersByTimeAsync(100);

    expect(onLevel).toHaveBeenCalledWith(0.5);
  });

  it("resolves with its file and duration", async () => {
    const recording = await createExpoMediaAudio().startRecording(jest.fn());

    expect(await recording.stopRecording()).toEqual({ uri: "file:///cache/take.m4a", durationMs: 2_500 });
  });

  it("leaves the recording mode when it stops", async () => {
    const recording = await createExpoMediaAudio().startRecording(jest.fn());

    await recording.stopRecording();

    expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ allowsRecording: false }));
  });

  it("releases the recorder if it cannot start", async () => {
    mockRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error("The microphone is in use"));

    await expect(createExpoMediaAudio().startRecording(jest.fn())).rejects.toThrow("in use");

    expect(mockRecorder.release).toHaveBeenCalledTimes(1);
  });
});
