import { samplePhoto } from "./support/appDriver";
import { expect, test } from "./support/test";

const dateChip = (app, name) => app.screen.getByRole("radio", { name });
const titleMark = (app) =>
  app.screen.getByRole("img", { name: "Where the name of the task was found" });
const dateMark = (app) => app.screen.getByRole("img", { name: "Where the date was found" });

async function review(app, photo, title) {
  await app.launch({ isTicking: false });
  await app.button("Open camera").first().click();
  await app.chooseFromGallery(samplePhoto(photo));
  await expect(app.field("Title")).toHaveValue(title, { timeout: 60_000 });
}

test("suggestions: a bill's title and deadline are marked, and chips offer the others", async ({
  app,
}) => {
  await review(app, "water-bill", "Your water bill");
  await expect(app.text("Due · from “by 21 January”")).toBeVisible();
  await expect(dateChip(app, "21 Jan")).toBeChecked();

  await app.button("Please pay £84.20").click();
  await expect(app.field("Title")).toHaveValue("Please pay £84.20");
  const [title, date] = [await titleMark(app).boundingBox(), await dateMark(app).boundingBox()];
  expect(date.y).toBeCloseTo(title.y);
  expect(date.x).toBeGreaterThan(title.x + title.width);

  await dateChip(app, "6 Apr").click();
  await expect(app.text("Due · from “6 April”")).toBeVisible();
  await app.button("Your water bill").click();
  await app.button("Save task").click();
  await app.button("Back").click();
  await expect(app.row("Your water bill")).toContainText("6 Apr");
});

test("suggestions: editing the text suggests again, and leaves what was set alone", async ({
  app,
}) => {
  await review(app, "dentist-card", "Zahnarztpraxis am Markt");
  await expect(dateChip(app, "16 Feb, 14:30")).toBeChecked();
  await expect(dateMark(app)).toHaveCount(2);

  await app.button(/^Recognised text/).click();
  const text = app.field("Recognised text");
  await text.fill("Zahnarztpraxis am Markt\n18.02.2027 9 Uhr");
  await expect(dateChip(app, "18 Feb, 09:00")).toBeChecked();
  await expect(titleMark(app)).toHaveCount(1);
  await expect(dateMark(app)).toHaveCount(0);

  await app.field("Title").fill("Check-up");
  await text.fill("Hygienist 2 March");
  await expect(dateChip(app, "2 Mar")).toBeChecked();
  await expect(app.field("Title")).toHaveValue("Check-up");

  await dateChip(app, "None").click();
  await text.fill("Hygienist 9 March");
  await expect(dateChip(app, "9 Mar")).not.toBeChecked();
  await expect(dateChip(app, "None")).toBeChecked();
});
