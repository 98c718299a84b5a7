import { describe, expect, it } from "vitest";

import { dayOf, drawnPage, read, readLetter } from "../../../test/suggestion/letters";

const expectDay = (_, language, heading, body, day) =>
  expect(dayOf(readLetter(language, heading, body))).toBe(day);

describe("a letter's day", () => {
  it.each([
    ["asked for politely", "en", "Invoice", "We'd be glad to receive it by 26 March.", "03-26"],
    [
      "asked for with thanks",
      "de",
      "Rechnung",
      "Wir danken für die Begleichung innert 20 Tagen.",
      "03-23",
    ],
    ["at the month's end", "de", "Rechnung", "Bitte überweisen Sie bis Monatsende.", "03-31"],
    [
      "not a bill's event",
      "en",
      "Invoice",
      "Terms: Net 30\n\nThe choir meets on 18 March at 7pm.",
      "04-02",
    ],
    [
      "not a bill's advice",
      "en",
      "Invoice",
      "Payment terms: 30 days\n\nPlease keep the dog off the new lawn and water it well until 18 March.",
      "04-02",
    ],
    [
      "the cheaper one, however stern the other",
      "en",
      "Parking charge",
      "£90 is now payable and must reach us no later than Friday 2 April. It is £50 if it is received on or before 17 March.",
      "03-17",
    ],
    [
      "not the sender's promise",
      "en",
      "Our new office",
      "Write to us and we will reply within 10 days.",
      null,
    ],
    [
      "not a warning of fraud",
      "de",
      "Neue Anschrift",
      "Wir bitten Sie niemals am Telefon, sofort Geld zu überweisen.",
      null,
    ],
    [
      "not a debit beside another denial",
      "en",
      "Your bill",
      "Your price has not changed, and we'll collect the £40.00 due on 26 March.",
      null,
    ],
    [
      "not one called off after another date",
      "de",
      "Ladung",
      "In der Sache vom 12.11.2026 ist der Termin am 18.03.2027 aufgehoben. Wir erwarten Sie am 08.04.2027 um 10 Uhr.",
      "04-08T10:00",
    ],
    [
      "with its time after a door's number",
      "es",
      "Cita",
      "Le esperamos el 8 de abril en la puerta 14, a las 8:45 horas.",
      "04-08T08:45",
    ],
    [
      "with its time in a cell",
      "de",
      "Aufgebot",
      "Datum         Zeit\n08.04.2027    07.50",
      "04-08T07:50",
    ],
    [
      "where a time to apply ends",
      "de",
      "Anmeldung",
      "Die Frist beginnt am 15.03.2027 und endet am 15.04.2027.",
      "04-15",
    ],
    [
      "in a condition without an if",
      "de",
      "Rückgabe",
      "Ist das Gerät am 26.03.2027 nicht eingetroffen, berechnen wir es.",
      "03-26",
    ],
    [
      "the end of a deal that it is about",
      "en",
      "Your fixed rate is ending",
      "Your deal finishes on 31 March 2027.",
      "03-31",
    ],
    [
      "not what the reader may wish",
      "en",
      "New prices",
      "If you would like a leaflet, tell us by 26 March.",
      null,
    ],
    [
      "not what the sender will send",
      "en",
      "Your claim",
      "Our office will send you the outcome by 26 March, so you don't need to ask.",
      null,
    ],
    [
      "the only one that a bill has for paying",
      "en",
      "Invoice",
      "That takes us to 24 March for payment.",
      "03-24",
    ],
    [
      "asked for with a verb that can open a condition",
      "de",
      "Ihr Schutz",
      "Daher sollte der Beitrag zum 01.04.2027 bei uns sein.",
      "04-01",
    ],
    [
      "not what a bill mentions in passing",
      "en",
      "Your bill",
      "Total due 02/04/2027  £40.00\n\nGrant applications are due 19 March.",
      "04-02",
    ],
    [
      "not what a visit asks only of some",
      "en",
      "Power cut",
      "Your power will be off on Thursday 25 March from 09:00. If you rely on a lift, call us by 18 March.",
      "03-25T09:00",
    ],
    [
      "none where the balance is nil",
      "en",
      "Invoice",
      "Due date: 26/03/2027\n\nTotal  £269.00\nVisa  -£269.00\nBalance  £0.00",
      null,
    ],
  ])("is %s", expectDay);
});

it("offers no chip for what a bill mentions in passing", () => {
  const body = "Please pay £40.00 by 26 March.\n\nGrant applications are due 19 April.";
  expect(readLetter("en", "Your bill", body).otherDues).toEqual([]);
});

