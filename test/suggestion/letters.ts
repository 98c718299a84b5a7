import type { Outline } from "@packages/domain/attachment/lineOutline";
import { inReadingOrder } from "@packages/domain/attachment/readingOrder";
import { textOfLines } from "@packages/domain/attachment/recognizedLine";
import { dueToText } from "@packages/domain/due/due";
import type { PageText } from "@packages/domain/suggestion/document/document";
import { type Suggestion, suggestTask } from "@packages/domain/suggestion/suggestTask";
import { widthOf } from "@packages/domain/suggestion/text/photoBoxes";
import { expect } from "vitest";

/** A Wednesday, a week after the letters below were written. */
export const TODAY = "2027-03-10";

const FRAMES = {
  en: [
    "Alder & Finch Ltd|4 Weir Road|York YO1 7HH|Ms Ada Quill|9 Elm Close|Hull HU5 2PT|3 March 2027",
    "Dear Ms Quill,",
    "Yours sincerely",
  ],
  de: [
    "Erle & Fink GmbH|Wehrweg 4|34117 Kassel|Frau Ada Kiel|Ulmenweg 9|37073 Göttingen|Kassel, 03.03.2027",
    "Sehr geehrte Frau Kiel,",
    "Mit freundlichen Grüßen",
  ],
  fr: [
    "Aulne & Pinson SARL|4 rue du Gué|21000 Dijon|Mme Ada Plume|9 rue des Ormes|25000 Besançon|Dijon, le 3 mars 2027",
    "Madame,",
    "Cordialement",
  ],
  es: [
    "Aliso y Pinzón S.L.|Calle del Azud 4|09001 Burgos|Sra. Ada Pluma|Calle del Olmo 9|42001 Soria|Burgos, 3 de marzo de 2027",
    "Estimada señora:",
    "Atentamente",
  ],
  it: [
    "Ontano e Fringuello S.r.l.|Via della Chiusa 4|43121 Parma|Sig.ra Ada Penna|Via degli Olmi 9|41121 Modena|Parma, 3 marzo 2027",
    "Gentile signora,",
    "Cordiali saluti",
  ],
  nl: [
    "Els & Vink B.V.|Stuwweg 4|8011 AB Zwolle|Mevrouw A. Veer|Iepenlaan 9|9401 CD Assen|Zwolle, 3 maart 2027",
    "Geachte mevrouw Veer,",
    "Met vriendelijke groet",
  ],
} as const;

export const read = (pages: string | PageText | PageText[], locale = "en-GB"): Suggestion =>
  suggestTask(typeof pages === "string" ? { text: pages } : pages, {
    now: { date: TODAY, time: "09:30" },
    locale,
  });

/** Reads a letter of 3 March 2027 with this heading and body, as plain text. */
export function readLetter(
  language: keyof typeof FRAMES,
  heading: string,
  body: string,
): Suggestion {
  const [head, salutation, closing] = FRAMES[language];
  const text = [head.replaceAll("|", "\n"), heading, salutation, body, closing]
    .filter(Boolean)
    .join("\n\n");
  return read(text, language === "en" ? "en-GB" : language);
}

/** "03-24" or "04-08T10:20", since every test's year is the same. */
export const dayOf = ({ due }: Pick<Suggestion, "due">): string | null =>
  due && dueToText(due.due).replace("2027-", "");

/** `expected` is the date, the amount and perhaps the reference, with "-" for none. */
export function checkLetter(
  language: keyof typeof FRAMES,
  heading: string,
  body: string,
  expected: string,
) {
  const suggestion = readLetter(language, heading, body);
  const { amount, reference } = suggestion.document?.payment ?? {};
  const found = [dayOf(suggestion), amount?.value, reference?.value].map((value) => value ?? "-");
  expect(found.slice(0, expected.split(" ").length).join(" ")).toBe(expected);
}

const [COLUMN, ROW, LETTER] = [12, 32, 12];
const SIZES: Record<string, number> = { "#": 1.7, "*": 1.1, "~": 0.75, _: 0.4 };

/**
 * A photo's page, drawn in text. Two spaces part its lines. One that starts with "#" is in large
 * print, with "*" bold, with "~" small and with "_" tiny. `tilt` is in degrees.
 */
export function drawnPage(drawing: string, tilt = 0): Required<PageText> {
  const [sin, cos] = [Math.sin((tilt * Math.PI) / 180), Math.cos((tilt * Math.PI) / 180)];
  const point = (x: number, y: number) => ({
    x: 200 + x * cos - y * sin,
    y: 200 + x * sin + y * cos,
  });
  const found = drawing.split("\n").flatMap((row, down) =>
    Array.from(
      row.matchAll(/([#*~_]?)(\S+(?: \S+)*)/g),
      ({ 1: mark = "", 2: text = "", index }) => {
        const letter = LETTER * (SIZES[mark] ?? 1);
        const [left, right] = [index * COLUMN, index * COLUMN + widthOf(text) * letter];
        const [top, bottom] = [down * ROW - letter, down * ROW + letter];
        const corners: Outline = [
          point(left, top),
          point(right, top),
          point(right, bottom),
          point(left, bottom),
        ];
        return { text, corners };
      },
    ),
  );
  const lines = inReadingOrder(found, { width: 1800, height: 2400 });
  return { text: textOfLines(lines), lines };
}
