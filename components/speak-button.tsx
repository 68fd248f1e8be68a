import type { ReactElement } from "react";

import { useSpeech } from "@/hooks/use-speech";
import { useToast } from "@/hooks/use-toast";
import { describeError } from "@/lib/api/describe-error";

import { IconButton, type IconButtonProps } from "./icon-button";

type SpeakButtonProps = { text: string } & Partial<Pick<IconButtonProps, "icon" | "variant">>;

/** Plays French `text` in the tutor's voice. */
export function SpeakButton({ text, icon = "volume-up", ...buttonProps }: SpeakButtonProps): ReactElement {
  const showToast = useToast();
  const { status, playSpeech, stopSpeech } = useSpeech();
  if (status === "playing") {
    return <IconButton {...buttonProps} icon="stop" tone="brand" label="Stop" onPress={stopSpeech} />;
  }
  return (
    <IconButton
      {...buttonProps}
      icon={icon}
      tone="brand"
      label={`Listen to ${text}`}
      isBusy={status === "loading"}
      onPress={() => playSpeech({ text, speaker: "tutor" }).catch((error: unknown) => showToast(describeError(error)))}
    />
  );
}
