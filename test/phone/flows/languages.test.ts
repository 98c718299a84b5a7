import { LANGUAGES } from "@packages/domain/text/languages";
import { i18n } from "@packages/i18n/translate";
import { expect } from "vitest";

import { onBothPhones } from "../driver/phone";
import { codeRunBy } from "../host/bundles";

onBothPhones(
  "a French phone loads only French, writes 1er, and counts 0 and 1 in the singular",
  async (phone) => {
    const code = await codeRunBy(phone.platform, async () => {
      await phone.open();
      await phone.see(/^jeudi 7 janvier/i);
      await phone.wait(5000);
    });
    const hasRun = (language) =>
      code.includes(`"myWeek": "${i18n.t("review.myWeek", { lng: language })}"`);
    expect(LANGUAGES.filter(hasRun)).toEqual(["fr"]);

    for (const title of ["Pain", "Lait"]) {
      await phone.type("Ajouter une tâche", `${title} aujourd’hui`);
      await phone.pressReturn("Ajouter une tâche");
    }
    await phone.type("Ajouter une tâche", "Loyer le 1er février");
    await phone.see("lun. 1er févr.");
    await phone.type("Ajouter une tâche", "");
    await phone.tap("Sélectionner");
    await phone.see("0 tâche");
    await phone.tap("Pain");
    await phone.see("1 tâche");
    await phone.tap("Lait");
    await phone.see("2 tâches");
  },
  { locale: "fr-FR" },
);
