import { ROOM_SIZE } from "@/constants/art-geometry";
import type { LayoutSize } from "@/hooks/use-layout-size";

/** y coordinates in the room art. */
export const ROOM_Y = { boardTop: 100, boardBottom: 234, shoulders: 410, desk: 468 };

const MIN_TUTOR_SCALE = 0.6;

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
  const fittingScale = (stage.height - headerHeight) / ((ROOM_Y.shoulders - ROOM_Y.boardBottom) * scale);
  return {
    scale,
    offsetY: headerHeight - ROOM_Y.boardBottom * scale,
    isBoardVisible: false,
    tutorScale: Math.min(1, Math.max(MIN_TUTOR_SCALE, fittingScale)),
  };
}
