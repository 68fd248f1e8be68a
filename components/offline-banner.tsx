import type { ReactElement } from "react";

import { useIsOffline } from "@/hooks/use-is-offline";

import { Banner, type BannerProps } from "./banner";

/** Renders nothing while the server is reachable. */
export function OfflineBanner(props: Pick<BannerProps, "description" | "style">): ReactElement | null {
  const isOffline = useIsOffline();
  return isOffline ? (
    <Banner
      tone="neutral"
      icon="cloud-off"
      title="Offline"
      description="Showing what’s saved on this phone."
      {...props}
    />
  ) : null;
}
