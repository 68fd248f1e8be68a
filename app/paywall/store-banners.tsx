import { type ReactElement, useEffect, useState } from "react";

import { Banner, type BannerProps } from "@/components/banner";
import { describeError } from "@/lib/api/describe-error";
import { hasErrorCode } from "@/lib/api/request-errors";

import type { StoreOutcome } from "./purchase-queries";
import type { Checkout } from "./use-checkout";

const SLOW_STORE_DELAY_MS = 4_000;

const BANNER_BY_OUTCOME: Partial<Record<StoreOutcome, BannerProps>> = {
  refused: {
    tone: "error",
    title: "The store refused this purchase",
    description: "You haven’t been charged. Check your payment method and try again.",
  },
  nothing_to_restore: {
    tone: "neutral",
    title: "Nothing to restore",
    description: "This store account has no Ouiallo plan.",
  },
  expired: { tone: "neutral", title: "Your last plan has ended", description: "Choose a plan to start again." },
};

/** Mounted while a store request is pending. It appears once the request has become slow. */
export function SlowStoreBanner(): ReactElement | null {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsSlow(true), SLOW_STORE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isSlow ? <Banner tone="warning" icon="hourglass-top" title="The store is taking longer than usual" /> : null;
}

export function CheckoutBanner({ checkout }: { checkout: Checkout }): ReactElement | null {
  const { pendingRequest, outcome, error } = checkout;
  if (pendingRequest) {
    return <SlowStoreBanner />;
  }
  if (error) {
    const description = hasErrorCode(error, "receipt_in_use")
      ? "Sign in with the email that you subscribed with."
      : "If you were charged, Restore brings your plan back.";
    return <Banner tone="error" title={describeError(error)} description={description} />;
  }
  const bannerProps = outcome && BANNER_BY_OUTCOME[outcome];
  return bannerProps ? <Banner {...bannerProps} /> : null;
}
