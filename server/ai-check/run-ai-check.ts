import type { ChatModel } from "@/server/ai/chat-model";
import type { AiServices } from "@/server/ai/create-ai-services";

import { checkStages, describeAiError, type StageResult } from "./check-stages";
import { requestReply } from "./request-reply";
import { CHECK_LEARNER_DATA, TEACHING_CASES, type TeachingCase } from "./teaching-cases";
import { getSpokenText, listGeneralRules } from "./teaching-rules";

type CaseResult = { status: "passed" | "rule_violated" | "request_failed"; lines: string[] };

function formatStageResult({ stage, isSuccessful, latencyMs, details }: StageResult): string {
  return `${isSuccessful ? "✓" : "✗"} ${stage.padEnd(13)} ${String(latencyMs).padStart(5)} ms  ${details}`;
}

async function checkTeachingCase(chatModel: ChatModel, teachingCase: TeachingCase): Promise<CaseResult> {
  const level = teachingCase.learnerData?.level ?? CHECK_LEARNER_DATA.level;
  const rules = [...teachingCase.rules, ...listGeneralRules(level)];
  try {
    const reply = await requestReply(chatModel, teachingCase);
    return {
      status: rules.every((rule) => rule.isSatisfied(reply)) ? "passed" : "rule_violated",
      lines: [
        `Tutor (${reply.latencyMs} ms): ${getSpokenText(reply)}`,
        ...rules.map((rule) => `${rule.isSatisfied(reply) ? "✓" : "✗"} ${rule.name}`),
      ],
    };
  } catch (error) {
    return { status: "request_failed", lines: [`✗ ${describeAiError(error)}`] };
  }
}

/** Prints the report. Returns false if a request failed; a violated teaching rule is only reported. */
export async function runAiCheck(services: AiServices, printLine: (line: string) => void): Promise<boolean> {
  const stageResults = await checkStages(services);
  stageResults.forEach((result) => printLine(formatStageResult(result)));
  if (stageResults.some(({ isSuccessful }) => !isSuccessful)) {
    return false;
  }

  const statuses: CaseResult["status"][] = [];
  for (const teachingCase of TEACHING_CASES) {
    const { status, lines } = await checkTeachingCase(services.chatModel, teachingCase);
    const learnerLines = "text" in teachingCase.turn ? [`Learner: ${teachingCase.turn.text}`] : [];
    printLine([`\n${teachingCase.title}`, ...learnerLines, ...lines].join("\n  "));
    statuses.push(status);
  }
  printLine(
    `\n${statuses.filter((status) => status === "passed").length} of ${statuses.length} replies kept every rule.`,
  );
  return !statuses.includes("request_failed");
}
