import { LANGUAGES } from "@packages/domain/text/languages";

import { expect, test } from "./support/test";
import { textsIn } from "./support/texts";

/** Runs in the page. Finds texts that are cut off, leave the screen, or break inside a word. */
function clippedTexts(screen) {
  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true }) && !element.closest("svg, [inert]");
  const rectsOf = (node, start, end) => {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  };

  function isCutOff(rect, element) {
    const { overflowX, overflowY } = getComputedStyle(element);
    // A row of chips scrolls sideways.
    if (overflowX === "auto") return false;
    const box = element.getBoundingClientRect();
    if (rect.left < box.left - 1 || rect.right > box.right + 1)
      if (overflowX === "hidden" || element.matches("main, button, [role=tab]")) return true;
    if (overflowY === "auto" || element === screen) return false;
    if (overflowY === "hidden" && rect.top + rect.height / 2 > box.bottom) return true;
    return isCutOff(rect, element.parentElement);
  }

  const isClipped = (node) =>
    [...node.data.matchAll(/(?<!\u00ad)\p{L}+/gu)].some(({ 0: word, index }) => {
      const rects = rectsOf(node, index, index + word.length);
      return rects.length > 1 || rects.some((rect) => isCutOff(rect, node.parentElement));
    });

  function hasClippedPlaceholder(field) {
    const { fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(field);
    const pen = new OffscreenCanvas(1, 1).getContext("2d");
    pen.font = `${fontSize} ${fontFamily}`;
    const room =
      field.clientWidth - Number.parseFloat(paddingLeft) - Number.parseFloat(paddingRight);
    return pen.measureText(field.placeholder).width > room;
  }

  const shown = [...screen.querySelectorAll("*")].filter(isShown);
  const texts = shown
    .flatMap((each) => [...each.childNodes])
    .filter((node) => node instanceof Text);
  const fields = shown.filter((each) => each.matches("input:placeholder-shown"));
  return [
    ...texts.filter(isClipped).map(({ data }) => data),
    ...fields.filter(hasClippedPlaceholder).map(({ placeholder }) => placeholder),
  ];
}

for (const language of LANGUAGES)
  test.describe(() => {
    test.use({ locale: language, viewport: { width: 320, height: 568 }, readsPhotos: false });

    test(`the main screens clip no text at 320 wide: ${language}`, async ({ app, page }) => {
      const t = textsIn(language);
      const button = (key) => app.button(new RegExp(`^${t(key)}`)).last();
      async function check(name, landmark) {
        await landmark.first().click({ trial: true });
        await page.screenshot({ path: test.info().outputPath(`${name}.png`), scale: "css" });
        expect.soft(await app.screen.evaluate(clippedTexts), name).toEqual([]);
      }
      async function checkSheet(opener) {
        await button(opener).click();
        await check(opener, app.sheet.getByRole("button", { disabled: false }));
        await button("common.dismiss").click({ position: { x: 20, y: 5 } });
        await expect(app.sheet).toHaveCount(0);
      }

      await app.launch();
      await check("empty", app.text(t("today.emptyTitle")));
      await app.field(t("quickAdd.label")).fill(`Yoga ${t("common.today")}`);
      await app.field(t("quickAdd.label")).press("Enter");
      await check("today", app.row("Yoga"));
      await checkSheet("focus.title");
      await app.row("Yoga").click();
      await check("task", button("due.postpone"));
      for (const row of ["task.due", "reminder.title", "repeat.title", "due.postpone"])
        await checkSheet(row);
      await app.button(t("common.back")).click();

      await button("today.settings").click();
      await check("settings", button("reminder.deadline"));
      await app.button(t("common.back")).click();
      for (const [tab, landmark] of [
        ["Lists", "lists.new"],
        ["Calendar", "due.nextMonth"],
        ["Review", "review.previousWeek"],
      ]) {
        await app.openTab(t(`tabs.${tab}`));
        await check(tab, button(landmark));
      }
      await button("capture.open").click();
      await check("camera", button("capture.type"));
      await button("capture.type").click();
      await check("draft", app.field(t("task.title")));
    });
  });
