import type { CallAudio } from "@/lib/services/call-audio";

export function createBrowserCallAudio(): CallAudio {
  return {};
}
