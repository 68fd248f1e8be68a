import type { WallBoardText } from "@/components/characters/wall-board";

import type { CallRefusal } from "./state/call-state";

const UNAVAILABLE_BOARD = { phrase: "Je reviens\u00A0!", gloss: "I’ll be back!" };
const OFFLINE_BOARD = { phrase: "Allô\u00A0? Allô\u00A0?", gloss: "Hello? Hello?" };
const LIMIT_BOARD = { phrase: "À bientôt\u00A0!", gloss: "See you soon!" };

type RefusalText = { title: string; description?: string; board: WallBoardText };

export function describeRefusal(refusal: CallRefusal): RefusalText {
  switch (refusal.cause) {
    case "tutor_unavailable":
      return { title: "The tutor can’t pick up right now", board: UNAVAILABLE_BOARD };
    case "busy":
      return { title: "The line is busy", description: refusal.message, board: UNAVAILABLE_BOARD };
    case "limit_reached":
      return { title: "That’s all for today", description: refusal.message, board: LIMIT_BOARD };
    case "offline":
      return { title: "You’re offline", description: "Check your connection and try again.", board: OFFLINE_BOARD };
  }
}
