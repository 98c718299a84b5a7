import { expect, it } from "vitest";

import { HOSPITAL_LETTER, painterBill } from "../../../test/letters";
import { textOfLines } from "../attachment/recognizedLine";
import { suggestTask } from "../suggestion/suggestTask";
import { suggestSteps } from "./suggestSteps";

const CONTEXT = { now: { date: "2027-01-07", time: "09:30" }, locale: "en-GB" };

it.each([
  [HOSPITAL_LETTER, ["This letter", "A list of your medicines", "Your glasses or contact lenses"]],
  ["Weekend\n- mow the lawn\n☑ fix the gate\n- call Ann", ["mow the lawn", "call Ann"]],
  ["Shopping\nmilk\n6 eggs\nbread", ["milk", "6 eggs", "bread"]],
  ["Pay rent\nby 3 March", []],
  ["Mill Lane Dental\nYour next visit\nTue 9 March\n10:40", []],
  [painterBill(), []],
])("the steps of text %#", (text, steps) => {
  expect(suggestSteps(suggestTask({ text }, CONTEXT).document, [{ text }])).toEqual(steps);
});

it.each([
  ["Bring a photo ID and your card, and leave jewelry at home.", ["A photo ID", "Your card"]],
  ["Bitte bringen Sie Ihre Karte sowie den Impfpass mit.", ["Ihre Karte", "Den Impfpass"]],
  [
    "Apportez vos ordonnances en cours et votre carte.",
    ["Vos ordonnances en cours", "Votre carte"],
  ],
  ["Traiga su DNI y esta carta.", ["Su DNI", "Esta carta"]],
  ["Porti con sé questa lettera e la tessera.", ["Questa lettera", "La tessera"]],
  ["Neem uw paspoort en deze brief mee.", ["Uw paspoort", "Deze brief"]],
  ["We have arranged a trip to bring history alive.", []],
])("a request: %s", (text, steps) => {
  expect(
    suggestSteps({ kind: "appointment", blocks: [{ zone: "body", text, boxes: [] }] }, []),
  ).toEqual(steps);
});

it("a list keeps its items when recognition drops their bullets", () => {
  const lines = [
    ["Please bring", 0.1, 0.1],
    ["· this letter", 0.11, 0.1],
    ["your medicines", 0.13, 0.15],
    ["your glasses", 0.13, 0.12],
    ["If you cannot come", 0.1, 0.2],
  ].map(([text, x, width], row) => ({ text, box: { x, y: row / 50, width, height: 0.01 } }));
  const page = { text: textOfLines(lines), lines };
  expect(suggestSteps({ kind: "appointment", blocks: [] }, [page])).toEqual([
    "This letter",
    "Your medicines",
    "Your glasses",
  ]);
});
