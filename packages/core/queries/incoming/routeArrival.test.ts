import { taskLink } from "@packages/domain/incoming/appLink";
import { suggestTask } from "@packages/domain/suggestion/suggestTask";
import { describe, expect, it } from "vitest";

import { addTask, tasksThatAre } from "../../../../test/reminder/remindingApp";
import { launchTestApp } from "../../../../test/testApp";
import { completeTask } from "../../commands/task/completeTask";
import { routeArrival } from "./routeArrival";

const URL = "https://example.org/2027/03/05/permits?due=tomorrow";
const text = (text) => ({ kind: "text", text });
const image = (uri) => ({ kind: "image", uri });
const share = (...items) => routeArrival(null, { kind: "share", items });
const follow = (url, db = null) => routeArrival(db, { kind: "link", url });

describe("a share", () => {
  it.each([
    [[" Buy stamps\n"], "Buy stamps"],
    [["Buy stamps\r\nand envelopes"], "Buy stamps\r\nand envelopes"],
    [["See example.org/a"], "See example.org/a"],
    [[URL, URL], URL],
    [["Permits", URL], `Permits\n${URL}`],
    [[`Look at ${URL}`, URL], `Look at ${URL}`],
  ])("of %j has the text %j", async (texts, whole) => {
    expect((await share(...texts.map(text))).drafts.map((draft) => draft.text)).toEqual([whole]);
  });

  it("of a page is titled by it, and takes no date from its address", async () => {
    const context = { now: { date: "2027-01-07", time: "09:30" }, locale: "en-GB" };
    const suggest = async (...texts) =>
      suggestTask((await share(...texts.map(text))).drafts[0], context);
    expect(await suggest("Renew your permit", URL)).toMatchObject({
      title: { text: "Renew your permit" },
      due: null,
    });
    expect(await suggest(URL)).toMatchObject({ title: { text: URL }, due: null });
  });

  it("of images gives a draft each, with the caption, and counts what it left out", async () => {
    expect(
      await share(image("a"), { kind: "unsupported" }, image("b"), text("From Sam")),
    ).toMatchObject({
      drafts: [
        { images: [{ uri: "a" }], text: "From Sam" },
        { images: [{ uri: "b" }], text: "From Sam" },
      ],
      skippedCount: 1,
    });
  });

  it("knows a PDF by its type or its name, and leaves other files out", async () => {
    const files = [
      { name: "download", mimeType: "application/pdf" },
      { name: "Bill.PDF", mimeType: "application/octet-stream" },
      { name: "Photos.zip", mimeType: "application/zip" },
    ];
    expect(await share(...files.map((file) => ({ kind: "file", file })))).toMatchObject({
      drafts: [{ pdf: files[0] }, { pdf: files[1] }],
      skippedCount: 1,
    });
  });

  it.each([
    ["incoming.unsupported", []],
    ["incoming.unsupported", [{ kind: "unsupported" }, text(" ")]],
    ["incoming.tooLong", [text("a".repeat(100_001))]],
    ["incoming.tooManyImages", Array(21).fill(image("a"))],
  ])("is refused with %s", (key, items) => expect(share(...items)).rejects.toThrow(key));
});

describe("a deep link", () => {
  it.each([
    ["shuttertick://capture", { to: "capture" }],
    [" Shuttertick:///Capture/ ", { to: "capture" }],
    ["shuttertick://today?from=widget", { to: "today" }],
    ["shuttertick://new", { drafts: [{}] }],
    ["shuttertick://new?text=M%C3%BCll+raus%3F#top", { drafts: [{ text: "Müll raus?" }] }],
    ["shuttertick://new?text=20% off", { drafts: [{ text: "20% off" }] }],
    ["shuttertick://", { to: "nowhere" }],
    ["https://example.org/capture", { to: "nowhere" }],
  ])("%s leads to %j", async (url, route) => expect(await follow(url)).toMatchObject(route));

  it.each(["delete/all", "task", "task/1", "capture/now"])("to %s is refused", (path) =>
    expect(follow(`shuttertick://${path}`)).rejects.toThrow("incoming.unknownLink"),
  );

  it("follows a series, and opens the proof camera only for what is still open", async () => {
    const app = await launchTestApp();
    const repeatRule = { mode: "fixed", interval: 1, unit: "day" };
    const id = await addTask(app, "Lock up", "2027-01-07", { repeatRule, requireProof: true });
    const open = (kind, day) => app.read((db) => follow(taskLink(kind, id, day), db));
    expect(await open("proof", "2027-01-07")).toMatchObject({ to: "proof", taskId: id });

    await app.write((tx) => completeTask(tx, id));
    const [next] = await tasksThatAre(app, "open");
    expect(await open("proof", "2027-01-07")).toEqual({ to: "task", taskId: id });
    expect(await open("task", "2027-01-08")).toEqual({ to: "task", taskId: next.id });
  });
});
