import assert from "node:assert/strict";

import type { Ports } from "@packages/platform/ports";
import { test } from "vitest";

import { PLATFORMS } from "../../../scripts/native/phoneBundles";
import { bundleOf } from "../host/bundles";
import { type Device, createDevice } from "../host/device";
import { idle } from "../host/eventLoop";

/** `ports` is under test, and `phone` is the world around it. For the fakes they are the same. */
type Clause = (ports: Ports, phone: Device) => Promise<void>;

// Metro ends each module with its id and its dependencies.
const PORTS_MODULE = /(?:const|var) createDevicePorts =[\s\S]*?\n\},(\d+),\[/;

/** Loads the release bundle without drawing a screen, and takes the adapters out of it. */
async function adaptersOn(phone: Device): Promise<Ports> {
  const [, id] = PORTS_MODULE.exec(bundleOf(phone.platform).source) ?? assert.fail("No adapters");
  const { runtime } = phone.wake();
  await idle();
  const load = runtime.__r as (id: number) => { createDevicePorts(): Ports };
  return load(Number(id)).createDevicePorts();
}

function inForeground(phone: Device): Device {
  phone.lifecycle.setForeground(true);
  return phone;
}

/** What only a phone's adapter does, since the fake leaves it out. */
export function adapterContract(title: string, clause: Clause, platforms = [...PLATFORMS]): void {
  for (const platform of platforms)
    test(`${title} [${platform}]`, async () => {
      const phone = inForeground(createDevice(platform));
      await clause(await adaptersOn(phone), phone);
    });
}

/** Holds a port's fake and its adapters to the same promise. */
export function contract(title: string, clause: Clause, platforms = [...PLATFORMS]): void {
  test(`${title} [fake]`, () => {
    const phone = inForeground(createDevice(platforms[0] ?? "ios"));
    return clause(phone, phone);
  });
  adapterContract(title, clause, platforms);
}

/** Everything that a subscription tells from now on. */
export function heardFrom<Event>(
  subscribe: (listener: (event: Event) => void) => unknown,
): Event[] {
  const heard: Event[] = [];
  subscribe((event) => heard.push(event));
  return heard;
}
