import { expect, it } from "vitest";

import { startBlocks } from "../../../test/startBlocks";
import { dueToText } from "../due/due";
import { atOnce } from "../time/pausable";
import { countDates, partsOf, resumeBlocks, withPageNumbers } from "./splitBlocks";

const contextIn = (locale) => ({ now: { date: "2027-01-07", time: "09:30" }, locale });

/** An empty line is a gap, and two spaces part a table's cells. */
const linesOf = (...pages) =>
  withPageNumbers(
    pages.map((page) =>
      page.split("\n").flatMap((row, top) =>
        Array.from(row.matchAll(/\S+(?: \S+)*/g), ({ 0: text, index }) => {
          const box = { x: index * 0.01, y: top * 0.026, width: text.length * 0.01, height: 0.02 };
          return { text, box, flatBox: box };
        }),
      ),
    ),
  );
const tasksOf = (blocks) => partsOf(blocks).map(({ title, due }) => [title, dueToText(due)]);

const NEWSLETTER = linesOf(
  `Grundschule am Mühlbach
Mühlbach, 6. Januar 2027

Liebe Eltern,

wir wünschen Ihnen ein gutes neues Jahr und danken allen, die
am 12. Dezember beim Basar geholfen haben.

Elternabend
Am Mittwoch, 20. Januar, treffen wir uns um 19:30 Uhr in der
Aula und sprechen über die Zeugnisse.

Fundsachen
Im Foyer liegen viele Mützen, die noch niemand vermisst hat.`,
  `Ausflug in den Zoo
Die dritten Klassen fahren am 9. Februar mit dem Bus. Bitte
zahlen Sie acht Euro bis zum 29. Januar.

Herzliche Grüße`,
);

it("marks a newsletter's dates ahead under their headings, and folds the rest away", () => {
  const context = contextIn("de-DE");
  const blocks = startBlocks(NEWSLETTER, context);
  expect(tasksOf(blocks)).toEqual([
    ["Elternabend", "2027-01-20T19:30"],
    ["Ausflug in den Zoo", "2027-02-09"],
    ["Ausflug in den Zoo: Bitte zahlen Sie acht Euro", "2027-01-29"],
  ]);
  expect(blocks.filter((block) => !block.isFolded).map(({ lines }) => lines[0].page)).toEqual([
    0, 1, 1,
  ]);
  expect(partsOf(blocks)[0].ocrText).toMatch(/Liebe Eltern,.*Fundsachen/s);
  expect(atOnce(countDates(NEWSLETTER, context))).toBe(3);
});

it("keeps a letter's titles and edits when the work is resumed", () => {
  const context = contextIn("de-DE");
  const earlier = startBlocks(NEWSLETTER, context);
  earlier.findLast((block) => block.isSelected).edits = { title: "Zoo bezahlen" };
  expect(resumeBlocks(startBlocks(NEWSLETTER, context), earlier, context)).toEqual(earlier);
});

it.each([
  ["on its left", "Book fair      1 March\nInset day      8 March\nSpring play    8 March"],
  ["on its right", "1 March    Book fair\n8 March    Inset day\n8 March    Spring play"],
  [
    "below it",
    "1 March\nBook fair\n\n8 March\nInset day\n\n8 March\nSpring play\n\nWe hope to see many of you at all of these events.",
  ],
  ["above it", "Book fair    Inset day    Spring play\n1 March      8 March      8 March"],
])("names each date of a table by the cell %s", (_, table) => {
  expect(
    tasksOf(startBlocks(linesOf(`Dates for the term\n\n${table}`), contextIn("en-GB"))),
  ).toEqual([
    ["Book fair", "2027-03-01"],
    ["Inset day", "2027-03-08"],
    ["Spring play", "2027-03-08"],
  ]);
});

it("titles a date without a heading by its sentence, and marks a repeated one once", () => {
  const letter = linesOf(`Dear parents,

Our class will visit the castle on 9 February. The school is
closed for half term from 15 to 19 February.

I allow my child to visit the castle on 9 February.`);
  expect(tasksOf(startBlocks(letter, contextIn("en-GB")))).toEqual([
    ["Our class will visit the castle", "2027-02-09"],
    ["The school is closed for half term", "2027-02-15"],
  ]);
});

it.each([
  [
    "Could you pay less?",
    "Our fixed tariff would save a home like yours a good deal of money,\nand you may join it until 15 January. Your meter is read on 31 March.",
    ["Could you pay less?", "Your meter is read"],
  ],
  [
    "Come to the fair!",
    "The stalls open on 9 February. Please bring your cakes by 8 February.",
    ["Come to the fair!", "Come to the fair! Please bring your cakes"],
  ],
  [
    "Library",
    "The new shelves in the reading room have now been built and painted,\nbut all borrowed books must come back by 15 January.",
    ["Library: All borrowed books must come back"],
  ],
])("makes titles that read well under %j", (heading, body, titles) => {
  const letter = linesOf(
    `Dear parents,\n\nHere is our news for the first weeks of the new year.\n\n${heading}\n${body}\n\nThe office is closed on 4 May for a day of staff training.`,
  );
  const found = tasksOf(startBlocks(letter, contextIn("en-GB"))).map(([title]) => title);
  expect(found.slice(0, titles.length)).toEqual(titles);
});

it("keeps sums and accounts out of titles and notes", () => {
  const letter = linesOf(`Dear parents,

The coach of £8.50 leaves on 9 February.

The photographs come on 1 March, and their price of 12 euros goes
to DE89 3704 0044 0532 0130 00 once you have seen them all.`);
  expect(partsOf(startBlocks(letter, contextIn("en-GB")))).toMatchObject([
    { title: "The coach of … leaves", partText: expect.stringContaining("£8.50") },
    { notes: expect.stringContaining("price of … goes to … once") },
  ]);
});

it("marks only what a bill asks for, also where it names no day for that", () => {
  const bill = linesOf(`Tern Water Ltd
4 January 2027

Your water bill

Dear Mr Pike,

Please pay £48.00 within 14 days of the date of this bill.

Our prices change on 1 April, and we will write to you before then.`);
  const blocks = startBlocks(bill, contextIn("en-GB"));
  expect(tasksOf(blocks)).toEqual([["Tern Water: Your water bill", "2027-01-18"]]);
  expect(blocks.filter(({ isFolded }) => !isFolded)).toHaveLength(2);
});

it("takes a list with one long item for a list", () => {
  const list = linesOf(`Water the plants every 3 days
Ask the landlord about the dripping tap in the bathroom
Pay rent by 1 February`);
  expect(partsOf(startBlocks(list, contextIn("en-GB")))).toMatchObject([
    { title: "Water the plants", repeatRule: { interval: 3 } },
    { due: null },
    { title: "Pay rent" },
  ]);
});
