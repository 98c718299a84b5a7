import { createList } from "@packages/core/commands/list/createList";
import { shareList } from "@packages/core/commands/share/shareCommands";
import { createTasks } from "@packages/core/commands/task/createTasks";
import { readListLink } from "@packages/core/queries/share/shareQueries";
import { requireTask } from "@packages/core/rows/task/taskRows";
import { PRESET_COLORS } from "@packages/domain/list/builtIns";
import type { TaskDraft } from "@packages/domain/task/taskSchema";

import { type TestPhoneOptions, launchTestApp } from "../testApp";
import { createMemoryShareServer } from "./memoryShareServer";

/** An app that has shared the list "Picnic" with these tasks, on a server of its own. */
export async function launchSharingApp(drafts: TaskDraft[], options?: TestPhoneOptions) {
  const app = await launchTestApp(options);
  const server = createMemoryShareServer();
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
    link: () => app.read((db) => readListLink(db, listId)),
    statuses: () =>
      app.read((db) => Promise.all(ids.map(async (id) => (await requireTask(db, id)).status))),
  };
}
