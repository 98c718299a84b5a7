import { readFileSync } from "node:fs";

import { expect } from "vitest";

import { writeInto } from "../native/fileUris";
import { linkToFile, sendLink } from "../native/linking";
import { sendShare } from "../native/sharing";
import { adapterContract, contract, heardFrom } from "./contract";

async function arrive(phone, arrival) {
  if (!phone.app) phone.incoming.send(arrival);
  else if (arrival.kind === "link") sendLink(phone, arrival.url);
  else sendShare(phone, arrival.items);
  await phone.wait(0);
}

const link = { kind: "link", url: "shuttertick://capture" };
const share = { kind: "share", items: [{ kind: "text", text: "https://example.org/permits" }] };

for (const [launch, later] of [
  [link, share],
  [share, link],
])
  contract(
    `the ${launch.kind} that launched the app is told first, and each arrival once`,
    async ({ incoming }, phone) => {
      await arrive(phone, launch);
      const arrivals = [];
      const stop = incoming.onArrival((arrival) => arrivals.push(arrival));
      await phone.wait(0);
      await arrive(phone, later);
      stop();

      const again = heardFrom(incoming.onArrival);
      await phone.wait(0);
      expect([arrivals, again]).toEqual([[launch, later], []]);
    },
  );

adapterContract(
  "a shared image outlasts the share, and a song is unsupported",
  async ({ incoming }, phone) => {
    const file = (mimeType) => ({
      mimeType,
      uri: writeInto(phone.folders.outside, "bin", mimeType),
    });
    const arrivals = heardFrom(incoming.onArrival);
    await phone.wait(0);
    sendShare(phone, [file("image/png"), file("audio/mpeg")]);
    await phone.wait(0);

    expect(arrivals).toMatchObject([{ items: [{ kind: "image" }, { kind: "unsupported" }] }]);
    expect(readFileSync(new URL(arrivals[0].items[0].uri), "utf8")).toBe("image/png");
  },
);

adapterContract(
  "a file comes the same way from the share menu and from Open with",
  async ({ incoming }, phone) => {
    const arrivals = heardFrom(incoming.onArrival);
    await phone.wait(0);
    sendLink(phone, linkToFile(phone, "Gebühren 2027.pdf", "opened"));
    await phone.wait(0);
    const mimeType = "application/pdf";
    sendShare(phone, [{ mimeType, uri: writeInto(phone.folders.outside, "bin", "shared") }]);
    await phone.wait(0);

    const files = arrivals.map(({ items }) => items[0].file);
    expect(files).toMatchObject([{ name: "Gebühren 2027.pdf", mimeType, size: 6 }, { mimeType }]);
    expect(files.map(({ uri }) => readFileSync(new URL(uri), "utf8"))).toEqual([
      "opened",
      "shared",
    ]);
    expect(await phone.files.list("Inbox")).toEqual([]);
  },
);
