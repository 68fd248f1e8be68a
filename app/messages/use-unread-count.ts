import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { z } from "zod";

import { type StoredValue, useStoredValue } from "@/hooks/use-stored-value";

import { useThread } from "./message-queries";

const LAST_READ_SEQ: StoredValue<number> = { key: "last-read-message-seq", schema: z.number(), defaultValue: 0 };

/** Counts the messages after both the last one shown on this phone and the learner's own last one. */
export function useUnreadCount(): number {
  const { data: messages = [] } = useThread();
  const [lastReadSeq = Infinity] = useStoredValue(LAST_READ_SEQ);
  const lastSentSeq = messages.findLast((message) => message.sender === "user")?.seq ?? 0;
  return messages.filter(({ seq }) => seq > lastReadSeq && seq > lastSentSeq).length;
}

/** Marks the thread as read while the calling screen is focused. */
export function useMarkAsRead(): void {
  const isFocused = useIsFocused();
  const lastSeq = useThread().data?.at(-1)?.seq;
  const [lastReadSeq, setLastReadSeq] = useStoredValue(LAST_READ_SEQ);
  useEffect(() => {
    if (isFocused && lastSeq !== undefined && lastSeq !== lastReadSeq) {
      void setLastReadSeq(lastSeq);
    }
  }, [isFocused, lastReadSeq, lastSeq, setLastReadSeq]);
}
