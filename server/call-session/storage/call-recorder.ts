import { createMp3Encoder } from "wasm-media-encoders";

import { updateCaptionLine } from "@/server/calls/caption-lines";
import { appendRecordingPart, RECORDING_ATTRIBUTES } from "@/server/calls/recording-parts";
import type { CaptionLineRow } from "@/server/db/schema/calls";
import type { Dependencies } from "@/server/dependencies";
import { deleteMedia, saveMedia } from "@/server/media/queries";
import type { PcmAudio } from "@/shared/audio/pcm";

import { type CallLease, LeaseLostError } from "./call-lease";
import { encodeMp3 } from "./mp3-encoder";

export type CallRecorder = {
  /** Appends the line's audio to the recording in the background. A failure leaves a gap, and the call continues. */
  recordLine(line: CaptionLineRow | Promise<CaptionLineRow>, audio: PcmAudio): void;
  /** Resolves when every line passed so far has been stored or has failed. */
  waitUntilStored(): Promise<void>;
};

export async function createCallRecorder(
  dependencies: Dependencies<"db" | "mediaStore" | "clock" | "logger">,
  lease: CallLease,
): Promise<CallRecorder> {
  const encoder = await createMp3Encoder();
  let queue = Promise.resolve();

  async function storePart(line: CaptionLineRow, audio: PcmAudio): Promise<void> {
    const { bytes, durationMs } = await encodeMp3(encoder, audio);
    const { key } = await saveMedia(dependencies, lease.call.userId, { ...RECORDING_ATTRIBUTES, bytes, durationMs });
    try {
      await lease.runTransaction(async (transaction) => {
        const recordingOffsetMs = await appendRecordingPart(transaction, {
          callId: line.callId,
          mediaKey: key,
          durationMs,
        });
        await updateCaptionLine(transaction, line, { recordingOffsetMs });
      });
    } catch (error) {
      await deleteMedia(dependencies, [key]);
      throw error;
    }
  }

  function logFailure(error: unknown): void {
    const logLevel = error instanceof LeaseLostError ? "debug" : "error";
    dependencies.logger[logLevel]({ error }, "recording part not stored");
  }

  return {
    recordLine(line, audio) {
      queue = queue.then(async () => storePart(await line, audio)).catch(logFailure);
    },
    waitUntilStored: () => queue,
  };
}
