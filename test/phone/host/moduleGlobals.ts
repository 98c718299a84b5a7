import { randomUUID } from "node:crypto";

import type { AppProcess } from "./appProcess";
import type { Device } from "./device";
import { EventEmitter, NativeModule, SharedObject, SharedRef } from "./expoClasses";
import { moduleFakes, viewFakes } from "./nativeFakes";
import { strict } from "./strict";

function expoViewConfig(module: string) {
  const view = viewFakes.get(`ViewManagerAdapter_${module}`);
  if (!view) return null;
  const { props = [], events = [] } = view;
  return {
    validAttributes: Object.fromEntries(props.map((name) => [name, true])),
    directEventTypes: Object.fromEntries(
      events.map((name) => [name.replace(/^on/, "top"), { registrationName: name }]),
    ),
  };
}

/** The globals through which Expo and React Native find native modules. Each is made on first use. */
export function moduleGlobals(phone: Device, app: AppProcess) {
  const registries = {
    expo: strict<Record<string, NativeModule | null>>("expo.modules", {}),
    turbo: strict("NativeModules", {}),
  };

  for (const { kind, name, create } of moduleFakes) {
    const finish = (members: object) =>
      kind === "turbo"
        ? strict(name, members)
        : Object.defineProperties(
            new NativeModule(name),
            Object.getOwnPropertyDescriptors(members),
          );
    Object.defineProperty(registries[kind], name, {
      configurable: true,
      get() {
        const members = create(phone, app);
        const value = members && finish(app.expose(members));
        Object.defineProperty(registries[kind], name, { value });
        return value;
      },
    });
    // Expo looks among React Native's modules for one of its own that it can't find.
    if (kind === "expo") Object.assign(registries.turbo, { [name]: null });
  }

  return {
    nativeModuleProxy: registries.turbo,
    expo: {
      modules: registries.expo,
      EventEmitter,
      NativeModule,
      SharedObject,
      SharedRef,
      uuidv4: () => randomUUID(),
      getViewConfig: expoViewConfig,
    },
  };
}
