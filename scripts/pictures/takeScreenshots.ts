import { chromium, expect } from "@playwright/test";

import { driveApp } from "../../e2e/support/appDriver";
import { PHONE, launchOptions } from "../browser/chromium";
import { serveWebBuild } from "../browser/webBuild";

// Photos fade in, and no element says when they have.
const SETTLE_MS = 800;

const build = await serveWebBuild(Number(process.env.APP_PORT ?? 8381));
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({ ...PHONE, baseURL: build.url });
const app = driveApp(page);
const shots: Buffer[] = [];

async function shoot(): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  shots.push(await page.screenshot({ style: ".panel-handle { display: none }" }));
}

await app.launch();
await app.pressControl("Add sample tasks");
await app.pressControl("Full-length bill");
await app.button("Open camera").click();
await app.button("Take photo").click();
await expect(app.field("Title")).toHaveValue(/Your electricity bill/, { timeout: 60_000 });
await shoot();
await app.button("Save task").click();
await shoot();
await app.button("Back").click();
await shoot();
await page.emulateMedia({ colorScheme: "dark" });
await app.openTab("Review");
await shoot();

const sheet = await browser.newPage({ viewport: { width: 1680, height: 892 } });
const images = shots.map(
  (shot) =>
    `<img style="border-radius:28px" src="data:image/png;base64,${shot.toString("base64")}">`,
);
await sheet.setContent(
  `<body style="margin:24px;display:flex;gap:24px;background:#d6d3d1">${images.join("")}`,
);
await sheet.screenshot({ path: "docs/screens.png" });

await browser.close();
await build.close();
