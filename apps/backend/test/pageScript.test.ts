import { randomUUID } from "node:crypto";

import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";

import { createMemoryRepository } from "../../../dev/share/memoryShareRepository";
import { hotelPortal } from "../../../test/fakeNetwork";
import { serveShares } from "../../../test/share/serveShares";
import { wireList } from "../../../test/share/wireList";
import { createConnection } from "../feature/share/page/script/connection";
import { createLiveList } from "../feature/share/page/script/liveList";

let server: Awaited<ReturnType<typeof serveShares>>;
beforeAll(async () => {
  server = await serveShares(createMemoryRepository());
});
afterAll(() => server.close());

const online = (path, init) => fetch(server.url + path, init);
const noSignal = () => Promise.reject(new TypeError("Failed to fetch"));
const doneOnServer = async (shared) => (await shared.get()).json.items.map(({ done }) => done);

async function publish() {
  const shared = wireList(server.url, ["Lemonade", "Blanket"]);
  await shared.put(1);
  return shared;
}

const storageWith = (text = null) => ({
  read: () => text,
  write(next) {
    text = next;
  },
});

/** The page's script without its elements. */
function openPage(shared, { storage = storageWith(), internet = online } = {}) {
  const notices = [];
  const items = shared.items.map(({ id, title }) => ({ id, title, done: false }));
  const list = createLiveList({ name: "Picnic", items }, storage, (notice) => notices.push(notice));
  const connection = createConnection(list, `/lists/${shared.shareId}`, (path, init) =>
    internet(path, init),
  );
  const ended = connection.run(() => {});
  function connectTo(next) {
    internet = next;
    connection.wake();
  }
  onTestFinished(() => connectTo(() => new Promise(() => {})));
  return {
    ...list,
    ...connection,
    notices,
    ended,
    connectTo,
    tap(index) {
      list.toggle(shared.items[index].id);
      connection.wake();
    },
  };
}

test.each([
  ["no signal", noSignal],
  ["a hotel's portal", async (path, init) => hotelPortal(new Request(server.url + path, init))],
  [
    "another list's answer",
    async () => Response.json({ v: 1, shareId: "other", error: "revoked" }),
  ],
  ["a busy server", async () => new Response(null, { status: 429 })],
])("with %s a tick shows as not sent, and is sent later", async (_name, internet) => {
  const shared = await publish();
  const page = openPage(shared, { internet });
  page.tap(1);
  await expect.poll(page.status).toBe("waiting");
  expect(page.items()).toMatchObject([{ isUnsent: false }, { done: true, isUnsent: true }]);

  page.connectTo(online);
  await expect.poll(page.status).toBe("upToDate");
  expect(page.items()[1]).toMatchObject({ done: true, isUnsent: false });
  expect(await doneOnServer(shared)).toEqual([false, true]);
});

test("a tick that is taken back while it is on its way ends up taken back", async () => {
  const shared = await publish();
  const page = openPage(shared, {
    async internet(path, init) {
      const response = await online(path, init);
      if (init.body?.includes('"done":true')) page.tap(0);
      return response;
    },
  });
  page.tap(0);
  await expect.poll(page.status).toBe("upToDate");
  expect([page.items()[0].done, await doneOnServer(shared)]).toEqual([false, [false, false]]);
});

test("others' ticks arrive and can't be taken back, and a removed item says so", async () => {
  const shared = await publish();
  const page = openPage(shared);
  await shared.tick(0);
  await expect.poll(() => page.items()[0].done).toBe(true);
  page.tap(0);

  page.connectTo(noSignal);
  page.tap(1);
  await shared.put(2, { items: [shared.items[0]] });
  page.connectTo(online);
  await expect.poll(() => page.notices).toEqual(["notYours", "removed"]);
  expect([page.unsent(), await doneOnServer(shared)]).toEqual([[], [true]]);

  await shared.revoke();
  page.wake();
  await page.ended;
});

test("a tick that version 1.0.0's page left unsent is sent at the next visit", async () => {
  const shared = await publish();
  const left = { [randomUUID()]: { itemId: shared.items[1].id, done: true } };
  openPage(shared, { storage: storageWith(JSON.stringify(left)) });
  await expect.poll(() => doneOnServer(shared)).toEqual([false, true]);
});

function refuse() {
  throw new Error("SecurityError");
}

test.each([
  ["is refused", { read: refuse, write: refuse }],
  ["is full", { read: () => null, write: refuse }],
  ["holds something else", storageWith('{"a":null')],
])("when storage %s, ticks are sent and can be taken back", async (_name, storage) => {
  const shared = await publish();
  const page = openPage(shared, { storage });
  page.tap(0);
  await expect.poll(() => doneOnServer(shared)).toEqual([true, false]);
  page.tap(0);
  await expect.poll(() => doneOnServer(shared)).toEqual([false, false]);
});
