import type { ReactElement } from "react";

import { useMicrophonePermission } from "@/hooks/use-microphone-permission";
import { useServices } from "@/hooks/use-services";

import { Banner, type BannerProps } from "./banner";

/** Renders nothing unless the learner has refused microphone access. */
export function MicrophoneBanner(props: Pick<BannerProps, "description">): ReactElement | null {
  const { openSystemSettings } = useServices();
  const { isDenied } = useMicrophonePermission();
  if (!isDenied) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="mic-off"
      title="Microphone is off"
      description="Your tutor can’t hear you."
      action={{ label: "Open settings", onPress: openSystemSettings }}
      {...props}
    />
  );
}
