import { isDeepStrictEqual } from "node:util";

import { groupBy } from "@packages/domain/lib/groupBy";
import { stepsBetween } from "@packages/domain/repeat/instanceIds";
import { expect } from "vitest";

const FIELDS = ["title", "notes", "due"];

/**
 * What each field of a to-do may hold after the next full sync: the last edit of any side that made
 * one, or else what it held after the sync before. `tally` counts the edits that were held to this,
 * and those that the person gave up, by deleting their copy or by a restore.
 */
export function createExpectedValues(name, keyOf, tally) {
  const slots = new Map();
  let unsyncedInBackup = new Set();

  const fieldsOf = (copies) =>
    copies.flatMap((copy) =>
      FIELDS.map((field) => ({
        ...copy,
        key: `${keyOf(copy)} ${field}`,
        value: copy.values[field],
      })),
    );
  const allowedIn = ({ bySide, settled }) => (bySide.size > 0 ? [...bySide.values()] : [settled]);
  function withoutEditsOf(side, edits) {
    const others = edits.filter((each) => each !== side);
    tally.editsGivenUp += edits.length - others.length;
    return others;
  }

  return {
    edited(copy, field, value) {
      const key = `${keyOf(copy)} ${field}`;
      const { bySide = new Map(), edits = [], typed = [] } = slots.get(key) ?? {};
      slots.set(key, {
        bySide: bySide.set(copy.side, value),
        edits: [...edits, copy.side],
        typed: [...typed, value],
      });
    },
    /** Anything may come of this edit. */
    contested: (copy, field) => slots.delete(`${keyOf(copy)} ${field}`),
    removed(copy) {
      for (const { key } of fieldsOf([copy])) {
        const slot = slots.get(key);
        if (slot) slot.edits = withoutEditsOf(copy.side, slot.edits);
      }
    },
    forget(after?) {
      for (const key of slots.keys())
        if (!after || stepsBetween(after.taskId, key) > 0) slots.delete(key);
    },
    backedUp() {
      unsyncedInBackup = new Set(
        [...slots].flatMap(([key, { bySide }]) => (bySide.size ? key : [])),
      );
    },
    /** What the system holds must outlast a restore, unless the backup has an edit that it never sent. */
    setBack(left) {
      for (const slot of slots.values()) slot.edits = withoutEditsOf("app", slot.edits);
      const before = new Map(slots);
      slots.clear();
      for (const [key, fields] of groupBy(fieldsOf(left), (field) => field.key)) {
        const slot = before.get(key);
        const inSystem = fields.filter(({ side }) => side !== "app");
        const newest = inSystem.filter(
          ({ value }) =>
            slot &&
            [...allowedIn(slot), ...(slot.typed ?? [])].some((each) =>
              isDeepStrictEqual(each, value),
            ),
        );
        const appCounts = inSystem.length === 0 || unsyncedInBackup.has(key);
        const counting = [
          ...(newest.length > 0 ? newest : inSystem),
          ...fields.filter(({ side }) => side === "app" && appCounts),
        ];
        const isAlone = (side) => fields.filter((field) => field.side === side).length === 1;
        slots.set(key, {
          bySide: new Map(
            counting.map(({ side, id, value }) => [isAlone(side) ? side : id, value]),
          ),
          edits: slot?.edits ?? [],
        });
      }
    },
    /** Where the copies no longer follow each other, an edit must still stand where it was made. */
    check(copies, areLinked) {
      const fields = fieldsOf(copies);
      for (const { key, side, value } of fields) {
        const slot = slots.get(key);
        if (!slot || !(areLinked || slot.edits.includes(side))) continue;
        expect(allowedIn(slot), `${name} lost an edit in ${side}`).toContainEqual(value);
        slot.isChecked = true;
      }
      for (const { edits, isChecked } of slots.values())
        if (isChecked) tally.editsChecked += edits.length;
      slots.clear();
      for (const { key, value } of areLinked ? fields : [])
        slots.set(key, { settled: value, bySide: new Map(), edits: [] });
    },
  };
}
