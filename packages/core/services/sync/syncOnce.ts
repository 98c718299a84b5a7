import { type Operation, countOf, itemsTouchedBy } from "@packages/domain/sync/operation";
import { planSync } from "@packages/domain/sync/planSync";
import type { Sides } from "@packages/domain/sync/sides";
import type { SyncChoice } from "@packages/domain/sync/syncChoice";
import type { SyncKind } from "@packages/domain/sync/systemItem";

import { refusal } from "../../lib/refusal";
import { readAppSide } from "../../queries/sync/readAppSide";
import { readSyncState, updateSyncState } from "../../rows/sync/syncSettings";
import type { Core } from "../core";
import { type OnProgress, applyOperations } from "./applyOperations";
import { readSides } from "./readSides";
import { type SyncRun, beginRun } from "./syncRun";

// A run takes one to three. This only keeps a fault from becoming an endless loop.
const PLANS_MAX = 200;

/** Applies plans until the tasks are up to date. Gives the last one, which is still to be applied. */
export async function catchTasksUp(run: SyncRun, read: Sides) {
  let sides = read;
  const applied: Operation[] = [];
  for (let count = 0; count < PLANS_MAX; count++) {
    const plan = await planSync(sides);
    if (plan.at(-1)?.type !== "planAgain") return { sides, applied, plan };
    await applyOperations(run, sides, plan);
    applied.push(...plan);
    sides = { ...sides, ...(await run.read((db) => readAppSide(db, read))) };
  }
  throw refusal("sync.failed");
}

/** Asks which of the items that a plan touches have invitees. One that gives no answer is left alone. */
async function withoutInvitations(run: SyncRun, sides: Sides, plan: Operation[]) {
  const ids = plan.flatMap(itemsTouchedBy).map(({ id }) => id);
  const answers = await Promise.all(ids.map((id) => run.tolerate(run.system.hasInvitees(id))));
  const invitations = new Set(ids.filter((_, index) => answers[index]));
  const unanswered = new Set(ids.filter((_, index) => answers[index] === undefined));
  return (invitations.size > 0 ? await planSync({ ...sides, invitations }) : plan).filter(
    (operation) => !itemsTouchedBy(operation).some(({ id }) => unanswered.has(id)),
  );
}

/** Reads both sides, plans, and applies the plan. */
export async function syncOnce(
  core: Core,
  kind: SyncKind,
  choice: SyncChoice,
  onProgress?: OnProgress,
) {
  const run = beginRun(core, kind, choice);
  const noteKnowsItems = (knowsItems: boolean) =>
    run.write((tx) => updateSyncState(tx, kind, { knowsItems }));
  const { knowsItems } = await run.read((db) => readSyncState(db, kind));
  const read = await readSides(core, kind, choice, !knowsItems);

  // A run that searches or creates, and doesn't finish, leaves the next one to search.
  if (knowsItems && read.searched) await noteKnowsItems(false);
  const { sides, plan } = await catchTasksUp(run, read);
  const creates = countOf(plan, "createItem") + countOf(plan, "moveItem") > 0;
  const isUnsure = read.searched !== null || creates || countOf(plan, "removeDuplicates") > 0;
  if (isUnsure && !read.searched) await noteKnowsItems(false);
  await applyOperations(run, sides, await withoutInvitations(run, sides, plan), onProgress);
  // An empty search may have missed an item, and what is created after it may be a duplicate.
  const mayHaveMissed = read.searched?.length === 0 && (read.listed.length === 0 || creates);
  if (isUnsure && !mayHaveMissed && !run.hasFailed) await noteKnowsItems(true);

  return { sides, hasFailed: run.hasFailed, isWaiting: countOf(plan, "syncLater") > 0 };
}
