import { correctedLines } from "../../attachment/correctedLines";
import { type Box, type RecognizedLine, textOfLines } from "../../attachment/recognizedLine";
import { hasLetterOrDigit } from "../../text/letters";
import { unicodeGlobal } from "../../text/unicodePattern";
import { widthOf } from "../text/photoBoxes";
import { LINE_END, SEARCHED_CHARACTERS, tidyLine } from "../text/tidyText";
import type { PageText, PrintedLine } from "./document";

/** Small print can fill half a page, so the usual size lies a little above the middle. */
const USUAL_SHARE = 0.6;
/** Where it fills even more, the body is the largest print that still has this share of full lines. */
const BODY_SHARE = 0.15;
const FULL_LINE = 60;
const SIZE_STEP = 1.15;
/** Several times what a full page has. */
const MAX_LINES = 600;
const USUAL_LETTERS = 50;
const LETTERS_PER_HEIGHT = 2;
const PLAIN_LINE_PITCH = 1.3;
/** With fewer letters, a line's height tells its size better than its width. */
const MEASURABLE_LETTERS = 5;

/** "R E C H N U N G". */
const withoutLetterSpacing = (text: string) =>
  !/ . . /.test(text)
    ? text
    : text.replace(unicodeGlobal`(?<!\S)(?:\p{Lu} ){4,}\p{Lu}(?!\S)`, (word) =>
        word.replaceAll(" ", ""),
      );

/** Recognition reads the rules of a table as signs, and parts a colon from its label. */
const withoutRules = (text: string) =>
  "|:".includes(text.charAt(0)) || "|[".includes(text.slice(-1))
    ? text.replace(/^[|:] ?| ?[|[]$/g, "")
    : text;

const tidy = (text: string) => withoutLetterSpacing(withoutRules(tidyLine(text)));

/** A text without boxes is laid out as on a typewriter. Tabs, bars and wide gaps part its cells. */
function typedLines(text: string): PrintedLine[] {
  const lines: PrintedLine[] = [];
  text.split(LINE_END).forEach((row, index) => {
    if (lines.length >= MAX_LINES) return;
    const top = index * PLAIN_LINE_PITCH;
    let right = 0;
    row.match(/[^\s|]+(?:[^\S\t][^\s|]+)*/g)?.forEach((cell) => {
      const left = row.indexOf(cell, right);
      right = left + cell.length;
      if (hasLetterOrDigit(cell))
        lines.push({
          text: tidy(cell),
          box: undefined,
          size: 1,
          left,
          right,
          top,
          bottom: top + 1,
        });
    });
  });
  return lines;
}

type Placed = { text: string; box?: Box; place: Box };

/** A line that the person added has no box, and is put under the one before it. */
function placedLines(text: string, recognized: RecognizedLine[]): Placed[] {
  const flatBoxes = new Map(recognized.map(({ box, flatBox }) => [box, flatBox ?? box]));
  const lines = text === textOfLines(recognized) ? recognized : correctedLines(recognized, text);
  let place: Box = { x: 0, y: 0, width: 0, height: 0 };
  return lines.map(({ text, box }) => {
    place = (box && flatBoxes.get(box)) ?? { ...place, y: place.y + place.height };
    return { text: tidy(text), box, place };
  });
}

type Measure = { text: string; value: number };

/** The value that this share of the letters stays within, so that long lines count for more. */
function quantile(values: Measure[], share: number): number {
  let left = share * values.reduce((sum, { text }) => sum + text.length, 0);
  for (const { text, value } of values.sort((a, b) => a.value - b.value)) {
    left -= text.length;
    if (left <= 0) return value;
  }
  return 0;
}

function usual(values: Measure[]): number {
  const common = quantile(values, USUAL_SHARE) || 1;
  const fullLines = values.filter(({ text }) => text.length > FULL_LINE);
  const body = fullLines.length > 1 / BODY_SHARE ? quantile(fullLines, 1 - BODY_SHARE) : 0;
  return body > SIZE_STEP * common ? body : common;
}

function measuredLines(placed: Placed[], isFlat: boolean): PrintedLine[] {
  const lines = placed.map(({ text, box, place }) => ({
    text,
    box,
    place,
    letters: widthOf(text) || 1,
  }));
  const usualLetter = usual(
    lines.map(({ text, place, letters }) => ({ text, value: place.width / letters })),
  );

  // Engines leave margins of different widths around a line, so its letters are the surer measure.
  // A box that lies askew is the taller the longer it is, so there the lowest tell most.
  const heights = lines.map(({ place }) => place.height).sort((a, b) => a - b);
  const usualHeight = isFlat
    ? usual(lines.map(({ text, place }) => ({ text, value: place.height })))
    : heights[heights.length >> 2] || 1;
  const lineHeight = isFlat ? LETTERS_PER_HEIGHT * usualLetter : 0.8 * usualHeight;
  const margin = Math.max(0, usualHeight - 0.8 * lineHeight);

  return lines.map(({ text, box, letters, place: { x, y, width, height } }) => {
    const byHeight = height / usualHeight;
    const byWidth = (width - margin * byHeight) / letters / (usualLetter - margin / USUAL_LETTERS);
    // Wide gaps in a line make its letters seem larger, but not taller.
    const size = box
      ? Math.min(byWidth, byHeight * (text.length < MEASURABLE_LETTERS ? 1 : 1.3))
      : 1;
    const level = (y + height / 2) / lineHeight;
    const half = 0.45 * Math.max(size, 0.8);
    return {
      text,
      box,
      size,
      left: x / usualLetter,
      right: (x + width) / usualLetter,
      top: level - half,
      bottom: level + half,
    };
  });
}

/** A page's lines in reading order, each with its place and the size of its print. */
export function printedLines({ text, lines }: PageText): PrintedLine[] {
  const searched = text.slice(0, SEARCHED_CHARACTERS);
  const all = lines?.length
    ? measuredLines(placedLines(searched, lines), lines[0]?.flatBox !== undefined).filter((line) =>
        hasLetterOrDigit(line.text),
      )
    : typedLines(searched);
  return all.slice(0, MAX_LINES);
}
