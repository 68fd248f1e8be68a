import type { Router } from "express";

import { createFeatures } from "@/server/create-features";
import type { Dependencies } from "@/server/dependencies";

/** Express's type declarations lack `listRoutes`. */
type ListableRouter = Router & { listRoutes(): { path: string; methods?: string[]; router?: Router }[] };

function listRouterRoutes(parentRouter: Router, mountPath = ""): string[] {
  return (parentRouter as ListableRouter).listRoutes().flatMap(({ path, methods = [], router }) => {
    const fullPath = `${mountPath}${path}`.replace(/\/$/, "");
    return router
      ? listRouterRoutes(router, fullPath)
      : methods.filter((method) => method !== "HEAD").map((method) => `${method} ${fullPath}`);
  });
}

/** Returns every route that the features register, such as "GET /calls/:id", sorted. */
export function listRoutes(dependencies: Dependencies): string[] {
  return createFeatures(dependencies)
    .flatMap((feature) => [feature.publicRouter, feature.router])
    .flatMap((router) => (router ? listRouterRoutes(router) : []))
    .sort();
}
