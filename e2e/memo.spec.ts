import { expect, test } from "./support/test";

const setSpeech = (app, words, engine = "ready") =>
  app.controls(async (panel) => {
    await panel.getByLabel("Words heard").fill(words);
    await panel.getByLabel("Speech engine").selectOption(engine);
  });

async function speak(app, opener, seconds = 1) {
  await app.button(opener).click();
  const elapsed = async () => Number((await app.sheet.getByRole("timer").textContent()).slice(2));
  await expect.poll(elapsed, { intervals: [100] }).toBeGreaterThanOrEqual(seconds);
}

async function openTask(app) {
  await app.addTask("Fix shelf");
  await app.row("Fix shelf").click();
}

const memosOf = (app) => app.screen.getByRole("group", { name: "Voice memo" });
const playingAt = (app) =>
  app.page.locator("audio").evaluateAll((all) => all.map((audio) => audio.currentTime));

test.beforeEach(({ app }) => app.launch());

test("check 10: with the microphone denied, a memo explains itself and the task is unchanged", async ({
  app,
}) => {
  await app.setPermission("microphone", "denied");
  await openTask(app);
  await app.button("Record a voice memo").click();
  await expect(app.sheet).toContainText("Microphone access is off");
  await expect(app.button("Open settings")).toBeVisible();
  await app.button("Close").click();
  await expect(app.screen.getByRole("listitem")).toHaveText([/^Created/]);
  await expect(memosOf(app)).toHaveCount(0);
});

test("memo: one that a full disk cuts short reaches its task once there is room", async ({
  app,
}) => {
  await openTask(app);
  await speak(app, "Record a voice memo");
  await app.switchControl("Disk is full");
  await expect(app.screen.getByRole("alert")).toHaveText(/^This phone is out of space/);
  await app.switchControl("Disk is full", false);
  await expect(memosOf(app)).toHaveCount(1);
});

test("memo: records the microphone, plays one at a time, pauses, seeks and stops on leaving", async ({
  app,
  page,
}) => {
  await setSpeech(app, "Two brackets");
  await openTask(app);
  await speak(app, "Record a voice memo", 4);
  await expect(app.sheet.getByRole("meter")).not.toHaveAttribute("aria-valuenow", "0");
  await app.button("Stop").click();
  const [first, second] = [memosOf(app).first(), memosOf(app).nth(1)];
  await expect(first.getByRole("textbox")).toHaveValue("Two brackets");
  await first.getByRole("textbox").fill("Three brackets");
  await speak(app, "Record a voice memo");
  await app.dismissSheet();

  // Slow motion, so that a busy machine doesn't outlast the memo.
  await page.evaluate(() =>
    addEventListener("play", ({ target }) => Object.assign(target, { playbackRate: 0.1 }), true),
  );
  await first.getByRole("slider").click();
  await first.getByRole("button", { name: "Play" }).click();
  await expect.poll(async () => (await playingAt(app))[0]).toBeGreaterThanOrEqual(2);
  const sound = await page.locator("audio").evaluate(async ({ src }) => {
    const heard = await new AudioContext().decodeAudioData(await (await fetch(src)).arrayBuffer());
    return {
      seconds: heard.duration,
      peak: heard.getChannelData(0).reduce((a, b) => Math.max(a, b)),
    };
  });
  expect(sound.seconds).toBeGreaterThanOrEqual(4);
  expect(sound.peak).toBeGreaterThan(0.05);

  await first.getByRole("button", { name: "Pause" }).click();
  await expect.poll(() => playingAt(app)).toEqual([]);
  await expect(first.getByRole("slider")).not.toHaveAttribute("aria-valuenow", "0");
  await second.getByRole("button", { name: "Play" }).click();
  await first.getByRole("button", { name: "Play" }).click();
  await expect
    .poll(async () => (await playingAt(app)).map((at) => at >= 2), { timeout: 5000 })
    .toEqual([true]);
  await app.button("Back").click();
  await expect.poll(() => playingAt(app), { timeout: 5000 }).toEqual([]);

  await app.reload();
  await app.row("Fix shelf").getByRole("img", { name: "has a voice memo" }).click();
  await expect(first.getByRole("textbox")).toHaveValue("Three brackets");
  await app.switchControl("Stop the clock");
  await first.getByRole("button", { name: "Delete memo" }).click();
  await expect(memosOf(app)).toHaveCount(1);
  await app.button("Undo").click();
  await expect(first.getByRole("textbox")).toHaveValue("Three brackets");
});

test("memo: without speech recognition it is kept, and transcribed later", async ({ app }) => {
  await app.setPermission("speech", "denied");
  await openTask(app);
  await speak(app, "Record a voice memo");
  await app.switchControl("Stop the clock");
  await app.button("Discard").click();
  await app.button("Undo").click();
  await app.switchControl("Stop the clock", false);
  await expect(memosOf(app)).toContainText("Speech recognition is off");

  await app.setPermission("speech", "granted");
  await expect(memosOf(app)).toContainText("can’t transcribe your language by itself");
  await setSpeech(app, "Two brackets");
  await app.button("Try again").click();
  await expect(app.field("Transcript")).toHaveValue("Two brackets");
});

test("memo: a spoken task gets its title and date, and survives closing the app", async ({
  app,
}) => {
  await setSpeech(app, "Pay rent by 3 March", "busy");
  await speak(app, "Speak a task");
  await app.button("Stop").click();
  await expect(memosOf(app)).toContainText("Transcribing on this phone");
  await setSpeech(app, "Pay rent by 3 March");
  await expect(app.field("Title")).toHaveValue("Pay rent");
  await app.button("Save task").click();
  await expect(app.button("Due Wed 3 Mar")).toBeVisible();
  await expect(app.field("Transcript")).toHaveValue("Pay rent by 3 March");
  await app.button("Back").click();

  await speak(app, "Speak a task");
  await app.button("Stop").click();
  await expect(app.field("Title")).toHaveValue("Pay rent");
  await app.reload();
  await app.button("Continue").click();
  await app.button("Save task").click();
  await expect(app.button("Done")).toBeVisible();
  await expect(app.field("Transcript")).toHaveValue("Pay rent by 3 March");
});
