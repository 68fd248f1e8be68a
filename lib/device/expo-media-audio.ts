import {
  AudioModule,
  getRecordingPermissionsAsync,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from "expo-audio";
import { Platform } from "react-native";

import { calculateMeterLevel } from "@/lib/loudness";
import { type ActiveRecording, LEVEL_INTERVAL_MS, type MediaAudio } from "@/lib/services/media-audio";

import { PLAYBACK_AUDIO_MODE } from "./audio-modes";
import { createExpoMediaPlayer } from "./expo-media-player";

/** AAC in .m4a on both platforms. The `LOW_QUALITY` preset is AMR on Android. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

/** Each recording has its own recorder and file. On iOS a recorder that stays prepared starts by itself on foreground. */
async function startRecording(onLevel: (level: number) => void): Promise<ActiveRecording> {
  await setAudioModeAsync({ ...PLAYBACK_AUDIO_MODE, allowsRecording: true });
  // The constructor takes the platform's options at the top level.
  const platformOptions = Platform.OS === "ios" ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
  const recorder = new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });

  async function releaseRecorder(): Promise<void> {
    recorder.release();
    // iOS plays quietly while the session allows recording.
    await setAudioModeAsync(PLAYBACK_AUDIO_MODE);
  }

  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    await releaseRecorder();
    throw error;
  }
  const levelInterval = setInterval(
    () => onLevel(calculateMeterLevel(recorder.getStatus().metering ?? -Infinity)),
    LEVEL_INTERVAL_MS,
  );

  return {
    async stopRecording() {
      clearInterval(levelInterval);
      try {
        const durationMs = recorder.getStatus().durationMillis;
        await recorder.stop();
        if (!recorder.uri) {
          throw new Error("AudioRecorder.uri is null after stop()");
        }
        return { uri: recorder.uri, durationMs };
      } finally {
        await releaseRecorder();
      }
    },
  };
}

export function createExpoMediaAudio(): MediaAudio {
  return {
    getMicrophonePermission: async () => (await getRecordingPermissionsAsync()).status,
    requestMicrophonePermission: async () => (await requestRecordingPermissionsAsync()).status,
    createPlayer: createExpoMediaPlayer,
    startRecording,
  };
}
