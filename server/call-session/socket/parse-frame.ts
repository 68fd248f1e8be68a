import { decodePcm } from "@/shared/audio/pcm";
import { type ClientEvent, clientEventSchema } from "@/shared/call-protocol";

export type CallFrame = ClientEvent | { type: "audio"; samples: Int16Array } | { type: "invalid" };

export function parseFrame(data: Buffer, isBinary: boolean): CallFrame {
  if (isBinary) {
    const hasWholeSamples = data.length % Int16Array.BYTES_PER_ELEMENT === 0;
    return hasWholeSamples ? { type: "audio", samples: decodePcm(data) } : { type: "invalid" };
  }
  try {
    return clientEventSchema.parse(JSON.parse(data.toString()));
  } catch {
    return { type: "invalid" };
  }
}
