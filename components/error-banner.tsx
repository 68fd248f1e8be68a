import type { ReactElement } from "react";

import { describeError } from "@/lib/api/describe-error";

import { Banner, type BannerProps } from "./banner";

/** Shows a failed request in the learner's words, and nothing while `error` is null. */
export function ErrorBanner({
  error,
  ...bannerProps
}: { error: Error | null } & Pick<BannerProps, "action" | "style">): ReactElement | null {
  return error && <Banner tone="error" title={describeError(error)} {...bannerProps} />;
}
