import { moveItems } from "@packages/core/commands/sync/syncAgain";
import { updateSyncState } from "@packages/core/rows/sync/syncSettings";
import { taskEvents } from "@packages/core/rows/task/taskTables";
import { previewSync } from "@packages/core/services/sync/previewSync";
import { syncOnce } from "@packages/core/services/sync/syncOnce";
import { DAY_MS } from "@packages/domain/time/wallTime";
import { expect } from "vitest";

import { exportBytes, importBytes } from "../backup/backupDriver";
import { relaunch } from "../testApp";
import { CHOICES, NARROW_CHOICES } from "./simulationSteps";
import { driveSync, reinstall } from "./syncingApp";

/** What happens around the to-dos: syncs, questions, settings, crashes and restores. */
export function phoneActions(world, toDos) {
  const { system, kinds, things, watch, narrowed } = world;
  const { choose, setReads, copiesOf, askedAbout, checkArrivals } = world;
  const { systemCalendar, clock } = world.app.ports;
  let backup = null;

  async function countCreated() {
    const history = await world.app.read((db) => db.select().from(taskEvents));
    return {
      tasks: history.filter(({ change }) => change.kind === "created").length,
      items: systemCalendar.writes.log.filter((verb) => verb === "create").length,
    };
  }

  async function startOver({ number }, from) {
    if (from) await importBytes(world.app, from);
    for (const thing of things) thing.setBack(await copiesOf(thing));
    for (const kind of kinds) await choose(kind);
    if (number % 5 < 2) await actions.setUpAgain({ number });
  }

  const actions = {
    /** A deletion on a calm day, with a yes to whatever is asked. */
    async removeEverywhere(step) {
      const fullSync = () => actions.sync({ reads: "good", number: 0 });
      await fullSync();
      await toDos.remove(step);
      await fullSync();
      for (let count = 0; count < 4; count++) await actions.answer({ number: 1 });
      await fullSync();
    },
    /** Chooses other collections, and perhaps moves the app's items there, or goes back to all. */
    async chooseOthers({ side, number }) {
      const [kind = side === "app" ? "calendar" : side] = narrowed;
      if (narrowed.has(kind)) return choose(kind);
      for (const thing of things) thing.unsettle();
      await choose(kind, NARROW_CHOICES[kind][number % NARROW_CHOICES[kind].length]);
      await toDos.edit({ side: "app", field: "notes", number });
      await actions.sync({ reads: "good", number: 1 });
      if (number % 3) return;
      for (const id of CHOICES[kind].readIds) watch.askedToMove(kind, id);
      await world.app.write((tx) => moveItems(tx, kind));
    },
    /** A reminder's edit reaches the calendar in a second run, which half the time has yet to come. */
    async sync({ reads, number }) {
      setReads(reads);
      await world.app.sync();
      if (reads !== "good" || number % 2) return;
      clock.advance(10_000);
      await world.app.sync();
      if (narrowed.size === 0) await checkArrivals();
    },
    /** The app dies after a write to the system, before it can record it. */
    async crash({ reads, number }) {
      setReads(reads);
      let left = number % 3;
      const died = new Promise((die) => {
        systemCalendar.writes.after = () => (left-- > 0 ? null : new Promise(die));
      });
      await Promise.race([world.app.sync(), died]);
      systemCalendar.writes.after = async () => {};
      world.app = driveSync(await relaunch(world.app));
      world.app.runner.stop();
    },
    async answer({ number }) {
      const question = await world.app.question();
      if (!question) return;
      const answer = number % 3 ? "delete" : "keep";
      const kept = answer === "keep" ? question.entries : [];
      for (const thing of askedAbout(question)) thing.answered(kept);
      if (answer === "delete") watch.saidYes(question);
      await world.app.answer(answer);
    },
    async backUp() {
      backup = await exportBytes(world.app);
      for (const thing of things) thing.backedUp();
    },
    restore: (step) => backup && startOver(step, backup),
    async reinstall(step) {
      // On another Android phone, the same row numbers name other events.
      if (system === "android" && step.number % 4 === 0) {
        const ids = systemCalendar.items().map(({ id }) => id);
        for (const id of ids) systemCalendar.edit(id, { id: `old ${id}` });
        for (const [index, id] of ids.entries())
          systemCalendar.edit(`old ${id}`, { id: ids.at(index - 1) });
      }
      world.app = await reinstall(world.app);
      world.app.runner.stop();
      await startOver(step, step.number % 3 ? backup : null);
    },
    /** As when an account is added again. */
    changeIds() {
      for (const { id } of systemCalendar.items())
        systemCalendar.edit(id, { id: id.replace(/\d+/, (old) => Number(old) + 1000) });
    },
    /** Sets each store up as Settings does, and holds the sync to the count that was shown. */
    async setUpAgain({ number }) {
      setReads("good");
      for (const kind of number % 2 ? kinds : [...kinds].reverse()) {
        const before = await countCreated();
        const shown = await previewSync(world.app, kind, CHOICES[kind]);
        await choose(kind);
        await syncOnce(world.app, kind, CHOICES[kind], () => {});
        await world.app.write((tx) => updateSyncState(tx, kind, { syncedAt: clock.now() }));
        expect(await countCreated(), `The count for ${kind} was wrong`).toEqual({
          tasks: before.tasks + shown.tasks,
          items: before.items + shown.items,
        });
      }
    },
    // After two nights, the earliest events would be past.
    sleep: () => world.nights++ < 2 && clock.advance(DAY_MS),
  };

  return actions;
}
