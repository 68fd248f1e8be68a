import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect, useRef } from "react";
import type { NativeScrollEvent } from "react-native";

import type { ThreadItem } from "./thread-items";
import { useOutbox } from "../outbox/use-outbox";

const END_TOLERANCE = 16;

type AutoScrollProps = Pick<FlashListProps<ThreadItem>, "onScroll" | "onLayout" | "onContentSizeChange"> & {
  ref: RefObject<FlashListRef<ThreadItem> | null>;
};

/**
 * Keeps the end of the thread in view as a reply grows or the keyboard opens, until the learner scrolls up.
 * FlashList's `autoscrollToBottomThreshold` ignores a row that grows within 100 ms of a scroll, so it loses a stream.
 */
export function useAutoScroll(): AutoScrollProps {
  const { store } = useOutbox();
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const isEnabledRef = useRef(true);
  const lastPositionRef = useRef({ offset: 0, maxOffset: 0 });

  // Sending returns to the end from anywhere in the history.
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
    if (position.offset >= position.maxOffset - END_TOLERANCE) {
      isEnabledRef.current = true;
    } else if (position.offset < lastPosition.offset && position.maxOffset === lastPosition.maxOffset) {
      // With a different `maxOffset`, a layout change moved the offset and not the learner.
      isEnabledRef.current = false;
    }
  }

  function scrollToEndIfEnabled(): void {
    if (isEnabledRef.current) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }

  return {
    ref: listRef,
    onScroll: (event) => trackPosition(event.nativeEvent),
    onLayout: scrollToEndIfEnabled,
    onContentSizeChange: scrollToEndIfEnabled,
  };
}
