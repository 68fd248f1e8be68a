import type { CallAudio } from "@/lib/services/call-audio";

export type FakeCallAudio = CallAudio;

export function createFakeCallAudio(): FakeCallAudio {
  return {};
}
