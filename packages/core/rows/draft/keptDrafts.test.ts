import { describe, expect, it } from "vitest";

import { openMicrophone, readMemos } from "../../../../test/memoSteps";
import { launchTestApp, sweepTwice } from "../../../../test/testApp";
import { changePages } from "../../commands/page/changePages";
import { readMediaPaths } from "../../queries/media/mediaPaths";
import { readDraftPages } from "../../queries/page/pageQueries";
import { startDrafts } from "../../services/draft/startDrafts";
import { storeWaitingImage } from "../../services/draft/storeWaitingImage";
import { storePhoto } from "../../services/media/storePhoto";
import { findNewestDraft, forgetDraft, keepDraft } from "./keptDrafts";

const keep = (app, title, content) =>
  app.write((tx) => keepDraft(tx, title, { id: "a", now: tx.now, chosen: { title }, ...content }));

const pagesOf = (app, id) => app.read((db) => readDraftPages(db, id));

describe("a draft that the app was ended on", () => {
  it("keeps its photo and its last title until it is discarded", async () => {
    const first = await launchTestApp();
    const photo = await storePhoto(first, await first.ports.photos.shoot("Pay rent"));
    await keep(first, "Pay", {});
    await first.write((tx) => changePages(tx, { draftId: "a" }, () => [{ id: "1", ...photo }]));
    await keep(first, "Pay Anna", {});

    const app = await sweepTwice(first);
    await app.runner.settle();
    expect(await app.read(findNewestDraft)).toMatchObject({ title: "Pay Anna" });
    expect(await pagesOf(app, "a")).toMatchObject([photo]);
    expect(await app.ports.files.list("media")).toHaveLength(2);

    await app.write((tx) => forgetDraft(tx, "a"));
    await sweepTwice(app);
    expect(await app.ports.files.list("media")).toEqual([]);
  });

  it("keeps shared images in their order, out of backups, until each is a photo or discarded", async () => {
    const first = await launchTestApp();
    const { files, photos } = first.ports;
    const uris = await Promise.all(["Pay rent", "Call Anna"].map(photos.shoot));
    await startDrafts(
      first,
      uris.map((uri) => ({ images: [{ uri }], text: "From Ben" })),
    );
    for (const uri of uris) await files.discard(uri);

    const app = await sweepTwice(first);
    await app.runner.settle();
    expect(await files.list("media")).toHaveLength(2);
    expect(await app.read(readMediaPaths)).toEqual(new Set());
    await app.write(async (tx) => forgetDraft(tx, (await findNewestDraft(tx.db)).id));

    const { id, content } = await app.read(findNewestDraft);
    await storeWaitingImage(app, (await pagesOf(app, id))[0].filePath);
    await app.runner.settle();
    const [page] = await pagesOf(app, id);
    expect([content.text, page.ocrLines]).toMatchObject(["From Ben", [{ text: "Call Anna" }]]);
    await sweepTwice(app);
    expect((await files.list("media")).sort()).toEqual([page.filePath, page.thumbnailPath].sort());
  });

  it("keeps its memo, which does not become a task of its own too", async () => {
    const first = await launchTestApp();
    const recording = await openMicrophone(first, {});
    first.ports.recorder.hum(2);
    recording.stop();
    const { memo } = await recording.outcome;
    await keep(first, "Call Anna", { memo });

    const app = await sweepTwice(first);
    await app.runner.settle();
    expect(await readMemos(app)).toEqual([]);
    expect(await app.ports.files.list("media")).toEqual([memo.filePath]);
  });
});
