import { Router } from "express";

import { getUserId } from "@/server/auth/authentication";
import type { Feature } from "@/server/feature";
import { parseInput } from "@/server/http/parse-request";
import { speechRequestSchema } from "@/shared/api/speech";
import { WAV_CONTENT_TYPE } from "@/shared/audio/wav";

import { loadSpeech, type SpeechDependencies } from "./cached-speech";

export function createSpeechFeature(dependencies: SpeechDependencies): Feature {
  const router = Router();

  router.post("/speech", async (request, response) => {
    const wav = await loadSpeech(dependencies, getUserId(response), parseInput(speechRequestSchema, request.body));
    response.type(WAV_CONTENT_TYPE).end(wav);
  });

  return { router };
}
