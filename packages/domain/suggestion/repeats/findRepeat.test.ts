import fc from "fast-check";
import { expect, it } from "vitest";

import { dueToText } from "../../due/due";
import { nextOccurrences } from "../../repeat/occurrences";
import { repeatRuleSchema } from "../../repeat/repeatRule";
import { LANGUAGES } from "../languages/languages";
import { entriesOf } from "../languages/lexicon";
import { readTypedTask } from "../readTypedTask";
import { suggestTask } from "../suggestTask";

// A Friday.
const now = { date: "2027-01-08", time: "15:10" };

/** The title, and the first three due dates without their year. */
function read(text, locale) {
  const { title, due, repeat } = readTypedTask(text, { now, locale });
  const series = { due, repeatRule: repeat?.repeatRule, repeatSlot: null, successorId: null };
  const dues = [due, ...nextOccurrences(series, 2)];
  return `${title}: ${dues.map((each) => dueToText(each).replace("2027-", "")).join(" ")}`;
}

it.each([
  ["en-GB", "Pills every night at 10", "Pills: 01-08T22:00 01-09T22:00 01-10T22:00"],
  ["en-GB", "Tablets every day at 8am and 8pm", "Tablets: 01-08T20:00 01-09T08:00 01-09T20:00"],
  ["en-GB", "Tablets daily at 8 and 8", "Tablets: 01-08T20:00 01-09T08:00 01-09T20:00"],
  ["en-GB", "Drops every 8 hours from 6am", "Drops: 01-08T22:00 01-09T06:00 01-09T14:00"],
  ["en-GB", "Ointment nightly for 2 days", "Ointment: 01-08T19:00 01-09T19:00"],
  ["en-GB", "Rent on the 1st of every month", "Rent: 02-01 03-01 04-01"],
  ["en-GB", "Wages monthly on the 15th and last day", "Wages: 01-15 01-31 02-15"],
  ["en-GB", "Club last Friday of every month", "Club: 01-29 02-26 03-26"],
  ["en-GB", "Gym every Mon Wed Fri 6pm", "Gym: 01-08T18:00 01-11T18:00 01-13T18:00"],
  ["en-GB", "Run every day except weekends", "Run: 01-08 01-11 01-12"],
  ["en-GB", "Lesson every Tuesday 2 times", "Lesson: 01-12 01-19"],
  ["en-GB", "Physio on 12, 19 and 28 January", "Physio: 01-12 01-19 01-28"],
  ["en-GB", "Pills at 6 every morning", "Pills: 01-09T06:00 01-10T06:00 01-11T06:00"],
  ["en-GB", "Exam Tue and Thu 9am", "Exam: 01-12T09:00 01-14T09:00"],
  ["en-GB", "Patch every 3 days starting yesterday, 3 times", "Patch: 01-10 01-13"],
  ["en-GB", "Date night every Friday", "Date night: 01-08 01-15 01-22"],
  ["en-GB", "Pay 12.50 every Friday", "Pay 12.50: 01-08 01-15 01-22"],
  ["en-GB", "Walk for 30 minutes every day", "Walk for 30 minutes: 01-08 01-09 01-10"],
  ["de-DE", "Insulin morgens und abends um 8", "Insulin: 01-08T20:00 01-09T08:00 01-09T20:00"],
  ["de-DE", "Jeden 15. Miete überweisen", "Miete überweisen: 01-15 02-15 03-15"],
  ["de-DE", "Gelbe Tonne alle 14 Tage dienstags", "Gelbe Tonne: 01-12 01-26 02-09"],
  ["de-DE", "Kurs ab 18.1. jeden Montag bis 25.1.", "Kurs: 01-18 01-25"],
  ["fr-FR", "Sirop matin, midi et soir", "Sirop: 01-08T19:00 01-09T09:00 01-09T12:00"],
  ["fr-FR", "Ménage un samedi sur deux", "Ménage: 01-09 01-23 02-06"],
  ["fr-FR", "Club le premier lundi de chaque mois", "Club: 02-01 03-01 04-05"],
  ["es-ES", "Alquiler el día 5 de cada mes", "Alquiler: 02-05 03-05 04-05"],
  ["es-ES", "Jarabe cada día a las 8, 14 y 20", "Jarabe: 01-08T20:00 01-09T08:00 01-09T14:00"],
  ["es-ES", "Gotas a diario a las 9 hasta el 10 de enero", "Gotas: 01-09T09:00 01-10T09:00"],
  ["it-IT", "Piante a giorni alterni", "Piante: 01-08 01-10 01-12"],
  ["it-IT", "Bus dal lunedì al venerdì alle 8", "Bus: 01-11T08:00 01-12T08:00 01-13T08:00"],
  ["it-IT", "Bollette l'ultimo giorno di ogni mese", "Bollette: 01-31 02-28 03-31"],
  ["nl-NL", "Pillen elke dag om 8 en 20 uur", "Pillen: 01-08T20:00 01-09T08:00 01-09T20:00"],
  ["nl-NL", "Afval om de week op dinsdag", "Afval: 01-12 01-26 02-09"],
  ["nl-NL", "Zalf dagelijks t/m 9 januari", "Zalf: 01-08 01-09"],
])("in %s, reads %j", (locale, text, expected) => {
  expect(read(text, locale)).toBe(expected);
});

