import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { LOGO_PATH } from "../../apps/mobile/src/theme/logoPath";
import palette from "../../apps/mobile/src/theme/palette.json";
import { launchOptions } from "../browser/chromium";
import { FULL_LETTERS } from "./fullLetters";
import { SAMPLE_SCENES } from "./sampleScenes";

const FONTS = {
  Print: import.meta.resolve("@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf"),
  PrintBold: import.meta.resolve("@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf"),
  Hand: import.meta.resolve(
    "@expo-google-fonts/patrick-hand/400Regular/PatrickHand_400Regular.ttf",
  ),
};
const fontFaces = Object.entries(FONTS)
  .map(
    ([name, url]) =>
      `@font-face{font-family:${name};src:url(data:font/ttf;base64,${readFileSync(new URL(url), "base64")})}`,
  )
  .join("");

const { amber, ink } = palette.light;
const logo = (margin: number, stroke: string, behind = "") =>
  `<svg viewBox="${-margin} ${-margin} ${48 + 2 * margin} ${48 + 2 * margin}">${behind}
  <path d="${LOGO_PATH}" fill="none" stroke="${stroke}" stroke-width="3.4" stroke-linecap="round" stroke-linejoin="round"/></svg>`;

const ICONS: [name: string, side: number, svg: string][] = [
  ["icon", 1024, logo(2, ink, `<path d="M-2-2h52v52H-2z" fill="${amber}"/>`)],
  // Android masks all but the middle two thirds of these two.
  ["adaptive-icon", 1024, logo(18, ink)],
  ["splash", 512, logo(0, ink, `<rect width="48" height="48" rx="11" fill="${amber}"/>`)],
  ["notification-icon", 96, logo(-5, "#ffffff")],
];

const browser = await chromium.launch(launchOptions());
const page = await browser.newPage();

async function show(html: string, width: number, height: number): Promise<void> {
  await page.setViewportSize({ width, height });
  await page.setContent(
    `<!doctype html><style>${fontFaces}html,body{margin:0;height:100%}svg{display:block}</style>${html}`,
  );
  await page.evaluate("document.fonts.ready");
}

for (const [name, side, svg] of ICONS) {
  await show(svg, side, side);
  await page.screenshot({
    path: `apps/mobile/assets/${name}.png`,
    omitBackground: name !== "icon",
  });
}
for (const [name, html] of Object.entries(SAMPLE_SCENES)) {
  // Small print needs all the pixels that the app keeps.
  await (name in FULL_LETTERS ? show(html, 1536, 2048) : show(html, 1200, 1600));
  await page.screenshot({ path: `dev/public/samples/${name}.jpg`, quality: 80 });
}
await browser.close();
