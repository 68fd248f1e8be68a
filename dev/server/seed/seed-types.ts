import type { NewCaptionLine } from "@/server/calls/caption-lines";
import type { MemoryItemRow } from "@/server/db/schema/memory";
import type { NewMessage } from "@/server/db/schema/messages";

export type SeedLine = Pick<NewCaptionLine, "speaker" | "fr" | "en" | "fix" | "fixGloss" | "board">;

export type SeedCall = {
  ageDays: number;
  durationSec: number;
  isFreeCall?: boolean;
  lines: SeedLine[];
  highlights: string[];
  memoryItems: Pick<MemoryItemRow, "kind" | "topicKey" | "text">[];
};

export type SeedMessage = { ageMinutes: number } & Pick<NewMessage, "sender" | "text" | "translation" | "fix">;
