import { describe, expect } from "vitest";

import type { AiServices } from "@/server/ai/create-ai-services";
import { runAiCheck } from "@/server/ai-check/run-ai-check";
import { buildCallReplyOutput } from "@/tests/support/call-reply-output";
import { spawnBuiltProcess } from "@/tests/support/production-server";

import { it } from "./fixtures";

async function collectReport(services: AiServices): Promise<string> {
  const lines: string[] = [];
  await runAiCheck(services, (line) => lines.push(line));
  return lines.join("\n");
}

describe("check-ai", () => {
  it("prints the latency of each stage", async ({ createAdapters }) => {
    expect(await collectReport(createAdapters())).toMatch(
      /^✓ speech +\d+ ms.*\n✓ transcription +\d+ ms.*\n✓ chat +\d+ ms/,
    );
  });

  it("names the rules that a reply violates", async ({ aiServer, createAdapters }) => {
    const output = buildCallReplyOutput(["Salut !", "Ça va ?", "Tu fais quoi ?"]);
    // The stage check takes the first output.
    aiServer.chatModel.queueOutput("call_reply", output);
    aiServer.chatModel.queueOutput("call_reply", output);

    const report = await collectReport(createAdapters());

    expect(report.match(/✗.*/g)).toEqual(["✗ greets by name", "✗ at most 2 sentences", "✗ ends with one question"]);
  });

  it("exits with 0 when every service works", async ({ aiServer }) => {
    const command = await spawnBuiltProcess("commands/check-ai.mjs", aiServer.environment);

    expect(await command.exitCode).toBe(0);
    expect(command.getOutput()).toContain("13 of 13 replies kept every rule.");
  });

  it("exits with 1 and names the stage that fails", async ({ aiServer }) => {
    aiServer.aiControls.failingStage = "transcription";

    const command = await spawnBuiltProcess("commands/check-ai.mjs", aiServer.environment);

    expect(await command.exitCode).toBe(1);
    expect(command.getOutput()).toMatch(/✗ transcription .* status=500/);
  });
});
