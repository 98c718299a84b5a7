import { createList } from "@packages/core/commands/list/createList";
import { shareList } from "@packages/core/commands/share/shareCommands";
import { createTasks } from "@packages/core/commands/task/createTasks";
import { readListLink } from "@packages/core/queries/share/shareQueries";
import { requireTask } from "@packages/core/rows/task/taskRows";
import { tasks } from "@packages/core/rows/task/taskTables";
import { currentMoment } from "@packages/core/store/store";
import { dueToText } from "@packages/domain/due/due";
import { PRESET_COLORS } from "@packages/domain/list/builtIns";
import type { PublicView } from "@packages/domain/share/shareProtocol";
import type { TaskDraft } from "@packages/domain/task/taskSchema";
import { momentAt } from "@packages/domain/time/timeZone";

import { launchTestApp } from "../testApp";
import type { TestPhoneOptions } from "../testPorts";
import { createMemoryShareServer } from "./memoryShareServer";

/** An app that has shared the list "Picnic" with these tasks, on a server of its own. */
export async function launchSharingApp(drafts: TaskDraft[], options?: TestPhoneOptions) {
  const app = await launchTestApp(options);
  const serverClock = { offByMs: 0 };
  const server = createMemoryShareServer(
    undefined,
    () => app.ports.clock.now() + serverClock.offByMs,
  );
  const sent: { method: string; url: string; headers: Record<string, string>; body: string }[] = [];
  let internet: (request: Request) => Response | Promise<Response> = server.answer;
  app.ports.network.routeTo(async (request) => {
    const { method, url, headers } = request;
    sent.push({
      method,
      url,
      headers: Object.fromEntries(headers),
      body: await request.clone().text(),
    });
    return internet(request);
  });

  const listId = await app.write((tx) =>
    createList(tx, { name: "Picnic", colorHex: PRESET_COLORS.green }),
  );
  const ids = await app.write((tx) =>
    createTasks(
      tx,
      drafts.map((draft) => ({ listId, ...draft })),
    ),
  );
  const shareId = await app.write((tx) => shareList(tx, listId));
  await app.runner.settle();

  return {
    ...app,
    server,
    serverClock,
    sent,
    listId,
    shareId,
    ids,
    answerWith(next: typeof internet) {
      internet = next;
    },
    /** The owner returns to the app, which talks to the server and runs its reconcilers. */
    async comeBack() {
      app.ports.lifecycle.setForeground(true);
      await app.runner.settle();
    },
    /** A recipient ticks whatever the page shows as open. Gives how many that were. */
    async tickAllOpen(): Promise<number> {
      const { items }: PublicView = await server.view(shareId);
      const open = items.filter((item) => !item.done);
      for (const { id } of open) await server.tick(shareId, id);
      return open.length;
    },
    /** Each task's due date, and the time at which it was done, oldest first. */
    async timeline() {
      const all = await app.read((db) => db.select().from(tasks).orderBy(tasks.seriesPosition));
      const zone = app.ports.clock.timeZone();
      return all.map(({ due, completedAt }) => [
        due?.date,
        completedAt && dueToText(momentAt(completedAt, zone)),
      ]);
    },
    link: () => app.read((db) => readListLink(db, listId, currentMoment(app.ports.clock))),
    statuses: () =>
      app.read((db) => Promise.all(ids.map(async (id) => (await requireTask(db, id)).status))),
  };
}
