import { describe, expect, it } from "vitest";

import { openMicrophone, readMemos } from "../../../test/memoSteps";
import { launchTestApp, relaunch } from "../../../test/testApp";
import { storePhoto } from "../media/storePhoto";
import { findNewestDraft, forgetDraft, keepDraft } from "./keptDrafts";

const keep = (app, title, content) =>
  app.write((tx) => keepDraft(tx, title, { id: "a", now: tx.now, chosen: { title }, ...content }));

describe("a draft that the app was ended on", () => {
  it("keeps its photo and its last title until it is discarded", async () => {
    const first = await launchTestApp();
    const photo = await storePhoto(first, await first.ports.photos.shoot("Pay rent"));
    await keep(first, "Pay", { photo });
    await keep(first, "Pay Anna", { photo });

    const app = await relaunch(first);
    await app.runner.settle();
    expect(await app.read(findNewestDraft)).toMatchObject({
      title: "Pay Anna",
      content: { photo },
    });
    expect(await app.ports.files.list("media")).toHaveLength(2);

    await app.write((tx) => forgetDraft(tx, "a"));
    await app.runner.reconcile(["sweep"]);
    expect(await app.ports.files.list("media")).toEqual([]);
  });

  it("keeps its memo, which does not become a task of its own too", async () => {
    const first = await launchTestApp();
    const recording = await openMicrophone(first, {});
    first.ports.recorder.hum(2);
    recording.stop();
    const { memo } = await recording.outcome;
    await keep(first, "Call Anna", { memo });

    const app = await relaunch(first);
    await app.runner.settle();
    expect(await readMemos(app)).toEqual([]);
    expect(await app.ports.files.list("media")).toEqual([memo.filePath]);
  });
});
