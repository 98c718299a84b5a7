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
    ["en", "Invoice 2291 – Net 14", "Thank you.", "Invoice"],
    [
      "en",
      "Overdue account: plot number 4410 (Orchard)",
      "Thank you.",
      "Overdue account – Orchard",
    ],
    ["de", "Rechnung Ne 2027/0112", "Vielen Dank.", "Rechnung"],
    ["en", "NOTICE OF YOUR NHS CHECK", "Thank you.", "Notice of your NHS check"],
    ["en", "Invoice no. 2291 dated 1 March 2027", "Thank you.", "Invoice"],
    [
      "en",
      "Who lives here",
      "Please reply by 26 March.\n\nOwners     Proof     2 copies\nLodgers    Letter    1 copy",
      "Who lives here",
    ],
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
      "An die Eltern von Jo Kiel",
      "für die Klassenfahrt zahlen Sie bitte noch 20 Euro bis zum 1. April ein.",
      "Klassenfahrt",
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

const READER = "Mr Rowan Pike\n9 Elm Close\nHull HU5 2PT";
const readHead = (head) =>
  read(drawnPage(`${head}\n\n${BODY}\n${BODY}\n\nYours sincerely\nTotal 0.00`));

describe("the reader's address", () => {
  const [PLAIN, OTHER] = ["Rowan Pike\n9 Elm Close\nHull HU5 2PT", "4 Weir Road\nYork YO1 7HH"];
  it.each([
    [READER, "Mr Rowan Pike"],
    [`${PLAIN}\n\nDear Rowan,`, "Rowan Pike"],
    [`Sold to\n${PLAIN}\n\n\n\nMr Al Tern\n${OTHER}`, "Sold to"],
    [`#Invoice\n\n\n${PLAIN}\n\n\n\nSupplier\nTern\n${OTHER}`, "Rowan Pike"],
    [`#Invoice\n\n\n${PLAIN}\n\n\n\nTern Ltd\n${OTHER}`, "Rowan Pike"],
    [`#Invoice\n\n\n${PLAIN}\n\n\n\nTern\n${OTHER}\nTel 01632 960111`, "Rowan Pike"],
    [`#Invoice\n\n\n${PLAIN}\n\n\n\n#Tern\nMill House\n${OTHER}`, "Rowan Pike"],
    [`Al Tern\n${OTHER}`, undefined],
  ])("is found in %j", (head, name) => {
    expect(readHead(head).document?.blocks.find(({ zone }) => zone === "recipient")?.text).toBe(
      name,
    );
  });
});

describe("the sender", () => {
  it.each([
    ["Ecolabel                    Tern Ltd", "Tern"],
    [`#TG Tern Gardens\n\n${READER}`, "Tern Gardens"],
    [`#TG TGS Gardens\n\n${READER}`, "TGS Gardens"],
    [
      "                            ~Weir Court\n#Tern Moorings              ~York YO1 7HH",
      "Tern Moorings",
    ],
    ["#Friends of Tern Water\n#Meadows", "Friends of Tern Water Meadows"],
    ["Ecolabel                    TGS Gardens\n\n\n\n\nSee tgs.example", "TGS Gardens"],
    ["Ecolabel Ltd                #Tern\n\n\n\n\nAsk Tern", "Tern"],
    ["Ecolabel                    Tern School", "Tern School"],
    ["Ecolabel                    #Tern\n\n\n\n\n#Gold", "Tern"],
    ["~Est 1999\nEcolabel                    Ternmoor\n\n\n\n\nAsk Ternmoor", "Ternmoor"],
    [`Tern\n\n\n\n${READER}`, "Tern"],
    [`${READER}\n\n\n\nEcolabel Ltd\nPayable to: Tern Ltd`, "Tern"],
    ["Bill to\nPike Motors Ltd             Tern Ltd\n9 Elm Close\nHull HU5 2PT", "Tern"],
    [`Tern\n\n#School garden\n\nDear parent,`, "Tern"],
    ["Tern                    #Gold Certificate", "Tern"],
    ["Tern                    #Parking Permit", "Tern"],
    ["Tern                    #Garden Team", "Tern"],
    ["Tern Ltd                #Health", "Tern"],
    ["Tern                    #Always warm inside", "Tern"],
    ["Tern                    #Confidential Matter", "Tern"],
    ["2291\nEcolabel 5                  Fir Ltd\nTern Ltd\n4 Weir Road", "Tern"],
    ["Tern                    #4 Weir Road", "Tern"],
    ["Tern                    #March Issue", "Tern"],
    ["_Ecolabel Ltd           Tern Ltd", "Tern"],
  ])("is found in %j", (head, name) => expect(readHead(head).document?.sender).toBe(name));
});

