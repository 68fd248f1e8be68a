import { memo, type ReactElement, useContext, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { shallow } from "zustand/shallow";

import { useLayoutSize } from "@/hooks/use-layout-size";
import type { StoredCaption } from "@/shared/api/calls";

import { useCallState } from "../call-context";
import { IsCompactContext } from "../call-layout";
import { type CaptionSize, LearnerCaption, TutorCaption } from "./captions";

/** Splits `lines` before each learner line, so that an exchange is one of those and the tutor's reply. */
function groupIntoExchanges(lines: StoredCaption[]): StoredCaption[][] {
  const exchanges: StoredCaption[][] = [];
  for (const line of lines) {
    const lastExchange = exchanges.at(-1);
    if (lastExchange && line.speaker === "tutor") {
      lastExchange.push(line);
    } else {
      exchanges.push([line]);
    }
  }
  return exchanges;
}

const Exchange = memo(
  function Exchange({ lines, size }: { lines: StoredCaption[]; size: CaptionSize }): ReactElement {
    const learnerLine = lines.find((line) => line.speaker === "user");
    const tutorLines = lines.filter((line) => line.speaker === "tutor");
    return (
      <View style={styles.exchange}>
        {learnerLine && <LearnerCaption line={learnerLine} />}
        {tutorLines.length > 0 && <TutorCaption lines={tutorLines} size={size} />}
      </View>
    );
  },
  (previous, next) => previous.size === next.size && shallow(previous.lines, next.lines),
);

/** As tall as the latest exchange, if that fits. Earlier exchanges are reached by scrolling up. */
export function CaptionList(): ReactElement {
  const isCompact = useContext(IsCompactContext);
  const exchanges = groupIntoExchanges(useCallState((state) => state.lines));
  const scrollViewRef = useRef<ScrollView>(null);
  const [latestSize, handleLatestLayout] = useLayoutSize();

  function scrollToLatest(): void {
    scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      indicatorStyle="white"
      onLayout={scrollToLatest}
      onContentSizeChange={scrollToLatest}
      style={[styles.list, { height: latestSize?.height ?? 0 }]}
    >
      {exchanges.slice(0, -1).map((lines, index) => (
        <Exchange key={index} lines={lines} size="small" />
      ))}
      <View onLayout={handleLatestLayout}>
        <Exchange lines={exchanges.at(-1) ?? []} size={isCompact ? "medium" : "large"} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  exchange: { gap: 12, paddingHorizontal: 4, paddingVertical: 6 },
});
