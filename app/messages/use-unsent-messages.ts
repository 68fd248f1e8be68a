import { createContext, useContext } from "react";

import type { OutboxEntry } from "./outbox/outbox-entry";

const ATTACHMENT_NAMES = { photo: "Photo", voice: "Voice note" };

export const UnsentMessagesContext = createContext<OutboxEntry[]>([]);

/** The messages that are `sending` or `failed`, oldest first. */
export function useUnsentMessages(): OutboxEntry[] {
  return useContext(UnsentMessagesContext);
}

/** "On part samedi !", "Voice note" or "Photo: Mon chat" */
export function describeUnsentMessage({ text, media }: OutboxEntry): string {
  return [media && ATTACHMENT_NAMES[media.attachment.kind], text].filter(Boolean).join(": ");
}
