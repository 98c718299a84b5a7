import { samplePhoto } from "./support/appDriver";
import { expect, test } from "./support/test";

const BUY = "Unlock for €9.99";

const storeWill = (app, behaviour) =>
  app.controls((panel) => panel.getByLabel("The store will").selectOption(behaviour));

test("check 7: Split asks a free user to buy, then makes several tasks that share the photo", async ({
  app,
}) => {
  const block = (name) => app.screen.getByRole("group", { name });
  await app.launch({ isTicking: false });
  await app.button("Open camera").first().click();
  await app.chooseFromGallery(samplePhoto("weekend-list"));
  await app.button("Split").click();
  await expect(app.sheet.locator("[aria-current=true]")).toHaveText(
    "Split one photo into several tasks",
  );
  await app.button(BUY).click();

  await expect(app.button("Create 4 tasks")).toBeVisible({ timeout: 60_000 });
  await block(/brushes/)
    .getByRole("button", { name: "Join above" })
    .click();
  await block(/paint/).getByRole("textbox").fill("");
  await app.button("Create 3 tasks").click();
  await expect(app.text("Give the task a title.")).toBeVisible();
  await block("New task").getByRole("textbox").fill("Buy paint and brushes");
  await app.button("Create 3 tasks").click();

  await expect(app.toast).toContainText("Created 3 tasks");
  await expect(app.screen.getByRole("heading", { level: 2 })).toHaveText(["Tomorrow", "Inbox"]);
  const photoOf = (title) =>
    app
      .row(title)
      .locator("img")
      .evaluate(async (image) => (await fetch(image.src)).text());
  const photo = await photoOf("Buy paint and brushes");
  for (const title of ["Call the plumber", "Return library books"])
    expect(await photoOf(title)).toBe(photo);

  await app.row("Call the plumber").click();
  await app.button("More actions").click();
  await app.button(/^Split photo into tasks/).click();
  await block(/to ?do/i)
    .getByRole("checkbox")
    .click({ timeout: 60_000 });
  await app.button("Create 5 tasks").click();
  await expect(app.row("Call the plumber")).toHaveCount(2);
  await app.button("Undo").click();
  await expect(app.row("Call the plumber")).toHaveCount(1);
});

test("purchase: the sheet meets each answer of the store, and an approval carries on", async ({
  app,
}) => {
  const notice = app.sheet.getByRole("alert");
  await app.launch();
  await app.addTask("Water the plants");
  await storeWill(app, "hang");
  await app.button("Focus").click();
  await expect(app.button("Asking the store…").getByRole("progressbar")).toBeVisible();
  await app.pressControl("+5 min");
  await expect(notice).toContainText("taking too long");

  await storeWill(app, "be unreachable");
  await app.button("Try again").click();
  await expect(notice).toContainText("can’t be reached");

  await storeWill(app, "fail");
  await app.button("Try again").click();
  await app.button(BUY).click();
  await expect(notice).toContainText("did not go through");
  await app.button("Restore purchase").click();
  await expect(notice).toContainText("has not bought Pro");

  await storeWill(app, "cancel");
  await app.button(BUY).click();
  await expect(notice).toHaveCount(0);

  await storeWill(app, "stay pending");
  await app.button(BUY).click();
  await expect(notice).toContainText("waiting for approval");
  await app.pressControl("Approve the purchase");
  await expect(app.text("Nothing is due today")).toBeVisible();
});

test("focus: Done, Undo, Postpone, Skip and a proof photo lead to the end screen", async ({
  app,
}) => {
  await app.launch({ isTicking: false });
  await app.pressControl("Unlock Pro");
  for (const text of ["Call Jo today 10am", "Iron today 11am", "Feed the cat today 12pm"])
    await app.addTask(text);
  await app.row("Feed the cat").click();
  await app.screen.getByRole("switch", { name: "Ask for proof" }).click();
  await app.button("Back").click();

  await app.button("Focus").click();
  await app.button("Done").click();
  await expect(app.text("2 of 3")).toBeVisible();
  await app.button("Undo").click();
  await expect(app.text("1 of 3")).toBeVisible();
  await app.button("Skip").click();
  await expect(app.text("Iron")).toBeVisible();
  await app.button("Postpone").click();
  await app.button(/^Later today/).click();
  await expect(app.text("3 of 3")).toBeVisible();
  await app.button("Done").click();
  await app.chooseFromGallery(samplePhoto("plant"));

  await expect(app.text("1 done · 1 postponed · 1 skipped")).toBeVisible();
  await app.button("Show the skipped task").click();
  await expect(app.text("Call Jo")).toBeVisible();
  await app.button("Done").click();
  await app.button("Back to Today").click();
  await expect(app.text("Thursday 7 January · 1 to do")).toBeVisible();
});

