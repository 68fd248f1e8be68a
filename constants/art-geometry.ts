/** A rectangle in the coordinates of the SVG sources. */
export type ArtRegion = { x: number; y: number; width: number; height: number };

export const CHARACTER_SIZE = { width: 400, height: 480 };
/** Contains every character's eyes and mouth, so those layers are cropped to it. */
export const FACE_REGION: ArtRegion = { x: 130, y: 100, width: 150, height: 190 };
export const AVATAR_REGION: ArtRegion = { x: 40, y: 20, width: 320, height: 320 };

export const ROOM_SIZE = { width: 390, height: 560 };
export const ROOM_TUTOR_REGION: ArtRegion = { x: 75, y: 212, width: 240, height: 288 };
export const ROOM_BOARD_REGION: ArtRegion = { x: 196, y: 116, width: 174, height: 106 };
