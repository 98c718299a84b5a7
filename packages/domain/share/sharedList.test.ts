import { expect, test } from "vitest";

import {
  PAST_TICKS_MAX,
  REMOVED_MAX,
  RETRACTIONS_MAX,
  TICKS_MAX,
  applyTick,
  ownerViewOf,
  publish,
} from "./sharedList";

const ids = (prefix, count) => Array.from({ length: count }, (_, n) => `${prefix}${n}`);
const item = (id, ticks = []) => ({ id, title: id, ticks });
const put = (list, items, retract = []) =>
  publish(list, { v: 1, seq: (list?.seq ?? 0) + 1, name: "Picnic", items, retract });
const tick = (list, itemId, tickId, done = true) => applyTick(list, { v: 1, itemId, tickId, done });
const ticksIn = (list) => ownerViewOf("id", list).items.map((each) => each.ticks);

test("a flood of ticks on one item blocks neither the owner, a retry, a take-back nor other items", () => {
  const flood = ids("flood", TICKS_MAX);
  const full = put(null, [item("milk", flood), item("eggs")]);

  expect(tick(full, "milk", "another")).toBe("too_large");
  expect(tick(full, "milk", "flood0")).toBe(full);
  expect(ticksIn(tick(full, "milk", "flood0", false))[0]).not.toContain("flood0");
  expect(ticksIn(tick(full, "eggs", "first"))[1]).toEqual(["first"]);
  expect(ticksIn(put(full, [item("milk"), item("eggs", ["own"])], flood))).toEqual([[], ["own"]]);
});

test("whatever the owner sends, the stored ticks stay bounded and a recipient's tick stays", () => {
  let list = tick(put(null, [item("milk"), item("eggs")]), "milk", "theirs");
  for (const round of ["a", "b"]) {
    const items = [item("milk", ids(round, 12_000)), item("eggs", ["own"])];
    list = put(list, items, ids(`stray-${round}`, 3000));
  }
  expect(list.ticks).toHaveLength(2 * TICKS_MAX + RETRACTIONS_MAX);
  expect(ticksIn(list)).toEqual([expect.arrayContaining(["theirs"]), ["own"]]);
});

test("a removed item keeps all its ticks for the owner, and unseen removals stay bounded", () => {
  const unseen = (list, items) =>
    publish(list, { v: 1, seq: list.seq + 1, name: "Picnic", items, retract: [], seenSeq: 1 });
  const ticks = ids("tick", PAST_TICKS_MAX + 1);
  let list = unseen(put(null, [item("milk", ticks)]), []);
  expect(ownerViewOf("id", list).removed).toEqual([{ id: "milk", ticks }]);

  for (const week of ids("week", 4))
    list = unseen(
      list,
      ids(`${week}-`, 500).map((id) => item(id)),
    );
  expect(list.removed).toHaveLength(REMOVED_MAX);
});

test("years of shopping never fill a list up", () => {
  let list = put(null, [item("milk")]);
  for (const week of ids("week", 120)) {
    const bought = ids(`${week}-`, 50).map((id) => item(id, [`tick-${id}`]));
    list = tick(put(list, [item("milk"), ...bought]), "milk", week);
  }
  expect(ticksIn(list)[0]).toHaveLength(120);
});

test("35 staples can be ticked and reopened every week for ever, and recent retractions hold", () => {
  const staples = ids("staple", 35).map((id) => item(id));
  let list = put(null, staples);
  for (const week of ids("week", 200)) {
    for (const { id } of staples) list = tick(list, id, `${week}-${id}`);
    expect(ticksIn(list).flat()).toHaveLength(35);
    list = put(list, staples, ticksIn(list).flat());
  }
  expect(list.ticks).toHaveLength(RETRACTIONS_MAX);
  expect(tick(list, "staple0", "week150-staple0")).toBe(list);
});

test("a list that version 1.0.0 filled with retractions takes ticks again", () => {
  const ticks = ids("old", TICKS_MAX).map((id) => ({ id, itemId: "milk", isRetracted: true }));
  const stuck = { ...put(null, [item("milk")]), ticks };
  expect(ticksIn(tick(tick(stuck, "milk", "new"), "milk", "newer"))).toEqual([["new", "newer"]]);
});
