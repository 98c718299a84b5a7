import { expect, it } from "vitest";

import { BIN_CALENDAR, calendarFile } from "../../../test/import/importFiles";
import { readingOf, tasksOf } from "../../../test/import/readText";

const events = (...items) => calendarFile("VEVENT", ...items);

it.each([
  ["as it is", (text) => text],
  ["with a byte order mark", (text) => `\ufeff${text}`],
  ["with doubled returns", (text) => text.replaceAll("\r", "\r\r")],
  ["with blank lines", (text) => text.replaceAll("\r", "\n")],
  [
    "in lower case",
    (text) => text.replace(/^[A-Z;=]+:(?:V[A-Z]+)?/gm, (name) => name.toLowerCase()),
  ],
  ["with a stray line", (text) => text.replace("VERSION:2.0", "$&\r\nMade by the council")],
])("makes a task of each bin, from a calendar %s", async (_, save) => {
  const tasks = await tasksOf(save(BIN_CALENDAR));
  expect(tasks.map(({ title, due, repeatRule }) => [title, due, repeatRule?.dates.length])).toEqual(
    [
      ["Recycling", "2027-01-12", 26],
      ["General waste", "2027-01-19", 26],
      ["Food waste", "2027-01-12", 52],
      ["Christmas trees", "2027-01-16", undefined],
    ],
  );
  expect((await readingOf(save(BIN_CALENDAR))).pastCount).toBe(2);
});

it("keeps events at other times apart, and says which date a note is for", async () => {
  const file = events(
    "SUMMARY:Match | DTSTART:20270201T100000 | DESCRIPTION:Bring\\, please:\r\nboots",
    "SUMMARY:Match | DTSTART:20270208T100000",
    "SUMMARY:Match | DTSTART:20270215T140000",
    "SUMMARY:Match | DTSTART:20270222T140000 | STATUS:CANCELLED",
  );
  expect(await tasksOf(file)).toMatchObject([
    {
      notes: "Bring, please:\nboots (2027-02-01)",
      repeatRule: { dates: ["2027-02-01", "2027-02-08"] },
    },
    { due: "2027-02-15T14:00", repeatRule: null },
  ]);
});

it.each([
  [":20270701T120000Z", "2027-07-01T14:00"],
  [":20270701", "2027-07-01"],
  [";TZID=America/New_York:20270701T200000", "2027-07-02T02:00"],
  [';TZID="Pacific Standard Time":20270701T120000', "2027-07-01T21:00"],
  [";TZID=/mozilla.org/20070129_1/Europe/London:20270701T120000", "2027-07-01T13:00"],
  [';TZID="(UTC) Dublin, Lisbon, London":20270701T120000', "2027-07-01T13:00"],
  [";TZID=Office:20270701T120000", "2027-07-01T09:00"],
  [":20270701T000000 | DTEND:20270702T000000", "2027-07-01"],
])("reads the start %s", async (start, due) => {
  const zone = [
    "BEGIN:VTIMEZONE\nTZID:Office\nBEGIN:STANDARD\nDTSTART:19700101T000000",
    "TZOFFSETFROM:+0500\nTZOFFSETTO:+0500\nEND:STANDARD\nEND:VTIMEZONE",
  ].join("\n");
  const file = events(`SUMMARY:Call | DTSTART${start}`).replace("VERSION:2.0", zone);
  expect(await tasksOf(file)).toMatchObject([{ due, extras: [] }]);
});

