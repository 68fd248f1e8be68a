import { useState } from "react";

import { useSpeech } from "@/hooks/use-speech";
import { useToast } from "@/hooks/use-toast";
import { describeError } from "@/lib/api/describe-error";

import type { TutorItem } from "./thread-items";

export type ReplySpeech = Pick<ReturnType<typeof useSpeech>, "status" | "stopSpeech"> & {
  /** The message that was tapped last, or else the tutor's latest. */
  selectedId: string | undefined;
  speakMessage(item: TutorItem): void;
};

/** The list holds this state, because FlashList reuses a row for other messages. */
export function useReplySpeech(latestReplyId: string | undefined): ReplySpeech {
  const showToast = useToast();
  const { status, playSpeech, stopSpeech } = useSpeech();
  const [selection, setSelection] = useState<{ id: string; latestReplyId: string | undefined }>();
  const isSelectionCurrent = status !== "idle" || selection?.latestReplyId === latestReplyId;

  function speakMessage({ id, fr }: TutorItem): void {
    setSelection({ id, latestReplyId });
    playSpeech({ text: fr, speaker: "tutor" }).catch((error: unknown) => showToast(describeError(error)));
  }

  return { selectedId: isSelectionCurrent ? selection?.id : latestReplyId, status, speakMessage, stopSpeech };
}
