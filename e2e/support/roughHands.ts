import { type Locator, type Page, expect } from "@playwright/test";

/** The second half comes once the first has had its effect, stamped 150 ms later on any machine. */
export async function doubleTap(target: Locator, hasHadEffect: () => Promise<unknown>) {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error("There is nothing to tap");
  const browser = await target.page().context().newCDPSession(target.page());
  const place = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const seconds = Date.now() / 1000;

  async function tap(clickCount: number, timestamp: number) {
    for (const type of ["mousePressed", "mouseReleased"] as const)
      await browser.send("Input.dispatchMouseEvent", {
        ...place,
        type,
        button: "left",
        clickCount,
        timestamp,
      });
  }
  await tap(1, seconds - 0.15);
  await hasHadEffect();
  await tap(2, seconds);
}

const findControls = (page: Page) =>
  page
    .locator("main :is([role=button], [role=tab], [role=checkbox], [role=radio], [role=switch])")
    .evaluateAll((elements) =>
      elements.flatMap((element) => {
        const box = element.getBoundingClientRect();
        const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
        const name = element.ariaLabel ?? element.textContent ?? "";
        return element.contains(document.elementFromPoint(x, y)) ? [{ name, x, y }] : [];
      }),
    );

/** What a finger can reach, once it stands still. It fails on a screen that stays without any control. */
export async function reachableControls(page: Page) {
  let controls = await findControls(page);
  await expect(async () => {
    const before = controls;
    await page.evaluate(() => new Promise(requestAnimationFrame));
    controls = await findControls(page);
    expect(controls).not.toEqual([]);
    expect(controls).toEqual(before);
  }).toPass({ timeout: 20_000, intervals: [50] });
  return controls;
}

export const loseMediaFiles = (page: Page) =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    await (await root.getDirectoryHandle("documents")).removeEntry("media", { recursive: true });
  });