it.each([
  ["20200106T080000 | RRULE:FREQ=DAILY;BYDAY=MO, TH;", "2027-01-11T08:00", { weekdays: [1, 4] }],
  ["20261229 | RRULE:FREQ=WEEKLY;COUNT=5", "2027-01-12", { count: 3 }],
  ["20270111 | RRULE:FREQ=WEEKLY | EXDATE;VALUE=DATE:20270111", "2027-01-18", { unit: "week" }],
  ["20270111T233000Z | RRULE:FREQ=WEEKLY;BYDAY=MO", "2027-01-12T00:30", { weekdays: [2] }],
  [
    "20270111T100000 | RRULE:FREQ=DAILY;UNTIL=20270120T085959Z",
    "2027-01-11T10:00",
    { until: "2027-01-19" },
  ],
  [
    "20261225 | RRULE:FREQ=MONTHLY;BYDAY=FR;BYSETPOS=-1",
    "2027-01-29",
    { nth: [-1], weekdays: [5] },
  ],
  [
    "20261130 | RRULE:FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1",
    "2027-01-30",
    { monthDays: [30] },
  ],
  [
    "19500201 | RRULE:FREQ=DAILY;BYMONTH=2;UNTIL=20270202",
    "2027-02-01",
    { dates: ["2027-02-01", "2027-02-02"] },
  ],
  ["19800229 | RRULE:FREQ=YEARLY", "2027-02-28", { unit: "year" }],
  [
    "20270111 | RRULE:FREQ=WEEKLY;COUNT=3 | EXDATE;VALUE=DATE:20270118",
    "2027-01-11",
    { dates: ["2027-01-11", "2027-01-25"] },
  ],
  [
    "20270129 | RRULE:FREQ=MONTHLY;COUNT=3;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1",
    "2027-01-29",
    { dates: ["2027-01-29", "2027-02-26", "2027-03-31"] },
  ],
  [
    "20260101 | RDATE;VALUE=DATE:20270301,20270401",
    "2027-03-01",
    { dates: ["2027-03-01", "2027-04-01"] },
  ],
])("follows the series %s", async (series, due, repeatRule) => {
  expect(await tasksOf(events(`SUMMARY:Choir | DTSTART:${series}`))).toMatchObject([
    { due, repeatRule, extras: [] },
  ]);
});

it.each([
  [":20270201T100000 | RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30", "repeat"],
  [":20270201T100000 | RRULE:FREQ=YEARLY;BYWEEKNO=5;BYDAY=MO", "repeat"],
  [":20270201T100000 | RRULE:FREQ=MINUTELY", "repeat"],
  [";TZID=Somewhere:20270201T100000", "zone"],
])("says what it can't follow in %s", async (start, kind) => {
  expect(await tasksOf(events(`SUMMARY:Odd | DTSTART${start}`))).toMatchObject([
    { due: "2027-02-01T10:00", repeatRule: null, extras: [{ kind }] },
  ]);
});

it("moves single occurrences", async () => {
  const file = events(
    "UID:a | SUMMARY:Choir | DTSTART:20270111T190000 | RRULE:FREQ=WEEKLY;COUNT=3",
    "UID:a | SUMMARY:Choir | RECURRENCE-ID:20270111T190000 | DTSTART:20270112T180000",
    "UID:a | SUMMARY:Choir | RECURRENCE-ID:20270125T190000 | DTSTART:20270126T190000",
  );
  expect(await tasksOf(file)).toMatchObject([
    { due: "2027-01-12T18:00", repeatRule: null },
    { due: "2027-01-18T19:00", repeatRule: { dates: ["2027-01-18", "2027-01-26"] } },
  ]);
});

it("keeps overdue to-dos, skips what is completed, and makes steps of sub-tasks", async () => {
  const file = calendarFile(
    "VTODO",
    "UID:a | SUMMARY:Meter | DUE;VALUE=DATE:20261101 | RRULE:FREQ=MONTHLY",
    "UID:a | RECURRENCE-ID;VALUE=DATE:20261101 | STATUS:COMPLETED",
    "SUMMARY:Find the key | RELATED-TO:a",
    "SUMMARY:Old | COMPLETED:20260101T100000Z",
    "UID:b | SUMMARY:Its own parent | RELATED-TO:b",
  );
  expect(await tasksOf(file)).toMatchObject([
    { due: "2026-12-01", repeatRule: { unit: "month" }, steps: [{ title: "Find the key" }] },
    { title: "Its own parent" },
  ]);
});

it("joins a line that is folded inside a character", async () => {
  const file = events("DTSTART:20270201 | SUMMARY:Restm\xc3\r\n \xbcll");
  expect((await tasksOf(Buffer.from(file, "latin1")))[0].title).toBe("Restmüll");
});

it("refuses a file that is cut off", async () => {
  expect(await readingOf(BIN_CALENDAR.slice(0, -40))).toEqual({ fault: "cutOff" });
});

it("reads a long file's folded lines whole, wherever they stand", async () => {
  const titles = Array.from({ length: 1000 }, (_, index) => `Café ${index}: größer`);
  const items = titles.map(
    (title) => `SUMMARY:${title.replace(/./g, "$&\r\n ")} | DTSTART:20270201`,
  );
  expect((await tasksOf(events(...items))).map(({ title }) => title)).toEqual(titles);
});
