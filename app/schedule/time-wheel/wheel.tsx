import { type ReactElement, useCallback, useRef } from "react";
import { type NativeScrollEvent, type NativeSyntheticEvent, ScrollView, StyleSheet, View } from "react-native";
import { clamp } from "react-native-reanimated";

import { playHaptic } from "@/lib/haptics";

import { WHEEL_ROW_HEIGHT, WheelRow } from "./wheel-row";

/** The rows that show above the selected one, and below it. */
const ADJACENT_ROW_COUNT = 2;
/** A looping wheel repeats its labels, and returns to the middle copy whenever it stops. */
const LOOP_COPY_COUNT = 3;

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

type WheelProps = {
  /** The accessible name. */
  name: string;
  labels: string[];
  selectedIndex: number;
  onChange(index: number): void;
  isLooping?: boolean;
};

/** A column that selects the label at its centre. A screen reader adjusts it like a slider. */
export function Wheel({ name, labels, selectedIndex, onChange, isLooping = false }: WheelProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  // Several scroll events can arrive between two renders, so they are not compared with `selectedIndex`.
  const centeredIndexRef = useRef(selectedIndex);
  const copyCount = isLooping ? LOOP_COPY_COUNT : 1;
  const rowCount = labels.length * copyCount;
  const middleCopyRowIndex = Math.floor(copyCount / 2) * labels.length;
  // The indexes before 0 and after the last row are blank rows, which let each end reach the centre.
  const rowIndexes = Array.from(
    { length: rowCount + 2 * ADJACENT_ROW_COUNT },
    (_, index) => index - ADJACENT_ROW_COUNT,
  );
  // Android truncates `snapToInterval` to whole pixels, and that error grows with each row.
  const snapOffsets = Array.from({ length: rowCount }, (_, rowIndex) => rowIndex * WHEEL_ROW_HEIGHT);

  const scrollToRow = useCallback((rowIndex: number, options = { animated: true }) => {
    scrollViewRef.current?.scrollTo({ y: rowIndex * WHEEL_ROW_HEIGHT, ...options });
  }, []);

  function clampRowIndex(rowIndex: number): number {
    return clamp(rowIndex, 0, rowCount - 1);
  }

  function getCenteredRowIndex({ nativeEvent }: ScrollEvent): number {
    return clampRowIndex(Math.round(nativeEvent.contentOffset.y / WHEEL_ROW_HEIGHT));
  }

  function centerLabel(index: number): void {
    scrollToRow(middleCopyRowIndex + index, { animated: false });
  }

  function selectLabel(index: number): void {
    if (index !== centeredIndexRef.current) {
      centeredIndexRef.current = index;
      playHaptic("selection");
      onChange(index);
    }
  }

  function handleScrollEnd(event: ScrollEvent): void {
    const rowIndex = getCenteredRowIndex(event);
    const index = rowIndex % labels.length;
    if (rowIndex !== middleCopyRowIndex + index) {
      centerLabel(index);
    }
  }

  function moveSelection(step: number): void {
    const index = (selectedIndex + step + labels.length) % labels.length;
    selectLabel(index);
    centerLabel(index);
  }

  return (
    <View
      accessible
      // `role="slider"` does not give the view iOS's adjustable trait.
      accessibilityRole="adjustable"
      aria-label={name}
      aria-valuemin={0}
      aria-valuemax={labels.length - 1}
      aria-valuenow={selectedIndex}
      aria-valuetext={labels[selectedIndex]}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) => moveSelection(nativeEvent.actionName === "increment" ? 1 : -1)}
      style={styles.wheel}
    >
      <ScrollView
        ref={scrollViewRef}
        importantForAccessibility="no-hide-descendants"
        nestedScrollEnabled
        pagingEnabled
        snapToOffsets={snapOffsets}
        decelerationRate="fast"
        scrollsToTop={false}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={(event) => selectLabel(getCenteredRowIndex(event) % labels.length)}
        onMomentumScrollEnd={handleScrollEnd}
        onContentSizeChange={() => centerLabel(selectedIndex)}
      >
        {rowIndexes.map((rowIndex) => (
          <WheelRow
            key={rowIndex}
            rowIndex={clampRowIndex(rowIndex)}
            label={rowIndex === clampRowIndex(rowIndex) ? labels[rowIndex % labels.length] : undefined}
            isSelected={rowIndex % labels.length === selectedIndex}
            onPress={scrollToRow}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: { width: 64, height: (2 * ADJACENT_ROW_COUNT + 1) * WHEEL_ROW_HEIGHT },
});
