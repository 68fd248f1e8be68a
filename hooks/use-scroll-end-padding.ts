import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SCREEN_MARGIN } from "@/constants/theme";

/** The content style of a list that scrolls under the bottom system bar and ends above it. */
export function useScrollEndPadding(): { paddingBottom: number } {
  return { paddingBottom: useSafeAreaInsets().bottom + SCREEN_MARGIN };
}
