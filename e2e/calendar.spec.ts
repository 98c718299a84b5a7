import { expect, test } from "./support/test";

const day = (app, name) => app.screen.getByRole("radio", { name });
const title = (app) => app.screen.getByRole("heading", { level: 1 });

test("calendar: dots, a day's tasks, adding on a day, coming repeats and the way back", async ({
  app,
}) => {
  await app.launch();
  await app.pressControl("Add sample tasks");
  await app.openTab("Calendar");
  await expect(app.screen.getByRole("radiogroup")).toHaveText(/^MTWTFSS1/);
  await expect(day(app, "Wednesday 6 January, 1 task").locator("div").last()).toHaveCSS(
    "background-color",
    "rgb(37, 99, 235)",
  );
  await day(app, "Thursday 21 January, 2 tasks").click();
  await expect(app.row("Boiler service")).toContainText("09:30");

  await app.button("Next month").click();
  await day(app, "Friday 12 February, 1 coming repeat").click();
  await expect(app.row("Bins out")).toContainText("07:00 · coming repeat");
  await expect(app.screen.getByRole("checkbox")).toHaveCount(0);
  await app.addTask("Buy flowers");
  await expect(day(app, "Friday 12 February, 1 task")).toBeChecked();
  await expect(app.row("Buy flowers")).toBeVisible();

  await app.drag(app.screen.getByRole("radiogroup"), { x: -140, y: 0 });
  await expect(title(app)).toHaveText("March 2027");
  await app.button("Back to today").click();
  await expect(day(app, "Thursday 7 January")).toBeChecked();
});

test("calendar and weekly review wait silently out of sight, and open on the present", async ({
  app,
  page,
}) => {
  const spoken = [];
  page.on("console", (line) => line.text().startsWith("Spoken") && spoken.push(line.text()));
  await app.launch({ instant: "2027-01-31T23:00+01:00" });
  await expect(app.screen.getByText("25 Jan – 31 Jan")).toBeAttached();
  await app.button("Settings").click();
  await app.button("Language Automatic").click();
  await app.sheet.getByRole("radio", { name: "Deutsch" }).click();
  await app.button("Zurück").click();

  await app.setClock("2027-02-01T08:00");
  await app.openTab("Kalender");
  await expect(day(app, "Montag, 1. Februar")).toBeChecked();
  await app.openTab("Rückblick");
  await expect.poll(() => spoken).toEqual(["Spoken: Februar 2027", "Spoken: 1. Feb. – 7. Feb."]);
});

test.describe("in the United States", () => {
  test.use({ locale: "en-US" });

  test("calendar and weekly review start on Sunday", async ({ app }) => {
    await app.launch();
    await app.openTab("Calendar");
    await expect(app.screen.getByRole("radiogroup")).toHaveText(/^SMTWTFS1/);
    await app.openTab("Review");
    await expect(app.text("Jan 3 – Jan 9")).toBeVisible();
  });
});
