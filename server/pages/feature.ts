import { Router } from "express";

import type { SendCodeDependencies } from "@/server/auth/send-code";
import type { Feature } from "@/server/feature";

import { createDeletionRouter } from "./deletion-router";
import { renderPrivacyPage } from "./privacy-page";
import { renderTermsPage } from "./terms-page";

/** The public pages that the app stores require. */
export function createPagesFeature(dependencies: SendCodeDependencies): Feature {
  const { config } = dependencies;
  const publicRouter = Router();

  publicRouter.get("/privacy", (_request, response) => {
    response.send(renderPrivacyPage(config.operator));
  });

  publicRouter.get("/terms", (_request, response) => {
    response.send(renderTermsPage(config));
  });

  publicRouter.use("/delete-account", createDeletionRouter(dependencies));

  return { publicRouter };
}
