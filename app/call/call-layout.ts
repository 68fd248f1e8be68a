import { createContext } from "react";

/** The header and the controls are pinned, so their text grows less than the captions do. */
export const PINNED_MAX_FONT_SCALE = 1.3;

/** Below this screen height the call uses smaller text and controls. */
export const MIN_REGULAR_HEIGHT = 740;

export const IsCompactContext = createContext(false);
