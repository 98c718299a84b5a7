import { expect, it } from "vitest";

import { startBlocks } from "../../../test/startBlocks";
import { correctedLines } from "../attachment/correctedLines";
import { dueFromText, dueToText } from "../due/due";
import { addBlock, joinWithAbove, partsOf, resumeBlocks, separateLines } from "./splitBlocks";

const CONTEXT = { now: { date: "2027-01-07", time: "09:30" }, locale: "en-GB" };

/** Lines as they would lie on a page; an empty one is a gap. */
const linesOf = (...texts) =>
  texts
    .map((text, row) => ({
      text,
      box: { x: 0.1, y: row * 0.05, width: text.length * 0.012, height: 0.04 },
    }))
    .filter((line) => line.text);
const blocksOf = (...texts) => startBlocks(linesOf(...texts), CONTEXT);
const titlesOf = (blocks) => partsOf(blocks).map((part) => part.title);

it.each([
  [["Saturday", "- Buy paint", "-Buy brushes"]],
  [["To do", "Buy paint", "• Buy brushes"]],
  [["For the shed:", "Buy paint", "Buy brushes"]],
  [["Einkaufsliste", "☐ Buy paint", "☑ Buy tape", "[ ] Buy brushes"]],
  [["1. Buy paint", "2) Buy brushes", "—"]],
  [["Buy paint", "Buy brushes"]],
])("marks the open items of %j", (texts) => {
  expect(titlesOf(blocksOf(...texts))).toEqual(["Buy paint", "Buy brushes"]);
});

it("gives each item its own date, and Search its own words with the heading", () => {
  expect(partsOf(blocksOf("House jobs", "Order firewood by 18 Jan", "Clean the oven"))).toEqual([
    {
      title: "Order firewood",
      due: { date: "2027-01-18", time: null },
      notes: "",
      ocrText: "House jobs",
      partText: "Order firewood by 18 Jan",
    },
    {
      title: "Clean the oven",
      due: null,
      notes: "",
      ocrText: "House jobs",
      partText: "Clean the oven",
    },
  ]);
});

it("keeps a number that is a date or an amount", () => {
  const texts = ["3. März Zahnarzt", "5. März Elternabend", "1.5 kg Mehl", "-18 Grad einstellen"];
  expect(blocksOf(...texts).map((block) => block.lines[0].text)).toEqual(texts);
});

it("keeps an item that wraps together", () => {
  const blocks = blocksOf("- Ask Jo about the", "spare keys", "- Buy paint");
  expect(titlesOf(blocks)).toEqual(["Ask Jo about the spare keys", "Buy paint"]);
});

it("groups a letter into paragraphs, and marks only its list", () => {
  const paragraph = [
    "The class will go to the coast for a day, and we ask",
    "you to make sure that your child has all of these",
    "things:",
  ];
  const blocks = blocksOf("Dear parents,", "", ...paragraph, "• Raincoat", "• Packed lunch");
  expect(blocks.map((block) => block.lines.length)).toEqual([1, 3, 1, 1]);
  expect(titlesOf(blocks)).toEqual(["Raincoat", "Packed lunch"]);
  expect(partsOf([{ ...blocks[1], isSelected: true }])[0].notes).toBe(paragraph.join(" "));
});

it("takes a narrow column of prose for a paragraph, not for a list", () => {
  const blocks = blocksOf(
    "Farm trip",
    "Please return the signed",
    "consent form to us by",
    "22 January.",
  );
  expect(titlesOf(blocks)).toEqual(["Farm trip: Please return the signed consent form to us"]);
});

it("follows the person's edits, and keeps each line's place on the photo", () => {
  const read = linesOf("~ smudge ~", "Buy pant", "Call Jo", "xq lz", "Sweep up");
  const lines = correctedLines(read, "Sweep up\nOil the gate\n\n Buy paint\nCall Jo\nFeed the cat");
  expect(lines).toEqual([
    read[4],
    { text: "Oil the gate" },
    { ...read[1], text: "Buy paint" },
    read[2],
    { ...read[3], text: "Feed the cat" },
  ]);
  expect(titlesOf(startBlocks(lines, CONTEXT))).toEqual(lines.map(({ text }) => text));
});

