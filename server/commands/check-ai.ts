import { createAiServices } from "@/server/ai/create-ai-services";
import { runAiCheck } from "@/server/ai-check/run-ai-check";
import { runEntryPoint } from "@/server/config/run-entry-point";
import { createLogger } from "@/server/logger";

runEntryPoint(async (environment) => {
  const isWorking = await runAiCheck(createAiServices(environment, createLogger("silent")), console.log);
  process.exitCode = isWorking ? 0 : 1;
});
