import { LANGUAGES } from "@packages/domain/text/languages";
import { type Locator, type Page, expect } from "@playwright/test";

import { textsIn } from "./texts";

type Files = Parameters<Locator["setInputFiles"]>[0];

export type AppDriver = ReturnType<typeof driveApp>;
type Point = { x: number; y: number };

const TODAY = new RegExp(`^(${LANGUAGES.map((code) => textsIn(code)("common.today")).join("|")})$`);

/** The app as a person handles it. Tests and benchmarks share this. */
export function driveApp(page: Page) {
  const screen = page.getByRole("main");
  const button = (name: string | RegExp) => screen.getByRole("button", { name, exact: true });
  const field = (name: string) => screen.getByRole("textbox", { name, exact: true });
  const row = (title: string) =>
    screen.getByRole("button").filter({ has: page.getByText(title, { exact: true }) });
  // A question or a shared note may cover Today as soon as it shows.
  const ready = () =>
    expect(
      screen.getByRole("heading", { name: TODAY, level: 1, includeHidden: true }),
    ).toBeAttached({
      timeout: 60_000,
    });

  async function controls<Result>(use: (panel: Locator) => Promise<Result>): Promise<Result> {
    await page.getByRole("button", { name: "Show controls" }).click();
    const panel = page.getByRole("complementary");
    const result = await use(panel);
    await expect(panel.locator("[aria-busy=true]")).toHaveCount(0, { timeout: 600_000 });
    await page.getByRole("button", { name: "Hide controls" }).click();
    return result;
  }

  /** A real pointer drag from the middle of `target`. */
  async function drag(target: Locator, by: Point) {
    await target.hover();
    const box = await target.boundingBox();
    if (!box) throw new Error("There is nothing to drag");
    await page.mouse.down();
    await page.mouse.move(box.x + box.width / 2 + by.x, box.y + box.height / 2 + by.y, {
      steps: 12,
    });
    await page.mouse.up();
  }

  const pressControl = (name: string) =>
    controls((panel) => panel.getByRole("button", { name, exact: true }).click());
  /** Takes a wall time such as "2027-01-07T09:30". */
  const setClock = (wallTime: string) =>
    controls((panel) => panel.getByLabel("Date and time").fill(wallTime));

  async function choose(label: string | RegExp, files: Files) {
    const chooser = page.waitForEvent("filechooser");
    await button(label).click();
    await (await chooser).setFiles(files);
  }

  return {
    page,
    screen,
    button,
    field,
    row,
    controls,
    pressControl,
    setClock,
    drag,
    sheet: screen.getByRole("dialog"),
    toast: screen.getByRole("status"),
    text: (text: string | RegExp) =>
      screen.getByText(text, { exact: true }).filter({ visible: true }),
    openTab: (name: string) => screen.getByRole("tab", { name, exact: true }).click(),
    swipe: (title: string, toward: "left" | "right") =>
      drag(row(title), { x: toward === "right" ? 140 : -140, y: 0 }),
    tick: (title: string) =>
      screen.getByRole("checkbox", { name: `Complete ${title}`, exact: true }).click(),
    openCamera: () => button("Open camera").first().click(),
    /** Taps above the sheet. */
    dismissSheet: () => button("Dismiss").click({ position: { x: 20, y: 5 } }),
    switchControl: (label: string, isOn = true) =>
      controls((panel) => panel.getByLabel(label).setChecked(isOn)),
    setPermission: (kind: string, state: string) =>
      controls((panel) => panel.getByLabel(`${kind} permission`).selectOption(state)),

    /** Opens a fresh install. Its clock stands still at `instant` unless it is `isTicking`. */
    async launch({ instant = "2027-01-07T09:30+01:00", isTicking = true } = {}) {
      await page.addInitScript(
        ([offset, ticks]) => {
          if (location.protocol === "http:")
            localStorage["dev:clock"] ??= JSON.stringify({
              state: { offset, stoppedAt: ticks ? null : Date.now() + offset },
              version: 0,
            });
        },
        [Date.parse(instant) - Date.now(), isTicking] as const,
      );
      await page.goto("/");
      await ready();
    },
    async reload() {
      await page.reload();
      await ready();
    },
    async addTask(text: string) {
      await field("Add a task").fill(text);
      await field("Add a task").press("Enter");
      await expect(screen.getByRole("status")).toContainText(`Added: ${text.split(" ")[0]}`);
    },
    /** Gives the file that a button hands to the share sheet. */
    async download(label: string) {
      const [file] = await Promise.all([page.waitForEvent("download"), button(label).click()]);
      return file;
    },
    chooseFile: choose,
    /** On a camera screen. */
    chooseFromGallery: (files: Files) => choose("Choose from gallery", files),
    choosePdf: (buffer: Buffer) =>
      choose("Choose a PDF", { name: "Letter.pdf", mimeType: "application/pdf", buffer }),
  };
}

export const samplePhoto = (name: string) => `dev/public/samples/${name}.jpg`;
