import { draftNotes } from "@packages/domain/draft/draftNotes";
import { proposeTask } from "@packages/domain/draft/proposeTask";
import { suggestPayment } from "@packages/domain/paymentCode/suggestPayment";
import { LANGUAGES } from "@packages/domain/text/languages";
import { i18n } from "@packages/i18n/translate";
import { describe, expect, it } from "vitest";

import { HOSPITAL_LETTER } from "../../../../test/letters";
import { launchSyncing } from "../../../../test/sync/syncingApp";

const letter = (ending) => `Birch Plumbing Ltd
2 Mill Lane, Northbrook NB1 2AA

Invoice 4471
Invoice date: 4 January 2027

Dear Mr Example,
Labour 180.00
Parts £62.40
Total £242.40
${ending}
Yours sincerely`;
const BILL = letter("Please pay by 26 January 2027.");
const DEBIT = letter("We will collect it by direct debit from GB83 LARK 0041 2755 1709 34.");

/** Saves a shared text as its review would. */
async function share(app, text, lng = "en") {
  const now = { date: "2027-01-07", time: "09:30" };
  const proposal = proposeTask(text, null, { now, locale: "en-GB" });
  const payment = suggestPayment(proposal.suggestion.document, []);
  const notes = draftNotes(proposal, payment, i18n.t("draft.notSynced", { lng }));
  await app.addTask("Post", "2027-01-26", { notes, payment });
  await app.sync();
  return notes;
}

it.each(LANGUAGES)("the line is known in %s", async (language) => {
  const app = await launchSyncing();
  await share(app, BILL, language);
  expect(app.item("Post").values.notes).toBe("");
});

it.each([HOSPITAL_LETTER, "Buy tickets\nThey cost £12 at the door."])(
  "any other shared text is synced whole",
  async (text) => {
    const app = await launchSyncing();
    await share(app, text);
    expect(app.item("Post").values.notes).toBe(text);
  },
);

describe.each(["calendar", "reminders"])("with the %s", (kind) => {
  async function launch() {
    const app = await launchSyncing({ kinds: [kind] });
    const bothNotes = async () => [(await app.task("Post")).notes, app.item("Post").values.notes];
    async function editItem(notes) {
      app.system.edit(app.item("Post").id, { notes });
      await app.sync();
      await app.sync();
    }
    return { app, bothNotes, editItem };
  }

  it.each([BILL, DEBIT])("a shared bill's items stay in the app", async (text) => {
    const { app, bothNotes } = await launch();
    await share(app, text);
    expect(await bothNotes()).toEqual([expect.stringContaining("Labour 180.00\nParts £62.40"), ""]);
  });

  it("what is typed on either side arrives, sums too, and the bill stays below it", async () => {
    const { app, bothNotes, editItem } = await launch();
    const bill = await share(app, BILL);
    await app.editTask("Post", { notes: `Tom owes £20${bill}` });
    await app.sync();
    expect(app.item("Post").values.notes).toBe("Tom owes £20");

    await editItem("Tom paid £15");
    expect(await bothNotes()).toEqual([`Tom paid £15\n\n${bill}`, "Tom paid £15"]);
    await editItem("");
    expect(await bothNotes()).toEqual([bill, ""]);
  });

  it("a line that is pasted into an item cuts nothing off there", async () => {
    const { app, bothNotes, editItem } = await launch();
    const bill = await share(app, BILL);
    const pasted = `${bill.split("\n")[0]}\nRing Tom`;
    await editItem(pasted);
    expect(await bothNotes()).toEqual([expect.stringContaining(`Ring Tom\n\n${bill}`), pasted]);
  });
});

it("a bill that meets the user's own event takes its notes, and gives none", async () => {
  const app = await launchSyncing();
  app.addEvent("Post", "2027-01-26", { notes: "Ring first" });
  const bill = await share(app, BILL);
  await app.sync();
  expect((await app.task("Post")).notes).toBe(`Ring first\n\n${bill}`);
  expect(app.item("Post").values.notes).toBe("Ring first");
});
