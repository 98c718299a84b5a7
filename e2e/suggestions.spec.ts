import { samplePhoto } from "./support/appDriver";
import { expect, test } from "./support/test";

const dateChip = (app, name) => app.screen.getByRole("radio", { name });
const titleMark = (app) =>
  app.screen.getByRole("img", { name: "Where the name of the task was found" });
const dateMark = (app) => app.screen.getByRole("img", { name: "Where the date was found" });

async function review(app, photo, title) {
  await app.launch({ isTicking: false });
  await app.openCamera();
  await app.chooseFromGallery(samplePhoto(photo));
  await expect(app.field("Title")).toHaveValue(title);
}

test("suggestions: a full-length bill gives its title and deadline, and each chip says what it is", async ({
  app,
}) => {
  await review(app, "energy-bill", "Larkfield Energy: Your electricity bill");
  await expect(app.screen.getByRole("radio")).toHaveText([
    /26 Janpay by/,
    /31 Marnext reading/,
    "None",
  ]);
  await expect(dateChip(app, "26 Jan")).toBeChecked();
  await expect(titleMark(app)).toHaveCount(2);
  const [heading, date] = [
    await titleMark(app).last().boundingBox(),
    await dateMark(app).boundingBox(),
  ];
  expect(date.y).toBeGreaterThan(heading.y);

  await app.button(/^Recognised text/).click();
  const text = app.field("Recognised text");
  const read = await text.inputValue();
  await text.fill(read.replace("26 January", "6 January"));
  await expect(dateChip(app, "Today was due 6 Jan")).toBeChecked();
  await expect(dateMark(app)).toHaveCount(1);
  await text.fill(read.replace("Please pay", "We will collect"));
  await expect(dateChip(app, "None nothing to pay")).toBeChecked();

  await dateChip(app, "31 Mar").click();
  await app.button("Your electricity bill").click();
  await app.button("Save task").click();
  await app.button("Back").click();
  await expect(app.row("Your electricity bill")).toContainText("31 Mar");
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
