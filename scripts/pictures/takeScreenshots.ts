import { chromium, expect } from "@playwright/test";

import { driveApp } from "../../e2e/support/appDriver";
import { BIN_CALENDAR } from "../../test/import/importFiles";
import { PHONE, launchOptions } from "../browser/chromium";
import { serveWebBuild } from "../browser/webBuild";

// Photos fade in, and no element says when they have.
const SETTLE_MS = 800;
const READING = { timeout: 120_000 };

const build = await serveWebBuild(Number(process.env.APP_PORT ?? 8381));
const browser = await chromium.launch(launchOptions("--font-render-hinting=none"));
const context = await browser.newContext({
  ...PHONE,
  baseURL: build.url,
  deviceScaleFactor: 1.5,
  permissions: ["camera", "clipboard-read", "clipboard-write"],
});
const page = await context.newPage();
const app = driveApp(page);
const shots: Buffer[] = [];

async function shoot(shown = page): Promise<void> {
  await shown.waitForTimeout(SETTLE_MS);
  shots.push(await shown.screenshot({ style: ".panel-handle { display: none }" }));
}

/** Lays the screens that were shot since the last picture side by side. */
async function savePicture(name: string): Promise<void> {
  const images = shots
    .splice(0)
    .map((shot) => `<img src="data:image/png;base64,${shot.toString("base64")}">`);
  const sheet = await context.newPage();
  await sheet.setContent(`<style>
    div { display: flex; gap: 24px; padding: 24px; width: max-content; background: #d6d3d1 }
    img { width: ${PHONE.viewport.width}px; border-radius: 28px }
  </style><div>${images.join("")}</div>`);
  await sheet.locator("div").screenshot({ path: `docs/pictures/${name}.webp`, quality: 75 });
  await sheet.close();
}

async function openCamera(sample: string): Promise<void> {
  await app.pressControl(sample);
  await app.button("Open camera").click();
}

async function closeSheet(): Promise<void> {
  await app
    .button("Dismiss")
    .last()
    .click({ position: { x: 20, y: 20 } });
  await expect(app.sheet).toHaveCount(0);
}

await app.launch();
await app.pressControl("Add sample tasks");

await openCamera("Full-length bill");
await shoot();
await app.button("Take photo").click();
await expect(app.field("Title")).toHaveValue(/Your electricity bill/, READING);
await shoot();
await app.button("Save task").click();
await shoot();
await app.button("Back").click();
await savePicture("bill");

await shoot();
await app.field("Add a task").fill("Eye drops daily at 8am and 8pm for 7 days #Home");
await shoot();
await app.field("Add a task").clear();
await app.swipe("Return the parcel", "left");
await shoot();
await closeSheet();
await savePicture("today");

await app.row("Call the insurer").click();
await app.button(/^Reminders/).click();
await shoot();
await closeSheet();
await app.button("Back").click();
await app.row("Water the plants").click();
await app.button(/^Repeat/).click();
await shoot();
await closeSheet();
await shoot();
await app.button("Back").click();
await savePicture("reminders");

await app.openTab("Lists");
await shoot();
await app.button(/^Groceries/).click();
await app.button("Share list").click();
// To reach a button that is still sliding in, Playwright would scroll the whole sheet up.
await page.waitForTimeout(SETTLE_MS);
await app.button("Create link").click();
await expect(app.sheet).toContainText("Up to date");
await shoot();
await app.button("Copy link").click();
const link = await page.evaluate(() => navigator.clipboard.readText());
const recipient = await context.newPage();
await recipient.goto(link);
await shoot(recipient);
await recipient.close();
await closeSheet();
await app.button("Back").click();
await savePicture("lists");

await page.emulateMedia({ colorScheme: "dark" });
await app.openTab("Today");
await app.button("Search").click();
await page.keyboard.type("meter");
await shoot();
await app.button("Back").click();
for (const tab of ["Calendar", "Review"]) {
  await app.openTab(tab);
  await shoot();
}
await page.emulateMedia({ colorScheme: "light" });
await savePicture("finding");

await app.openTab("Today");
await app.pressControl("Unlock Pro");
await app.button("Focus").click();
await shoot();
await app.reload();
await openCamera("Handwritten list");
await app.button("Take photo").click();
await app.button("Split").click();
await expect(app.button("Create 4 tasks")).toBeVisible(READING);
await shoot();
await app.button("Create 4 tasks").click();
await savePicture("pro");

await app.reload();
const bins = { name: "bins.ics", mimeType: "text/calendar", buffer: Buffer.from(BIN_CALENDAR) };
await app.button("Settings").click();
await app.button(/^About and privacy/).scrollIntoViewIfNeeded();
await shoot();
await app.chooseFile(/^Import tasks/, bins);
await shoot();
await savePicture("import");

await browser.close();
await build.close();
