import { samplePhoto } from "./support/appDriver";
import { expect, test } from "./support/test";

const BUY = "Unlock for €9.99";

test("check 7: Split asks a free user to buy, then makes several tasks that share the photo", async ({
  app,
}) => {
  const block = (name) => app.screen.getByRole("group", { name });
  await app.launch({ isTicking: false });
  await app.openCamera();
  await app.chooseFromGallery(samplePhoto("weekend-list"));
  await app.button("Split").click();
  await expect(app.sheet.locator("[aria-current=true]")).toHaveText(
    "Split one photo into several tasks",
  );
  await app.button(BUY).click();

  await expect(app.button("Create 4 tasks")).toBeVisible();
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
    .click();
  await app.button("Create 5 tasks").click();
  await expect(app.row("Call the plumber")).toHaveCount(2);
  await app.button("Undo").click();
  await expect(app.row("Call the plumber")).toHaveCount(1);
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
