import { usePermissionStatus } from "./use-permission-status";
import { useServices } from "./use-services";

type MicrophonePermission = {
  isGranted: boolean;
  isDenied: boolean;
  /** Shows the system's prompt if it can still be shown, and resolves with whether access is granted. */
  requestPermission(): Promise<boolean>;
};

export function useMicrophonePermission(): MicrophonePermission {
  const { mediaAudio } = useServices();
  const [status, setStatus] = usePermissionStatus("microphone", mediaAudio.getMicrophonePermission);

  async function requestPermission(): Promise<boolean> {
    // On Android a request pauses the activity even when access is granted, which reads as leaving the app.
    if ((await mediaAudio.getMicrophonePermission()) === "granted") {
      return true;
    }
    const newStatus = await mediaAudio.requestMicrophonePermission();
    setStatus(newStatus);
    return newStatus === "granted";
  }

  return { isGranted: status === "granted", isDenied: status === "denied", requestPermission };
}
