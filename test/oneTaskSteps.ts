import { changePages } from "@packages/core/commands/page/changePages";
import { editTask } from "@packages/core/commands/task/editTask";
import { readTaskDetail } from "@packages/core/queries/task/taskDetailQuery";
import { addPages, replacePage } from "@packages/core/services/page/addPages";
import { acceptDateOffer } from "@packages/core/services/reading/acceptDateOffer";
import { dueToText } from "@packages/domain/due/due";
import { instalmentsLeft } from "@packages/domain/payment/paymentOn";
import { onDates } from "@packages/domain/repeat/repeatRule";
import { expect } from "vitest";

import { instantOfText } from "./fakeClock";
import { driveSync } from "./sync/syncingApp";
import { launchTestApp } from "./testApp";

// For tests that follow one bill or repeat, which is the only open task.

export const launch = async (options?) => driveSync(await launchTestApp(options));

export const goTo = ({ ports: { clock } }, wallTime) =>
  clock.set(instantOfText(wallTime, clock.timeZone()));

export const shoot = async (app, words) => ({ uri: await app.ports.photos.shoot(words) });

export async function openTask(app) {
  const [task, ...others] = await app.openTasks();
  expect(others).toEqual([]);
  return task && app.read((db) => readTaskDetail(db, task.id));
}

/** Later than the pages that the task has, as a person would. */
export async function addPage(app, words) {
  app.ports.clock.advance(60_000);
  await addPages(app, { taskId: (await openTask(app)).id }, [await shoot(app, words)]);
  await app.runner.settle();
}

export async function replaceFirstPage(app, words) {
  app.ports.clock.advance(60_000);
  const { id, pages } = await openTask(app);
  await replacePage(app, { taskId: id }, pages[0].id, await shoot(app, words));
  await app.runner.settle();
}

/** Gives what an Undo needs. */
export async function removePage(app, index) {
  app.ports.clock.advance(60_000);
  const { id: taskId } = await openTask(app);
  const before = await app.write((tx) =>
    changePages(tx, { taskId }, (pages) => pages.toSpliced(index, 1)),
  );
  await app.runner.settle();
  return before;
}

/** A task called "Bill" with that page, its payment and its date. */
export async function addBill(app, words) {
  const taskId = await app.addTask("Bill");
  await addPage(app, words);
  await acceptDateOffer(app, taskId);
  return taskId;
}

export async function remindOfAllInstalments(app) {
  const { id, payment } = await openTask(app);
  await app.write((tx) => editTask(tx, id, { repeatRule: onDates(instalmentsLeft(payment)) }));
}

/** Ticks to the end of the series, and gives each date with its sum. */
export async function payAll(app) {
  const task = await openTask(app);
  if (!task) return [];
  await app.tick();
  return [`${dueToText(task.due)} ${task.payment?.amount}`, ...(await payAll(app))];
}
