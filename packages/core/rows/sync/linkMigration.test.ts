import { expect, it } from "vitest";

import { connectTo } from "../../../../test/nodeDatabase";
import { migrate } from "../../store/migrate";
import steps from "../../store/migrations/bundled.json";

const synced = (isDone) =>
  JSON.stringify({ app: { title: "A", notes: "", due: null, isDone }, zone: "UTC", sending: {} });

// The state and `is_stray` of 1.0.0, whether the reminder was done, and the state that follows.
const LINKS = [
  ["linked", 0, false, "linked"],
  ["linked", 1, false, "searching"],
  ["itemDeleted", 0, false, "itemDeleted"],
  ["itemDeleted", 1, false, "itemDeleted"],
  ["taskDeleted", 0, false, "taskDeleted"],
  ["removing", 0, false, "removing"],
  ["unlinked", 0, true, "ignored"],
  ["unlinked", 1, false, "unlinked"],
  ["unlinked", 1, true, undefined],
];

it("gives each link of 1.0.0 its state, and asks about the next deletion again", async () => {
  const connection = connectTo(":memory:", "");
  const { query } = connection;
  await migrate(connection, async () => {}, steps.slice(0, 1));
  await query(
    "insert into sync_states (kind, may_delete_tasks, may_delete_items) values ('reminders', 1, 1)",
  );
  for (const [index, [state, flag, isDone]] of LINKS.entries())
    await query(
      `insert into sync_links (kind, origin, item_id, collection_id, collection_name, task_id, state, is_stray, synced)
        values ('reminders', 'app', '', '', '', ?, ?, ?, ?)`,
      [`task ${index}`, state, flag, synced(isDone)],
    );

  await migrate(connection, async () => {});
  const states = new Map(await query("select task_id, state from sync_links"));
  expect(LINKS.map((_, index) => states.get(`task ${index}`))).toEqual(
    LINKS.map((link) => link[3]),
  );
  expect(await query("select may_delete_tasks, may_delete_items from sync_states")).toEqual([
    [0, 0],
  ]);
});
