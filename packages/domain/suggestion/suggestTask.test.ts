import { describe, expect, it } from "vitest";

import { textOfLines } from "../attachment/recognizedLine";
import { dueToText } from "../due/due";
import { suggestTask } from "./suggestTask";

// A Wednesday.
const contextOf = (locale = "en-GB", date = "2027-03-10") => ({
  now: { date, time: "09:30" },
  locale,
});

function suggest(text, locale = "en-GB", today = "2027-03-10") {
  const { title, due } = suggestTask({ text }, contextOf(locale, today));
  return [title?.text, due && dueToText(due.due)];
}

describe("reading dates", () => {
  it("check 2: a note's date and its preposition leave the title", () => {
    expect(suggest("Pay rent by\n3 March", "en-GB", "2027-01-07")).toEqual([
      "Pay rent",
      "2027-03-03",
    ]);
  });

  it("does not take the verb for the month", () => {
    expect(suggest("Gutter may need cleaning", "en-GB", "2027-03-08")).toEqual([
      "Gutter may need cleaning",
      null,
    ]);
  });

  it("offers nothing for a day that does not exist", () => {
    const suggestion = suggestTask(
      { text: "Renew permit by 31.04.2027" },
      contextOf("en-GB", "2027-04-01"),
    );
    expect(suggestion).toMatchObject({ due: null, otherDues: [] });
  });

  it("orders day and month by the phone's region", () => {
    expect(suggest("Boiler service 03/09/2027", "en-GB", "2027-02-01")[1]).toBe("2027-09-03");
    expect(suggest("Boiler service 03/09/2027", "en-US", "2027-02-01")[1]).toBe("2027-03-09");
  });

  it.each([
    "FLU JAB BY 15 OCTOBER",
    "Flu jab by l5 0ctober",
    "Flu jab by15October",
    "Flu jab by 15 Octoher",
    "Flu jab by 15 Oc-\r\ntober",
    "Flu jab by 1 5 Octo ber",
    "\ufeffFlu\u00a0jab  by\t15.1O.2O27\r\n",
  ])("reads %j like clean text", (text) => {
    const [title, due] = suggest(text);
    expect([title?.toLowerCase(), due]).toEqual(["flu jab", "2027-10-15"]);
  });

  it("searches the first 20,000 characters only", () => {
    const note = (length) => `Call Ann\n${"x".repeat(length)}\ntomorrow`;
    expect(suggest(note(19_900))).toEqual(["Call Ann", "2027-03-11"]);
    expect(suggest(note(20_000))).toEqual(["Call Ann", null]);
  });
});

describe("kinds of paper", () => {
  it.each([
    [
      "a wrapped note",
      "Take the cat to the\nvet on Monday",
      "Take the cat to the vet",
      "2027-03-15",
    ],
    [
      "a note whose verb comes last",
      "Den Wagen zur\nInspektion bringen\nam 22.4.",
      "Den Wagen zur Inspektion bringen",
      "2027-04-22",
    ],
    [
      "a note with a remark",
      "Return boots\nbought 2 March, return by 30 March",
      "Return boots",
      "2027-03-30",
    ],
    ["a list", "To do\n- Buy paint\n- Call the plumber Friday", "Buy paint", "2027-03-12"],
    [
      "an appointment card",
      "Snips Hair Studio\nDate: 23/03/2027\nTime: 11.15\nMon-Fri 9am-5pm",
      "Snips Hair Studio",
      "2027-03-23T11:15",
    ],
    [
      "a parcel slip",
      "Sorry we missed you\nDate 10/03/2027 Time 08:42\nCollect by 28 March",
      "Sorry we missed you",
      "2027-03-28",
    ],
    [
      "a label",
      "Chicken thighs\nPacked 09 MAR\nUse by 14 MAR\n£4.10",
      "Chicken thighs",
      "2027-03-14",
    ],
    [
      "a receipt",
      "Corner Shop\n10/03/2027 08:14\nMilk\n1.20\nTax\n0.10\nTotal\n1.30",
      "Corner Shop",
      null,
    ],
    [
      "a chat",
      "11:47\nPriya\nToday\nBring the big\nladder on Saturday\n11:31\nOK\n11:33",
      "Bring the big ladder",
      "2027-03-13",
    ],
    [
      "a copied message",
      "[09/03/27, 18:02] Jo: Hi Sam! Feed the fish on Friday",
      "Feed the fish",
      "2027-03-12",
    ],
    ["a link", "https://a.example/2027/04/12\nHow to prune roses", "How to prune roses", null],
    ["a bare link", "https://a.example/2027/04/12", "https://a.example/2027/04/12", null],
    [
      "a transcript",
      "Remind me to call the dentist tomorrow at 3 p.m. Ask about the crown.",
      "Call the dentist",
      "2027-03-11T15:00",
    ],
    ["markup, as it is", "<b>Ask @sam</b> -> Friday", "<b>Ask @sam</b>", "2027-03-12"],
    ["nothing", " \n", undefined, null],
  ])("reads %s", (_kind, text, title, due) => {
    expect(suggest(text)).toEqual([title, due]);
  });
});