test("template: it is written, shows its dates, creates its tasks, and Undo takes them back", async ({
  app,
}) => {
  await app.launch({ isTicking: false });
  await app.pressControl("Unlock Pro");
  await app.openTab("Lists");
  await app.button("Templates").click();
  await app.button("Create a template").click();
  await app.field("Name").fill("Weekend trip");
  await app.button("Create").click();
  await app.field("Add to the template").fill("- Check in\r\n- Pack\r\n");
  await app.button("Back").click();
  await app.row("Weekend trip").click();
  await expect(app.field("Add to the template")).toHaveValue(/Check in\s+- Pack/);
  await app.button("Add").click();

  await app.row("Check in").click();
  await app.field("Days after the template is used").fill("2");
  await app.sheet.getByRole("radio", { name: "18:00" }).click();
  await app.button("Save").click();
  await expect(app.row("Check in")).toContainText("After 2 days, 18:00");

  await app.button("Use").click();
  await expect(app.sheet).toContainText("PackTodayCheck inSat 9 Jan, 18:00");
  await app.button("Create 2 tasks").click();
  await expect(app.row("Check in")).toContainText("9 Jan, 18:00");
  await app.button("Undo").click();
  await expect(app.row("Pack")).toHaveCount(0);
});

test("place: it waits for the permission, then notifies on arrival and not before", async ({
  app,
}) => {
  const notification = app.page.getByText("You have arrived: Office");
  await app.launch();
  await app.pressControl("Unlock Pro");
  await app.setPermission("location", "denied");
  await app.addTask("Hand in keys");
  await app.row("Hand in keys").click();
  await app.button(/^Place/).click();
  await app.button("Use where I am now").click();
  await app.button("Agree").click();
  await expect(app.sheet).toContainText("may not see your position");
  await app.field("Name of the place").fill("Office");
  await app.field("Coordinates or a map link").fill("52,565");
  await app.button("Save place").click();
  await expect(app.sheet.getByRole("alert")).toContainText("two ways");
  await app.field("Coordinates or a map link").fill("52,565 13,405");
  await app.button("Save place").click();
  await expect(app.text(/^Not active/)).toBeVisible();

  await app.setPermission("location", "granted");
  await expect(app.text(/^Not active/)).toHaveCount(0);
  await app.controls((panel) => expect(panel).toContainText("Watching 1 of 20"));
  await app.reload();
  await expect(notification).toHaveCount(0);
  await app.pressControl("Go to the office");
  await expect(notification).toHaveCount(1);
});

test("any colour: the sliders and the code follow each other, and the hue outlasts grey", async ({
  app,
}) => {
  const slider = (name) => app.sheet.getByRole("slider", { name });
  await app.launch();
  await app.pressControl("Unlock Pro");
  await app.openTab("Lists");
  await app.button("New list").click();
  await app.sheet.getByRole("radio", { name: "Any colour" }).click();

  await app.field("Colour code").fill("#004000");
  await expect(slider("Hue")).toHaveAttribute("aria-valuenow", "120");
  await app.drag(slider("Brightness"), { x: 190, y: 0 });
  await expect(app.field("Colour code")).toHaveValue("#00ff00");
  await app.drag(slider("Saturation"), { x: -190, y: 0 });
  await expect(app.field("Colour code")).toHaveValue("#ffffff");
  await app.drag(slider("Saturation"), { x: 190, y: 0 });
  await expect(app.field("Colour code")).toHaveValue("#00ff00");
  await slider("Hue").click();
  await expect(app.field("Colour code")).toHaveValue("#00ffff");
});

test("refund: a colour, a place and a template stay, and can be removed but not changed", async ({
  app,
}) => {
  const declinePro = async () => {
    await expect(app.button(BUY)).toBeVisible();
    await app.button("Dismiss").click({ position: { x: 40, y: 10 } });
  };
  await app.launch();
  await app.pressControl("Unlock Pro");
  await app.openTab("Lists");
  await app.button("New list").click();
  await app.field("Name").fill("Garden");
  await app.sheet.getByRole("radio", { name: "Any colour" }).click();
  await app.field("Colour code").fill("#0F766E");
  await app.button("Use colour").click();
  await app.button("Create list").click();
  await app.row("Garden").click();
  await app.addTask("Mow");
  await app.button("More actions").click();
  await app.button("Save as template").click();
  await app.row("Mow").click();
  await app.button(/^Place/).click();
  await app.button("Use where I am now").click();
  await app.button("Agree").click();
  await app.field("Name of the place").fill("Home");
  await app.button("Save place").click();

  await app.pressControl("Refund Pro");
  await app.button("Place Arriving: Home").click();
  await expect(app.sheet).toContainText("52.52, 13.405");
  await expect(app.sheet.getByRole("textbox")).toHaveCount(0);
  await app.button("Remove").click();
  await expect(app.sheet).toContainText("Remove this place?");
  await app.button("Remove").click();
  await app.button("Place PRO").click();
  await declinePro();

  await app.reload();
  await app.openTab("Lists");
  await expect(app.row("Garden").locator("[style*='rgb(15, 118, 110)']")).toBeVisible();
  await app.button(/^Templates/).click();
  await app.row("Garden").click();
  await app.row("Mow").click();
  await declinePro();
  await app.button("Delete template").click();
  await app.button("Delete").click();
  await expect(app.text("No templates yet")).toBeVisible();
});
