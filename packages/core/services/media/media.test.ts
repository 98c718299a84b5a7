import { readFile, rename, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import { INBOX_ID } from "@packages/domain/list/builtIns";
import { DAY_MS } from "@packages/domain/time/wallTime";
import { describe, expect, it } from "vitest";

import { createNodeFiles } from "../../../../test/nodeFiles";
import { kill, launchOn, launchTestApp, sweepTwice } from "../../../../test/testApp";
import { createTask } from "../../commands/task/createTasks";
import { deleteTasks } from "../../commands/task/deleteTasks";
import { readTaskDetail } from "../../queries/task/taskDetailQuery";
import { storePhoto } from "./storePhoto";

const shoot = async (app) => storePhoto(app, await app.ports.photos.shoot("Pay rent"));

async function filesAfterSweep(app) {
  await app.runner.reconcile(["sweep"]);
  return app.ports.files.list("media");
}

describe("media files", () => {
  it("are kept while a draft holds them, and swept once it was abandoned", async () => {
    const app = await launchTestApp();
    await shoot(app);
    expect(await filesAfterSweep(app)).toHaveLength(2);
    expect(await filesAfterSweep(await sweepTwice(app))).toEqual([]);
  });

  it("stay with a task that was deleted while the clock was set back", async () => {
    const first = await launchTestApp();
    const { clock } = first.ports;
    const attachments = [{ kind: "photo", ...(await shoot(first)) }];
    const id = await first.write((tx) => createTask(tx, { title: "Pay rent", attachments }));
    clock.set(clock.now() - 365 * DAY_MS);
    await first.write((tx) => deleteTasks(tx, [{ id, listId: INBOX_ID }]));
    clock.set(clock.now() + 366 * DAY_MS);
    expect(await filesAfterSweep(await sweepTwice(first))).toHaveLength(2);
  });

  it("are found, unchanged, after an update has moved the app's folder", async () => {
    const first = await launchTestApp();
    const photo = await shoot(first);
    const memo = { kind: "voiceMemo", filePath: first.media.newPath("wav") };
    await writeFile(
      new URL(`../${memo.filePath}`, await first.ports.files.uriOf(photo.filePath)),
      "sound",
    );
    const id = await first.write((tx) =>
      createTask(tx, { title: "Fix shelf", attachments: [{ kind: "photo", ...photo }, memo] }),
    );
    const documents = fileURLToPath(new URL("..", await first.ports.files.uriOf(photo.filePath)));
    await kill(first);

    const moved = join(documents, "../moved");
    await rename(documents, moved);
    const app = await launchOn({ ...first.ports, files: createNodeFiles(moved) });
    const task = await app.read((db) => readTaskDetail(db, id));
    const contentOf = async ({ filePath }) =>
      readFile(new URL(await app.ports.files.uriOf(filePath)), "utf8");
    expect(await contentOf(task.photo)).toBe("PHOTO\nPay rent");
    expect(await contentOf(task.memos[0])).toBe("sound");
  });

  it("are refused when storage is low, or the file is no image", async () => {
    const app = await launchTestApp();
    await (await app.ports.files.openWriter("empty.jpg")).close();
    await expect(storePhoto(app, await app.ports.files.uriOf("empty.jpg"))).rejects.toThrow(
      "capture.notAnImage",
    );
    app.ports.files.setFreeBytes(1_000_000);
    await expect(shoot(app)).rejects.toThrow("capture.storageLow");
    expect(await app.ports.files.list("media")).toEqual([]);
  });
});
