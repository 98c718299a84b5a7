import { expect } from "vitest";

import { contract, heardFrom } from "./contract";

const ask = (network, request = {}) =>
  network.request(`${network.serverUrl}/lists/1`, {
    method: "GET",
    headers: {},
    signal: new AbortController().signal,
    ...request,
  });

contract(
  "a request and its reply arrive whole, whatever the status",
  async ({ network }, phone) => {
    phone.network.routeTo(async (request) => {
      const echo = [
        request.method,
        request.url,
        request.headers.get("If-Match"),
        await request.text(),
      ];
      return new Response(echo.join(" "), { status: 409, headers: { ETag: "2" } });
    });
    const reply = await ask(network, {
      method: "PUT",
      headers: { "If-Match": "1" },
      body: "Grüße 🧾",
    });
    expect(reply).toMatchObject({
      status: 409,
      text: "PUT https://share.example/lists/1 1 Grüße 🧾",
    });
    expect([reply.header("etag"), reply.header("Retry-After")]).toEqual(["2", null]);
  },
);

contract(
  "an aborted request, or one that loses its connection, is unreachable",
  async ({ network }, phone) => {
    phone.network.routeTo(() => new Promise(() => {}));
    const stopper = new AbortController();
    const [aborted, cutOff] = [ask(network, { signal: stopper.signal }), ask(network)];
    await phone.wait(0);
    stopper.abort();
    expect(await aborted).toBe("unreachable");
    phone.network.setOnline(false);
    expect(await cutOff).toBe("unreachable");
  },
);

contract("joining a network is told", async ({ network }, phone) => {
  phone.network.setOnline(false);
  const connections = heardFrom(network.onConnected);
  await phone.wait(1000);
  expect(connections).toHaveLength(0);
  phone.network.setOnline(true);
  await phone.wait(1000);
  expect(connections).not.toHaveLength(0);
});
