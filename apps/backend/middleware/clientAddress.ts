import type { Context } from "hono";

import { BlockList, type Socket, isIP, isIPv6 } from "node:net";

import { getConnInfo } from "@hono/node-server/conninfo";

const familyOf = (address: string) => (isIPv6(address) ? "ipv6" : "ipv4");

/** Without the brackets, port or IPv6 wrapping that proxies and dual-stack sockets add. */
const bare = (address: string) =>
  address
    .trim()
    .replace(/^\[(.*)\](:\d+)?$/, "$1")
    .replace(/^(?:::ffff:)?(\d+(?:\.\d+){3})(:\d+)?$/i, "$1");

/** One IPv6 subscriber has a whole /64 to choose addresses from. */
function subscriberOf(address: string): string {
  if (!isIPv6(address)) return address;
  const [head = [], tail = []] = address.split("::").map((half) => half.split(":").filter(Boolean));
  return [...head, ...Array(8 - head.length - tail.length).fill("0"), ...tail]
    .slice(0, 4)
    .map((group) => Number.parseInt(group, 16))
    .join(":");
}

export function createClientAddress(trustedProxies: string[]) {
  const proxies = new BlockList();
  for (const [address = "", prefix] of trustedProxies.map((range) => range.split("/"))) {
    if (prefix) proxies.addSubnet(address, Number(prefix), familyOf(address));
    else proxies.addAddress(address, familyOf(address));
  }
  const isProxy = (address: string) => proxies.check(address, familyOf(address));
  let shouldWarn = trustedProxies.length === 0;

  return {
    /** Names a request's sender: the nearest hop that is not one of our own proxies. */
    ofRequest(c: Context): string {
      let address = bare(getConnInfo(c).remote.address ?? "");
      const forwarded = c.req.header("X-Forwarded-For");
      if (forwarded && shouldWarn) {
        shouldWarn = false;
        console.warn(
          "A request was forwarded. Behind a proxy, set TRUSTED_PROXIES, or all visitors share one address's limits.",
        );
      }
      for (const hop of forwarded?.split(",").map(bare).reverse() ?? []) {
        if (!isProxy(address) || !isIP(hop)) break;
        address = hop;
      }
      return subscriberOf(address);
    },
    /** Null for one of our own proxies, whose connections carry everyone's requests. */
    ofConnection({ remoteAddress = "" }: Socket): string | null {
      const address = bare(remoteAddress);
      return isProxy(address) ? null : subscriberOf(address);
    },
  };
}
