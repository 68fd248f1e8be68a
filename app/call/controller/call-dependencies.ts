import type { SharedValue } from "react-native-reanimated";

import type { AppServices } from "@/lib/app-services";

import type { PendingCallEnd } from "../call-end-request";
import type { CallStore } from "../state/call-store";

type AllCallDependencies = Pick<AppServices, "api" | "callAudio" | "openCallConnection" | "queryClient" | "session"> & {
  store: CallStore;
  /** These two change ten times a second, so they bypass the store. Both range from 0 to 1. */
  microphoneLevel: SharedValue<number>;
  tutorLoudness: SharedValue<number>;
  /** The goal's points before this call. */
  goalPoints: number;
  savePendingCallEnd(pendingEnd: PendingCallEnd): Promise<void>;
};

export type CallDependencies<Name extends keyof AllCallDependencies = keyof AllCallDependencies> = Pick<
  AllCallDependencies,
  Name
>;
