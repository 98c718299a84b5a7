import { BYTES_PER_SECOND } from "@packages/domain/memo/wav";
import { expect } from "vitest";

import { writeInto } from "../native/fileUris";
import { adapterContract, contract } from "./contract";

const threeSeconds = (phone) =>
  writeInto(phone.folders.cache, "wav", new Uint8Array(3 * BYTES_PER_SECOND));

function play(player, uri, fromSec = 0) {
  const stopper = new AbortController();
  const positions = [];
  const onProgress = (position) => positions.push(position);
  const end = player.play({ uri, title: "Memo", fromSec, signal: stopper.signal, onProgress });
  return { end, positions, stop: () => stopper.abort() };
}

contract("a missing file is unplayable", async ({ player }, phone) => {
  const { end } = play(player, `${threeSeconds(phone)}.gone`);
  await phone.wait(1000);
  expect(await end).toBe("unplayable");
});

adapterContract(
  "a memo is stopped, and played on from there to its end",
  async ({ player }, phone) => {
    const uri = threeSeconds(phone);
    const first = play(player, uri);
    await phone.wait(1000);
    first.stop();
    expect([await first.end, first.positions.at(-1)]).toEqual(["stopped", 1]);

    const rest = play(player, uri, 1);
    await phone.wait(2100);
    expect([await rest.end, rest.positions[0]]).toEqual(["ended", expect.closeTo(1.1, 1)]);
  },
);
