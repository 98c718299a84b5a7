import { expect, test } from "./support/test";

const act = (app, name) => app.screen.getByRole("toolbar").getByRole("button", { name }).click();

async function selectAll(app, count) {
  await app.button("Select several").click();
  await app.button("Select all").click();
  await expect(app.text(`${count} selected`)).toBeVisible();
}

test("selection: date, tick, move, delete and restore several tasks, each with one Undo", async ({
  app,
}) => {
  await app.launch();
  for (const text of ["Pay rent today", "Pay dentist today 15:00", "Tablets every day", "Bins"])
    await app.addTask(text);
  await app.row("Bins").click();
  await app.screen.getByRole("switch", { name: "Ask for proof" }).click();
  await app.button("Back").click();

  await app.row("Pay rent").click({ delay: 900 });
  await app.row("Pay dentist").click();
  await expect(app.text("2 selected")).toBeVisible();
  await act(app, "Date");
  await app.button(/^Next week/).click();
  await expect(app.row("Pay dentist")).toContainText("11 Jan, 15:00");

  await selectAll(app, 4);
  await act(app, "Done");
  await app.button("Leave it open, tick the rest").click();
  await expect(app.toast).toContainText("3 tasks done");
  await expect(app.text("Tomorrow")).toBeVisible();
  await app.button("Undo").click();
  await expect(app.row("Pay rent")).toBeVisible();
  await expect(app.text("Tomorrow")).toHaveCount(0);

  await app.swipe("Pay rent", "right");
  await app.button("Search").click();
  await app.field("Search all tasks").fill("pay");
  await selectAll(app, 2);
  await act(app, "Delete");
  await expect(app.text("Nothing found")).toBeVisible();
  await app.button("Back").click();

  await app.openTab("Lists");
  await app.button("Recently deleted").click();
  await selectAll(app, 2);
  await act(app, "Restore");
  await expect(app.text("Nothing deleted")).toBeVisible();
  await app.button("Back").click();

  await app.row("Inbox").click();
  await expect(app.row("Pay dentist")).toBeVisible();
  await expect(app.row("Pay rent")).toHaveCount(0);
  await app.button("Done (1)").click();
  await expect(app.row("Pay rent")).toBeVisible();
  await selectAll(app, 4);
  await act(app, "Move");
  await app.button("New list").click();
  await app.field("Name").fill("Home");
  await app.button("Create list").click();
  await expect(app.toast).toContainText("Moved 4 tasks to Home");
  await expect(app.button("Done (1)")).toHaveCount(0);
});

test("selection: two quick swipes are undone one after the other", async ({ app }) => {
  await app.launch({ isTicking: false });
  const titles = ["Call Ada", "Buy milk"];
  for (const title of titles) await app.addTask(title);
  for (const title of titles) {
    await app.swipe(title, "right");
    await expect(app.row(title)).toHaveCount(0);
  }
  for (const title of titles.toReversed()) {
    await app.button("Undo").click();
    await expect(app.row(title)).toBeVisible();
  }
});
