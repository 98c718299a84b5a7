import { expect } from "vitest";

import { onIphone } from "../driver/phone";
import { addTask } from "../driver/steps";

onIphone(
  "the Archive has the newest first, is searched without accents, and reopens, deletes and erases",
  async (phone) => {
    await phone.open();
    await addTask(phone, "Order piñata");
    await phone.tap("Complete Order piñata");
    await phone.comeBackAt("2027-03-05T09:35");
    await addTask(phone, "Update résumé");
    await phone.tap("Complete Update résumé");
    await phone.comeBackAt("2027-03-10T12:00");
    await phone.tap("Review");
    await phone.tap("Archive");
    expect(phone.all("checkbox")).toEqual(["Reopen Update résumé", "Reopen Order piñata"]);
    await phone.see(/^Update résumé.*5 Mar, 09:35/);

    await phone.type("Search the Archive", "pinata");
    expect(phone.all("checkbox")).toEqual(["Reopen Order piñata"]);
    await phone.type("Search the Archive", "resume");
    expect(phone.all("checkbox")).toEqual(["Reopen Update résumé"]);
    await phone.tap("Reopen Update résumé");
    await phone.see("Nothing found");
    await phone.tap("Undo");
    await phone.see(/^Update résumé.*5 Mar, 09:35/);
    await phone.tap("Reopen Update résumé");
    await phone.see("Nothing found");
    await phone.tap("Clear the search");

    await phone.tap("Order piñata");
    await phone.tap("Delete task");
    await phone.tap("Delete");
    await phone.tap("Recently deleted");
    await phone.see(/^Order piñata.*30 days left/);
    await phone.tap("Erase all");
    await phone.tap("Erase");
    await phone.see("Nothing deleted");
    await phone.tap("Back");
    await phone.tap("Today");
    await phone.see("Complete Update résumé");
  },
  { now: "2027-03-05T09:30" },
);
