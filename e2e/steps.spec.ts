import { samplePhoto } from "./support/appDriver";
import { expect, test } from "./support/test";

const expectSteps = (app, titles) =>
  expect
    .poll(() =>
      app.screen
        .getByRole("textbox", { name: /^Step \d/ })
        .evaluateAll((fields) => fields.map((field) => field.value)),
    )
    .toEqual(titles);

test("steps: pasted, edited, ticked, moved and removed, and counted on the row", async ({
  app,
}) => {
  await app.launch({ isTicking: false });
  await app.addTask("Hospital today");
  await app.row("Hospital").click();
  await expect(app.field("Add a step")).toHaveCount(0);
  await app.button("More actions").click();
  await app.button("Add steps").click();
  await app.field("Add a step").fill("1. Book the taxi\n\n2. Medicines\n3. Letter");
  await app.field("Add a step").press("Enter");
  await app.field("Step 2").fill("List of medicines");
  await app.screen.getByRole("checkbox", { name: "Book the taxi" }).click();

  await app.button("Reorder or remove").click();
  await app.button("Move Letter").click();
  await app.button("Move to the top").click();
  await app.button("Remove Book the taxi").click();
  await expectSteps(app, ["Letter", "List of medicines"]);
  await app.button("Undo").click();
  await expectSteps(app, ["Letter", "Book the taxi", "List of medicines"]);
  await app.field("Add a step").fill("Half typ");
  await app.button("Back").click();

  await expect(app.row("Hospital")).toContainText("1 of 3");
  await app.row("Hospital").click();
  await expect(app.field("Add a step")).toHaveValue("Half typ");
  await app.button("Back").click();
  await app.button("Focus").click();
  await app.button("Unlock for €9.99").click();
  await expect(app.text("1 of 3 · next: Letter")).toBeVisible();
});

test("a letter's things to bring become steps, and after Done a follow up has its page", async ({
  app,
}) => {
  await app.launch({ isTicking: false });
  await app.button("Open camera").first().click();
  await app.chooseFromGallery(samplePhoto("hospital-letter"));
  await app.screen.getByRole("switch", { name: /^Add as 3 steps/ }).click({ timeout: 60_000 });
  await app.button("Save task").click();
  await expectSteps(app, [
    "This letter",
    expect.stringMatching(/list of your medicines$/),
    "Your glasses or contact lenses",
  ]);

  await app.button("Done").click();
  await app.toast.getByRole("button", { name: "Follow up" }).click();
  await app.button("In 2 weeks Thu 21 Jan").click();
  await app.button(/^Follow up: .*21 Jan/).click();
  await expect(app.button("Phone number: 01632 960417")).toBeVisible();
  await expectSteps(app, []);
});
