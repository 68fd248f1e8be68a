import { json, Router } from "express";

import { MAX_JSON_BODY_BYTES } from "@/server/create-server";
import { practiceRequestSchema } from "@/shared/api/practice";

import type { FakeTranscriber } from "./fake-transcriber";

/** The server never gives `targetPhrase` to a transcriber, so the fake reads it from the request before the route does. */
export function createPracticePhraseRouter(transcriber: FakeTranscriber): Router {
  return Router().post("/practice-attempts", json({ limit: MAX_JSON_BODY_BYTES }), (request, _response, next) => {
    transcriber.setPracticePhrase(practiceRequestSchema.safeParse(request.body).data?.targetPhrase ?? "");
    next();
  });
}
