/**
 * Holds each write of the app against what the person chose and answered, and notes in `faults`
 * those that nothing allows. It knows the person's own items by their having no mark.
 */
export function watchWrites(systemCalendar, kinds, tally) {
  const faults = [];
  const stores = Object.fromEntries(
    kinds.map((kind) => [kind, { agreed: new Set(), moved: new Set() }]),
  );
  const deletedAlone = new Set();
  const nameOf = (title) => title.split(":")[0];

  function faultOf(kind, verb, target) {
    const { choice, agreed, moved, hasSaidYesToOwn } = stores[kind];
    if (verb === "create") return target !== choice.writeId && `created an item in ${target}`;
    const { collectionId, mark, values } = systemCalendar.items().find(({ id }) => id === target);
    const name = nameOf(values.title);
    if (verb === "remove" && mark && moved.has(collectionId)) return false;
    const isChosen = choice.readIds.includes(collectionId) && (choice.writeId || !mark);
    if (!isChosen) return `${verb}d ${name} in ${collectionId}, which is not chosen`;
    if (verb === "update" || mark) return false;
    tally.ownItemsRemoved += 1;
    const isAllowed = agreed.has(name) || (hasSaidYesToOwn && deletedAlone.has(name));
    return !isAllowed && `removed ${name}, the person's own, unasked`;
  }

  for (const kind of kinds)
    for (const verb of ["create", "update", "remove"]) {
      const write = systemCalendar[kind][verb];
      systemCalendar[kind][verb] = (target, ...rest) => {
        const fault = faultOf(kind, verb, target);
        if (fault) faults.push(fault);
        return write(target, ...rest);
      };
    }

  return {
    faults,
    chose: (kind, choice) => Object.assign(stores[kind], { choice, hasSaidYesToOwn: false }),
    askedToMove: (kind, collectionId) => stores[kind].moved.add(collectionId),
    deletedAlone: (title) => deletedAlone.add(nameOf(title)),
    saidYes({ kind, state, entries }) {
      if (state !== "taskDeleted") return;
      const names = entries.map(({ title }) => nameOf(title));
      for (const name of names) stores[kind].agreed.add(name);
      stores[kind].hasSaidYesToOwn ||= names.some((name) => name.startsWith("Own"));
    },
  };
}