describe("a letter's payment", () => {
  const paymentOf = (language, heading, body) =>
    readLetter(language, heading, body).document?.payment;

  it.each([
    [
      "what is left",
      "The week costs £300 in all. You gave us £80 in May, so that is £220. Please pay by 26 March.",
      "220.00",
    ],
    [
      "the whole and not a share",
      "Yours is £145.00, including the locker fee of £30.00. Please pay by 26 March.",
      "145.00",
    ],
    [
      "the only one that could be",
      "We act for Tern Mobile over £88.10. Please pay by 26 March, or a late fee of £12.00 follows.",
      "88.10",
    ],
    [
      "the last of a column with no label",
      "Our fee    450.00\nStamps      90.00\n           540.00\n\nPlease pay by 26 March.",
      "540.00",
    ],
    [
      "not an hour",
      "That is £216 in all. Please let me have the money by 26 March to keep her usual 4.30 lesson.",
      "216.00",
    ],
  ])("has as its sum %s", (_, body, sum) =>
    expect(paymentOf("en", "Your account", body)?.amount?.value).toBe(sum),
  );

  it.each([
    [
      "en",
      "Invoice 5512",
      "Please pay £20 by 26 March. The reference to use is QUILL-A, not the invoice number.",
      "QUILL-A",
    ],
    [
      "en",
      "Invoice 5512",
      "Account: D7712\n\nPlease pay £20 by 26 March and quote your account number.",
      "D7712",
    ],
    [
      "it",
      "Avviso di pagamento",
      "La preghiamo di versare 20,00 € entro il 26 marzo sul nostro conto. Causale: Int. 4 rata 1",
      "Int. 4 rata 1",
    ],
    [
      "en",
      "Invoice 5512",
      "Plot number: P0412\n\nPlease pay £20 by 26 March and quote your plot number.",
      "P0412",
    ],
  ])("has the reference that is asked for in %s, %s: %j", (language, heading, body, reference) =>
    expect(paymentOf(language, heading, body)?.reference?.value).toBe(reference),
  );

  it.each([
    ["Your permit expires", "Permit: R2-0871\n\nYour permit is valid until 26 March 2027."],
    [
      "Pension form",
      "It should be with us by 26 March, failing which your instalment of £600.00 is held.",
    ],
    [
      "Your fixed rate is ending",
      "It ends on 26 March 2027. At the moment the balance of your loan is £90,000.00.",
    ],
  ])("is none where only papers are wanted: %s", (heading, body) => {
    expect(dayOf(readLetter("en", heading, body))).toBe("03-26");
    expect(paymentOf("en", heading, body)).toBeNull();
  });
});

describe("a letter's title", () => {
  it.each([
    [
      "de",
      "lhre Jahresrechnung",
      "Bitte zahlen Sie bis 26. März.",
      "Erle & Fink: Ihre Jahresrechnung",
    ],
    [
      "en",
      "Notice of balance due",
      "Please pay by 26 March.",
      "Alder & Finch: Notice of balance due",
    ],
    ["en", "", "Please return the consent form by 26 March.", "Alder & Finch: Consent form"],
    [
      "de",
      "Ihr Antrag vom 22.02.2027",
      "Bitte antworten Sie bis 26. März.",
      "Erle & Fink: Ihr Antrag",
    ],
    [
      "en",
      "Time to renew your membership",
      "Please renew by 26 March.",
      "Alder & Finch: Time to renew your membership",
    ],
  ])("reads well in %s, under %j", (language, heading, body, title) =>
    expect(readLetter(language, heading, body).title?.text).toBe(title),
  );
});

describe("a page", () => {
  const page = (logo, rest = "") =>
    read(
      drawnPage(
        `${logo}\n4 Weir Road, York YO1 7HH\n\nMs Ada Quill\n9 Elm Close\nHull HU5 2PT\n\n*Your bill\n\nDear Ms Quill,\n\nThank you for your custom this winter. Please pay the £40.00 that you owe us\nby 26 March, at any of our branches or through your own bank, as you prefer.\n\n${rest}`,
      ),
    ).document;

  it("has small print even where that fills most of it", () => {
    const terms =
      "~these conditions apply to all work that is done by us or by anyone on our behalf\n";
    expect(page("#Tern Water", terms.repeat(9))?.blocks.at(-1)?.zone).toBe("terms");
  });

  it("has its sender and payee in a logo of two lines", () => {
    const document = page("#Northstar\n#Insurance Ltd");
    expect(document?.sender).toBe("Northstar Insurance");
    expect(document?.payment?.payee?.value).toBe("Northstar Insurance Ltd");
  });

  it("has a sender whose name holds a word for a kind of letter", () =>
    expect(page("#Elmhurst Screening", "~Printed for Elmhurst.")?.sender).toBe(
      "Elmhurst Screening",
    ));
});

it.each([
  ["Return kettle\nBought 2 May", null],
  ["Return kettle, bought on 2 May", null],
  ["Return kettle by 9 June\nBought 2 May", "06-09"],
  ["New sofa. It will be delivered on 2 May", "05-02"],
])("a note's remark on what has happened gives no date: %j", (text, day) => {
  expect(dayOf(read(text))).toBe(day);
});
