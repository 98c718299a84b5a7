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

test("a letter's things to bring become steps, and after Done a follow up has its page", async ({
  app,
}) => {
  await app.launch({ isTicking: false });
  await app.openCamera();
  await app.chooseFromGallery(samplePhoto("hospital-letter"));
  await app.screen.getByRole("switch", { name: /^Add as 3 steps/ }).click();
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