describe("recognised lines", () => {
  const line = (text, y, letterWidth = 0.03) => ({
    text,
    box: { x: 0.1, y, width: text.length * letterWidth, height: letterWidth * 2 },
  });
  const lines = [line("Send the deed by 14 August", 0.2), line("Use the brown envelope", 0.4)];

  it("give the title and the date each their part of a line", () => {
    const { title, due } = suggestTask({ text: textOfLines(lines), lines }, contextOf());
    expect(title?.boxes).toMatchObject([{ x: 0.1, y: 0.2, width: expect.closeTo(0.39, 1) }]);
    expect(due?.boxes).toMatchObject([
      { x: expect.closeTo(0.61, 1), y: 0.2, width: expect.closeTo(0.27, 1) },
    ]);
  });

  it("keep their boxes when other lines are edited", () => {
    const { title, due } = suggestTask(
      { text: `Ring the notary\n${textOfLines(lines)}`, lines },
      contextOf(),
    );
    expect(title).toEqual({ text: "Ring the notary", page: 0, boxes: [] });
    expect(due?.boxes).toMatchObject([{ y: 0.2 }]);
  });

  it("make large print the title", () => {
    const label = [
      line("Hillside Farm", 0.1, 0.015),
      line("Double Cream", 0.2, 0.05),
      line("Use by 14 MAR", 0.5),
    ];
    expect(suggestTask({ text: textOfLines(label), lines: label }, contextOf()).title?.text).toBe(
      "Double Cream",
    );
  });
});

it.each([
  ["Pay Tom 45 EUR tomorrow, IBAN DE89 3704 0044 0532 0130 00", "Pay Tom"],
  ["Please pay 45 EUR to IBAN DE89 3704 0044 0532 0130 00 by Friday", "Please pay"],
  [
    "Please send £30 for the kit by 20 Jan to sort code 20-00-00 account 55779911",
    "Please send … for the kit",
  ],
  [
    "Bitte überweist 12,50 € für das Geschenk bis 15.1. auf DE89370400440532013000",
    "Bitte überweist … für das Geschenk",
  ],
  [
    "Please send 45 € to DE89 3704 0044 0532 0130 00 by Friday for the class trip",
    "Please send … for the class trip",
  ],
  ["45 € to NL91 ABNA 0417 1643 00, please pay by Friday", "Please pay"],
  ["IBAN DE89 3704 0044 0532 0130 00, please pay 45 € by Friday", "Please pay"],
  ["Pay Tom 45 € by Friday to DE89370400440532013000, reference KIT2027", "Pay Tom"],
])("keeps the payment of a short message out of its title: %s", (text, expected) => {
  const now = { date: "2027-01-07", time: "09:30" };
  const { title, document } = suggestTask({ text }, { now, locale: "en-GB" });
  expect([title.text, document.payment.amount]).toEqual([expected, expect.anything()]);
});

it.each([
  ["en-GB", "Please pay 45 EUR to IBAN DE89 3704 0044 0532 0130 00", "Please pay", "45.00"],
  [
    "en-GB",
    "Can you send me £18.50 for the tickets? Sort code 20-45-77, account 31926819",
    "Can you send me … for the tickets?",
    "18.50",
  ],
  [
    "en-GB",
    "Can you send me £18.50 by Friday? Sort code 20-45-77, account 31926819",
    "Can you send me …",
    "18.50",
  ],
  ["en-GB", "Your bill of £45.00 is due on 20 January. We accept cards.", "Your bill", "45.00"],
  [
    "en-GB",
    "Invoice total £120.00. Please pay within 14 days.",
    "Invoice total. Please pay",
    "120.00",
  ],
  [
    "de",
    "Bitte überweise 45 € für das Geschenk auf DE89 3704 0044 0532 0130 00",
    "Bitte überweise … für das Geschenk",
    "45.00",
  ],
  [
    "de",
    "Ihre Rechnung über 45,00 € ist am 20. Januar fällig. Vielen Dank.",
    "Ihre Rechnung ist fällig",
    "45.00",
  ],
  [
    "fr",
    "Votre facture de 45,00 € est à régler avant le 20 janvier. Merci.",
    "Votre facture est à régler",
    "45.00",
  ],
  ["es", "Su factura de 45,00 € vence el 20 de enero. Gracias.", "Su factura", "45.00"],
  ["it", "La sua fattura di 45,00 € scade il 20 gennaio. Grazie.", "La sua fattura", "45.00"],
  ["nl", "Wil je € 45 overmaken naar DE89 3704 0044 0532 0130 00", "Wil je … overmaken", "45.00"],
  [
    "en-GB",
    "Please pay 45 EUR or 80 EUR to DE89 3704 0044 0532 0130 00",
    "Please pay 45 EUR or 80 EUR",
    undefined,
  ],
  ["en-GB", "Pay gas bill £45 by Friday. Call mum.", "Pay gas bill £45", undefined],
])("a message's sum is in its payment or its title, in %s: %s", (locale, text, expected, sum) => {
  const now = { date: "2027-01-07", time: "09:30" };
  const { title, document } = suggestTask({ text }, { now, locale });
  expect([title.text, document?.payment?.amount?.value]).toEqual([expected, sum]);
});
