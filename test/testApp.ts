import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { openCore } from "@packages/core/openCore";
import { DAY_MS } from "@packages/domain/time/wallTime";
import { onTestFinished } from "vitest";

import { type TestPhoneOptions, type TestPorts, createTestPorts } from "./testPorts";

/** Launches the app on a phone. Reconcilers run when the test awaits `runner.settle()`. */
export async function launchOn(ports: TestPorts) {
  const core = await openCore(ports);
  core.runner.start();
  onTestFinished(() => core.runner.stop());
  return { ...core, ports, read: core.store.read, write: core.store.write };
}

export type TestApp = Awaited<ReturnType<typeof launchOn>>;

/** A phone with nothing installed, thrown away after the test. */
export function newPhone(options?: TestPhoneOptions): TestPorts {
  const folder = mkdtempSync(join(tmpdir(), "shuttertick-"));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return createTestPorts(folder, options);
}

export const launchTestApp = (options?: TestPhoneOptions) => launchOn(newPhone(options));

/** Ends the app as a crash would: reconcilers that were waiting never run. */
export async function kill(app: TestApp): Promise<void> {
  app.runner.stop();
  await app.store.close();
}

export async function relaunch(app: TestApp): Promise<TestApp> {
  await kill(app);
  return launchOn(app.ports);
}

/** Sweeps now, and again in a launch on the next day, which is what it takes to erase a file. */
export async function sweepTwice(app: TestApp): Promise<TestApp> {
  await app.runner.reconcile(["sweep"]);
  await kill(app);
  app.ports.clock.advance(DAY_MS);
  const next = await launchOn(app.ports);
  await next.runner.reconcile(["sweep"]);
  return next;
}
