import { expect, test } from "./support/test";
import { topToBottom } from "./support/topToBottom";

const withoutVerb = (labels) => labels.map((label) => label.replace(/^\S+ /, ""));
const listOrder = async (app) => withoutVerb(await topToBottom(app.button(/^Move /)));
const taskOrder = async (app) => withoutVerb(await topToBottom(app.screen.getByRole("checkbox")));

async function fromMenu(app, action) {
  await app.button("More actions").click();
  await app.button(action).click();
}

test.use({ readsPhotos: false, reducedMotion: "no-preference" });

test("lists: create, drag, rename, and delete with or without the tasks", async ({ app }) => {
  await app.launch({ isTicking: false });
  await app.pressControl("Add sample tasks");
  await app.openTab("Lists");
  await expect(app.row("School")).toHaveText("School1 overdue1");

  await app.button("New list").click();
  await app.button("Create list").click();
  await expect(app.sheet.getByRole("alert")).toHaveText("Give the list a name.");
  await app.field("Name").fill("x".repeat(41));
  await app.button("Create list").click();
  await expect(app.sheet.getByRole("alert")).toHaveText(
    "A list’s name can have up to 40 characters.",
  );
  await app.field("Name").fill("school");
  await app.button("Create list").click();
  await expect(app.sheet.getByRole("alert")).toHaveText("Another list has this name.");
  await app.field("Name").fill("Garden");
  await app.sheet.getByRole("radio", { name: "Blue" }).click();
  await app.button("Create list").click();
  await expect(app.row("Garden").locator("div").first()).toHaveCSS(
    "background-color",
    "rgb(37, 99, 235)",
  );

  await app.drag(app.button("Move Garden"), { x: 0, y: -215 });
  await expect
    .poll(() => listOrder(app))
    .toEqual(["Home", "Garden", "Bills", "School", "Groceries"]);

  await app.row("Groceries").click();
  await fromMenu(app, "Rename or change colour");
  await app.field("Name").fill("Shopping");
  await app.button("Save").click();
  await fromMenu(app, "Delete list");
  await expect(app.sheet).toContainText(/Delete “Shopping”\?.*4 open, 1 done/);
  await app.button(/^Move tasks to Inbox/).click();
  await expect(app.row("Inbox")).toHaveText("Inbox5");

  await app.row("School").click();
  await fromMenu(app, "Delete list");
  await app.button(/^Delete tasks too/).click();
  await expect(app.toast).toContainText("Deleted the list School");
  await app.button("Undo").click();
  await expect(app.row("School")).toHaveText("School1 overdue1");

  await app.row("School").click();
  await fromMenu(app, "Delete list");
  await app.button(/^Delete tasks too/).click();
  await app.button("Recently deleted").click();
  await app.button("Restore Sign the school trip form").click();
  await expect(app.toast).toContainText("Restored to Inbox");

  await app.reload();
  await app.openTab("Lists");
  await expect.poll(() => listOrder(app)).toEqual(["Home", "Garden", "Bills"]);
  await expect(app.row("Inbox")).toHaveText("Inbox1 overdue6");
  await app.row("Inbox").click();
  await app.button("More actions").click();
  await expect(app.button("Change colour")).toBeVisible();
  await expect(app.button("Delete list")).toHaveCount(0);
});

test("lists: paste, drag, sort by date, swipe, and capture into the list", async ({ app }) => {
  await app.launch();
  await app.addTask("Rake");
  await app.row("Rake").click();
  await app.button("List Inbox").click();
  await app.button("New list").click();
  await app.field("Name").fill("Garden");
  await app.field("Name").press("Enter");
  await expect(app.button("List Garden")).toBeVisible();
  await app.button("Back").click();
  await app.openTab("Lists");
  await app.row("Garden").click();

  await app.field("Add a task").fill("Mow\nPrune 20 January\nSow tomorrow");
  await app.button("Add 3 tasks").click();
  await app.drag(app.button("Move Mow"), { x: 0, y: 145 });
  await expect.poll(() => taskOrder(app)).toEqual(["Prune", "Sow", "Mow", "Rake"]);
  await app.button("Move Rake").click();
  await app.button("Move to the top").click();
  await app.screen.getByRole("radio", { name: "By due date" }).click();
  await expect.poll(() => taskOrder(app)).toEqual(["Sow", "Prune", "Rake", "Mow"]);

  await app.reload();
  await app.openTab("Lists");
  await app.row("Garden").click();
  await expect.poll(() => taskOrder(app)).toEqual(["Sow", "Prune", "Rake", "Mow"]);
  await app.screen.getByRole("radio", { name: "My order" }).click();
  await expect.poll(() => taskOrder(app)).toEqual(["Rake", "Prune", "Sow", "Mow"]);
  await app.swipe("Prune", "right");
  await expect.poll(() => taskOrder(app)).toEqual(["Rake", "Sow", "Mow"]);

  await app.button("Photograph into this list").click();
  await app.button("Type instead").click();
  await expect(app.button("List Garden")).toBeVisible();
});

test("lists: a drag scrolls a long list past its first page without mounting it", async ({
  app,
  page,
}) => {
  await app.launch();
  await app.openTab("Lists");
  await app.row("Inbox").click();
  await app
    .field("Add a task")
    .fill(Array.from({ length: 500 }, (_, index) => `Box${index}`).join("\n"));
  await app.button("Add 500 tasks").click();
  const numbers = async () => (await taskOrder(app)).map((title) => Number(title.slice(3)));

  await app.button("Move Box0").hover();
  await page.mouse.down();
  await page.mouse.move(350, 830, { steps: 10 });
  await expect.poll(async () => (await numbers())[0]).toBeGreaterThan(45);
  await page.mouse.move(350, 500, { steps: 5 });
  await page.mouse.up();

  await expect.poll(numbers).toContain(0);
  const mounted = await numbers();
  const at = mounted.indexOf(0);
  expect(mounted[at - 1]).toBeGreaterThan(45);
  expect(mounted[at + 1]).toBe(mounted[at - 1] + 1);
  expect(mounted.length).toBeLessThan(40);
});
