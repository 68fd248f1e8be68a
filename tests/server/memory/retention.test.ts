import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { selectEvictedItems } from "@/server/memory/retention";
import { memoryKindSchema } from "@/shared/api/memory";

describe("selectEvictedItems", () => {
  const weekItems = Array.from(
    { length: 12 },
    (_, index) => ({ kind: "week", eventDate: null, isFollowedUp: false, index }) as const,
  );

  it("evicts exactly the week items over 12", () => {
    const itemArbitrary = fc.record({
      kind: fc.constantFrom(...memoryKindSchema.options),
      eventDate: fc.option(fc.constant("2027-01-16")),
      isFollowedUp: fc.boolean(),
    });
    const property = fc.property(fc.array(itemArbitrary, { maxLength: 100, size: "max" }), (items) => {
      const excessCount = Math.max(0, items.filter((item) => item.kind === "week").length - 12);

      expect(selectEvictedItems(items).map((item) => item.kind)).toEqual(Array(excessCount).fill("week"));
    });
    fc.assert(property, { seed: 1 });
  });

  it("keeps an older plan that awaits its follow-up", () => {
    const plan = { kind: "week", eventDate: "2027-02-01", isFollowedUp: false, index: 12 } as const;

    expect(selectEvictedItems([...weekItems, plan])).toMatchObject([{ index: 11 }]);
  });

  it("evicts an older plan that has been followed up", () => {
    const plan = { kind: "week", eventDate: "2027-01-01", isFollowedUp: true, index: 12 } as const;

    expect(selectEvictedItems([...weekItems, plan])).toEqual([plan]);
  });
});
