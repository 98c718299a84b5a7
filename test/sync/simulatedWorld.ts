import { readAsking } from "@packages/core/queries/sync/deletionQuestions";

import { createCopyReader } from "./simulatedCopies";
import { CHOICES, kindsOn } from "./simulationSteps";
import { launchSyncing } from "./syncingApp";
import { watchWrites } from "./watchWrites";

/** The phone and the to-dos of one simulation. A crash or a reinstall replaces its `app`. */
export async function createWorld(system, tally) {
  const world = { app: await launchSyncing({ system, kinds: [] }), nights: 0 };
  world.app.runner.stop();
  const { systemCalendar } = world.app.ports;
  const kinds = kindsOn(system);
  const things = [];
  const watch = watchWrites(systemCalendar, kinds, tally);
  const narrowed = new Set();
  const readCopies = createCopyReader(world.app.ports);

  async function choose(kind, chosen = CHOICES[kind]) {
    await world.app.switchOn(kind, chosen);
    watch.chose(kind, chosen);
    if (chosen === CHOICES[kind]) narrowed.delete(kind);
    else narrowed.add(kind);
  }
  for (const kind of kinds) await choose(kind);

  /** With both sides fully synced, every edit and deletion so far must have arrived. */
  async function checkArrivals() {
    const topics = kinds.flatMap((kind) =>
      ["itemDeleted", "taskDeleted"].map((state) => ({ kind, state })),
    );
    const asking = await Promise.all(
      topics.map((topic) => world.app.read((db) => readAsking(db, topic))),
    );
    const asked = asking
      .flat()
      .map(({ link, task }) => ({ ...(task ?? link.synced.system), ...link }));
    const all = await readCopies(world.app);
    for (const thing of things) thing.synced(await copiesOf(thing, all), asked);
  }

  const copiesOf = async ({ name }, all?) =>
    (all ?? (await readCopies(world.app))).filter(({ values }) => values.title.startsWith(name));

  const setReads = (reads) =>
    systemCalendar.set({ readsFail: reads === "failed", readsAreEmpty: reads === "empty" });

  const askedAbout = ({ entries }) =>
    things.filter(({ name }) => entries.some(({ title }) => title.startsWith(name)));

  return Object.assign(world, {
    system,
    kinds,
    tally,
    things,
    watch,
    narrowed,
    choose,
    setReads,
    copiesOf,
    askedAbout,
    checkArrivals,
  });
}
