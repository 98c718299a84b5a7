import { expect, it } from "vitest";

import { launchTestApp } from "../../../../test/testApp";
import { unlockPro } from "../../../../test/unlockPro";
import { searchTasks } from "../../queries/search/searchQuery";
import { selectTaskSummaries } from "../../queries/task/taskSummary";
import { readSteps } from "../../rows/step/stepRows";
import { findTask } from "../../rows/task/taskRows";
import { completeTask, reopenTask } from "../task/completeTask";
import { createTask } from "../task/createTasks";
import { applyTemplate, saveListAsTemplate } from "../template/templateCommands";
import { addSteps, moveStep, removeStep, renameStep, tickStep } from "./stepCommands";

async function withSteps(draft = {}) {
  const app = await launchTestApp();
  const steps = [{ title: "Book the taxi", isDone: true }, { title: "Medicines" }];
  const id = await app.write((tx) => createTask(tx, { title: "Hospital", steps, ...draft }));
  const stepsOf = (taskId = id) => app.read((db) => readSteps(db, taskId));
  const shown = async (taskId = id) =>
    (await stepsOf(taskId)).map(({ title, isDone }) => (isDone ? `x ${title}` : title));
  return { ...app, app, id, stepsOf, shown };
}

const WEEKLY = { repeatRule: { mode: "fixed", unit: "week", interval: 1 } };

it("steps are added, renamed, ticked, moved, removed and put back", async () => {
  const { write, read, id, stepsOf, shown } = await withSteps();
  await write((tx) => addSteps(tx, id, ["  This\nletter "]));
  const [taxi, medicines, letter] = await stepsOf();
  await write((tx) => renameStep(tx, medicines, "List of medicines"));
  await write((tx) => tickStep(tx, letter, true));
  await write((tx) => moveStep(tx, letter, 0));
  await write((tx) => removeStep(tx, taxi));
  expect(await shown()).toEqual(["x This letter", "List of medicines"]);

  await write((tx) => moveStep(tx, taxi, 1));
  expect(await shown()).toEqual(["x This letter", "x Book the taxi", "List of medicines"]);
  expect(await read(selectTaskSummaries)).toMatchObject([{ doneStepCount: 2, stepCount: 3 }]);
});

it("a paste that would pass 100 steps adds none", async () => {
  const { write, id, stepsOf } = await withSteps();
  await expect(write((tx) => addSteps(tx, id, Array(99).fill("Sock")))).rejects.toThrow("tooMany");
  await write((tx) => addSteps(tx, id, Array(98).fill("Sock")));
  expect(await stepsOf()).toHaveLength(100);
});

it("Search finds a step by its present name", async () => {
  const { write, read, stepsOf } = await withSteps();
  const find = async (word) => (await read((db) => searchTasks(db, word, ["open"], 9))).tasks;
  const [taxi, medicines] = await stepsOf();
  await write((tx) => renameStep(tx, medicines, "Überweisung"));
  await write((tx) => removeStep(tx, taxi));
  expect(await find("uberweis")).toMatchObject([{ match: { excerpts: [{ source: "steps" }] } }]);
  expect([await find("medicines"), await find("taxi")]).toEqual([[], []]);
});

it("they come back unticked in a repeat, and a tick there survives reopening", async () => {
  const { write, read, id, stepsOf, shown } = await withSteps(WEEKLY);
  await write((tx) => completeTask(tx, id));
  const { successorId } = await read((db) => findTask(db, id));
  expect(await shown(successorId)).toEqual(["Book the taxi", "Medicines"]);
  expect(await shown()).toEqual(["x Book the taxi", "Medicines"]);

  const [, medicines] = await stepsOf(successorId);
  await write((tx) => tickStep(tx, medicines, true));
  await write((tx) => reopenTask(tx, id));
  expect(await shown(successorId)).toEqual(["Book the taxi", "x Medicines"]);
});

it("a template keeps them, and gives them unticked", async () => {
  const { app, write, read, id, shown } = await withSteps();
  await unlockPro(app);
  const { listId } = await read((db) => findTask(db, id));
  const { templateId } = await write((tx) => saveListAsTemplate(tx, listId, "Visit"));
  const [made] = await write((tx) => applyTemplate(tx, templateId));
  expect(await shown(made)).toEqual(["Book the taxi", "Medicines"]);
});
