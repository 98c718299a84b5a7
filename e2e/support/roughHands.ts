import { type Locator, type Page, expect } from "@playwright/test";

export async function doubleTap(target: Locator, hasHadEffect: () => Promise<unknown>) {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error("There is nothing to tap");
  const middle = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await doubleTapAt(target.page(), middle, hasHadEffect);
}

/** The second half comes once the first has had its effect, stamped 150 ms later on any machine. */
export async function doubleTapAt(
  page: Page,
  place: { x: number; y: number },
  hasHadEffect: () => Promise<unknown>,
) {
  const browser = await page.context().newCDPSession(page);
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

type DatabaseCalls = { asked: number; open: Set<number> };
declare const databaseCalls: DatabaseCalls;

/** For `atRest`, before the launch. SQLite runs in a worker, which answers each message by its id. */
export const watchDatabase = (page: Page) =>
  page.addInitScript(() => {
    const calls: DatabaseCalls = { asked: 0, open: new Set() };
    Object.assign(window, { databaseCalls: calls });
    Worker.prototype.postMessage = new Proxy(Worker.prototype.postMessage, {
      apply(post, worker: Worker, [message, ...rest]) {
        if (message.id !== undefined) {
          calls.asked++;
          calls.open.add(message.id);
          worker.onmessage ??= ({ data }) => calls.open.delete(data.id);
        }
        return Reflect.apply(post, worker, [message, ...rest]);
      },
    });
  });

const isIdle = (page: Page) =>
  page.evaluate(async () => {
    const { asked, open } = databaseCalls;
    if (open.size > 0) return false;
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
    const isCameraBusy = document.querySelector(
      "[aria-label='Take photo']:is([aria-disabled=true], :has([role=progressbar]))",
    );
    const isSheetOnItsWay = [...document.querySelectorAll("main [role=dialog]")].some(
      (sheet) => sheet.getBoundingClientRect().top > innerHeight - 100,
    );
    return databaseCalls.asked === asked && !isCameraBusy && !isSheetOnItsWay;
  });

/** What a finger can reach, once nothing loads or moves. It fails on a screen that stays without any control. */
export async function atRest(page: Page) {
  let controls = await findControls(page);
  await expect(async () => {
    const [before, wasIdle] = [controls, await isIdle(page)];
    controls = await findControls(page);
    expect(wasIdle).toBe(true);
    expect(controls).not.toEqual([]);
    expect(controls).toEqual(before);
  }).toPass({ timeout: 60_000, intervals: [0] });
  return controls;
}

export const loseMediaFiles = (page: Page) =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    await (await root.getDirectoryHandle("documents")).removeEntry("media", { recursive: true });
  });
