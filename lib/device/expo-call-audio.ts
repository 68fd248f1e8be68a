import type { CallAudio } from "@/lib/services/call-audio";

export function createExpoCallAudio(): CallAudio {
  return {};
}
