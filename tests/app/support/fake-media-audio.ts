import type { AudioSource, MediaAudio, PermissionStatus, PlayerEvent } from "@/lib/services/media-audio";

type FakePlayer = {
  source: AudioSource;
  isLooping: boolean;
  state: "paused" | "playing" | "released";
  positionMs: number;
  rate: number;
  emitEvent(event: PlayerEvent): void;
};

export type FakeMediaAudio = MediaAudio & {
  permission: PermissionStatus;
  /** The learner's answer to the prompt while `permission` is undetermined. */
  promptAnswer: PermissionStatus;
  players: FakePlayer[];
  isRecording: boolean;
};

export function createFakeMediaAudio(
  options: Partial<Pick<FakeMediaAudio, "permission" | "promptAnswer">> = {},
): FakeMediaAudio {
  const mediaAudio: FakeMediaAudio = {
    permission: "granted",
    promptAnswer: "granted",
    ...options,
    players: [],
    isRecording: false,
    getMicrophonePermission: async () => mediaAudio.permission,
    async requestMicrophonePermission() {
      if (mediaAudio.permission === "undetermined") {
        mediaAudio.permission = mediaAudio.promptAnswer;
      }
      return mediaAudio.permission;
    },
    createPlayer(source, { isLooping = false, onEvent = () => {} } = {}) {
      const player: FakePlayer = { source, isLooping, state: "paused", positionMs: 0, rate: 1, emitEvent: onEvent };
      mediaAudio.players.push(player);
      return {
        play: () => (player.state = "playing"),
        pause: () => (player.state = "paused"),
        release: () => (player.state = "released"),
        seekTo: (positionMs) => (player.positionMs = positionMs),
        setRate: (rate) => (player.rate = rate),
      };
    },
    async startRecording() {
      const startedAtMs = Date.now();
      mediaAudio.isRecording = true;
      return {
        async stopRecording() {
          mediaAudio.isRecording = false;
          return { uri: "file:///cache/recording.m4a", durationMs: Date.now() - startedAtMs };
        },
      };
    },
  };
  return mediaAudio;
}
