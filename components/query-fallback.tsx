import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsOffline } from "@/hooks/use-is-offline";
import { describeError } from "@/lib/api/describe-error";

import { EmptyState } from "./empty-state";

type QueryFallbackProps = {
  query: Pick<UseQueryResult, "error"> & { refetch(): unknown };
  /** The skeletons that are shown while the query loads. */
  children: ReactNode;
};

/** What a screen shows while its query has no data: the offline state, the error state or skeletons. */
export function QueryFallback({ query, children }: QueryFallbackProps): ReactElement {
  const isOffline = useIsOffline();
  if (isOffline) {
    return <EmptyState art="cloud-off" title="You’re offline" description="This will load when you’re back online." />;
  }
  if (query.error) {
    const action = { label: "Try again", onPress: () => query.refetch() };
    return (
      <EmptyState
        art="sync-problem"
        title="This didn’t load"
        description={describeError(query.error)}
        action={action}
      />
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeletons}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  skeletons: { flexGrow: 1, gap: 12 },
});
