import { useCallback, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

export type LayoutSize = { width: number; height: number };

/** Returns a view's size, undefined before its first layout, and the handler for its `onLayout`. */
export function useLayoutSize(): [LayoutSize | undefined, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<LayoutSize>();
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A view on a covered screen can report a zero size. Keeping the last size avoids a jump on return.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }, []);
  return [size, handleLayout];
}
