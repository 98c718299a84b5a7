import { EMPTY_PAYMENT } from "@packages/domain/payment/paymentSchema";
import { expect, it } from "vitest";

import { launchTestApp } from "../../../../test/testApp";
import {
  addAttachment,
  editAttachment,
  removeAttachment,
} from "../../commands/attachment/attachmentCommands";
import { setPayment } from "../../commands/payment/paymentCommands";
import { completeTask } from "../../commands/task/completeTask";
import { createTasks } from "../../commands/task/createTasks";
import { deleteTasks } from "../../commands/task/deleteTasks";
import { editTask } from "../../commands/task/editTask";
import { requireTask } from "../../rows/task/taskRows";
import { createMatchMemory } from "./matchMemory";
import { searchTasks } from "./searchQuery";

async function appWith(drafts) {
  const app = await launchTestApp();
  const ids = await app.write((tx) => createTasks(tx, drafts));
  const find = async (query, scope = ["open", "done"], limit = 20) =>
    (await app.read((db) => searchTasks(db, query, scope, limit))).tasks;
  const titles = async (...search) => (await find(...search)).map((task) => task.title);
  return { app, ids, find, titles };
}

const shown = (pieces) =>
  pieces.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join("");

it("finds archived tasks without their accents, and lists the Archive newest first", async () => {
  const { app, ids, titles } = await appWith([
    { title: "Order piñata" },
    { title: "Update résumé" },
    { title: "Fill the piñata" },
  ]);
  await app.write((tx) => completeTask(tx, ids[0], { at: tx.now.instant - 1000 }));
  await app.write((tx) => completeTask(tx, ids[1]));

  expect(await titles("pinata", ["done"])).toEqual(["Order piñata"]);
  expect(await titles("resume", ["done"])).toEqual(["Update résumé"]);
  expect(await titles("", ["done"])).toEqual(["Update résumé", "Order piñata"]);
  expect(await titles("pinata")).toEqual(["Fill the piñata", "Order piñata"]);
});

it("finds words in any order across title, notes, photo and memo, and shows where", async () => {
  const { find, titles } = await appWith([
    {
      title: "Pay the bill",
      notes: "Account 4711",
      attachments: [
        { kind: "photo", filePath: "media/a.jpg", ocrText: "Northbrook Water\nYour bill" },
        { kind: "voiceMemo", filePath: "media/a.wav", transcript: "Ask about direct debit" },
      ],
    },
    { title: "Walk to Northbrook" },
  ]);
  const excerpts = async (query) =>
    (await find(query))[0].match.excerpts.map(({ source, pieces }) => [source, shown(pieces)]);

  expect(await titles("debit NORTHBROOK 4711 pay")).toEqual(["Pay the bill"]);
  expect(await titles("northbrook gas")).toEqual([]);
  expect(shown((await find("bill pay"))[0].match.title)).toBe("[Pay] the [bill]");
  expect(await excerpts("bill")).toEqual([]);
  expect(await excerpts("471")).toEqual([["notes", "Account [471]1"]]);
  expect(await excerpts("debit water northbrook")).toEqual([
    ["photo", "[Northbrook] [Water] Your bill"],
    ["voiceMemo", "Ask about direct [debit]"],
  ]);
});

it("takes signs literally", async () => {
  const special = ["50% off", "a_b", "C:\\temp", "2*3", "[x]", "why?"];
  const { titles } = await appWith([...special, "50 off", "axb"].map((title) => ({ title })));
  const found = await Promise.all([..."%_\\*[?"].map((character) => titles(character)));
  expect(found).toEqual(special.map((title) => [title]));
});

it("finds phrases, grouped numbers and spelled-out umlauts in any text, but not across two", async () => {
  const { find, titles } = await appWith([
    {
      title: "Pay the water",
      notes: "Bill from Frau Müller",
      steps: [{ title: "Ask for the Wi-Fi code" }],
      attachments: [{ kind: "photo", filePath: "media/a.jpg", ocrText: "Konto 4410 2287\n9031" }],
    },
  ]);
  const excerpt = async (query) => shown((await find(query))[0].match.excerpts[0].pieces);
  expect(await excerpt("mueller")).toBe("Bill from Frau [Müller]");
  expect(await excerpt('"from frau"')).toBe("Bill [from Frau] Müller");
  expect(await excerpt("wifi")).toBe("Ask for the [Wi-Fi] code");
  expect(await excerpt("441022879031")).toBe("Konto [4410 2287 9031]");
  expect(await titles('"water bill"')).toEqual([]);
  expect(await titles('"water ask"')).toEqual([]);
});

