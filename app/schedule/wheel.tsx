import { type ReactElement, useRef } from "react";
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";

import { AppText } from "@/components/app-text";
import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { playHaptic } from "@/lib/haptics";

export const WHEEL_ROW_HEIGHT = MIN_TOUCH_SIZE;
/** The rows that show above the selected one, and below it. */
const ADJACENT_ROW_COUNT = 2;
/** A looping wheel repeats its labels, and starts in the middle copy. */
const LOOP_COPY_COUNT = 3;
const MAX_LABEL_SCALE = 1.3;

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
  const scrollRef = useRef<ScrollView>(null);
  // Several scroll events can arrive between two renders, so they are not compared with `selectedIndex`.
  const centeredIndexRef = useRef(selectedIndex);
  const copyCount = isLooping ? LOOP_COPY_COUNT : 1;
  const rowCount = labels.length * copyCount;
  // The indexes before 0 and after the last row are blank rows, which let each end reach the centre.
  const rowIndexes = Array.from(
    { length: rowCount + 2 * ADJACENT_ROW_COUNT },
    (_, index) => index - ADJACENT_ROW_COUNT,
  );

  function scrollToRow(rowIndex: number, { animated }: { animated: boolean }): void {
    scrollRef.current?.scrollTo({ y: clampRowIndex(rowIndex) * WHEEL_ROW_HEIGHT, animated });
  }

  function clampRowIndex(rowIndex: number): number {
    return Math.min(rowCount - 1, Math.max(0, rowIndex));
  }

  function centerLabel(index: number): void {
    scrollToRow(Math.floor(copyCount / 2) * labels.length + index, { animated: false });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = clampRowIndex(Math.round(nativeEvent.contentOffset.y / WHEEL_ROW_HEIGHT)) % labels.length;
    if (index !== centeredIndexRef.current) {
      centeredIndexRef.current = index;
      playHaptic("selection");
      onChange(index);
    }
  }

  function moveSelection(step: number): void {
    const index = (selectedIndex + step + labels.length) % labels.length;
    onChange(index);
    centerLabel(index);
  }

  return (
    <View
      accessible
      role="slider"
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
        ref={scrollRef}
        nestedScrollEnabled
        pagingEnabled
        snapToInterval={WHEEL_ROW_HEIGHT}
        decelerationRate="fast"
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        onContentSizeChange={() => centerLabel(selectedIndex)}
      >
        {rowIndexes.map((rowIndex) => (
          <WheelRow
            key={rowIndex}
            label={rowIndex === clampRowIndex(rowIndex) ? labels[rowIndex % labels.length] : undefined}
            isSelected={rowIndex % labels.length === selectedIndex}
            onPress={() => scrollToRow(rowIndex, { animated: true })}
          />
        ))}
      </ScrollView>
    </View>
  );
}

type WheelRowProps = { label: string | undefined; isSelected: boolean; onPress(): void };

function WheelRow({ label, isSelected, onPress }: WheelRowProps): ReactElement {
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={styles.row}>
      <AppText
        variant={isSelected ? "heading" : "navigationTitle"}
        weight={isSelected ? "extraBold" : "medium"}
        color={isSelected ? "textPrimary" : "textSecondary"}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  wheel: { width: 64, height: (2 * ADJACENT_ROW_COUNT + 1) * WHEEL_ROW_HEIGHT },
  row: { height: WHEEL_ROW_HEIGHT, alignItems: "center", justifyContent: "center" },
});
