import type { Dependencies } from "@/server/dependencies";
import type { Feature } from "@/server/feature";

export function createPostCallFeature(_dependencies: Dependencies): Feature {
  return {};
}
