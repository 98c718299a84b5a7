import { expect, test } from "./support/test";

const surface = (panel, name) => panel.getByRole("figure", { name });
const press = (app, name, button) =>
  app.controls((panel) =>
    surface(panel, name).getByRole("button", { name: button, exact: true }).click(),
  );
const expectShown = (app, name, text) =>
  app.controls((panel) => expect(surface(panel, name)).toContainText(text));
const setClosed = (app, isClosed) =>
  app.controls((panel) => panel.getByLabel("As if the app were closed").setChecked(isClosed));

test("a widget stays right with the app closed, and its tick is applied once the app runs", async ({
  app,
}) => {
  await app.launch();
  await app.addTask("Post parcel today 5pm");
  await app.addTask("Hand in keys tomorrow 10am");
  await expectShown(app, "Home screen", /1 to do.*Post parcel.*Hand in keys Tomorrow, 10:00/);

  await setClosed(app, true);
  await press(app, "Home screen", "Complete Post parcel");
  await expectShown(app, "Home screen", "All done");
  await expect(app.row("Post parcel")).toBeVisible();
  await app.setClock("2027-01-08T00:30");
  await expectShown(app, "Lock screen", /1 to do.*Hand in keys Today, 10:00/);

  await app.reload();
  await setClosed(app, false);
  await expect(app.row("Hand in keys")).toBeVisible();
  await expect(app.row("Post parcel")).toHaveCount(0);
  await app.controls((panel) => expect(panel).toContainText("0 waiting in the action inbox"));
});

test("a widget opens the camera, a task, and the proof camera in place of a tick", async ({
  app,
}) => {
  await app.launch();
  await app.addTask("Lock up today");
  await press(app, "Home screen", "Snap a note");
  await expect(app.button("Take photo")).toBeVisible();
  await app.button("Close").click();

  await press(app, "Home screen", "Lock up");
  await app.pressControl("+5 s");
  await app.screen.getByRole("switch", { name: "Ask for proof" }).click();
  // A snapshot is read day by day, so an edit can reach its later days one run before today.
  await expect
    .poll(() => app.page.evaluate(() => localStorage["dev:widgets"]))
    .not.toContain('"proofLink":null');
  await press(app, "Home screen", "Complete Lock up");
  await app.button("Done without photo").click();
  await expect(app.text(/^Done · Today/)).toBeVisible();
});

test("widget help and the live switch lead to Pro's live view, watch and dictation", async ({
  app,
}) => {
  await app.launch();
  await app.addTask("Water plants today");
  await expectShown(app, "Watch", "Unlock Pro");
  await app.pressControl("+5 s");
  await app.button("Settings").click();
  await app.button("Widgets and shortcuts").click();
  await expect(app.screen.getByRole("heading", { name: "Lock Screen widgets" })).toBeVisible();
  const live = app.screen.getByRole("switch", { name: /^Today on the lock screen/ });
  await live.click();
  await app.button(/^Unlock for/).click();
  await expect(live).toBeChecked();
  await expectShown(app, "Live view", "Water plants");

  await press(app, "Watch", "Complete Water plants");
  await app.pressControl("Tell Siri");
  await expectShown(app, "Live view", /All done.*Dentist Tomorrow, 15:00/);

  await app.controls((panel) => panel.getByLabel("Widgets of").selectOption("android"));
  await app.setPermission("notifications", "denied");
  await expect(app.text(/^This notification is turned off/)).toBeVisible();
  await live.click();
  await app.controls((panel) => expect(surface(panel, "Live view")).toHaveCount(0));
});