it("resumes earlier work, except where the text has been corrected since", () => {
  const read = ["Buy pant", "Call Jo", "about the van", "Sweep up", "Sweep up"];
  const earlier = addBlock(joinWithAbove(blocksOf(...read), 2, CONTEXT));
  earlier[3].edits = { title: "Sweep the shed" };
  earlier[4].edits = { title: "Oil the gate" };
  const resumed = (...texts) => titlesOf(resumeBlocks(blocksOf(...texts), earlier, CONTEXT));

  expect(resumed(...read)).toEqual(titlesOf(earlier));
  expect(resumed("Buy paint", ...read.slice(1), "Feed the cat")).toEqual([
    "Buy paint",
    "Call Jo about the van",
    "Sweep up",
    "Sweep the shed",
    "Feed the cat",
    "Oil the gate",
  ]);
  expect(resumed("Buy pant", "Call Jo")).toEqual(["Buy pant", "Call Jo", "Oil the gate"]);
  expect(resumed()).toEqual(["Oil the gate"]);
});

it.each([
  ["prices", ["Paint 12.50", "Brushes £4.99", "Pay Jo back 20.00"]],
  ["phone numbers", ["Call Jo 01632 960417", "Dentist: 01632 960330", "Write to jo@example.org"]],
])("marks a plain list with %s", (_, texts) => expect(titlesOf(blocksOf(...texts))).toEqual(texts));

it("keeps a price or a number on a line of its own with its item", () => {
  const blocks = blocksOf("Paint", "12.50", "Call Jo", "01632 960417");
  expect(titlesOf(blocks)).toEqual(["Paint 12.50", "Call Jo 01632 960417"]);
});

it.each([
  ["a receipt", ["Corner Café", "Tea 2.80", "Scone 3.10", "Total 5.90"]],
  ["a chat", ["Can you get milk?", "09:12", "Yes", "09:14"]],
])("marks nothing on %s", (_, texts) => expect(titlesOf(blocksOf(...texts))).toEqual([]));

it("makes one task of a card, and not one of each field", () => {
  expect(partsOf(blocksOf("Your next visit", "Date: 4/2/27", "Time: 9:15"))).toMatchObject([
    { title: "Your next visit", due: { date: "2027-02-04", time: "09:15" } },
  ]);
});

it("reads joined lines as one, and separates them again", () => {
  const joined = joinWithAbove(blocksOf("Pay rent by", "3 March", "Buy paint"), 1, CONTEXT);
  expect(partsOf(joined)).toMatchObject([
    { title: "Pay rent", due: { date: "2027-03-03" } },
    { title: "Buy paint" },
  ]);
  const separated = separateLines(joined, 0, CONTEXT);
  expect(new Set(separated.map((block) => block.id)).size).toBe(3);
});

it("keeps what was typed and picked when blocks are joined", () => {
  const [first, second] = blocksOf("Buy pant", "Brushes");
  const due = { date: "2027-02-01", time: null };
  const edited = [
    { ...first, edits: { title: "Buy paint," } },
    { ...second, edits: { due } },
  ];
  expect(partsOf(joinWithAbove(edited, 1, CONTEXT))).toMatchObject([
    { title: "Buy paint, Brushes", due },
  ]);
});

it.each([
  [["To do by 15 January", "Buy paint", "Order wood by 12 Jan"], null, ["01-15", "01-12"]],
  [["To do by 15 January", "- Buy paint", "- Dentist 3pm"], null, ["01-15", "01-15T15:00"]],
  [["Saturday", "Buy paint", "Sunday", "Paint the shed"], null, ["01-09", "01-10"]],
  [["Jobs", "Buy paint", "Order wood by 12 Jan"], "2027-01-20", ["01-20", "01-12"]],
  [["Jobs", "Buy paint", "Order wood by 12 Jan"], "2027-01-12", [null, "01-12"]],
])("dates the items of %j, due as a whole on %s", (texts, whole, expected) => {
  const parts = partsOf(startBlocks(linesOf(...texts), CONTEXT, whole && dueFromText(whole)));
  expect(parts.map(({ due }) => due && dueToText(due).slice(5))).toEqual(expected);
});
