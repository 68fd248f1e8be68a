import sharp from "sharp";

import type { ScriptLine } from "./call-script";

type Rgb = { r: number; g: number; b: number };

const COLORS: (ScriptLine & Rgb)[] = [
  { fr: "ce rouge", en: "red", r: 200, g: 40, b: 40 },
  { fr: "cet orange", en: "orange", r: 235, g: 140, b: 50 },
  { fr: "ce jaune", en: "yellow", r: 240, g: 215, b: 70 },
  { fr: "ce vert", en: "green", r: 80, g: 150, b: 80 },
  { fr: "ce bleu", en: "blue", r: 70, g: 120, b: 210 },
  { fr: "ce rose", en: "pink", r: 240, g: 160, b: 175 },
  { fr: "ce marron", en: "brown", r: 120, g: 80, b: 45 },
  { fr: "ce gris", en: "gray", r: 150, g: 150, b: 150 },
  { fr: "ce blanc", en: "white", r: 245, g: 245, b: 245 },
  { fr: "ce noir", en: "black", r: 15, g: 15, b: 15 },
];

function calculateDistance(first: Rgb, second: Rgb): number {
  return Math.hypot(first.r - second.r, first.g - second.g, first.b - second.b);
}

/** The fake cannot recognize objects, so it talks about the photo's dominant color. */
export async function reactToPhoto(jpegImage: Uint8Array): Promise<ScriptLine> {
  const thumbnail = await sharp(jpegImage).resize(32).toBuffer();
  const { dominant } = await sharp(thumbnail).stats();
  const { fr, en } = COLORS.reduce((nearest, color) =>
    calculateDistance(color, dominant) < calculateDistance(nearest, dominant) ? color : nearest,
  );
  return { fr: `Jolie photo, j’adore tout ${fr} !`, en: `Lovely photo, I love all that ${en}!` };
}
