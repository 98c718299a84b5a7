import { readFileSync } from "node:fs";

import { PNG } from "pngjs";

import { expect, test } from "./support/test";
import { topToBottom } from "./support/topToBottom";

test("archive: scrolling pages back to the oldest task", async ({ app, page }) => {
  await app.launch();
  await app.pressControl("Add 100 tasks");
  await app.openTab("Review");
  await app.openTab("Archive");
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(app.text("January 2025")).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(await app.screen.getByRole("checkbox").count()).toBeLessThan(40);
});

/** The colour at a point given in fractions of the picture. */
function colorAt({ width, height, data }, x, y) {
  const offset = 4 * (Math.floor(y * height) * width + Math.floor(x * width));
  return [...data.subarray(offset, offset + 3)];
}

test("weekly: photos and tiles by day, earlier weeks, and a picture that matches its preview", async ({
  app,
}) => {
  await app.launch();
  await app.pressControl("Add sample tasks");
  await app.setClock("2027-01-12T09:00");
  await app.openTab("Review");
  await expect(app.text("Your week in pictures")).toBeVisible();
  await expect(app.button("Share this week")).toBeDisabled();

  await app.button("Previous week").click();
  await expect(app.screen).toContainText("4 Jan – 10 Jan6done · 2 with proof");
  await expect
    .poll(() => topToBottom(app.screen.getByRole("heading", { level: 2 })))
    .toEqual(["Mon", "Tue", "Wed", "Thu"]);
  await expect(app.button("Repot the fern").locator("img")).toBeVisible();
  await expect(app.button("Run 5 km")).toHaveText("Run 5 km");

  await app.button("Share this week").click();
  const download = await app.download("Share picture");
  expect(download.suggestedFilename()).toBe("shuttertick-week-2027-01-04.png");

  const picture = PNG.sync.read(readFileSync(await download.path()));
  const preview = PNG.sync.read(
    await app.sheet.getByRole("img", { name: /^My week/ }).screenshot(),
  );
  const steps = Array.from({ length: 60 }, (_, step) => (step + 0.5) / 60);
  const points = steps.flatMap((x) =>
    steps.map((y) => [colorAt(picture, x, y), colorAt(preview, x, y)]),
  );
  const alike = points.filter(([a, b]) =>
    a.every((value, channel) => Math.abs(value - b[channel]) < 32),
  );
  const fern = points.filter(([[red, green, blue]]) => green > red + 40 && green > blue + 20);
  expect(colorAt(picture, 0, 0)).toEqual([245, 158, 11]);
  expect(alike.length / points.length).toBeGreaterThan(0.96);
  expect(fern.length).toBeGreaterThan(25);
});
