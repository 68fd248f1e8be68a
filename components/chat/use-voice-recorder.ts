import { useEffect, useState } from "react";
import { useStore } from "zustand";

import { useMicrophonePermission } from "@/hooks/use-microphone-permission";
import { useOnLeave } from "@/hooks/use-on-leave";
import { useServices } from "@/hooks/use-services";
import { useToast } from "@/hooks/use-toast";

import { createVoiceRecorder, type RecorderState, type VoiceClip } from "./voice-recorder";

/** Send replaces the microphone button, so without a minimum a double tap would send an empty clip. */
const MIN_CLIP_DURATION_MS = 500;

type VoiceRecorderControls = {
  state: RecorderState;
  canSendClip: boolean;
  startRecording(): Promise<void>;
  sendClip(): Promise<void>;
  discardClip(): Promise<void>;
};

type VoiceRecorderListeners = { onSendClip(clip: VoiceClip): void; onPermissionDenied(): void };

/** Leaving the screen or the app stops the recording and keeps the clip. */
export function useVoiceRecorder({ onSendClip, onPermissionDenied }: VoiceRecorderListeners): VoiceRecorderControls {
  const services = useServices();
  const showToast = useToast();
  const { requestPermission } = useMicrophonePermission();
  const [recorder] = useState(() =>
    createVoiceRecorder(services, () => showToast("We couldn’t record that. Try again.")),
  );
  const state = useStore(recorder.store);
  useOnLeave(recorder.stopRecording);
  useEffect(() => () => void recorder.discardClip(), [recorder]);

  async function startRecording(): Promise<void> {
    if (await requestPermission()) {
      await recorder.startRecording();
    } else {
      onPermissionDenied();
    }
  }

  async function sendClip(): Promise<void> {
    const clip = await recorder.takeClip();
    if (clip) {
      onSendClip(clip);
    }
  }

  const canSendClip = state.elapsedMs >= MIN_CLIP_DURATION_MS;
  return { state, canSendClip, startRecording, sendClip, discardClip: recorder.discardClip };
}
