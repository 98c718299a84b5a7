import { type Position, positionSchema } from "./placeSchema";

export type CoordinateProblem = "unreadable" | "ambiguous" | "outOfRange" | "linkWithout";

const TEXT_MAX = 4000;

const NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
// A link's pin comes before the centre of its view.
const IN_LINKS = [
  `!3d${NUMBER}!4d${NUMBER}`,
  `mlat=${NUMBER}&mlon=${NUMBER}`,
  `[?&](?:q|query|ll|coordinate|destination|daddr)=${NUMBER},[ +]?${NUMBER}`,
  `/(?:place|search)/${NUMBER},[ +]?${NUMBER}(?=[/?#\\s]|$)`,
  `(?:@|geo:(?!0,0\\?))${NUMBER},${NUMBER}`,
  `map=\\d+/${NUMBER}/${NUMBER}`,
].map((source) => new RegExp(source, "i"));

const PART = String.raw`\d+(?:\.\d+)?`;
const ANGLE = `([+-]?${PART})(?: ?°(?: ?(${PART}) ?'(?: ?(${PART}) ?")?)?)?`;
const SIDE = "([NSEWO])";
const GAP = "[ ,;/]";
const PAIRS = [
  `${ANGLE}${GAP}+${ANGLE}`,
  `${ANGLE} ?${SIDE}${GAP}*${ANGLE} ?${SIDE}`,
  `${SIDE} ?${ANGLE}${GAP}*${SIDE} ?${ANGLE}`,
].map((source) => new RegExp(`^${source}$`));

const tidied = (text: string) =>
  text
    .toUpperCase()
    .replace(/\p{Cf}|[()[\]]/gu, "")
    .replace(/^\s*LAT[A-Z]*\s?[:=]?([^A-Z]*)L(?:ON|NG)[A-Z]*\s?[:=]?/, "$1 ")
    .replace(/[−–]/g, "-")
    .replace(/[º˚]/g, "°")
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\s+/g, " ")
    .trim();

function withDecimalPoints(text: string): string {
  if (text.includes(".")) return text;
  return text.replace(/(\d+),(\d+)/g, "$1.$2");
}

function checked(lat: number, lon: number): Position | CoordinateProblem {
  const rounded = (degrees: number) => Number(degrees.toFixed(6));
  return positionSchema.safeParse({ lat: rounded(lat), lon: rounded(lon) }).data ?? "outOfRange";
}

function readLink(link: string): Position | CoordinateProblem {
  const plain = link.replace(/%2C/gi, ",").replace(/%20/g, " ");
  const found = IN_LINKS.map((pattern) => pattern.exec(plain)).find(Boolean);
  return found ? checked(Number(found[1]), Number(found[2])) : "linkWithout";
}

/** "O" is Ost and oost, but ouest, oeste and ovest. */
function sideOf(letter: string, locale: string): string | null {
  if (letter !== "O") return letter;
  if (/^(de|nl)\b/.test(locale)) return "E";
  return /^(fr|es|it|pt)\b/.test(locale) ? "W" : null;
}

/** Decimal degrees with points or commas, degrees with minutes and seconds, or a map's link. */
export function readCoordinates(typed: string, locale: string): Position | CoordinateProblem {
  if (typed.length > TEXT_MAX) return "unreadable";
  if (/\b(https?|geo):|[a-z]\.[a-z]{2,}\//i.test(typed)) return readLink(typed);

  const tidy = tidied(typed);
  // "52,13" may be one number or two, and "52,5,13" may be cut at either comma.
  if (/^-?\d+(,\d+){1,2}$/.test(tidy)) return "ambiguous";
  const text = withDecimalPoints(tidy);
  if (!PAIRS.some((pair) => pair.test(text))) return "unreadable";

  const sides = (text.match(/[NSEWO]/g) ?? []).map((letter) => sideOf(letter, locale));
  if (sides.includes(null)) return "ambiguous";
  if (!/^([NS][EW]|[EW][NS])?$/.test(sides.join(""))) return "unreadable";

  const [first = 0, second = 0] = [...text.matchAll(new RegExp(ANGLE, "g"))].map(
    ([, degrees = "", minutes = 0, seconds = 0], index) => {
      if (Number(minutes) >= 60 || Number(seconds) > 60) return Number.NaN;
      const size = Math.abs(Number(degrees)) + Number(minutes) / 60 + Number(seconds) / 3600;
      return /[-SW]/.test(degrees + (sides[index] ?? "")) ? -size : size;
    },
  );
  return sides[0] === "E" || sides[0] === "W" ? checked(second, first) : checked(first, second);
}

export const writeCoordinates = ({ lat, lon }: Position): string =>
  [lat, lon].map((degrees) => Number(degrees.toFixed(6))).join(", ");
