import { expect, it } from "vitest";

import { launchSyncing } from "../../../../test/sync/syncingApp";
import { lists } from "../../rows/list/listTables";
import { languageSetting } from "../../rows/settings/displaySettings";
import { writeSetting } from "../../rows/settings/setting";

it("a German name that the app stores has none of the screens' soft hyphens", async () => {
  const app = await launchSyncing({ kinds: ["reminders"] });
  await app.write((tx) => writeSetting(tx, languageSetting, "de"));
  app.system.add("To do", { title: "Milch" });
  await app.sync();
  const names = (await app.read((db) => db.select().from(lists))).map(({ name }) => name);
  expect(names).toContain("Erinnerungen");
});
