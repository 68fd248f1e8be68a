import type { ChatMessage } from "@/server/ai/chat-model";
import type { ConversationLine } from "@/server/tutor-context/tutor-context";

/** Converts `lines` to chat messages. Consecutive lines of one speaker become one message. */
export function buildHistoryMessages(lines: ConversationLine[]): ChatMessage[] {
  const messages: ChatMessage[] = [];
  for (const { speaker, text } of lines) {
    const role = speaker === "tutor" ? "assistant" : "user";
    const lastMessage = messages.at(-1);
    if (lastMessage?.role === role) {
      lastMessage.text += ` ${text}`;
    } else {
      messages.push({ role, text });
    }
  }
  return messages;
}
