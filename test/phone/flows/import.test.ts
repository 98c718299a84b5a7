import { expect } from "vitest";

import { BIN_CALENDAR } from "../../import/importFiles";
import { onBothPhones } from "../driver/phone";
import { linkToFile, openLink } from "../native/linking";

onBothPhones(
  "a bin calendar opens a closed app, is exported and read again, and reminds",
  async (phone) => {
    await openLink(phone, linkToFile(phone, "bins-2027.ics", BIN_CALENDAR));
    await phone.see("105 dates with 4 titles. 2 past dates are left out.");
    await phone.tap("Christmas trees");
    await phone.tap("Add 3 tasks");
    await phone.see("3 tasks added");

    await phone.tap("More actions");
    await phone.tap("Export as CSV");
    await phone.until(() => expect(phone.sharing.shared).toHaveLength(1));
    const [csv] = phone.sharing.shared;
    expect(csv).toMatchObject({ name: "Bins 2027-01-07.csv", mimeType: "text/csv" });

    phone.sharing.choose(csv);
    await phone.tap("Back");
    await phone.tap("Settings");
    await phone.tap("Import tasks");
    await phone.see("3 tasks. 3 are already in Shuttertick.");

    phone.kill();
    await phone.waitUntil("2027-01-11T09:01");
    expect(JSON.stringify(phone.notifier.fired)).toContain("Recycling");
  },
);
