import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { z } from "zod";

import { useAnnouncement } from "@/hooks/use-announcement";
import { useSpeech } from "@/hooks/use-speech";
import { type StoredValue, useStoredValue } from "@/hooks/use-stored-value";

const IS_HOST_MUTED: StoredValue<boolean> = { key: "is-host-muted", schema: z.boolean(), defaultValue: false };

type HostVoice = { loudness: SharedValue<number>; isMuted: boolean; toggleMute(): void };

/** Speaks `text` in the host's voice whenever it changes. Without the voice, a screen reader announces it. */
export function useHostVoice(text: string | undefined): HostVoice {
  const [isMuted, setIsMuted] = useStoredValue(IS_HOST_MUTED);
  const { loudness, playSpeech, stopSpeech } = useSpeech();
  useAnnouncement(isMuted ? text : undefined);

  useEffect(() => {
    // The setting is undefined until it has been read.
    if (isMuted === false && text !== undefined) {
      playSpeech({ text, speaker: "host" }).catch(() => AccessibilityInfo.announceForAccessibility(text));
    }
    return stopSpeech;
  }, [isMuted, playSpeech, stopSpeech, text]);

  return { loudness, isMuted: isMuted ?? false, toggleMute: () => setIsMuted(!isMuted) };
}
