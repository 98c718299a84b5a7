import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { onTestFinished } from "vitest";

import type { Platform } from "../../../scripts/native/phoneBundles";
import { type TestPhoneOptions, type TestPorts, createTestPorts } from "../../testPorts";
import { AppProcess } from "./appProcess";
import { FRAME_MS, idle } from "./eventLoop";
import { takeProblems } from "./problems";

const LAUNCH_MS = 2000;
const PATIENCE_MS = 5000;
const MOST_STEPS = 100;
// The app takes a longer gap for a clock that was set.
const LONGEST_STEP_MS = 20_000;

/** A phone with the app installed. The fakes of `test/` hold its state, such as its calendar. */
export type Device = TestPorts & {
  platform: Platform;
  /** `outside` is for files of other apps. */
  folders: Record<"documents" | "cache" | "outside", string>;
  app: AppProcess | null;
  /** Starts the app with no screen, unless it runs already. */
  wake(): AppProcess;
  /** Taps the app's icon. */
  open(): Promise<void>;
  /** Goes to the home screen. The app stays in memory. */
  leave(): Promise<void>;
  /** Ends the app with no warning. */
  kill(): void;
  /** Lets the phone's time pass. */
  wait(milliseconds: number): Promise<void>;
  /** Lets time pass until `check` stops throwing, and gives its result. */
  until<Result>(check: () => Result | Promise<Result>, atMostMs?: number): Promise<Result>;
};

/** It is thrown away after the test, which fails if the app logged or threw anything. */
export function createDevice(platform: Platform, options?: TestPhoneOptions): Device {
  const root = mkdtempSync(join(tmpdir(), `shuttertick-${platform}-`));
  const folder = (name: string) => mkdirSync(join(root, name), { recursive: true }) as string;

  const phone: Device = {
    ...createTestPorts(root, options),
    platform,
    folders: { documents: folder("documents"), cache: folder("cache"), outside: folder("outside") },
    app: null,
    wake() {
      if (phone.app) return phone.app;
      phone.app = new AppProcess(phone);
      phone.app.start();
      return phone.app;
    },
    open() {
      if (!phone.lifecycle.isForeground()) phone.lifecycle.setForeground(true);
      phone.wake().showScreen();
      return phone.wait(LAUNCH_MS);
    },
    leave() {
      phone.lifecycle.setForeground(false);
      return idle();
    },
    kill() {
      phone.app?.stop();
      phone.app = null;
      phone.lifecycle.setForeground(false);
    },
    async wait(milliseconds) {
      // A long wait drops frames, as a busy phone does.
      const frame = Math.min(Math.max(FRAME_MS, milliseconds / MOST_STEPS), LONGEST_STEP_MS);
      const end = phone.clock.now() + milliseconds;
      await idle();
      while (phone.clock.now() < end) {
        phone.clock.advance(
          Math.min(end - phone.clock.now(), phone.app ? Math.ceil(frame) : Infinity),
        );
        await idle();
      }
    },
    async until(check, atMostMs = PATIENCE_MS) {
      for (const end = phone.clock.now() + atMostMs; ; await phone.wait(atMostMs / 50)) {
        try {
          return await check();
        } catch (error) {
          if (phone.clock.now() >= end) throw error;
        }
      }
    },
  };

  phone.lifecycle.setForeground(false);
  phone.widgets.setSystem(platform);
  phone.systemCalendar.set({ system: platform });
  onTestFinished(async () => {
    await idle();
    phone.kill();
    rmSync(root, { recursive: true, force: true });
    const problems = takeProblems();
    if (problems.length > 0) throw new Error(`The app had problems:\n\n${problems.join("\n\n")}`);
  });
  return phone;
}
