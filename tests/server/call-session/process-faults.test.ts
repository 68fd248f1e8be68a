import { describe, expect } from "vitest";

import { it } from "@/tests/server/ai/fixtures";
import { connectToCall, startCall } from "@/tests/support/call-client";
import { buildCallReplyOutput } from "@/tests/support/call-reply-output";
import { createLearner } from "@/tests/support/test-users";

describe("a call whose server process is killed", () => {
  it("continues on another process, with every line in the transcript and the recording", async ({
    aiServer,
    startBuiltServer,
  }) => {
    const firstServer = await startBuiltServer();
    const secondServer = await startBuiltServer({ MEDIA_DIRECTORY: firstServer.mediaDirectory });
    const learner = await createLearner(secondServer);
    for (const sentence of ["Ça va ?", "Et hier ?", "Super."]) {
      aiServer.chatModel.queueOutput("call_reply", buildCallReplyOutput([sentence]));
    }
    const call = await startCall(firstServer, learner);
    await call.speakTurn("Ça va bien.");

    firstServer.sendSignal("SIGKILL");
    await call.waitForClose();
    const resumedCall = await connectToCall(secondServer, learner, call.callId, { lastPlayedSeq: 3 });
    await resumedCall.waitForTurnState("listening");
    await resumedCall.speakTurn("Je suis allée au marché.");
    const { captions } = await resumedCall.endCall();

    expect(captions.map(({ fr }) => fr)).toEqual([
      "Ça va ?",
      "Ça va bien.",
      "Et hier ?",
      "Je suis allée au marché.",
      "Super.",
    ]);
    expect(captions.map(({ recordingOffsetMs }) => recordingOffsetMs)).not.toContain(null);
    await expect.poll(async () => (await resumedCall.getDetails()).call.recordingKey).not.toBeNull();
  });
});
