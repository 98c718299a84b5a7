import { PNG } from "pngjs";

import { expect, test } from "./support/test";

const PHOTO = { width: 1500, height: 2000 };
const INKS = {
  white: [255, 255, 255],
  red: [220, 38, 38],
  yellow: [250, 204, 21],
  green: [22, 163, 74],
  blue: [37, 99, 235],
};

const canvasOf = (app) => app.screen.getByRole("img", { name: /^Photo with/ });
const choose = (app, name) => app.screen.getByRole("radio", { name }).click();
const expectMarks = (app, count) =>
  expect(canvasOf(app)).toHaveAccessibleName(new RegExp(`with ${count} mark`));
const photoBox = (app) => canvasOf(app).locator("img").boundingBox();

/** Drags the pointer from one of the photo's pixels to another, wherever they are on screen. */
async function draw(app, from, to = from) {
  const { x, y, width } = await photoBox(app);
  const onScreen = ([across, down]) => [
    x + (across * width) / PHOTO.width,
    y + (down * width) / PHOTO.width,
  ];
  await app.page.mouse.move(...onScreen(from));
  await app.page.mouse.down();
  await app.page.mouse.move(...onScreen(to), { steps: 6 });
  await app.page.mouse.up();
}

/** The size of the picture in `view`, and the ink at each of the photo's pixels. */
async function inspect(view, points) {
  const { size, pixels } = await view
    .locator("img")
    .last()
    .evaluate(
      async ({ src }, [wanted, photo]) => {
        const image = await createImageBitmap(await (await fetch(src)).blob());
        const context = new OffscreenCanvas(photo.width, photo.height).getContext("2d");
        context.drawImage(image, 0, 0, photo.width, photo.height);
        return {
          size: [image.width, image.height],
          pixels: wanted.map(([x, y]) => [...context.getImageData(x, y, 1, 1).data]),
        };
      },
      [points, PHOTO],
    );
  const nameOf = (pixel) =>
    Object.keys(INKS).find((name) =>
      INKS[name].every((value, channel) => Math.abs(value - pixel[channel]) < 24),
    ) ?? "mixed";
  return { size, inks: pixels.map(nameOf) };
}

async function saveAndExpect(app, ...spots) {
  await app.button("Save").click();
  await expect
    .poll(() => inspect(app.button("View photo"), spots))
    .toEqual({ size: [PHOTO.width, PHOTO.height], inks: spots.map(([, , ink]) => ink) });
}

const blank = new PNG({ ...PHOTO });
blank.data.fill(255);

test.use({ readsPhotos: false });

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.addTask("Paint fence");
  await app.row("Paint fence").click();
  await app.button("Add photo").click();
  await app.chooseFromGallery({
    name: "blank.png",
    mimeType: "image/png",
    buffer: PNG.sync.write(blank, { filterType: 0 }),
  });
  await app.button("Markup").click();
});

test("markup: Move drags a mark, and leaves the others", async ({ app }) => {
  await draw(app, [200, 300], [1200, 300]);
  await draw(app, [200, 1500], [1200, 1500]);
  await choose(app, "Move");
  await draw(app, [700, 300], [700, 900]);
  await saveAndExpect(app, [700, 300, "white"], [700, 900, "red"], [700, 1500, "red"]);
});

test("markup: marks are flattened at full size, and stay editable", async ({ app, page }) => {
  await draw(app, [200, 300], [1200, 300]);
  await choose(app, "Yellow");
  await draw(app, [700, 500]);
  await choose(app, "Arrow");
  await choose(app, "Blue");
  await draw(app, [200, 700], [1200, 700]);
  await choose(app, "Box");
  await choose(app, "Green");
  await draw(app, [1200, 1500], [300, 1000]);
  await app.button("Undo").first().click();
  await expectMarks(app, 3);
  await app.button("Redo").click();
  await saveAndExpect(
    app,
    [700, 300, "red"],
    [700, 500, "yellow"],
    [700, 700, "blue"],
    [1148, 670, "blue"],
    [300, 1250, "green"],
    [700, 1250, "white"],
  );

  await page.setViewportSize({ width: 600, height: 640 });
  await app.reload();
  expect((await inspect(app.row("Paint fence"), [[700, 300]])).inks).not.toEqual(["white"]);
  await app.row("Paint fence").click();
  await app.button("Markup").click();
  await expectMarks(app, 4);
  await choose(app, "Erase");
  await draw(app, [500, 720]);
  await choose(app, "Red");
  await draw(app, [200, 1800], [1200, 1800]);
  await saveAndExpect(
    app,
    [700, 300, "red"],
    [700, 700, "white"],
    [300, 1250, "green"],
    [700, 1800, "red"],
  );

  await app.button("Markup").click();
  await draw(app, [200, 100], [1200, 100]);
  await app.button("Close").click();
  await app.button("Keep drawing").click();
  await expectMarks(app, 5);
  await app.button("Close").click();
  await app.button("Discard").click();
  await app.button("Markup").click();
  await expectMarks(app, 4);
});

test.describe(() => {
  test.use({ hasTouch: true, deviceScaleFactor: 2 });

  test("markup: two fingers zoom and pan without drawing", async ({ app, page, context }) => {
    const browser = await context.newCDPSession(page);
    async function slide(fingersAt) {
      const send = (type, touchPoints) =>
        browser.send("Input.dispatchTouchEvent", { type, touchPoints });
      await send("touchStart", fingersAt(0).slice(0, 1));
      await send("touchStart", fingersAt(0));
      for (let by = 8; by <= 96; by += 8) await send("touchMove", fingersAt(by));
      await send("touchEnd", []);
    }
    const whole = await photoBox(app);

    await slide((by) => [155 - by, 235 + by].map((x, id) => ({ id, x, y: 400 })));
    await expect.poll(async () => (await photoBox(app)).width).toBeGreaterThan(whole.width * 2);
    const zoomed = await photoBox(app);
    await slide((by) => [120, 270].map((x, id) => ({ id, x, y: 300 + by })));
    await expect.poll(async () => (await photoBox(app)).y).toBeGreaterThan(zoomed.y + 50);
    await expectMarks(app, 0);

    await draw(app, [600, 900], [900, 900]);
    await saveAndExpect(app, [750, 900, "red"], [750, 920, "white"]);
  });
});
