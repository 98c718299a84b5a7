import { ignored, turboModule } from "../../host/define";
import type { Runtime } from "../../host/hermes";
import { strict } from "../../host/strict";
import { type Callable, type Ref, serializers, unpack } from "./serializables";
import { staticFlags } from "./staticFlags";
import { runMicrotasks, runWorklet, uiRuntimeOf } from "./uiRuntime";

export default turboModule("WorkletsModule", (phone, app) => {
  const ui = uiRuntimeOf(phone, app);

  const onUi = (job: () => void) =>
    app.loop.post(() => {
      job();
      runMicrotasks(ui);
    });

  /** JSIWorkletsModuleProxy.cpp */
  function install(home: Runtime): void {
    const runSync = (worklet: Ref) => unpack(runWorklet(ui, worklet) as Ref, home);
    home.__workletsModuleProxy = strict("__workletsModuleProxy", {
      ...serializers(home, ui),
      getStaticFeatureFlag: staticFlags("react-native-worklets"),
      ...ignored("setDynamicFeatureFlag", "getUIRuntimeHolder", "getUISchedulerHolder"),
      // Each unpacker comes as its code, its place and its source map.
      loadUnpackers(...parts: string[]) {
        for (const code of parts.filter((_, index) => index % 3 === 0)) ui.eval(`(${code})()`);
      },
      runOnUISync: runSync,
      runOnRuntimeSyncWithId: (_id: number, worklet: Ref) => runSync(worklet),
      scheduleOnRuntimeWithId: (_id: number, worklet: Ref) => onUi(() => runWorklet(ui, worklet)),
      scheduleOnUI: (worklets: Ref) =>
        onUi(() => {
          for (const worklet of unpack(worklets, ui) as Callable[]) worklet();
        }),
      scheduleOnRN: (remote: Ref, args?: Ref) =>
        app.loop.post(() => {
          const values = args ? (unpack(args, app.runtime) as unknown[]) : [];
          (unpack(remote, app.runtime) as Callable)(...values);
        }),
    });
  }

  return {
    installTurboModule() {
      Object.assign(app.runtime, { _WORKLET: false, __RUNTIME_KIND: 1, __RUNTIME_NAME: "RN" });
      install(app.runtime);
      install(ui);
      for (const [name, create] of Object.entries(serializers(ui, ui))) ui[`_${name}`] = create;
      return true;
    },
    start: () => true,
  };
});
