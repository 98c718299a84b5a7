import { expect, it } from "vitest";

import { HOSPITAL_LETTER, painterBill } from "../../../test/letters";
import { atOnce } from "../time/pausable";
import { urlOf } from "./contact";
import { findContacts } from "./findContacts";
import { linksInNotes } from "./linksInNotes";

const now = { date: "2027-01-07", time: "09:30" };
const urls = (contacts) => contacts.map((contact) => urlOf(contact, "android"));
const contactsOf = (text, locale = "en-GB") => atOnce(findContacts([{ text }], { now, locale }));

it("a letter gives its sender's number, address, site and mail, and not the fax or the reader's", () => {
  expect(urls(contactsOf(HOSPITAL_LETTER))).toEqual([
    "tel:01632960417",
    "geo:0,0?q=40%20Infirmary%20Road%2C%20Northbrook%20NB2%205HH",
    "https://www.northbrook.example.org",
    "mailto:bookings@northbrook.example.org",
  ]);
  expect(contactsOf(painterBill(), "de-DE").map(({ label }) => label)).toEqual([
    "089 99998 271",
    "Leimweg 7",
  ]);
});

it.each([
  ["a British", "fr-FR", HOSPITAL_LETTER, "tel:+441632960417"],
  ["a German", "es-ES", painterBill(), "tel:+498999998271"],
  [
    "an Austrian",
    "fr-FR",
    painterBill("AT61 1904 3002 3457 3201").replace("089", "0316"),
    "tel:+4331699998271",
  ],
])("%s letter's national number gets its country's code in %s", (_, locale, letter, url) => {
  expect(urls(contactsOf(letter, locale))[0]).toBe(url);
});

it("an emergency line, a registered office, a box number and an ombudsman give nothing", () => {
  const bill = `Larkfield Energy
PO Box 12, Northbrook NB1 9ZZ
Registered office: 3 Mill Lane, Northbrook NB1 2AA
Smell gas? Call 0800 111 999
Account number: 0131 448 2170
Mr Sam Example
14 Example Street
Northbrook NB4 7QT
Dear Mr Example,
Please pay £242.08 by 26 January 2027 to IBAN GB83 LARK 0041 2755 1709 34.
If we can't settle a complaint, ring the Ombudsman on 0330 960 1624 or see www.ombudsman.example.org.`;
  expect(contactsOf(bill)).toEqual([]);
});

it.each([
  ["en-GB", "Tom 07700 900312, or +49 (0)89 99998 271", ["tel:07700900312", "tel:+498999998271"]],
  ["fr-FR", "Garage 01.99.00.12.03", ["tel:0199001203"]],
  ["en-US", "(303) 555-0172 ext. 12", ["tel:3035550172"]],
  [
    "en-GB",
    "See (http://example.com/a?b=1).\nann@example.org",
    ["http://example.com/a?b=1", "mailto:ann@example.org"],
  ],
  ["en-GB", "example.com/track/01632960417", ["https://example.com/track/01632960417"]],
  [
    "de-DE",
    "01.01.-31.12.2027, 03.03.2027, 1.124,60 €, Kunde 4471880213, Zähler 12345 67 890, Müller & Co.KG",
    [],
  ],
  ["nl-NL", "03-02-1957, NL81 ABNA 0114 6533 93 en DE89 3704 0044 0532 0130 00", []],
  ["en-GB", "javascript:alert(1) file:///etc/hosts.txt ftp://example.com shuttertick://add", []],
])("notes in %s: %s", (locale, notes, expected) => {
  expect(urls(linksInNotes(notes, locale))).toEqual(expected);
});
