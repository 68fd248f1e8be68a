import { createContext } from "react";

/** Below this screen height the call uses smaller text and controls. */
export const MIN_REGULAR_HEIGHT = 740;

export const IsCompactContext = createContext(false);
