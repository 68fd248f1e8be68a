import { Router } from "express";

import type { StandIns } from "@/dev/server/create-stand-ins";
import type { Dependencies } from "@/server/dependencies";

export function createDevRouter(_dependencies: Dependencies, _standIns: StandIns): Router {
  return Router();
}
