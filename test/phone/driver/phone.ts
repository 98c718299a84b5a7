import assert from "node:assert/strict";

import { test, vi } from "vitest";

import { PLATFORMS, type Platform } from "../../../scripts/native/phoneBundles";
import { instantOfText } from "../../fakeClock";
import type { TestPhoneOptions } from "../../testPorts";
import { createDevice } from "../host/device";
import { pan } from "../native/gestureHandler";
import { scrollBy } from "../native/reactNative/scrollView";
import { pressReturn, replaceText } from "../native/reactNative/textInput";
import {
  type Element,
  type Name,
  colorsOf,
  elementsIn,
  matching,
  outline,
  stateOf,
  topToBottom,
  visibleViews,
} from "./screen";
import { isTappable, touch } from "./touch";

// After each action: longer than a sheet takes to slide, and than the gap in a double tap.
const PAUSE_MS = 500;
const LONG_PRESS_MS = 700;
const KEY_REPEAT_MS = 60;

const SPINNERS = ["RCTActivityIndicatorView", "AndroidProgressBar"];

const has = (role?: string) => (element: Element) => !role || element.role === role;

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
  const field = (label: Name) => find(label, "field", has("field"));
  const instantAt = (wallTime: string) => instantOfText(wallTime, phone.clock.timeZone());
  const pause = () => phone.wait(PAUSE_MS);

  async function drag(name: Name, by: { x: number; y: number }) {
    await pan(phone, await find(name, "thing to drag"), by);
    await pause();
  }

  return Object.assign(phone, {
    /** All that is on screen, a line for each thing. */
    screen,
    /** Calls `look` whenever the app has drawn, for what shows too briefly to be waited for. */
    onEachDraw(look: () => unknown) {
      const { views } = phone.wake();
      const commit = views.commit.bind(views);
      vi.spyOn(views, "commit").mockImplementation((children) => {
        commit(children);
        if (phone.lifecycle.isForeground()) look();
      });
    },
    /** Waits for a text or label. */
    see: async (name: Name, role?: string) => void (await find(name, role ?? "text", has(role))),
    shows: (name: Name) => matching(elementsIn(root()), name).length > 0,
    canTap: (name: Name) => matching(elementsIn(root()).filter(isTappable), name).length > 0,
    /** The names of all that has this role, from top to bottom. */
    all: (role: string) =>
      topToBottom(elementsIn(root()).filter(has(role))).map(({ name }) => name),
    isChecked: async (name: Name) => stateOf(await find(name, "control", isTappable)).checked,
    isEditable: async (label: Name) => (await field(label)).props.editable !== false,
    textIn: async (label: Name) => (await field(label)).text,
    isSpinning: () => visibleViews(root()).some(({ name }) => SPINNERS.includes(name)),
    colorsIn: async (name: Name, role?: string) =>
      colorsOf(await find(name, role ?? "text", has(role))),
    /** The addresses of the pictures inside something that can be tapped. */
    async picturesIn(name: Name) {
      const views = visibleViews(await find(name, "control", isTappable));
      return views.flatMap(({ props }) => (props.source as { uri: string }[])?.[0]?.uri ?? []);
    },

    async tap(name: Name, role?: string) {
      const isMeant = (each: Element) => isTappable(each) && has(role)(each);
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
    /** Empties a field letter by letter. */
    async holdBackspace(label: Name) {
      for (const view = await field(label); view.text; await phone.wait(KEY_REPEAT_MS))
        replaceText(view, view.text.slice(0, -1));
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
    waitUntil: (wallTime: string) => phone.wait(instantAt(wallTime) - phone.clock.now()),
    /** Leaves the app, and comes back to it at this wall time. It is suspended in between. */
    async comeBackAt(wallTime: string) {
      await phone.leave();
      phone.clock.set(instantAt(wallTime));
      await phone.open();
    },
    restart() {
      phone.kill();
      return phone.open();
    },
  });
}

const flowOn =
  (...platforms: Platform[]) =>
  (title: string, flow: (phone: Phone) => Promise<void>, options?: TestPhoneOptions): void => {
    for (const platform of platforms)
      test(`${title} [${platform}]`, () => flow(newPhone(platform, options)));
  };

/** Declares a test for the iOS bundle and one for the Android bundle. */
export const onBothPhones = flowOn(...PLATFORMS);
/** One phone is enough where a flow only tries the screens, which both have in common. */
export const onIphone = flowOn("ios");
export const onAndroid = flowOn("android");
