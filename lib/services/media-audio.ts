import type { MediaSource } from "@/lib/api/api-client";

export type PermissionStatus = "undetermined" | "granted" | "denied";

/** A file, or the id of a bundled asset. */
export type AudioSource = MediaSource | number;

export type PlayerEvent =
  | { type: "progress"; positionMs: number }
  /** The system paused the player, for example for a phone call. Also follows `pause()`. */
  | { type: "paused" }
  | { type: "finished" }
  | { type: "failed" };

export type MediaPlayer = {
  play(): void;
  pause(): void;
  seekTo(positionMs: number): void;
  setRate(rate: number): void;
  /** Frees the player. No event follows. */
  release(): void;
};

export type PlayerOptions = {
  isLooping?: boolean;
  /** True by default, because a learner who presses Play expects a sound. */
  playsInSilentMode?: boolean;
  onEvent?(event: PlayerEvent): void;
};

export type AudioClip = { uri: string; durationMs: number };

export type ActiveRecording = {
  /** The caller owns the clip's file, and deletes it through `MediaFiles`. */
  stopRecording(): Promise<AudioClip>;
};

/** Microphone permission, and audio outside a call. */
export type MediaAudio = {
  getMicrophonePermission(): Promise<PermissionStatus>;
  requestMicrophonePermission(): Promise<PermissionStatus>;
  createPlayer(source: AudioSource, options?: PlayerOptions): MediaPlayer;
  /** Calls `onLevel` ten times a second with the input level, from 0 to 1. */
  startRecording(onLevel: (level: number) => void): Promise<ActiveRecording>;
};

export const LEVEL_INTERVAL_MS = 100;
