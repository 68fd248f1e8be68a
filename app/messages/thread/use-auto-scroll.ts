import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef, useState } from "react";
import type { NativeScrollEvent } from "react-native";

import type { ThreadItem } from "./thread-items";
import { useOutbox } from "../outbox/use-outbox";

const END_TOLERANCE = 16;

type AutoScroll = {
  listProps: Pick<FlashListProps<ThreadItem>, "onScroll" | "onLayout" | "onContentSizeChange"> & {
    ref: RefObject<FlashListRef<ThreadItem> | null>;
  };
  /** Whether the learner has scrolled up by more than half of the list's height. */
  isFarFromEnd: boolean;
  resumeAutoScroll(): void;
};

/**
 * Keeps the end of the thread in view as a reply grows or the keyboard opens, until the learner scrolls up.
 * FlashList's `autoscrollToBottomThreshold` ignores a row that grows within 100 ms of a scroll, as a streamed reply does.
 */
export function useAutoScroll(): AutoScroll {
  const { store } = useOutbox();
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const isEnabledRef = useRef(true);
  const lastPositionRef = useRef({ offset: 0, maxOffset: 0 });
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  // Sending a message scrolls to the end from any offset.
  useEffect(
    () =>
      store.subscribe((entries, previousEntries) => {
        isEnabledRef.current ||= entries.length > previousEntries.length;
      }),
    [store],
  );

  function trackPosition({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    const position = { offset: contentOffset.y, maxOffset: contentSize.height - layoutMeasurement.height };
    const lastPosition = lastPositionRef.current;
    lastPositionRef.current = position;
    const distanceToEnd = position.maxOffset - position.offset;
    if (distanceToEnd <= END_TOLERANCE) {
      isEnabledRef.current = true;
    } else if (position.offset < lastPosition.offset && position.maxOffset === lastPosition.maxOffset) {
      // With a different `maxOffset`, a layout change moved the offset and not the learner.
      isEnabledRef.current = false;
    }
    setIsFarFromEnd(!isEnabledRef.current && distanceToEnd > layoutMeasurement.height / 2);
  }

  function scrollToEndIfEnabled(): void {
    if (isEnabledRef.current) {
      // Android runs a view command before the same frame's layout updates, so it would use the previous height.
      requestAnimationFrame(() => listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }));
    }
  }

  return {
    listProps: {
      ref: listRef,
      onScroll: (event) => trackPosition(event.nativeEvent),
      onLayout: scrollToEndIfEnabled,
      onContentSizeChange: scrollToEndIfEnabled,
    },
    isFarFromEnd,
    resumeAutoScroll() {
      isEnabledRef.current = true;
      scrollToEndIfEnabled();
    },
  };
}
