/** Appends an alpha channel to `hexColor`, which must have the form #RRGGBB. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${hexColor}${alpha.padStart(2, "0")}`;
}
