import { type Due, isSameDue } from "../due/due";
import type { TaskStatus } from "../task/taskSchema";

/** A task of a round of Focus, with the due date that it had when the round began. */
export type RoundEntry = { id: string; due: Due | null };

/**
 * Where a round stands. It is read from the tasks themselves, so Undo, a proof photo and a tick
 * from a notification all move it without being told to.
 */
export function standingOf(
  round: RoundEntry[],
  tasks: (RoundEntry & { status: TaskStatus })[],
  skippedIds: string[],
) {
  const byId = new Map(tasks.map((task) => [task.id, task]));
  const outcomeOf = ({ id, due }: RoundEntry) => {
    const task = byId.get(id);
    if (task?.status !== "open") return task?.status;
    if (!isSameDue(task.due, due)) return "postponed";
    return skippedIds.includes(id) ? "skipped" : "waiting";
  };
  const those = (outcome: ReturnType<typeof outcomeOf>) =>
    round.filter((entry) => outcomeOf(entry) === outcome);

  const waiting = those("waiting");
  const counts = {
    done: those("done").length,
    postponed: those("postponed").length,
    skipped: those("skipped").length,
  };
  const handled = counts.done + counts.postponed + counts.skipped;
  return { currentId: waiting[0]?.id, counts, handled, total: handled + waiting.length };
}
