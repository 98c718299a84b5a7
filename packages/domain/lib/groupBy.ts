/** `Map.groupBy`, which Hermes lacks. */
export function groupBy<Each, Key>(all: Iterable<Each>, keyOf: (each: Each) => Key) {
  const groups = new Map<Key, [Each, ...Each[]]>();
  for (const each of all) {
    const key = keyOf(each);
    const group = groups.get(key);
    if (group) group.push(each);
    else groups.set(key, [each]);
  }
  return groups;
}
