import { createAiServices } from "@/server/ai/create-ai-services";
import { runAiCheck } from "@/server/ai-check/run-ai-check";
import { runEntryPoint } from "@/server/config/run-entry-point";
import { createLogger } from "@/server/logger";

runEntryPoint(async (environment) => {
  const isSuccessful = await runAiCheck(createAiServices(environment, createLogger("silent")), console.log);
  process.exitCode = isSuccessful ? 0 : 1;
});