it("follows edits and leaves out deleted tasks", async () => {
  const { app, ids, titles } = await appWith([{ title: "Call Ada" }, { title: "Call Bob" }]);
  await app.write(async (tx) => {
    await editTask(tx, ids[0], { title: "Call Eve" });
    await deleteTasks(tx, [await requireTask(tx.db, ids[1])]);
  });
  expect(await titles("call")).toEqual(["Call Eve"]);
  expect(await titles("ada")).toEqual([]);
});

it("follows attachments that are added, transcribed, replaced and removed", async () => {
  const photo = (ocrText) => ({ kind: "proofPhoto", filePath: "media/a.jpg", ocrText });
  const { app, ids, titles } = await appWith([{ title: "Pay", attachments: [photo("water")] }]);
  const found = async (...words) =>
    (await Promise.all(words.map(async (word) => ((await titles(word))[0] ? [word] : [])))).flat();

  const memo = await app.write((tx) =>
    addAttachment(tx, ids[0], { kind: "voiceMemo", filePath: "media/a.wav" }),
  );
  await app.write((tx) => editAttachment(tx, memo, { transcript: "debit" }));
  await app.write((tx) => editTask(tx, ids[0], { title: "Settle" }));
  expect(await found("pay", "settle water debit", "waterdebit")).toEqual(["settle water debit"]);

  await app.write((tx) => addAttachment(tx, ids[0], photo("gas")));
  expect(await found("water", "gas", "debit")).toEqual(["gas", "debit"]);
  await app.write((tx) => removeAttachment(tx, memo));
  expect(await found("gas", "debit")).toEqual(["gas"]);
});

it("finds the one task that joins two common words, and pages a common word", async () => {
  const many = Array.from({ length: 1200 }, (_, index) => ({
    title: `${index % 2 ? "Green" : "Apple"} ${index}`,
  }));
  const { titles } = await appWith([
    ...many,
    { title: "Green apple", due: { date: "2027-05-01", time: null } },
  ]);
  expect(await titles("apple green")).toEqual(["Green apple"]);
  expect(await titles("apple", ["open", "done"], 3)).toEqual(["Green apple", "Apple 0", "Apple 2"]);
});

it("finds a task by its payment, for as long as it has that", async () => {
  const payment = { ...EMPTY_PAYMENT, payee: "Birch Ltd", reference: "BP-20417" };
  const { app, ids, find } = await appWith([{ title: "Plumber", payment }]);
  const [excerpt] = (await find("20417"))[0].match.excerpts;
  expect([excerpt.source, shown(excerpt.pieces)]).toEqual(["payment", "Birch Ltd BP-[20417]"]);
  await app.write((tx) => setPayment(tx, ids[0], null));
  expect(await find("20417")).toEqual([]);
});

it("finds the same with a match memory, while the words and the tasks change", async () => {
  const { app, ids } = await appWith([
    { title: "Call Müller" },
    { title: "Call the mill", notes: "About the mules" },
    { title: "Muesli" },
  ]);
  const { findMatches, noteChange } = createMatchMemory();
  app.store.onChange(noteChange);
  async function expectSame(...queries) {
    for (const query of queries) {
      const search = (findIds) =>
        app.read((db) => searchTasks(db, query, ["open", "done"], 20, undefined, findIds));
      expect(await search(findMatches), query).toEqual(await search());
    }
  }

  await expectSame("m", "mu", "mü", "mül", "mul", "mule", "mule c", "mule", "", "mue", "call");
  await app.write((tx) => completeTask(tx, ids[0]));
  await expectSame("call");
  await app.write((tx) => editTask(tx, ids[2], { title: "Call about muesli" }));
  await expectSame("call", "call gas");
  const photo = { kind: "photo", filePath: "media/a.jpg", ocrText: "Gas" };
  await app.write((tx) => addAttachment(tx, ids[1], photo));
  await expectSame("call gas");
});