describe("the heading", () => {
  it.each([
    [`${READER}\n\n*Summary\n\n\n\n*Gas invoice`, "Gas invoice"],
    [`${READER}\n\n*Your parking permit`, "Your parking permit"],
    [`${READER}\n\nGarden report\n\n\nGARDEN NOTICE`, "Garden notice"],
    [`${READER}\n\nDear Mr Pike,\n\nOur new garden`, "Our new garden"],
    [`${READER}\n\n*Survey      12\n\n\nGarden notice`, "Garden notice"],
    [`${READER}\n\n#Mrs Pike and family\n\nDear Mrs Pike,\n\nOur new garden`, "Our new garden"],
    [`*Survey makers\n\n${READER}\n\nGarden notice`, "Garden notice"],
    [`${READER}\n\n*Booking 4471902\n\n\nGarden notice`, "Garden notice"],
    [`${READER}\n\n\n*Survey House\n4 Weir Road\n\n\nGarden notice`, "Garden notice"],
    [`\n\nBill to\n*Survey Makers\nMill House\nHull HU5 2PT\n\n\nGarden notice`, "Garden notice"],
    [`${READER}\n\n*Survey Team\n\n\nGarden notice`, "Garden notice"],
    [`${READER}\n\n~Printed report\n\n\nGarden notice`, "Garden notice"],
    [`${READER}\n\nGas       20.00\n*Roof survey         Done\n\n\nGarden notice`, "Garden notice"],
  ])("is found in %j", (head, subject) => {
    expect(readHead(`#Tern Ltd\n${head}`).otherTitles[0]?.text).toBe(subject);
  });

  it("is not the sender's name", () => {
    expect(readHead(`#Tern Survey Ltd\n${READER}\n\nGarden notice`).title?.text).toBe(
      "Tern Survey: Garden notice",
    );
  });
});

it("takes no street for the sender, whatever it is named after", () => {
  const page = drawnPage(`                                        12 Hospital Way
Tern Valley                             Tacoma, WA 98402

March 3, 2027

Ms Ada Quill
9 Elm Street
Olympia, WA 98501

Dear Ms Quill,

${BODY}

Thank you for choosing Tern Valley.`);
  expect(read(page, "en-US").document?.sender).toBe("Tern Valley");
});

describe("a title reads whole", () => {
  const GERMAN = `Wir haben Ihnen im letzten Monat geschrieben, und seitdem hat sich daran nichts geändert.
Sobald es etwas Neues gibt, melden wir uns wieder bei Ihnen und bei den Nachbarn.`;
  const letter = (head, heading, foot = "") =>
    `${head}\n\n\nMs Ada Quill\n9 Elm Close\nHull HU5 2PT\n\n${heading}\n\nDear Ms Quill,\n\n${BODY}\n\nYours sincerely\n\n\n${foot}`;
  const brief = (head, heading, salutation = "Sehr geehrte Frau Kiel,\n\n") =>
    `${head}\nWehrweg 4, 34117 Kassel\n\n\nFrau Ada Kiel\nUlmenweg 9\n37073 Göttingen\n\n${heading}\n\n${salutation}${GERMAN}\n\nMit freundlichen Grüßen`;

  it.each([
    ["en-GB", letter("#T. J. ALDER ROOFING", "*Invoice"), "T. J. Alder Roofing: Invoice"],
    ["en-GB", letter("#rightwell", "*Invoice", "~Brightwell Energy Ltd"), "Brightwell: Invoice"],
    [
      "en-GB",
      letter("#Department of Rural\n*Services", "*Invoice", "~Department of Rural Services"),
      "Department of Rural Services: Invoice",
    ],
    [
      "en-GB",
      letter("#Alder Homes", "#Notice of work on the\n*roof"),
      "Alder Homes: Notice of work on the roof",
    ],
    ["de", brief("#Dr.Erle", "*Rechnung"), "Dr. Erle: Rechnung"],
    [
      "de",
      brief("#Landratsamt Erlenau", "#Strafverfügung", ""),
      "Landratsamt Erlenau: Strafverfügung",
    ],
    [
      "de",
      brief("#Landratsamt Erlenau", "#Heckenschnitt", ""),
      "Landratsamt Erlenau: Heckenschnitt",
    ],
    [
      "de",
      brief(
        "#Grundstücksverwaltung Erle & Fink",
        "*Einladung zur außerordentlichen Eigentümerversammlung",
      ),
      "Erle & Fink: Einladung zur außerordentlichen Eigentümerversammlung",
    ],
    [
      "de",
      brief(
        "#Zweckverband Oberes Erlental Nord",
        "*Vorauszahlungsbescheid Frischwasser- und Abwasserentgelte",
      ),
      "Zweckverband Oberes Erlental Nord: Vorauszahlungsbescheid",
    ],
  ])("%s, case %#", (locale, drawing, title) => {
    expect(read(drawnPage(drawing), locale).title?.text).toBe(title);
  });
});
