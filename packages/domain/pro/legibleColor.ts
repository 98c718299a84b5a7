// WCAG's least contrast for icons and other graphics.
const MIN_CONTRAST = 3;
const STEPS = 50;

const channelsOf = (hex: string) =>
  [1, 3, 5].map((start) => Number.parseInt(hex.slice(start, start + 2), 16));

function luminanceOf(hex: string): number {
  const [red = 0, green = 0, blue = 0] = channelsOf(hex)
    .map((channel) => channel / 255)
    .map((share) => (share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function contrastBetween(a: string, b: string): number {
  const ratio = (luminanceOf(a) + 0.05) / (luminanceOf(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

export const isLegibleOn = (color: string, ground: string): boolean =>
  contrastBetween(color, ground) >= MIN_CONTRAST;

const mixed = (hex: string, grey: number, share: number) =>
  `#${channelsOf(hex)
    .map((channel) => Math.round(channel + (grey - channel) * share))
    .map((channel) => channel.toString(16).padStart(2, "0"))
    .join("")}`;

/** The colour, darkened on light grounds or lightened on dark ones just enough to be seen. */
export function madeLegible(color: string, grounds: string[]): string {
  const grey = grounds.every((ground) => luminanceOf(ground) > 0.5) ? 0 : 255;
  for (let step = 0; step < STEPS; step++) {
    const shade = mixed(color, grey, step / STEPS);
    if (grounds.every((ground) => isLegibleOn(shade, ground))) return shade;
  }
  return mixed(color, grey, 1);
}

/** "#0EA5E9", "0ea5e9" or "#0af" as it is stored; null for anything else. */
export function readColorCode(text: string): string | null {
  const digits = /^#?([\da-f]{3}|[\da-f]{6})$/.exec(text.trim().toLowerCase())?.[1];
  if (!digits) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, "$&$&") : digits}`;
}
