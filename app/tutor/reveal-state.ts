import { z } from "zod";

import type { StoredValue } from "@/hooks/use-stored-value";

/** True from the end of onboarding until the learner enters the room. The app then opens on the tutor reveal. */
export const IS_REVEAL_PENDING: StoredValue<boolean> = {
  key: "is-reveal-pending",
  schema: z.boolean(),
  defaultValue: false,
};
