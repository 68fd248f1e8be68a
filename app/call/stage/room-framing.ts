import { clamp } from "react-native-reanimated";

import { ROOM_SIZE } from "@/constants/art-geometry";
import type { LayoutSize } from "@/hooks/use-layout-size";

/** y coordinates in the room art. */
export const ROOM_Y = { boardTop: 100, boardBottom: 234, shoulders: 410 };

const MIN_TUTOR_SCALE = 0.6;
const MAX_TOP_MARGIN = 10;

export type RoomFraming = {
  /** Points on screen for each unit of the art. */
  scale: number;
  /** The position of the top of the art, from the top of the screen. */
  offsetY: number;
  isBoardVisible: boolean;
  tutorScale: number;
};

/** Shows the whole room if it fits. Otherwise crops it under the wall board, and shrinks the tutor until the face fits. */
export function calculateRoomFraming(stage: LayoutSize, headerHeight: number, isCardOpen: boolean): RoomFraming {
  const scale = stage.width / ROOM_SIZE.width;
  const uncroppedOffsetY = Math.max(0, headerHeight - ROOM_Y.boardTop * scale);
  if (!isCardOpen && uncroppedOffsetY + ROOM_Y.shoulders * scale <= stage.height) {
    return { scale, offsetY: uncroppedOffsetY, isBoardVisible: true, tutorScale: 1 };
  }
  const availableHeight = stage.height - headerHeight;
  const tutorHeight = (ROOM_Y.shoulders - ROOM_Y.boardBottom) * scale;
  const topMargin = clamp(availableHeight - tutorHeight, 0, MAX_TOP_MARGIN);
  return {
    scale,
    offsetY: Math.round(headerHeight + topMargin - ROOM_Y.boardBottom * scale),
    isBoardVisible: false,
    tutorScale: clamp(availableHeight / tutorHeight, MIN_TUTOR_SCALE, 1),
  };
}
