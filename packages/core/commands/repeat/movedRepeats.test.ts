import { allDay, dueFromText } from "@packages/domain/due/due";
import { expect, it } from "vitest";

import { launch, openTask } from "../../../../test/oneTaskSteps";
import { undoTick } from "../proof/proofCommands";
import { dateSelected } from "../selection/changeSelected";
import { skipOccurrence, undoMoveInSeries } from "../task/moveInSeries";
import { postponeTask, saveDates } from "../task/postponeTasks";

const every = (unit) => ({ repeatRule: { mode: "fixed", unit, interval: 1 } });

it.each(["app", "calendar"])(
  "postponed rent that gets another time in the %s loses no month",
  async (where) => {
    const app = await launch();
    const id = await app.addTask("Rent", "2027-01-10T09:00", every("month"));
    await app.start("calendar");
    await app.write((tx) => postponeTask(tx, id, dueFromText("2027-02-12T09:00")));
    await app.runner.settle();
    const due = dueFromText("2027-02-12T18:00");
    if (where === "app") await app.editTask("Rent", { due });
    else app.system.edit(app.item("Rent").id, { due });
    await app.sync();
    await app.tick();
    expect((await openTask(app)).due).toEqual(dueFromText("2027-02-10T18:00"));
  },
);

it.each([
  ["postponing", (tx, id) => postponeTask(tx, id, allDay("2027-01-11")), saveDates],
  ["skipping", skipOccurrence, undoMoveInSeries],
  ["dating", (tx, id) => dateSelected(tx, [id], "2027-01-07"), (tx, { undo }) => undo(tx)],
])("a tick's Undo takes the successor along only if %s it was undone", async (_, change, undo) => {
  for (const isUndone of [true, false]) {
    const app = await launch();
    const taskId = await app.addTask("Plants", "2027-01-07", every("day"));
    await app.tick();
    const { id } = await openTask(app);
    const before = await app.write((tx) => change(tx, id));
    if (isUndone) await app.write((tx) => undo(tx, before));
    await app.write((tx) => undoTick(tx, { taskId }));
    expect(await app.openTasks()).toHaveLength(isUndone ? 1 : 2);
  }
});
