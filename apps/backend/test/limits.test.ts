import { expect, onTestFinished, test } from "vitest";

import { createMemoryRepository } from "../../../dev/share/memoryShareRepository";
import { serveShares } from "../../../test/share/serveShares";
import { wireList } from "../../../test/share/wireList";
import { readConfig } from "../config";

const DATABASE_URL = "postgres://user:hunter2@host/name";

async function serve(env) {
  const server = await serveShares(createMemoryRepository(), { env });
  onTestFinished(server.close);
  return () => wireList(server.url, ["Lemonade"]);
}

test("writes are limited, new lists more tightly, and reads apart from both", async () => {
  const newList = await serve({ RATE_LIMIT_PER_MINUTE: "4" });
  const list = newList();
  const answers = [
    await list.put(1),
    await newList().put(1),
    await list.put(2),
    await list.tick(0),
    await list.tick(0),
    await list.get(),
  ];
  expect(answers.map(({ status }) => status)).toEqual([200, 429, 200, 200, 429, 200]);
  expect(Number(answers[4].headers.get("Retry-After"))).toBeGreaterThan(0);
});

test.each([
  ["", "192.0.2.1", "192.0.2.2", true],
  ["10.0.0.1", "192.0.2.1", "192.0.2.2", true],
  ["127.0.0.1", "192.0.2.1", "192.0.2.2", false],
  ["127.0.0.1", "192.0.2.8, 192.0.2.1", "192.0.2.9, 192.0.2.1:4000", true],
  ["127.0.0.1, 10.0.0.0/8", "192.0.2.1, 10.1.1.1", "192.0.2.2, 10.1.1.1", false],
  ["127.0.0.1", "2001:db8::1", "2001:DB8:0:0:ffff::2", true],
  ["127.0.0.1", "2001:db8::1", "2001:db8:0:1::1", false],
])(
  "with proxies '%s', are '%s' and '%s' one client? %s",
  async (proxies, first, second, isSame) => {
    const list = (await serve({ RATE_LIMIT_PER_MINUTE: "1", TRUSTED_PROXIES: proxies }))();
    await list.revoke({ "X-Forwarded-For": first });
    expect((await list.revoke({ "X-Forwarded-For": second })).status).toBe(isSame ? 429 : 401);
  },
);

test("wrong settings are each named, without their values, and empty ones take the default", () => {
  expect(readConfig({ DATABASE_URL, PORT: " " })).toMatchObject({
    PORT: 3000,
    RATE_LIMIT_PER_MINUTE: 600,
  });
  const wrong = () =>
    readConfig({ DATABASE_URL: "mysql://hunter2", PORT: "http", TRUSTED_PROXIES: "nginx" });
  expect(wrong).toThrow(/^DATABASE_URL must .*\nPORT must .*\nTRUSTED_PROXIES must /);
  expect(wrong).not.toThrow(/hunter2/);
});
