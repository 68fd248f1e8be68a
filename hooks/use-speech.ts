import { useCallback, useRef, useState } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";

import { fetchSpeech } from "@/lib/api/fetch-speech";
import type { AppServices } from "@/lib/app-services";
import { animateLoudness } from "@/lib/loudness";
import { playAudio } from "@/lib/play-audio";
import type { SpeechRequest } from "@/shared/api/speech";
import { decodeWav } from "@/shared/audio/wav";

import { useOnLeave } from "./use-on-leave";
import { useServices } from "./use-services";

type SpeechStatus = "idle" | "loading" | "playing";

type Speech = {
  status: SpeechStatus;
  /** For a character's mouth. */
  loudness: SharedValue<number>;
  /** Resolves when the speech has finished or was stopped. */
  playSpeech(request: SpeechRequest): Promise<void>;
  stopSpeech(): void;
};

async function playWav(
  { mediaAudio, mediaFiles }: AppServices,
  wav: Uint8Array<ArrayBuffer>,
  loudness: SharedValue<number>,
  signal: AbortSignal,
): Promise<void> {
  const uri = mediaFiles.writeTemporaryFile(wav, "wav");
  const stopAnimation = animateLoudness(decodeWav(wav), loudness);
  try {
    await playAudio(mediaAudio, { uri }, signal);
  } finally {
    stopAnimation();
    mediaFiles.deleteFile(uri);
  }
}

/** Plays synthesized speech outside a call. It stops when another sound starts or the learner leaves. */
export function useSpeech(): Speech {
  const services = useServices();
  const loudness = useSharedValue(0);
  const controllerRef = useRef<AbortController>(null);
  const [status, setStatus] = useState<SpeechStatus>("idle");

  const stopSpeech = useCallback(() => {
    controllerRef.current?.abort();
    setStatus("idle");
  }, []);

  const playSpeech = useCallback(
    async (request: SpeechRequest) => {
      services.audioFocus.requestFocus(stopSpeech);
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setStatus("loading");
      try {
        const wav = await fetchSpeech(services, request);
        if (!signal.aborted) {
          setStatus("playing");
          await playWav(services, wav, loudness, signal);
        }
      } finally {
        if (!signal.aborted) {
          setStatus("idle");
        }
      }
    },
    [loudness, services, stopSpeech],
  );

  useOnLeave(stopSpeech);
  return { status, loudness, playSpeech, stopSpeech };
}
