import { expect, test } from "./support/test";

test("search: finds the text of photos and notes, and shows the words that matched", async ({
  app,
  page,
}) => {
  const search = app.field("Search all tasks");
  const matches = (title) => app.row(title).getByTestId("match");
  await app.launch();
  await app.pressControl("Add sample tasks");
  await app.button("Search").click();
  await expect(search).toBeFocused();

  await page.keyboard.type("northbrook");
  await expect(matches("Your water bill")).toHaveText(["Northbrook"]);
  await expect(app.row("Send the meter reading")).toContainText("Northbrook Water");
  await expect(app.screen.getByRole("checkbox")).toHaveCount(2);

  await search.fill("%");
  await expect(app.text("Nothing found")).toBeVisible();
  await search.fill("BOILER");
  await app.row("Boiler service").click();
  await app.field("Notes").fill("Herr Weiß gives 10% off");
  await app.button("Back").click();
  await search.fill("% weiss boil");
  await expect(matches("Boiler service")).toHaveText(["Boil", "Weiß", "%"]);
});
