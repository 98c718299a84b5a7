import { expect, it } from "vitest";

import { dayOf, drawnPage, read, readLetter } from "../../../test/suggestion/letters";

const FRONT = `
#Tern Water Ltd

Mr Rowan Pike                             Bill date     3 March 2027
9 Elm Close
Hull HU5 2PT

*Your water bill

This bill covers the winter months, in          Our offices are closed for
which you used a little less than before.       training for the whole of the
Overleaf we explain how you can pay.            day on 15 March this year.

Water                        £50.00
Sewerage                     £34.20

~If you think that this bill is wrong, you must tell us so in writing within 7 days.
${"\n".repeat(16)}
~Tern Water Ltd, GB29 NWBK 6016 1331 9268 19              ~Page 1 of 2`;

const BACK = `
*How to pay                                     *Saving water
Please send us the £84.20 so that it            A butt in the garden fills up by
reaches our bank no later than                  12 March in most years, and we
26 March 2027.                                  sell them at cost.



GB82 WEST 1234 5698 7654 32`;

const pages = [drawnPage(FRONT, 2), drawnPage(BACK, -4)];

it("reads a letter's pages as one, and says where each thing stands", () => {
  const { title, due, otherDues, document } = read(pages);
  expect(title).toMatchObject({ text: "Tern Water: Your water bill", page: 0, boxes: [{}, {}] });
  expect(due).toMatchObject({ due: { date: "2027-03-26" }, role: "pay", page: 1, boxes: [{}] });
  expect(otherDues).toEqual([]);
  expect(document).toMatchObject({
    kind: "bill",
    sender: "Tern Water",
    ownDate: "2027-03-03",
    statedPages: 2,
    payment: {
      amount: { value: "84.20", page: 1, boxes: [{}] },
      payee: { page: 0 },
      iban: { page: 1 },
    },
  });
});

it("takes no date from small print alone", () => {
  const smallPrint = "~Forms for the staff lottery are completed in the canteen by 16 March.";
  expect(read(drawnPage(FRONT.replace(/~If you.*/, smallPrint))).due).toBeNull();
});

it("gives each block its zone", () => {
  const { blocks } = read(pages).document;
  const starts = [
    "Tern",
    "9 Elm",
    "3 March",
    "Your water",
    "This bill",
    "Sewerage",
    "If you",
    "Page",
  ];
  expect(
    starts.map((start) => blocks.find(({ text }) => text.startsWith(start))?.zone).join(" "),
  ).toBe("letterhead recipient information heading body table terms footer");
});

it("keeps a corrected line in its place", () => {
  const [front, back] = pages;
  const suggestion = read([front, { ...back, text: back.text.replace("26 March", "29 March") }]);
  expect(dayOf(suggestion)).toBe("03-29");
  expect(suggestion.due?.boxes).toEqual(read(pages).due?.boxes);
});

it("reads the lines that version 1.0.0 stored", () => {
  const stored = pages.map((page) => ({
    ...page,
    lines: page.lines.map(({ text, box }) => ({ text, box })),
  }));
  expect(read(stored).document?.payment?.amount?.value).toBe("84.20");
});

it("reads labels that a camera has misread or run together", () => {
  const { document, due } = readLetter(
    "en",
    "lnvoice",
    "Paymentdue 02/04/2027\nTotal £20.00\nPayment relerence 4471",
  );
  expect([dayOf({ due }), document?.payment?.reference?.value]).toEqual(["04-02", "4471"]);
});

it.each([
  ["bill", "Invoice", "Total £20.00"],
  ["appointment", "Eye test", "Please come on 8 April at 9am."],
  ["form", "Your permit", "Please renew it by 8 April."],
  ["nothing", "Our new address", "We have moved."],
])("knows the kind %s", (kind, heading, body) => {
  expect(readLetter("en", heading, body).document?.kind).toBe(kind);
});

it("takes neither a note nor a long list for a document", () => {
  expect(read("Pay rent by 3 April").document).toBeNull();
  const list =
    "Weekend\nPaint the shed\nBuy nails\nCall Ann\nDentist 3 April 2027\nWash the car\nMow\nPost the form\nRest";
  expect(read(list)).toMatchObject({ document: null, due: { due: { date: "2027-04-03" } } });
});

it.each([
  ["Buy a net 30 cm wide tomorrow", "Buy a net 30 cm wide", "03-11"],
  [
    "Summer Fair\nHill School\nSaturday 12 June\n12 - 4pm\nCakes\nRaffle\nGames\nMill Lane, York YO1 7HH",
    "Summer Fair",
    "06-12T12:00",
  ],
  [
    "Your appointment on 18 March has been cancelled. Your new appointment: 8 April",
    "Your new appointment",
    "04-08",
  ],
])("reads %j with a note's title", (text, title, day) => {
  const suggestion = read(text);
  expect([suggestion.title?.text, dayOf(suggestion)]).toEqual([title, day]);
});

it("offers today beside a note's date that has only just passed", () => {
  expect(read("Pay rent by 3 March").otherDues).toMatchObject([{ due: { date: "2027-03-10" } }]);
  expect(read("Pay rent by 3 February").otherDues).toEqual([]);
});
