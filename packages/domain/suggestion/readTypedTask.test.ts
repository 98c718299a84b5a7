import { describe, expect, it } from "vitest";

import { dueToText } from "../due/due";
import { readTypedTask } from "./readTypedTask";

// A Wednesday.
const now = { date: "2027-03-10", time: "09:30" };

function read(locale, text) {
  const { title, due } = readTypedTask(text, { now, locale });
  return [title, due && dueToText(due)];
}

describe("a typed line", () => {
  it.each([
    ["en-GB", "Dentist Fri 3pm", "Dentist", "2027-03-12T15:00"],
    ["en-GB", "Return the parcel today", "Return the parcel", "2027-03-10"],
    ["en-GB", "Post parcel 14:00", "Post parcel", "2027-03-10T14:00"],
    ["en-GB", "Stretch 8am", "Stretch", "2027-03-11T08:00"],
    ["en-GB", "Swim Wednesday 8am", "Swim", "2027-03-17T08:00"],
    ["en-GB", "Swim next Friday", "Swim", "2027-03-19"],
    ["en-GB", "Haircut a week on Friday", "Haircut", "2027-03-19"],
    ["en-GB", "Vet on Monday at half three", "Vet", "2027-03-15T15:30"],
    ["en-GB", "Dinner Friday at 7", "Dinner", "2027-03-12T19:00"],
    ["en-GB", "Plumber between 8 and 12 on Tuesday", "Plumber", "2027-03-16T08:00"],
    ["en-GB", "Essay by midnight on Friday", "Essay", "2027-03-12T23:59"],
    ["en-GB", "Check the dough in 1.5 hours", "Check the dough", "2027-03-10T11:00"],
    ["en-GB", "Chase the bank in 5 working days", "Chase the bank", "2027-03-17"],
    ["en-GB", "Put the heating on tomorrow", "Put the heating on", "2027-03-11"],
    ["en-GB", "Paint the room 14/04", "Paint the room", "2027-04-14"],
    ["en-GB", "Pay rent on the 1st", "Pay rent", "2027-04-01"],
    ["en-GB", "Renew TV licence (by 1 April)", "Renew TV licence", "2027-04-01"],
    ["en-GB", "Send cards before Easter", "Send cards", "2027-03-28"],
    ["en-GB", "Book club on the first Monday in July", "Book club", "2027-07-05"],
    ["en-GB", "Leap party 29 Feb", "Leap party", "2028-02-29"],
    [
      "en-GB",
      "Read https://a.example/2027/04/12 tomorrow",
      "Read https://a.example/2027/04/12",
      "2027-03-11",
    ],
    ["en-US", "Pay Visa $1,204.10 by Apr. 2", "Pay Visa $1,204.10", "2027-04-02"],
    ["en-US", "Choir Thursday 3/18 7-9pm", "Choir", "2027-03-18T19:00"],
    ["de-DE", "Zahnarzt Fr 15 Uhr", "Zahnarzt", "2027-03-12T15:00"],
    ["de-DE", "Friseur morgen halb drei", "Friseur", "2027-03-11T14:30"],
    ["de-DE", "TÜV 14.4. 15 Uhr", "TÜV", "2027-04-14T15:00"],
    ["de-DE", "Kurs vom 6. April bis zum 9. April", "Kurs", "2027-04-06"],
    ["de-DE", "22.03.–02.04. Osterferien", "Osterferien", "2027-03-22"],
    ["de-DE", "Steuer bis 31.7. abgeben", "Steuer abgeben", "2027-07-31"],
    ["de-DE", "Freitagabend um 9 Skat", "Skat", "2027-03-12T21:00"],
    ["de-DE", "Abo kündigen bis Ende März", "Abo kündigen", "2027-03-31"],
    ["fr-FR", "Appeler Léa apres-demain a 18h30", "Appeler Léa", "2027-03-12T18:30"],
    ["fr-FR", "Loyer le 1er avril", "Loyer", "2027-04-01"],
    ["fr-FR", "Garage mardi prochain à huit heures et demie", "Garage", "2027-03-16T08:30"],
    ["es-ES", "Mañana por la mañana ir al banco", "ir al banco", "2027-03-11T09:00"],
    ["es-ES", "Fisio el lunes a las cinco menos cuarto", "Fisio", "2027-03-15T16:45"],
    ["es-ES", "ITV dentro de dos semanas", "ITV", "2027-03-24"],
    ["it-IT", "Pagare il bollo entro l'8 aprile", "Pagare il bollo", "2027-04-08"],
    ["it-IT", "Palestra lunedi' alle sette e mezza di sera", "Palestra", "2027-03-15T19:30"],
    ["nl-NL", "Overmorgen om tien voor half negen garage", "garage", "2027-03-12T08:20"],
    ["nl-NL", "Volgende week woensdag ramen lappen", "ramen lappen", "2027-03-17"],
  ])("in %s, splits %j", (locale, text, title, due) => {
    expect(read(locale, text)).toEqual([title, due]);
  });

  it.each([
    ["en-GB", "Zahnarzt Fr 15 Uhr", "2027-03-12T15:00"],
    ["de-DE", "Dentist Fri 3pm", "2027-03-12T15:00"],
    ["de-DE", "Meeting with Team morgen", "2027-03-11"],
    ["pl-PL", "Pay the rent by 5 April", "2027-04-05"],
    ["pl-PL", "Zapłacić czynsz 05.04.2027", null],
    ["en-GB", "Купить молоко завтра в 15:00", null],
    ["en-GB", "Email Domingo", null],
    ["de-DE", "Find the things to do", null],
  ])("on a %s phone, reads %j only if its language is beyond doubt", (locale, text, due) => {
    expect(read(locale, text)[1]).toBe(due);
  });

  it.each([
    ["en-GB", "Pay window cleaner £12.05"],
    ["en-GB", "Install Blender 4.2.28"],
    ["en-GB", "Buy sun cream"],
    ["en-GB", "Fix the chair Tom sat on"],
    ["en-GB", "Buy 3/4 inch washers"],
    ["en-GB", "Find a 24/7 locksmith"],
    ["en-GB", "Wifi code 12-04-27"],
    ["en-GB", "Fix the light on the 2nd floor"],
    ["en-GB", "Buy a 16:10 monitor"],
    ["en-GB", "Type up Monday's minutes"],
    ["en-GB", "Order a Wednesday Addams costume"],
    ["en-GB", "Read Around the World in 80 Days"],
    ["en-GB", "Tap dripping since Monday"],
    ["en-GB", "Claim for Monday 8 March"],
    ["en-GB", "Buy Christmas cards"],
    ["de-DE", "Frau Freitag zurückrufen"],
    ["de-DE", "Tabletten am Morgen nehmen"],
    ["de-DE", "Paket zur Straße des 17. Juni bringen"],
    ["de-DE", "3 mal Blumen gießen"],
    ["fr-FR", "Appeler Paul 06.12.03.04.27"],
    ["fr-FR", "Faire cuire 1h30"],
    ["es-ES", "Regar las plantas por la mañana"],
    ["it-IT", "Comprare 2 set di lenzuola"],
    ["nl-NL", "Taart voor 8-10 personen bestellen"],
  ])("in %s, finds no date in %j", (locale, text) => {
    expect(read(locale, text)).toEqual([text, null]);
  });

  it("stays a title when it is nothing but a date", () => {
    expect(read("en-GB", "tomorrow")).toEqual(["tomorrow", null]);
  });

  it("is never cut, even past what is searched", () => {
    const rest = "word ".repeat(5000).trim();
    expect(read("en-GB", `Tomorrow ${rest}`)).toEqual([rest, "2027-03-11"]);
  });
});
