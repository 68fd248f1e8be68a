import type { ReactElement } from "react";

import { HighlightsCard } from "@/app/summary/highlights-card";
import { ErrorBanner } from "@/components/error-banner";
import { SectionHeader } from "@/components/section-header";
import { useLastCall } from "@/hooks/call-queries";
import { useAppNavigation } from "@/hooks/use-app-navigation";

const TITLE = "Last call’s highlights";
const MAX_HIGHLIGHT_COUNT = 3;

export function LastCallSection(): ReactElement | null {
  const navigation = useAppNavigation();
  const { data: details, error, refetch } = useLastCall();

  if (details === undefined) {
    return (
      <>
        <SectionHeader title={TITLE} />
        {error ? (
          <ErrorBanner error={error} action={{ label: "Try again", onPress: () => refetch() }} />
        ) : (
          <HighlightsCard highlights={[]} />
        )}
      </>
    );
  }
  if (!details?.summary) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={TITLE}
        action={{ label: "See all", onPress: () => navigation.navigate("Summary", { callId: details.call.id }) }}
      />
      <HighlightsCard highlights={details.summary.highlights.slice(0, MAX_HIGHLIGHT_COUNT)} />
    </>
  );
}
