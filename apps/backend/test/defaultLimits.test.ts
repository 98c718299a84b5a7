import { connect } from "node:net";

import { afterEach, beforeEach, expect, onTestFinished, test, vi } from "vitest";

import { createMemoryRepository } from "../../../dev/share/memoryShareRepository";
import { serveShares } from "../../../test/share/serveShares";
import { wireList } from "../../../test/share/wireList";

const LARGEST = Array(500).fill("🧺".repeat(200));
const MINUTE = 60_000;
const MIB = 1024 * 1024;
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const statusesOf = async (answers) => (await Promise.all(answers)).map(({ status }) => status);

// Allowances refill only when a test moves this clock.
beforeEach(() => void vi.useFakeTimers({ toFake: ["performance"] }));
afterEach(() => void vi.useRealTimers());

async function serve(options?) {
  const repository = createMemoryRepository();
  const server = await serveShares(repository, options);
  onTestFinished(server.close);
  return {
    ...server,
    repository,
    newList: (titles = ["Lemonade"]) => wireList(server.url, titles),
  };
}

/** How many answers in a row are 200, before a 429 that says when to come back. */
async function countUntilLimited(send) {
  for (let count = 0; count < 10_000; count++) {
    const { status, headers } = await send(count);
    if (status === 200) continue;
    expect([status, Number(headers.get("Retry-After")) > 0]).toEqual([429, true]);
    return count;
  }
}

/** Sends `text` and no more. Resolves to the status of the answer, or 0 if there is none. */
function sendAndStall(server, text) {
  const socket = connect(server.port, "127.0.0.1").on("error", () => {});
  onTestFinished(() => void socket.destroy());
  socket.write(text);
  return new Promise((resolve) =>
    socket
      .once("data", (answer) => resolve(Number(String(answer).split(" ")[1])))
      .once("close", () => resolve(0)),
  );
}

const halfAPut = (list, length, from = "192.0.2.1") =>
  `PUT /lists/${list.shareId} HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer ${list.secret}\r\n` +
  `X-Forwarded-For: ${from}\r\nContent-Type: application/json\r\nContent-Length: ${length}\r\n\r\n{"v":1,`;

const firstOf = (count, promises) =>
  new Promise((resolve) => {
    const results = [];
    for (const promise of promises)
      promise.then((result) => results.push(result) === count && resolve([...results]));
  });

test("a class of 35 behind one address publishes, watches and ticks, all in one instant", async () => {
  const { newList } = await serve();
  const list = newList(times(350, (n) => `Exercise ${n}`));
  await list.put(1);
  const statuses = await statusesOf(times(35, () => newList(Array(50).fill("Homework")).put(1)));
  for (let round = 0; round < 10; round++) {
    const seen = await list.get();
    const answers = times(35, (pupil) => [
      list.get({ Accept: "text/html" }),
      list.waitPast(seen),
      list.tick(round * 35 + pupil),
    ]);
    statuses.push(...(await statusesOf(answers.flat())));
  }
  expect(new Set(statuses)).toEqual(new Set([200]));
});

test("one address adds 4 MB at once and as much a day, and can always shorten or revoke a list", async () => {
  const { newList, repository } = await serve();
  const first = newList(LARGEST);
  await first.put(1);
  for (let minute = 0; minute < 5; minute++) {
    await countUntilLimited(() => newList(LARGEST).put(1));
    vi.advanceTimersByTime(MINUTE);
  }
  expect((await repository.totalBytes()) / MIB).toBeCloseTo(4, 0);
  expect((await first.put(2, { items: [] })).status).toBe(200);
  expect((await first.revoke()).status).toBe(204);

  vi.advanceTimersByTime(24 * 60 * MINUTE);
  expect(await countUntilLimited(() => newList(LARGEST).put(1))).toBe(9);
});

test("rewriting the largest list is limited too, though it adds nothing", async () => {
  const list = (await serve()).newList(LARGEST);
  expect(await countUntilLimited((count) => list.put(count + 1))).toBe(12);
});

test("reads are limited, and large answers and further pages count for more", async () => {
  const { newList } = await serve();
  const [small, large] = [newList(), newList(LARGEST)];
  await Promise.all([small.put(1), large.put(1)]);
  const page = (list) => list.send("GET", "?from=1", { Accept: "text/html" });
  for (let count = 0; count < 590; count++) await page(small);
  expect(await countUntilLimited(() => large.get())).toBe(14);
  expect(await countUntilLimited(() => small.get({ Prefer: "wait=25" }))).toBe(1);
  expect((await small.tick(0)).status).toBe(200);
});

test("an address's 201st waiting request is answered at once", async () => {
  const list = (await serve()).newList();
  await list.put(1);
  const seen = await list.get();
  const waiting = times(205, () => list.waitPast(seen));
  await firstOf(5, waiting);
  const ticked = await list.tick(0);
  expect((await statusesOf(waiting)).sort()).toEqual([
    ...Array(200).fill(200),
    ...Array(5).fill(304),
  ]);

  const again = list.waitPast(ticked);
  await list.get().then(() => list.revoke());
  expect((await again).status).toBe(410);
});

test.each([
  [1000, 128],
  [MIB, 4],
])("of 250 stalled uploads of %i bytes from one address, %i are held", async (length, held) => {
  const server = await serve({ env: { TRUSTED_PROXIES: "127.0.0.1" }, receiveWithinMs: MINUTE });
  const list = server.newList();
  const stalled = times(250, () => sendAndStall(server, halfAPut(list, length)));
  expect(await firstOf(250 - held, stalled)).toEqual(Array(250 - held).fill(429));
  expect((await list.put(1)).status).toBe(200);
});

test("stalled uploads from many addresses are capped together, and keep no ordinary write out", async () => {
  const server = await serve({ env: { TRUSTED_PROXIES: "127.0.0.1" }, receiveWithinMs: MINUTE });
  const list = server.newList();
  const stalled = times(40, (n) => sendAndStall(server, halfAPut(list, MIB, `192.0.2.${n}`)));
  expect(await firstOf(8, stalled)).toEqual(Array(8).fill(503));
  expect([(await list.put(1)).status, (await list.tick(0)).status]).toEqual([200, 200]);
});

test("a request that stalls is dropped and frees its room, while one that waits for a change stays", async () => {
  const server = await serve({ receiveWithinMs: 1500 });
  const list = server.newList();
  await list.put(1);
  const waiting = list.waitPast(await list.get());
  const texts = [...Array(4).fill(halfAPut(list, MIB)), "GET /health HTTP/1.1\r\nHo", ""];
  expect(await Promise.all(texts.map((text) => sendAndStall(server, text)))).toEqual(
    Array(6).fill(408),
  );
  await expect.poll(async () => (await list.tick(0)).status).toBe(200);
  expect((await waiting).status).toBe(200);
});

test("an address's 601st connection is closed", async () => {
  const server = await serve({ receiveWithinMs: MINUTE });
  expect(
    await firstOf(
      3,
      times(603, () => sendAndStall(server, "")),
    ),
  ).toEqual([0, 0, 0]);
});
