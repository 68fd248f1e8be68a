import { z } from "zod";

import { sanitizeLine } from "@/shared/sanitize-text";

/** A list that omits malformed entries. In `json_object` mode, one of them would otherwise fail the whole output. */
export function createOutputListSchema<Entry>(entrySchema: z.ZodType<Entry>): z.ZodType<Entry[]> {
  return z.preprocess(
    (value) => (Array.isArray(value) ? value.filter((entry) => entrySchema.safeParse(entry).success) : value),
    z.array(entrySchema),
  );
}

/** Removes the list marker and the final full stop that models add to a list item. */
export function normalizeListItem(text: string): string {
  return sanitizeLine(text)
    .replace(/^(\d+[.)]|[-•]) /, "")
    .replace(/\.$/, "");
}
