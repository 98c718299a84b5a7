import { mapInTurns } from "../time/giveWay";
import { planDuplicates } from "./duplicates";
import { type Pair, hasTask, knowsItem } from "./link";
import { type Operation, saveIfChanged } from "./operation";
import { pairUp } from "./pairUp";
import { planExports, planImports, planSameEntries } from "./planCreations";
import { planEdits } from "./planEdits";
import { planMissingItems } from "./planMissingItems";
import { planRemovals } from "./planRemovals";
import { planRepeats } from "./planRepeats";
import { type Sides, linkOf } from "./sides";
import { isChosen } from "./syncChoice";

const isIgnored = (pair: Pair) =>
  pair.link.state === "ignored" || (pair.link.state === "unlinked" && !hasTask(pair));

const isLeftAlone = ({ choice }: Sides, pair: Pair) =>
  isIgnored(pair) || !(isChosen(choice, pair.item.collectionId) || pair.link.state === "moving");

/** Of an item that is left alone, the link only notes where it is, so that nothing is copied again. */
function keepTrack(sides: Sides, pair: Pair): Operation[] {
  const { link } = pair;
  if (isIgnored(pair))
    return saveIfChanged(link, linkOf(sides, { ...pair, task: null }, "ignored"));
  const next = linkOf(sides, pair, knowsItem(link) ? link.state : "linked");
  // The task's edits stay unseen, so that they go out if the collection is chosen again.
  return saveIfChanged(link, { ...next, taskUpdatedAt: link.taskUpdatedAt ?? 0, alertsAt: null });
}

const changesTask = ({ type }: Operation) => type === "editTask";
const isUpdate = ({ type }: Operation) => type === "updateItem";

/**
 * All that sync decides. The tasks are brought up to date first, and since a tick can make or erase
 * another task, such a plan ends in `planAgain`. Only a plan without it writes to the system.
 */
export async function planSync(sides: Sides): Promise<Operation[]> {
  const pairing = await pairUp(sides);
  const inUse = pairing.pairs.filter((pair) => !isLeftAlone(sides, pair));
  const withTask = inUse.filter(hasTask);
  // Open ones first: reopening a repeat erases its next instance, unless that has taken an edit.
  const ordered = ["open", "done"].flatMap((status) =>
    withTask.filter(({ task }) => task.status === status),
  );
  const edits = (await mapInTurns(ordered, (pair) => planEdits(sides, pair))).flat();
  const incoming = [
    ...pairing.replaced.map((link): Operation => ({ type: "endLink", link })),
    ...pairing.pairs.flatMap((pair) => (isLeftAlone(sides, pair) ? keepTrack(sides, pair) : [])),
    ...edits.filter((operation) => !isUpdate(operation)),
  ];
  const andAgain = (more: Operation[]): Operation[] => [
    ...incoming,
    ...more,
    { type: "planAgain" },
  ];

  const missing = planMissingItems(sides, pairing);
  if (missing.length > 0 || edits.some(changesTask)) return andAgain(missing);
  const joined = [...planRepeats(sides, pairing), ...(await planSameEntries(sides, pairing))];
  if (joined.length > 0) return andAgain(joined);

  return [
    ...incoming,
    ...planDuplicates(sides, pairing.duplicated),
    ...(await planImports(sides, pairing)),
    ...(await planExports(sides, pairing)),
    // After the exports, so that a repeat's rule leaves one item only when it is on another.
    ...edits.filter(isUpdate),
    ...planRemovals(sides, inUse),
  ];
}
