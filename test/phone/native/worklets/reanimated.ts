import { ignored, turboModule } from "../../host/define";
import { copyInto } from "../../host/hermes";
import type { Props } from "../../host/layout";
import { strict } from "../../host/strict";
import type { ShadowNode } from "../../host/views";
import type { Ref } from "./serializables";
import { staticFlags } from "./staticFlags";
import { runMicrotasks, runWorklet, uiRuntimeOf } from "./uiRuntime";

type Update = { shadowNodeWrapper: ShadowNode; updates: Props };

const ANY_VIEW = -1;

/** ReanimatedModuleProxy.cpp and its two runtime decorators. */
export default turboModule("ReanimatedModule", (phone, app) => {
  const ui = uiRuntimeOf(phone, app);
  const handlers = new Map<number, { worklet: Ref; eventName: string; viewTag: number }>();
  let lastId = 0;

  app.views.events.subscribe(({ view, name, payload }) =>
    app.loop.post(() => {
      for (const { worklet, eventName, viewTag } of [...handlers.values()]) {
        if (eventName !== name || ![view.tag, ANY_VIEW].includes(viewTag)) continue;
        runWorklet(ui, worklet, app.uptime(), copyInto(ui, { ...payload, eventName }));
        runMicrotasks(ui);
      }
    }),
  );

  const proxy = strict("__reanimatedModuleProxy", {
    getStaticFeatureFlag: staticFlags("react-native-reanimated"),
    registerEventHandler(worklet: Ref, eventName: string, viewTag: number) {
      handlers.set(++lastId, { worklet, eventName, viewTag });
      return lastId;
    },
    unregisterEventHandler: (id: number) => void handlers.delete(id),
    // Here an animated style simply stays on its view.
    getSettledUpdates: () => [],
    ...ignored(
      "setDynamicFeatureFlag",
      "setViewStyle",
      "markNodeAsRemovable",
      "unmarkNodeAsRemovable",
    ),
    ...ignored("configureLayoutAnimationBatch", "setShouldAnimateExitingForTag"),
    ...ignored("runCSSTransition", "unregisterCSSTransition"),
  });

  return {
    installTurboModule() {
      Object.assign(app.runtime, {
        __reanimatedModuleProxy: proxy,
        __getTagFromShadowNodeWrapper: ({ view }: ShadowNode) => view.tag,
        _REANIMATED_IS_REDUCED_MOTION: false,
      });
      Object.assign(ui, {
        _getAnimationTimestamp: app.uptime,
        _maybeFlushUIUpdatesQueue() {},
        _updateProps(changes: Update[]) {
          for (const { shadowNodeWrapper, updates } of changes)
            shadowNodeWrapper.view.setNativeProps(updates);
          app.views.restyle(changes.map(({ shadowNodeWrapper }) => shadowNodeWrapper.view));
        },
      });
      return true;
    },
  };
});
