import { groupBy } from "@packages/domain/lib/groupBy";
import type { Link } from "@packages/domain/sync/link";
import { type Operation, type OperationType, countOf } from "@packages/domain/sync/operation";
import { linkAfterWrite } from "@packages/domain/sync/planEdits";
import type { SystemSide } from "@packages/domain/sync/sides";
import { isEmpty } from "@packages/domain/sync/syncValues";

import { type TaskOperation, followItems } from "../../commands/sync/followItems";
import { importItems } from "../../commands/sync/importItems";
import { endLinks, saveLinks, unlinkTasks } from "../../rows/sync/linkRows";
import { batches } from "../../store/batches";
import type { Tx } from "../../store/store";
import type { SyncRun } from "./syncRun";

// Screens wait for a transaction, and each edited task takes several statements.
const EDITS_AT_ONCE = 10;
const IMPORTS_AT_ONCE = 250;
const EXPORTS_AT_ONCE = 100;

type Steps = { [Type in OperationType]?: (operations: Operation<Type>[]) => Promise<void> };

export type OnProgress = (done: number, total: number) => void;

/** Carries a plan out, and decides nothing. Operations of one type go together, where the first stands. */
export async function applyOperations(
  run: SyncRun,
  sides: SystemSide,
  plan: Operation[],
  onProgress?: OnProgress,
): Promise<void> {
  const total = countOf(plan, "createTask") + countOf(plan, "createItem");
  let done = 0;
  function announce(batch: unknown[]): void {
    onProgress?.(done, total);
    done += batch.length;
  }
  const onLinks =
    (command: (tx: Tx, links: Link[]) => Promise<void>) => (all: { link: Link }[]) => {
      const links = all.map(({ link }) => link);
      return run.write((tx) => command(tx, links));
    };
  const save = onLinks(saveLinks);
  const remove = ({ id }: { id: string }) =>
    run.send((system) => system.remove(id).then(() => true));
  async function onTasks(operations: TaskOperation[]): Promise<void> {
    for (const batch of batches(operations, EDITS_AT_ONCE))
      await run.write((tx) => followItems(tx, batch));
  }

  const steps: Steps = {
    saveLink: save,
    askToRemove: save,
    endLink: onLinks(endLinks),
    unlinkTask: onLinks(unlinkTasks),
    editTask: onTasks,
    deleteTask: onTasks,
    linkInstance: onTasks,
    continueRepeat: onTasks,
    async createTask(operations) {
      // Each batch goes on top of its list, so the earliest goes last.
      for (const batch of batches(operations, IMPORTS_AT_ONCE).reverse()) {
        announce(batch);
        await run.write((tx) => importItems(tx, sides.kind, run.region, batch));
      }
    },
    async createItem(operations) {
      for (const batch of batches(operations, EXPORTS_AT_ONCE)) {
        announce(batch);
        // First, so that after a crash each link searches for the item that was created.
        await save(batch);
        const created = [];
        for (const each of batch) {
          const item = await run.send((system) =>
            system.create(each.collectionId, each.values, each.mark),
          );
          if (item) created.push({ link: linkAfterWrite(sides, each, item) });
        }
        await save(created);
      }
    },
    async moveItem(operations) {
      for (const each of operations) {
        const { collectionId, values, mark, item } = each;
        const copy = await run.send((system) => system.create(collectionId, values, mark, item.id));
        if (!copy) continue;
        if (await remove(item)) await save([{ link: linkAfterWrite(sides, each, copy) }]);
        // The link is still to move, so the next run starts again.
        else await remove(copy);
      }
    },
    async updateItem(operations) {
      for (const each of operations) {
        const item = await run.send((system) => system.update(each.item.id, each.values));
        if (item) await save([{ link: linkAfterWrite(sides, each, item) }]);
      }
    },
    async removeItem(operations) {
      for (const { link, item } of operations)
        if (await remove(item)) await run.write((tx) => endLinks(tx, [link]));
    },
    async removeDuplicates(operations) {
      for (const { item, values, duplicates } of operations)
        if (isEmpty(values) || (await run.send((system) => system.update(item.id, values))))
          for (const each of duplicates) await remove(each);
    },
  };
  const take = <Type extends OperationType>(type: Type, operations: Operation<Type>[]) =>
    steps[type]?.(operations);
  for (const [type, operations] of groupBy(plan, ({ type }) => type)) await take(type, operations);
}
