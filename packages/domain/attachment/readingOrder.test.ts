import fc from "fast-check";
import { expect, test } from "vitest";

import { inReadingOrder } from "./readingOrder";

const PHOTO = { width: 2000, height: 1000 };

const written = (text, x, y, width) => ({
  text,
  corners: [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + 30 },
    { x, y: y + 30 },
  ],
});

const BILL = [
  written("Your", 100, 100, 80),
  written("bill", 195, 104, 70),
  written("Amount", 100, 140, 120),
  written("£84.20", 800, 138, 100),
  written("Due", 100, 175, 60),
  written("21 January", 740, 177, 160),
];

/** A page drawn in text. Two or more spaces part its pieces. */
const drawn = (page) =>
  page
    .split("\n")
    .flatMap((row, down) =>
      [...row.matchAll(/\S+( \S+)*/g)].map(({ 0: text, index }) =>
        written(text, index * 14, down * 38, text.length * 14),
      ),
    );

/** However the page is turned, and in whatever order its pieces were found. */
function expectOrder(page, expected) {
  const found = fc.shuffledSubarray(page, { minLength: page.length });
  fc.assert(
    fc.property(found, fc.integer({ min: 0, max: 359 }), (pieces, degrees) => {
      const [cos, sin] = [Math.cos, Math.sin].map((of) => of((degrees * Math.PI) / 180));
      const turned = pieces.map(({ text, corners }) => ({
        text,
        corners: corners.map(({ x, y }) => ({ x: x * cos - y * sin, y: x * sin + y * cos })),
      }));
      expect(inReadingOrder(turned, PHOTO).map(({ text }) => text)).toEqual(expected);
    }),
  );
}

const startingWith = (words) => words.split(" ").map((word) => expect.stringMatching(`^${word}`));

test("a bill is read row by row", () =>
  expectOrder(BILL, ["Your bill", "Amount", "£84.20", "Due", "21 January"]));

test.each([
  [
    "two columns one after the other, and the rows around them across",
    `Oakfield School                      8 January
                  Our spring newsletter

     Year 4 trip                 Library news
     Please return the signed    Thanks to you we got 14
     consent form to us by 22    boxes of books, and all
     January at the latest.      shelves are full again.

     Cost of the trip            £12.50
     Amount due by               12 March`,
    "Oakfield 8 Our Year Please consent January Library Thanks boxes shelves Cost £12 Amount 12",
  ],
  [
    "two sections of columns, each under its own headline",
    `Please return the signed    Thanks to you we got 14
     consent form to us by 22    boxes of books, and all
     January at the latest.      shelves are full again.

     What else is going on at our school this spring

     Swimming starts again in    Mrs Lind is looking for
     the first week of March,    two parents who can help
     for all of Year 4.          in the garden.`,
    "Please consent January Thanks boxes shelves What Swimming the for Mrs two in",
  ],
  [
    "three columns, two of them under one headline",
    `Die dritten Klassen gehen    Neues aus unserer Bücherei im Altbau
     ins Museum. Bitte bis 21.    Wir danken allen für    Frau Lind sucht noch
     Januar bei uns anmelden.     die vielen Spenden.     zwei Helfer dafür.`,
    "Die ins Januar Neues Wir die Frau zwei",
  ],
  [
    "prose, and then the table beside it across",
    `Please return the signed     Swimming starts    2 Feb
     consent form to us by 22     Book fair          9 Feb
     January at the latest.       Half term          15 Feb
                                  Class photos       1 Mar`,
    "Please consent January Swimming 2 Book 9 Half 15 Class 1",
  ],
  [
    "a table with wrapped cells row by row",
    `18 January    We build bird boxes in    Bring gloves and also
                   the yard.                 an old shirt.

     25 January    Off we go to the pond     Wear boots and take
                   to count ducks.           something to drink.`,
    "18 We the Bring an 25 Off to Wear something",
  ],
  [
    "long labels and long values across",
    `Name of the account holder    Mrs Ada Brook and family
     Amount due for the quarter    eighty pounds and ten pence
     Last day on which to pay      on or before 12 March.`,
    "Name Mrs Amount eighty Last on",
  ],
  [
    "each label before its wrapped value",
    `Where    In the main hall, which you
              reach by the side door.
     When     On 12 March, straight after
              the last lesson.`,
    "Where In reach When On the",
  ],
])("reads %s", (_, page, words) => expectOrder(drawn(`     ${page}`), startingWith(words)));

test.each([0, 12, 19, 26])(
  "reads columns with a narrow gutter and %i pixels out of step",
  (drop) => {
    const left = ["Please return the signed", "consent form to us by 22", "January at the latest."];
    const right = ["Thanks to you we got 14", "boxes of books, and all", "shelves are full again."];
    const column = (texts, x, y) => texts.map((text, row) => written(text, x, y + row * 38, 340));
    expectOrder([...column(left, 0, 0), ...column(right, 355, drop)], [...left, ...right]);
  },
);

test("any page keeps each of its pieces once", () => {
  const text = fc.constantFrom("Please return the signed", "form to us by Friday.", "12 March");
  const piece = fc.tuple(text, fc.nat(3), fc.nat(400), fc.integer({ min: 1, max: 500 }));
  const wordsOf = (lines) => lines.flatMap((line) => line.text.split(" ")).sort();
  fc.assert(
    fc.property(fc.array(piece, { minLength: 30 }), (pieces) => {
      const page = pieces.map(([words, column, y, width]) =>
        written(words, column * 400, y, width),
      );
      expect(wordsOf(inReadingOrder(page, PHOTO))).toEqual(wordsOf(page));
    }),
  );
});

test("boxes are fractions of the photo and end at its edge, and blank lines are dropped", () => {
  expect(
    inReadingOrder([written(" ", 0, 0, 50), written("Call Sam", 1800, 500, 300)], PHOTO),
  ).toMatchObject([{ text: "Call Sam", box: { x: 0.9, y: 0.5, width: 0.1, height: 0.03 } }]);
  expect(inReadingOrder([], PHOTO)).toEqual([]);
});
