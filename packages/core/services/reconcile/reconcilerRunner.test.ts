import { describe, expect, it, vi } from "vitest";

import { launchTestApp } from "../../../../test/testApp";
import { createTask } from "../../commands/task/createTasks";
import { lists } from "../../rows/list/listTables";
import { tasks } from "../../rows/task/taskTables";
import { createReconcilerRunner, watchReads } from "./reconcilerRunner";

const countTasks = async (db) => db.$count(tasks);

async function startRunner() {
  const app = await launchTestApp({ now: "2027-01-07T23:00" });
  app.runner.stop();
  const onTasks = vi.fn(async () => {});
  const onNothing = vi.fn(async () => {});
  const runner = createReconcilerRunner(app, {
    onTasks: watchReads(app, ({ store }) => ({ run: () => store.read(countTasks).then(onTasks) })),
    onNothing: watchReads(app, () => ({ run: onNothing })),
  });
  runner.start();
  const runCounts = async () => {
    await runner.settle();
    return [onTasks.mock.calls.length, onNothing.mock.calls.length];
  };
  expect(await runCounts()).toEqual([1, 1]);
  return { app, runner, onTasks, runCounts };
}

describe("the reconciler runner", () => {
  it("answers a burst of commits with one run of those that read the table", async () => {
    const { app, runCounts } = await startRunner();
    for (const title of ["a", "b", "c"]) await app.write((tx) => createTask(tx, { title }));
    expect(await runCounts()).toEqual([2, 1]);
  });

  it("wakes one that has never run on any commit, unless it ignores the table", async () => {
    const app = await launchTestApp();
    app.runner.stop();
    const ran = [];
    const named = (name, ignores) =>
      watchReads(app, () => ({ ignores, run: async () => ran.push(name) }));
    const runner = createReconcilerRunner(app, {
      plain: named("plain"),
      ignoringLists: named("ignoringLists", [lists]),
      ignoringAll: named("ignoringAll", "all"),
    });
    await app.write(({ db }) => db.update(lists).set({ sortIndex: 1 }));
    await runner.settle();
    expect(ran).toEqual(["plain"]);
  });

  it.each([
    ["at midnight", (ports) => ports.clock.advance(3_600_000)],
    ["in another time zone", (ports) => ports.clock.setZone("America/New_York")],
    ["back in the foreground", (ports) => ports.lifecycle.setForeground(true)],
  ])("runs all of them %s", async (_, act) => {
    const { app, runCounts } = await startRunner();
    act(app.ports);
    expect(await runCounts()).toEqual([2, 2]);
  });

  it("settles in the background only when the runs that a commit started have ended", async () => {
    const { app, runner, onTasks } = await startRunner();
    const add = () => app.write((tx) => createTask(tx, { title: "a" }));
    app.ports.lifecycle.setForeground(false);
    onTasks.mockImplementationOnce(add).mockImplementationOnce(add);
    await add();
    await runner.settle();
    expect(onTasks).toHaveResolvedTimes(4);
  });

  it("reports one failure without holding up the others or the next run", async () => {
    const { runner, onTasks, runCounts } = await startRunner();
    onTasks.mockRejectedValueOnce(new Error("away"));
    await expect(runner.reconcile()).rejects.toThrow("away");
    await runner.reconcile();
    expect(await runCounts()).toEqual([3, 3]);
  });

  it("reports one that keeps failing once, and again after it has worked or the app comes back", async () => {
    const { app, runner, onTasks } = await startRunner();
    const reported = [];
    runner.onFailure(({ name }) => reported.push(name));
    const run = () => runner.reconcile().catch(() => {});
    onTasks.mockRejectedValue(new Error("away"));
    await run().then(run);
    expect(reported).toEqual(["onTasks"]);

    onTasks.mockResolvedValueOnce();
    await run().then(run);
    app.ports.lifecycle.setForeground(true);
    await run();
    expect(reported).toHaveLength(3);
  });
});
