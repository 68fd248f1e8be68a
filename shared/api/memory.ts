import { z } from "zod";

import { idSchema, timestampSchema } from "./fields";

export const memoryKindSchema = z.enum(["person", "week", "goal", "preference"]);
export type MemoryKind = z.infer<typeof memoryKindSchema>;

const memoryItemSchema = z.object({
  id: idSchema,
  kind: memoryKindSchema,
  topicKey: z.string(),
  /** Addressed to the learner, such as "Your sister Léa is thirty". */
  text: z.string(),
  /** Null for an item that was extracted from messages. */
  sourceCallId: idSchema.nullable(),
  updatedAt: timestampSchema,
});
export type MemoryItem = z.infer<typeof memoryItemSchema>;

/** The body of `GET /memory-items`, newest first. */
export const memoryItemListSchema = z.object({ memoryItems: z.array(memoryItemSchema) });
export type MemoryItemList = z.infer<typeof memoryItemListSchema>;
