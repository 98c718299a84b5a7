import { describe, expect, it } from "vitest";

import { drawnPage, read, readLetter } from "../../../../test/suggestion/letters";

const BODY = `We wrote to you last month about the work that is planned in your street this spring.
Nothing has changed since then, and we will let you know as soon as anything does.`;

describe("the subject", () => {
  it.each([
    ["en", "Your cover\nPolicy number 2027-04-12", "Thank you.", "Your cover"],
    ["en", "Your cover", "Subject: Storm damage\n\nThank you.", "Storm damage"],
    [
      "en",
      "",
      "A new home for the library\n\nWe are moving across the square in May.",
      "A new home for the library",
    ],
    ["en", "NOTICE OF YOUR NHS CHECK", "Thank you.", "Notice of your NHS check"],
    ["en", "Invoice no. 2291 dated 1 March 2027", "Thank you.", "Invoice"],
    ["en", "Your bill for £84.20", "Thank you.", "Your bill"],
    ["en", "Hello Ada, here is your spring water bill", "Thank you.", "Spring water bill"],
    [
      "en",
      "Booking office: 01632 960330",
      "We have booked your vision test for 8 April at 9am.",
      "Vision test",
    ],
    [
      "en",
      "",
      "Your lease has a month to run. Please sign the lease for renewal by 1 April.",
      "Renewal – lease",
    ],
    [
      "en",
      "",
      "Thank you for looking after our stall. It was kind.",
      "Thank you for looking after our stall",
    ],
    [
      "de",
      "Seite 2 von 2",
      "Bitte zahlen Sie die Rechnung über 20,00 € bis zum 01.04.2027.",
      "Rechnung",
    ],
    ["de", "Abrechnung für die Zeit vom 01.01.2026 bis 31.12.2026", "Danke.", "Abrechnung"],
    [
      "de",
      "Ihr Schreiben vom 12.02.2027\nKündigungsbestätigung\nKundennummer 88120",
      "Danke.",
      "Kündigungsbestätigung",
    ],
    ["fr", "Objet : relance, facture n° F-2291", "Merci.", "Relance, facture"],
    [
      "es",
      "",
      "Le damos cita:\nPrueba:  Análisis de sangre\nDía:  8 de abril de 2027, 9:00",
      "Cita – Análisis de sangre",
    ],
    ["it", "Oggetto: Rinnovo della tessera", "Grazie.", "Rinnovo della tessera"],
    ["nl", "Betreft  Huurverhoging 2027\nKenmerk  HV-2291", "Dank u.", "Huurverhoging 2027"],
  ])("in %s under %j with %j is the first chip", (language, heading, body, subject) => {
    expect(readLetter(language, heading, body).otherTitles.map(({ text }) => text)).toEqual([
      subject,
    ]);
  });

  it("follows the sender's short name, unless it holds it, and is cut where it reads whole", () => {
    const titleOf = (heading) => readLetter("en", heading, "Thank you.").title?.text;
    expect(titleOf("Invoice")).toBe("Alder & Finch: Invoice");
    expect(titleOf("Your Alder & Finch bill")).toBe("Your Alder & Finch bill");
    expect(
      titleOf("Changes to the collection of garden waste and glass in the northern villages"),
    ).toBe("Alder & Finch: Changes to the collection of garden waste and glass");
  });
});

describe("on a page", () => {
  it.each([
    [
      "a logo in small letters, beside the reader's address",
      `Rowan Pike                              #heronet
9 Elm Close                             ~Fast and friendly since 1999
Hull HU5 2PT                            ~help@heronet.example

*A faster line for your street

Dear Rowan,
${BODY}`,
      "Heronet: A faster line for your street",
    ],
    [
      "a name on two lines, above its department",
      `#Ouseby
*Town Council
Parking Services Team

Mr Rowan Pike
9 Elm Close
Ouseby
HU5 2PT

*PAYMENT NOTICE
Resident parking permit

${BODY}`,
      "Ouseby Town Council: Payment notice – Resident parking permit",
    ],
    [
      "two firms, of which the first is the buyer",
      `#INVOICE

Bill to                     From
Pike Bakeries Ltd           Tern Design
9 Elm Close                 4 Weir Road
Hull HU5 2PT                York YO1 7HH

Invoice date                Invoice number
01/03/2027                  2291`,
      "Tern Design: Invoice",
    ],
    [
      "two plain addresses, of which one is a post box",
      `ROWAN PIKE                  Heron Wireless
9 ELM ST                    PO Box 44
DOVER DE 19901              Camden, NJ 08101

#Your March bill

${BODY}`,
      "Heron Wireless: Your March bill",
    ],
    [
      "a sender that only the footer names",
      `Mr Rowan Pike
9 Elm Close
Hull HU5 2PT

*Annual statement

${BODY}

~Tern Savings plc, 4 Weir Road, York YO1 7HH. www.ternsavings.example`,
      "Tern Savings: Annual statement",
    ],
    [
      "a misread logo",
      `#TERN MOOR

~Ternmoor · 4 Weir Road · York YO1 7HH
Mr Rowan Pike
9 Elm Close
Hull HU5 2PT

*Invoice

${BODY}`,
      "Ternmoor: Invoice",
    ],
    [
      "a heading of two lines",
      `#Tern Savings

Mr Rowan Pike
9 Elm Close
Hull HU5 2PT

*Interest for 2026
Your application of last week

Dear Mr Pike,
${BODY}`,
      "Tern Savings: Interest for 2026",
    ],
    [
      "a heading with no telling word and no salutation",
      `*Tern Water Ltd
4 Weir Road, York YO1 7HH

The Occupier
9 Elm Close
Hull HU5 2PT

#We are digging up your road

${BODY}

*Your bill
${BODY}`,
      "Tern Water: We are digging up your road",
    ],
  ])("the title is right for %s", (_layout, drawing, title) => {
    expect(read(drawnPage(drawing, 3)).title?.text).toBe(title);
  });
});
