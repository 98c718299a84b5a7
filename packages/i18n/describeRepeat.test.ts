import { expect, test } from "vitest";

import { describeRepeat } from "./describeRepeat";
import { createTranslator } from "./translator";

test.each([
  [
    "en-GB",
    { monthDays: [1, 12, 22, 23] },
    "Every month on the 1st, the 12th, the 22nd and the 23rd",
  ],
  ["fr-FR", { monthDays: [1, 21, 31] }, "Tous les mois, le 1er, le 21 et le dernier jour"],
  ["fr-FR", { until: "2027-03-01" }, "Tous les mois, jusqu’au 1er mars 2027"],
  ["es-ES", { monthDays: [1, 31] }, "Cada mes, el día 1 y el último día"],
  ["nl-NL", { monthDays: [1, 2] }, "Elke maand op de 1e en de 2e"],
  ["it-IT", { weekdays: [6], nth: [1] }, "Ogni mese, il primo sabato"],
  ["it-IT", { weekdays: [0], nth: [1, -1] }, "Ogni mese, la prima e l’ultima domenica"],
])("a monthly repeat has the ordinals of %s: %j", (tag, days, words) => {
  const translator = createTranslator({ tag, uses24Hours: true, firstWeekday: 1 }, "system");
  const rule = { mode: "fixed", unit: "month", interval: 1, ...days };
  expect(describeRepeat(rule, translator)).toBe(words);
});
