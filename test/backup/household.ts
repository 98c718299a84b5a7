import { createList } from "@packages/core/commands/list/createList";
import { completeTask } from "@packages/core/commands/task/completeTask";
import { createTask } from "@packages/core/commands/task/createTasks";
import { deleteTasks } from "@packages/core/commands/task/deleteTasks";
import { appearanceSetting } from "@packages/core/rows/settings/displaySettings";
import { writeSetting } from "@packages/core/rows/settings/setting";
import { requireTask } from "@packages/core/rows/task/taskRows";
import type { Core } from "@packages/core/services/core";
import { PRESET_COLORS } from "@packages/domain/list/builtIns";
import { type Mark, marksToJson } from "@packages/domain/markup/markupSchema";
import type { Files } from "@packages/platform/files";

export const FENCE_MARKS: Mark[] = [
  { kind: "arrow", color: "red", width: 8, from: [10, 20], to: [300, 400] },
];
export const HOUSEHOLD_COUNTS = { lists: 2, tasks: 3, photos: 3, memos: 1 };

export async function writeFile(files: Files, path: string, bytes: Uint8Array): Promise<string> {
  const writer = await files.openWriter(path);
  await writer.write(bytes);
  await writer.close();
  return path;
}

/** A media file that holds its own name, over and over, so that no two are alike. */
export function addMedia({ ports, media }: Core, extension = "jpg", size = 600): Promise<string> {
  const path = media.newPath(extension);
  return writeFile(ports.files, path, Buffer.alloc(size, path));
}

/** A little of everything: marks, a proof, a memo, a shared photo, a deleted task and a setting. */
export async function addHousehold(core: Core): Promise<void> {
  const photo = async () => ({
    kind: "photo" as const,
    filePath: await addMedia(core),
    thumbnailPath: await addMedia(core, "thumb.jpg"),
  });
  const fence = [
    {
      ...(await photo()),
      markupJson: marksToJson(FENCE_MARKS),
      markedPath: await addMedia(core),
      markedThumbnailPath: await addMedia(core, "thumb.jpg"),
    },
    { ...(await photo()), kind: "proofPhoto" as const },
    { kind: "voiceMemo" as const, filePath: await addMedia(core, "wav"), transcript: "Two coats" },
  ];
  const [note, receipt] = [await photo(), await photo()];

  await core.store.write(async (tx) => {
    const listId = await createList(tx, { name: "Garten 🌱", colorHex: PRESET_COLORS.green });
    await completeTask(
      tx,
      await createTask(tx, { title: "Paint fence", listId, attachments: fence }),
    );
    const due = { date: "2028-03-03", time: "08:30" };
    await createTask(tx, { title: "Buy paint", due, notes: "“Moss”, 2½ l", attachments: [note] });
    await createTask(tx, { title: "Buy brushes", listId, attachments: [note] });
    const id = await createTask(tx, { title: "Return ladder", attachments: [receipt] });
    await deleteTasks(tx, [await requireTask(tx.db, id)]);
    await writeSetting(tx, appearanceSetting, "dark");
  });
}
