import type { Dependencies } from "@/server/dependencies";

export const SEED_EMAIL = "maya@example.com";

export async function seedSubscriber(_dependencies: Dependencies): Promise<void> {}
