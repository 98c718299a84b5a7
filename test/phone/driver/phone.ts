import assert from "node:assert/strict";

import { dueFromText } from "@packages/domain/due/due";
import { instantOf } from "@packages/domain/time/timeZone";
import { test } from "vitest";

import { PLATFORMS, type Platform } from "../../../scripts/native/phoneBundles";
import type { TestPhoneOptions } from "../../testPorts";
import { createDevice } from "../host/device";
import { pan } from "../native/gestureHandler";
import { scrollBy } from "../native/reactNative/scrollView";
import { pressReturn, replaceText } from "../native/reactNative/textInput";
import { type Element, type Name, elementsIn, matching, outline, visibleViews } from "./screen";
import { isTappable, touch } from "./touch";

// After each action: longer than a sheet takes to slide, and than the gap in a double tap.
const PAUSE_MS = 500;
const LONG_PRESS_MS = 700;

export type Phone = ReturnType<typeof newPhone>;

/** A phone with the app freshly installed and closed, and a person's ways to handle it. */
export function newPhone(platform: Platform, options?: TestPhoneOptions) {
  const phone = createDevice(platform, options);

  function root() {
    assert(phone.app && phone.lifecycle.isForeground(), "The app is not open");
    return phone.app.views.root;
  }
  const screen = () => outline(elementsIn(root()));

  /** Of several, the last: it is the innermost, or lies on top. */
  const find = (name: Name, kind: string, isOfKind = (_: Element) => true) =>
    phone.until(() => {
      const found = matching(elementsIn(root()).filter(isOfKind), name).at(-1);
      if (!found) throw new Error(`Found no ${kind} "${name}". The screen shows:\n${screen()}`);
      return found.view;
    });
  const field = (label: Name) => find(label, "field", ({ role }) => role === "field");
  const pause = () => phone.wait(PAUSE_MS);

  async function drag(name: Name, by: { x: number; y: number }) {
    await pan(phone, await find(name, "thing to drag"), by);
    await pause();
  }

  return Object.assign(phone, {
    /** All that is on screen, a line for each thing. */
    screen,
    /** Waits for a text or label. */
    see: async (name: Name) => void (await find(name, "text")),
    shows: (name: Name) => matching(elementsIn(root()), name).length > 0,
    textIn: async (label: Name) => (await field(label)).text,
    /** The addresses of the pictures inside something that can be tapped. */
    async picturesIn(name: Name) {
      const views = visibleViews(await find(name, "control", isTappable));
      return views.flatMap(({ props }) => (props.source as { uri: string }[])?.[0]?.uri ?? []);
    },

    async tap(name: Name, role?: string) {
      const isMeant = (each: Element) => isTappable(each) && (!role || each.role === role);
      await touch(phone, await find(name, role ?? "control", isMeant));
      await pause();
    },
    async longPress(name: Name) {
      await touch(phone, await find(name, "control", isTappable), LONG_PRESS_MS);
      await pause();
    },
    /** Replaces what is in a field. */
    async type(label: Name, text: string) {
      replaceText(await field(label), text);
      await pause();
    },
    async pressReturn(label: Name) {
      pressReturn(await field(label));
      await pause();
    },
    drag,
    swipe: (name: Name, toward: "left" | "right") =>
      drag(name, { x: toward === "right" ? 140 : -140, y: 0 }),
    /** Only a long list needs it: what is merely below the fold is found anyway. */
    async scroll(points: number) {
      const list = visibleViews(root()).findLast(
        ({ name, props }) => name === "RCTScrollView" && !props.horizontal,
      );
      scrollBy(list ?? assert.fail("Nothing scrolls here"), points);
      await pause();
    },
    /** Android's own Back. */
    async pressBack() {
      phone.app?.emitDeviceEvent("hardwareBackPress");
      await pause();
    },
    /** Takes a wall time such as "2027-01-07T16:00". */
    waitUntil(wallTime: string) {
      const { date, time } = dueFromText(wallTime);
      const end = instantOf({ date, time: time ?? "00:00" }, phone.clock.timeZone());
      return phone.wait(end - phone.clock.now());
    },
  });
}

/** Declares a test for the iOS bundle and one for the Android bundle. */
export function onBothPhones(
  title: string,
  flow: (phone: Phone) => Promise<void>,
  options?: TestPhoneOptions,
): void {
  for (const platform of PLATFORMS)
    test(`${title} [${platform}]`, () => flow(newPhone(platform, options)));
}
