import { expect } from "vitest";

import { createMemoryShareServer } from "../../share/memoryShareServer";
import { onBothPhones } from "../driver/phone";
import { addTask } from "../driver/steps";
import { clipboard } from "../native/clipboard";

onBothPhones(
  "check 8: a tick on the shared link shows in the app within a minute of being online",
  async (phone) => {
    const server = createMemoryShareServer();
    phone.network.routeTo(server.answer);
    await phone.open();
    for (const title of ["Tent pegs", "Pack stove"]) await addTask(phone, title);
    await phone.tap("Lists");
    await phone.tap("Inbox");
    await phone.tap("Share list");
    await phone.tap("Create link");
    await phone.tap("Copy link");
    await phone.tap("Dismiss");

    phone.network.setOnline(false);
    const shareId = clipboard(phone).text.split("/").at(-1);
    const { items } = await server.view(shareId);
    await server.tick(shareId, items.find(({ title }) => title === "Pack stove").id);
    await phone.wait(600_000);
    expect(phone.shows("Complete Pack stove")).toBe(true);

    phone.network.setOnline(true);
    await phone.until(() => expect(phone.shows("Complete Pack stove")).toBe(false), 60_000);
    await phone.see("Complete Tent pegs");
  },
);
