import { expect, it } from "vitest";

import { dueToText } from "../due/due";
import { readTypedEntry } from "./readTypedEntry";

// A Thursday.
const now = { date: "2027-01-07", time: "09:30" };

function read(text, locale) {
  const { title, due, repeatRule } = readTypedEntry(text, { now, locale });
  return [title, dueToText(due).slice(5), Object.values(repeatRule).join(" ")];
}

it.each([
  ["Bins out every Monday", "Bins out", "01-11", "fixed 1 week 1"],
  ["Water plants every 3 days", "Water plants", "01-07", "fixed 3 day"],
  ["EVERY\u00a0three  days, water plants", "water plants", "01-07", "fixed 3 day"],
  ["Swim every Mon and Thu 7am", "Swim", "01-11T07:00", "fixed 1 week 1,4"],
  ["Gym every mon, wed, and fri", "Gym", "01-08", "fixed 1 week 1,3,5"],
  ["Choir on Thursdays at 7pm", "Choir", "01-07T19:00", "fixed 1 week 4"],
  ["Stand-up every weekday", "Stand-up", "01-07", "fixed 1 week 1,2,3,4,5"],
  ["Recycling every other Tuesday", "Recycling", "01-12", "fixed 2 week 2"],
  ["Sheets every 2 weeks on Sunday", "Sheets", "01-10", "fixed 2 week 0"],
  ["Rent every month on the 1st", "Rent", "02-01", "fixed 1 month 1"],
  ["Insurance every year on the 3rd of March", "Insurance", "03-03", "fixed 1 year"],
  ["Vitamins every morning", "Vitamins", "01-08T09:00", "fixed 1 day"],
  ["Feed the animal every day", "Feed the animal", "01-07", "fixed 1 day"],
  ["Floss daily", "Floss", "01-07", "fixed 1 day"],
  ["Stretch every day starting tomorrow", "Stretch", "01-08", "fixed 1 day"],
  ["Mow every 2 weeks starting Saturday", "Mow", "01-09", "fixed 2 week"],
  ["Weekly review every Friday", "Weekly review", "01-08", "fixed 1 week 5"],
  ["Descale every 6 weeks after completion", "Descale", "01-07", "afterCompletion 6 week"],
  [
    "Call Gran every Sunday, do the shopping",
    "Call Gran, do the shopping",
    "01-10",
    "fixed 1 week 0",
  ],
])("reads %s", (text, ...expected) => {
  expect(read(text, "en-GB")).toEqual(expected);
});

it.each([
  ["Müll jeden Montag", "Müll", "01-11", "fixed 1 week 1"],
  ["Blumen gießen alle 3 Tage", "Blumen gießen", "01-07", "fixed 3 day"],
  ["Alle zwei Wochen Bett beziehen", "Bett beziehen", "01-07", "fixed 2 week"],
  ["Sport montags und donnerstags um 18 Uhr", "Sport", "01-07T18:00", "fixed 1 week 1,4"],
  ["Yoga jeden Di. und Fr.", "Yoga", "01-08", "fixed 1 week 2,5"],
  ["Ta\u0308glich lüften", "lüften", "01-07", "fixed 1 day"],
  ["Tablette jeden Morgen", "Tablette", "01-08T09:00", "fixed 1 day"],
  ["Miete monatlich am 3.", "Miete", "02-03", "fixed 1 month 3"],
  ["Altpapier jeden 2. Mittwoch", "Altpapier", "01-13", "fixed 2 week 3"],
  ["Filter alle 2 Monate nach Erledigung", "Filter", "01-07", "afterCompletion 2 month"],
])("reads %s", (text, ...expected) => {
  expect(read(text, "de-DE")).toEqual(expected);
});

it.each([
  "Write the monthly report",
  "Buy everyday shoes",
  "Check the boiler every so often",
  "Thank every friend",
  "File every month’s receipts",
  "Alle Wochenberichte lesen",
  "Alle morgen anrufen",
  "Wöchentliche Planung",
  "Drops twice daily",
  "Rest every 0 days",
  "Rest every 400 days",
  "every day",
])("finds no repeat in %s", (text) => {
  expect(readTypedEntry(text, { now, locale: "en-GB" }).repeatRule).toBeUndefined();
});

it.each([
  ["Dentist 3pm", "2027-01-20T15:00"],
  ["Dentist 8am", "2027-01-20T08:00"],
  ["Dentist at 9", "2027-01-20T09:00"],
  ["Pills every day at 8am", "2027-01-20T08:00"],
  ["Dentist tomorrow 3pm", "2027-01-08T15:00"],
])("reads %j with 20 January chosen", (text, expected) => {
  const { due } = readTypedEntry(text, { now, locale: "en-GB", day: "2027-01-20" });
  expect(dueToText(due)).toBe(expected);
});

const inLondon = {
  now: { date: "2027-01-08", time: "15:10", zone: "Europe/London" },
  locale: "en-GB",
};

it.each([
  ["Call mum tonight", "Call mum", "2027-01-08T19:00"],
  ["Ring the vet today at 8", "Ring the vet", "2027-01-08T20:00"],
  ["Webinar Thursday 11am PST", "Webinar", "2027-01-14T19:00"],
  ["Launch Thursday 6pm PST", "Launch", "2027-01-15T02:00"],
  ["Bread out in 2h05", "Bread out", "2027-01-08T17:15"],
  ["Train tomorrow at 0745", "Train", "2027-01-09T07:45"],
  ["[07/01, 18:12] Sam: buy milk", "buy milk", null],
])("reads %j in London", (text, ...expected) => {
  const { title, due } = readTypedEntry(text, inLondon);
  expect([title, due && dueToText(due)]).toEqual(expected);
});

it.each([
  ["Milk #shopping tomorrow", "Milk", "a"],
  ["#Mums house fix the tap", "fix the tap", "c"],
  ["Ring the GP #Mum", "Ring the GP", "b"],
  ["Fix bug #123", "Fix bug #123", undefined],
])("takes the list out of %j", (text, ...expected) => {
  const lists = Object.entries({ a: "Shopping", b: "Mum", c: "Mum’s house" }).map(([id, name]) => ({
    id,
    name,
  }));
  const { title, listId } = readTypedEntry(text, { ...inLondon, lists });
  expect([title, listId]).toEqual(expected);
});

it("sets a warning, and keeps one that needs Pro in a free user's title", () => {
  const read = (span, isPro) =>
    readTypedEntry(`MOT 3 March, remind me ${span} before`, {
      ...inLondon,
      isPro,
      reminders: { offsets: [0], nagEveryMinutes: null },
    });
  const due = { date: "2027-03-03", time: null };
  expect(read("1 week", false)).toMatchObject({
    title: "MOT",
    due,
    reminders: { offsets: [0, 10_080] },
  });
  expect(read("2 weeks", true)).toMatchObject({
    title: "MOT",
    due,
    reminders: { offsets: [0, 20_160] },
  });
  expect(read("2 weeks", false)).toEqual({
    title: "MOT, remind me 2 weeks before",
    due,
    hint: "warningNeedsPro",
  });
});
