import { expect } from "vitest";

import { contract } from "./contract";

contract(
  "sound comes with its rate until the microphone is closed",
  async ({ recorder }, phone) => {
    phone.permissions.set("microphone", "granted");
    const sounds = [];
    const microphone = await recorder.open((sound) => sounds.push(sound));
    phone.recorder.hum(1);
    await phone.wait(0);
    microphone.close();
    phone.recorder.hum(1);
    await phone.wait(0);

    expect(
      sounds.reduce((sum, each) => sum + each.samples.length / each.sampleRate, 0),
    ).toBeCloseTo(1);
    expect(Math.max(...sounds[0].samples)).toBeCloseTo(0.5);
    expect(phone.recorder.isOpen()).toBe(false);
  },
);

contract("a microphone that a call has is unavailable", async ({ recorder }, phone) => {
  phone.permissions.set("microphone", "granted");
  phone.recorder.setBusy(true);
  expect(await recorder.open(() => {})).toBe("unavailable");
});
