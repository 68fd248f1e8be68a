import { useQuery } from "@tanstack/react-query";

import { useServices } from "./use-services";

const QUERY_KEY = ["microphone-permission"];

type MicrophonePermission = {
  isGranted: boolean;
  isDenied: boolean;
  /** Shows the system's prompt if it can still be shown, and resolves with whether access is granted. */
  requestPermission(): Promise<boolean>;
};

/** The status is read again on each foreground, so a change in the system settings applies at once. */
export function useMicrophonePermission(): MicrophonePermission {
  const { mediaAudio, queryClient } = useServices();
  const { data: status } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => mediaAudio.getMicrophonePermission(),
    networkMode: "always",
    staleTime: 0,
  });

  async function requestPermission(): Promise<boolean> {
    // On Android a request pauses the activity even when access is granted, which reads as leaving the app.
    if ((await mediaAudio.getMicrophonePermission()) === "granted") {
      return true;
    }
    const newStatus = await mediaAudio.requestMicrophonePermission();
    queryClient.setQueryData(QUERY_KEY, newStatus);
    return newStatus === "granted";
  }

  return { isGranted: status === "granted", isDenied: status === "denied", requestPermission };
}
