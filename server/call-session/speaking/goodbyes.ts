import type { CallReplyEvent } from "@/server/call-replies/call-reply";

/** Fixed text, so that a call can end when the chat model is down. */
const GOODBYE_BY_REASON = {
  limit: {
    fr: "C’est fini pour aujourd’hui. Bravo, et à bientôt\u00A0!",
    en: "That’s all for today. Well done, and see you soon!",
  },
  silence: { fr: "Je ne t’entends pas. À bientôt\u00A0!", en: "I can’t hear you. See you soon!" },
};

export type GoodbyeReason = keyof typeof GOODBYE_BY_REASON;

export function buildGoodbyeEvents(reason: GoodbyeReason): CallReplyEvent[] {
  const { fr, en } = GOODBYE_BY_REASON[reason];
  return [
    { type: "spoken_text", index: 0, language: "fr", text: fr },
    { type: "sentence", index: 0, sentence: { language: "fr", fr, en, board: null } },
  ];
}
