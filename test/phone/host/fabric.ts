import type { AppProcess } from "./appProcess";
import { ignored } from "./define";
import { copyInto } from "./hermes";
import type { Props } from "./layout";
import { MEASURING } from "./measuring";
import { viewFakes } from "./nativeFakes";
import { reportProblem } from "./problems";
import { strict } from "./strict";
import { ShadowNode, View } from "./views";

type EventHandler = (reactHandle: unknown, type: string, payload: object) => void;

const PRIORITY = { default: 0, discrete: 1, continuous: 2, idle: 3 };

/** What React's renderer calls, after React Native's UIManagerBinding.cpp. */
export function fabricGlobals({ runtime, loop, views, expose }: AppProcess) {
  let handleEvent: EventHandler = () => {};
  let priority = PRIORITY.default;

  views.mounts.subscribe((view) => viewFakes.get(view.name)?.onMount?.(view));
  views.events.subscribe(({ view, name, payload, isOnlyForWorklets }) =>
    loop.post(() => {
      if (isOnlyForWorklets || !views.mounted.has(view.tag)) return;
      priority = /^onTouch(Start|End)/.test(name) ? PRIORITY.discrete : PRIORITY.default;
      const event = copyInto(runtime, { target: view.tag, ...payload });
      handleEvent(view.reactHandle, name.replace(/^on/, "top"), event);
      priority = PRIORITY.default;
    }),
  );

  const nativeFabricUIManager = strict("nativeFabricUIManager", {
    createNode: (tag: number, name: string, _rootTag: number, props: Props, handle: unknown) =>
      new ShadowNode(new View(views, tag, name, handle), { ...props }, []),
    cloneNodeWithNewChildren: ({ view, props }: ShadowNode) => new ShadowNode(view, props, []),
    cloneNodeWithNewProps: ({ view, props, children }: ShadowNode, changes: Props) =>
      new ShadowNode(view, { ...props, ...changes }, [...children]),
    cloneNodeWithNewChildrenAndProps: ({ view, props }: ShadowNode, changes: Props) =>
      new ShadowNode(view, { ...props, ...changes }, []),
    appendChild: (parent: ShadowNode, child: ShadowNode) => void parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: ShadowNode[], child: ShadowNode) => void set.push(child),
    // React would call an error of the layout's "unspecified". The bridge reports it as it is.
    ...expose({ completeRoot: (_rootTag: number, set: ShadowNode[]) => views.commit(set) }),
    findShadowNodeByTag_DEPRECATED: (tag: number) => views.mounted.get(tag)?.shadowNode ?? null,
    dispatchCommand({ view }: ShadowNode, name: string, args: never[]) {
      const command = viewFakes.get(view.name)?.commands?.[name];
      if (command) command(view, ...args);
      else reportProblem(`The command ${name} of ${view.name} has no fake in test/phone/native.`);
    },
    registerEventHandler(handler: EventHandler) {
      handleEvent = handler;
    },
    ...MEASURING,
    ...ignored("setIsJSResponder", "sendAccessibilityEvent", "configureNextLayoutAnimation"),
    unstable_DefaultEventPriority: PRIORITY.default,
    unstable_DiscreteEventPriority: PRIORITY.discrete,
    unstable_ContinuousEventPriority: PRIORITY.continuous,
    unstable_IdleEventPriority: PRIORITY.idle,
    unstable_getCurrentEventPriority: () => priority,
  });

  return {
    nativeFabricUIManager,
    __nativeComponentRegistry__hasComponent: () => true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
  };
}
