import { useMicrophonePermission } from "@/hooks/use-microphone-permission";
import { useServices } from "@/hooks/use-services";
import type { CallAudio, WavBytes } from "@/lib/services/call-audio";

export type PracticeAudio = Pick<CallAudio, "captureAudio"> & {
  playVoice(wav: WavBytes, speaker: "tutor" | "user", signal: AbortSignal): Promise<void>;
};

/** The audio of a `PracticeCard` outside a call. */
export function usePracticeAudio(): PracticeAudio {
  const { audioFocus, callAudio } = useServices();
  const { requestPermission } = useMicrophonePermission();

  function stopOtherAudio(): void {
    audioFocus.requestFocus(() => {});
  }

  return {
    async captureAudio(onFrame, signal) {
      stopOtherAudio();
      if (!(await requestPermission())) {
        throw new Error("Microphone permission is denied");
      }
      await callAudio.captureAudio(onFrame, signal);
    },
    playVoice(wav, _speaker, signal) {
      stopOtherAudio();
      return callAudio.playSound(wav, signal);
    },
  };
}
