import fc from "fast-check";

export const kindsOn = (system) => (system === "ios" ? ["calendar", "reminders"] : ["calendar"]);

const choice = (writeId, ...readIds) => ({ isOn: true, readIds, writeId });
export const CHOICES = {
  calendar: choice("Personal", "Personal", "Work"),
  reminders: choice("To do", "To do", "Groceries"),
};
export const NARROW_CHOICES = {
  calendar: [choice("Work", "Work"), choice(null, "Personal")],
  reminders: [choice("Groceries", "Groceries")],
};

const WEIGHTS = {
  create: 7,
  edit: 9,
  tick: 3,
  advance: 5,
  undo: 3,
  remove: 2,
  removeEverywhere: 2,
  deleteImports: 1,
  chooseOthers: 2,
  sync: 9,
  crash: 4,
  answer: 3,
  backUp: 2,
  restore: 1,
  reinstall: 1,
  changeIds: 1,
  setUpAgain: 1,
  sleep: 1,
};

export const stepsFor = (system) =>
  fc.array(
    fc.noShrink(
      fc.noBias(
        fc.record({
          action: fc.constantFrom(
            ...Object.entries(WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name)),
          ),
          side: fc.constantFrom("app", ...kindsOn(system)),
          field: fc.constantFrom("title", "notes", "due"),
          reads: fc.constantFrom("good", "good", "good", "failed", "empty", "empty"),
          number: fc.nat(999),
        }),
      ),
    ),
    { maxLength: 110, size: "max" },
  );