it("starts a repeat on the 31st at the end of February", () => {
  const context = { now: { date: "2027-02-09", time: "09:00" }, locale: "en-GB" };
  expect(readTypedTask("Pay every month on the 31st", context).due.date).toBe("2027-02-28");
});

it.each([
  ["en-GB", "Drops twice daily from tomorrow"],
  ["en-GB", "Run every day at 7am except bank holidays"],
  ["en-GB", "Swim every Monday at 6pm and Thursday at 7pm"],
  ["en-GB", "Payroll last working day of every month"],
  ["en-GB", "Market every Saturday in March"],
  ["en-GB", "Water plants every 2-3 days"],
  ["en-GB", "Pills every day until further notice"],
  ["de-DE", "Tabletten 3x täglich"],
  ["fr-FR", "Danse tous les mercredis sauf vacances"],
  ["es-ES", "Pastilla cada 8 horas"],
])("in %s, leaves %j whole, since no rule holds it", (locale, text) => {
  expect(readTypedTask(text, { now, locale })).toEqual({
    title: text,
    due: null,
    hasUnclearRepeat: true,
  });
});

it.each([
  ["Bins out every Tuesday", "Bins out", [2]],
  ["Bins out\nevery Tuesday\n7am", "Bins out", [2]],
  ["Bins out every Tuesday\nGreen: food\nBlue: paper\nBlack: the rest\nThanks!", "Bins out", [2]],
  ["Yoga class\nStarts 19 January\nEvery Tuesday 7pm", "Yoga class", [2]],
  ["Remind me to water the plants every Sunday", "Water the plants", [0]],
  ["Smile Dental\nYour appointment: 3 March 10:00\nFloss every day", "Smile Dental", undefined],
  ["Corner Cafe\nOpen every Sunday 9am", "Corner Cafe", undefined],
])("on the note %j, gives a repeat only if that is the task's", (text, ...expected) => {
  const { title, due } = suggestTask({ text }, { now, locale: "en-GB" });
  expect([title.text, due?.repeatRule && (due.repeatRule.weekdays ?? [])]).toEqual(expected);
});

it.each(LANGUAGES)("makes only valid rules of any words in $code", ({ code, words }) => {
  const tags = "every rhythm weekday unit at on and until lasting times nth except month timeOfDay";
  const lists = tags
    .split(" ")
    .map((tag) => (words[tag].split ? words[tag] : Object.values(words[tag]).join()));
  const word = fc.oneof(
    ...lists.map((list) => fc.constantFrom(...entriesOf(list).flat())),
    fc.nat(40).map(String),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 9 }), (said) => {
      const { due, repeat } = readTypedTask(`Xyz ${said.join(" ")}`, { now, locale: code });
      if (!repeat) return;
      expect(repeatRuleSchema.parse(repeat.repeatRule)).toEqual(repeat.repeatRule);
      expect(due.date >= now.date && due.date <= (repeat.repeatRule.until ?? due.date)).toBe(true);
    }),
    { numRuns: 150 },
  );
});
