import { useState } from "react";
import { z } from "zod";

import { type StoredValue, useStoredValue } from "@/hooks/use-stored-value";

const TEXT_DRAFT: StoredValue<string> = { key: "message-text-draft", schema: z.string(), defaultValue: "" };

/** The unsent text. It survives a restart. */
export function useTextDraft(): [string, (text: string) => void] {
  const [storedText, storeText] = useStoredValue(TEXT_DRAFT);
  // A controlled field needs its new value in the same render, and a stored value updates on the next tick.
  const [typedText, setTypedText] = useState<string>();

  function setText(text: string): void {
    setTypedText(text);
    void storeText(text);
  }

  return [typedText ?? storedText ?? "", setText];
}
