import fc from "fast-check";
import { expect, it } from "vitest";

import { dueFromText } from "../due/due";
import { readTypedEntry } from "../quickAdd/readTypedEntry";
import { suggestTask } from "../suggestion/suggestTask";
import { proposeTask } from "./proposeTask";

// A Thursday.
const CONTEXT = { now: { date: "2027-01-07", time: "09:30" }, locale: "en-GB" };
const FRIDAY = dueFromText("2027-01-08");
const photoOf = (text, context = CONTEXT) => suggestTask({ text }, context);

it.each([
  ["Pick up the parcel by Friday. Locker code 482913", true],
  ["https://example.org/a", true],
  ["Buy stamps tomorrow", false],
])("keeps %j in the notes: %s", (text, isKept) => {
  expect(proposeTask(text, null, CONTEXT).notes).toBe(isKept ? text : undefined);
});

it("lets a caption's date win, and still offers the picture's", () => {
  expect(proposeTask("Pay this by Friday", photoOf("Pay rent by 3 March"), CONTEXT)).toMatchObject({
    title: "Pay rent",
    due: FRIDAY,
    notes: "Pay this by Friday",
    suggestion: {
      otherTitles: [{ text: "Pay this" }],
      otherDues: [{ due: { date: "2027-03-03" } }],
    },
  });
});

it("gives what names no day the one that was chosen in Calendar", () => {
  const context = { ...CONTEXT, day: "2027-01-20" };
  expect(proposeTask("Dentist 3pm", null, context).due).toEqual(dueFromText("2027-01-20T15:00"));
  expect(proposeTask("", photoOf("Buy paint", context), context).due).toEqual(
    dueFromText("2027-01-20"),
  );
  expect(proposeTask("Dentist on Friday", null, context).due).toEqual(FRIDAY);
});

const WORDS =
  `Pick up parcel Locker code 482913 Müll €84.20 B-12 Anna's thanks please Hi FW: 🎂 日本
  0171/2345678 example.org/x?y=1 #4 (gate) NOT urgent Dear regards PIN`.split(/\s+/);
const DATES = ["by Friday", "tomorrow", "on 3 March", "at 5pm", "by 2 January 2020", "next Monday"];

const pieces = (gaps) =>
  fc.array(
    fc.tuple(
      fc.oneof({ arbitrary: fc.constantFrom(...WORDS), weight: 5 }, fc.constantFrom(...DATES)),
      fc.constantFrom(...gaps),
    ),
    { minLength: 1, maxLength: 30, size: "medium" },
  );

/** A date's words may leave only for the date field, which shows what became of them. */
function expectEveryWord(given, { title, notes = "", due }) {
  const fields = `${title} ${notes}`.toLowerCase();
  for (const [piece] of given)
    if (!(due && DATES.includes(piece)))
      expect(fields).toContain(piece.toLowerCase().replace(/:$/, ""));
}

it("puts every shared word in some field, with or without a picture", () => {
  const picture = fc.constantFrom(null, photoOf(""), photoOf("Pay rent by 3 March"));
  fc.assert(
    fc.property(pieces([" ", " ", ". ", ", ", "\n"]), picture, (given, ofPages) => {
      const proposal = proposeTask(given.flat().join("").trim(), ofPages, CONTEXT);
      expectEveryWord(given, proposal);
      for (const [piece] of given.filter(([each]) => DATES.includes(each)))
        expect(
          `${proposal.title} ${proposal.notes} ${proposal.suggestion.due?.phrase}`.toLowerCase(),
        ).toContain(piece.toLowerCase());
    }),
    { seed: 18, numRuns: 400 },
  );
});

it("puts every typed word in some field", () => {
  fc.assert(
    fc.property(pieces([" ", " ", ". ", ", "]), (given) => {
      expectEveryWord(given, readTypedEntry(given.flat().join("").trim(), CONTEXT));
    }),
    { seed: 18, numRuns: 400 },
  );
});
