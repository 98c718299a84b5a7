import { createHash, randomBytes, randomUUID } from "node:crypto";

type Headers = Record<string, string>;

/** Of the two lists in each release's dump. */
export const RELEASED_SECRETS = { list: "A".repeat(43), revoked: "E".repeat(43) };

export const newItem = (title: string) => ({ id: randomUUID(), title, ticks: [] as string[] });

/** A list as any client of the protocol sees it. It shares no code with the app or the server. */
export function wireList(
  server: string,
  titles: string[],
  secret = randomBytes(32).toString("base64url"),
) {
  const digest = createHash("sha256").update(`share-id:${secret}`).digest();
  const shareId = digest.subarray(0, 16).toString("base64url");
  const items = titles.map(newItem);
  const asOwner = { Authorization: `Bearer ${secret}` };

  function at(origin: string) {
    const url = `${origin}/lists/${shareId}`;
    async function send(method: string, path: string, headers: Headers, body?: unknown) {
      const response = await fetch(url + path, {
        method,
        headers: { Accept: "application/json", "Content-Type": "application/json", ...headers },
        body: typeof body === "object" ? JSON.stringify(body) : (body as string),
        redirect: "manual",
      });
      const text = await response.text();
      const json = response.headers.get("Content-Type")?.includes("json") && JSON.parse(text);
      return { status: response.status, headers: response.headers, text, json };
    }
    const get = (headers: Headers = {}) => send("GET", "", headers);
    return {
      url,
      send,
      get,
      getAsOwner: () => get(asOwner),
      waitPast: (seen: { headers: Response["headers"] }, seconds = 25) =>
        get({ "If-None-Match": seen.headers.get("ETag") ?? "", Prefer: `wait=${seconds}` }),
      put: (seq: number, fields = {}, headers: Headers = asOwner) =>
        send("PUT", "", headers, { v: 1, seq, name: "Picnic", items, retract: [], ...fields }),
      tick: (index: number, tickId: string = randomUUID(), done = true) =>
        send("POST", "/ticks", {}, { v: 1, itemId: items[index]?.id, tickId, done }),
      revoke: (headers: Headers = asOwner) => send("DELETE", "", headers),
    };
  }
  return { secret, shareId, items, at, ...at(server) };
}
