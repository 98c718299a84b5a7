import assert from "node:assert/strict";

import { ignored, phoneState, turboModule } from "../host/define";
import type { Device } from "../host/device";
import { FRAME_MS } from "../host/eventLoop";
import type { View } from "../host/views";

type Point = { x: number; y: number };
type Config = { enabled?: boolean; minPointers?: number; needsPointerData?: boolean } & Partial<
  Record<`${string}Offset${string}`, number>
>;
type Handler = { tag: number; kind: string; config: Config; viewTag?: number; action?: number };

const STATE = { undetermined: 0, began: 2, active: 4, end: 5 };
const TOUCH = { down: 1, move: 2, up: 3 };
const RUNS_AS_WORKLET = 1;

const MOMENTS = [
  { progress: 0, eventType: TOUCH.down, state: STATE.began, oldState: STATE.undetermined },
  { progress: 0, eventType: TOUCH.move, state: STATE.active, oldState: STATE.began },
  ...[0.25, 0.5, 0.75, 1].map((progress) => ({
    progress,
    eventType: TOUCH.move,
    state: STATE.active,
  })),
  { progress: 1, eventType: TOUCH.up, state: STATE.end, oldState: STATE.active },
];

const handlersOn = phoneState(() => new Map<number, Handler>());

/** Whether a move is outside the range that `activeOffsetX` or the like sets; undefined with none. */
function isPast(config: Config, limit: "active" | "fail", { x, y }: Point) {
  if (!Object.keys(config).some((key) => key.startsWith(`${limit}Offset`))) return undefined;
  return Object.entries({ X: x, Y: y }).some(
    ([axis, moved]) =>
      moved < (config[`${limit}Offset${axis}Start`] ?? -Infinity) ||
      moved > (config[`${limit}Offset${axis}End`] ?? Infinity),
  );
}

const takes = ({ kind, config }: Handler, move: Point) =>
  kind === "PanGestureHandler" &&
  config.enabled !== false &&
  (config.minPointers ?? 1) === 1 &&
  isPast(config, "active", move) !== false &&
  !isPast(config, "fail", move);

function send(phone: Device, view: View, { tag, action }: Handler, fields: object): void {
  const name = "oldState" in fields ? "onGestureHandlerStateChange" : "onGestureHandlerEvent";
  const payload = { handlerTag: tag, pointerType: 0, ...fields };
  if (action === RUNS_AS_WORKLET)
    view.tree.events.emit({ view, name, payload, isOnlyForWorklets: true });
  else phone.app?.emitDeviceEvent(name, payload);
}

/** Drags one finger from the middle of a view. The innermost view that takes the move gets it. */
export async function pan(phone: Device, from: View, by: Point): Promise<void> {
  const willing = [...handlersOn(phone).values()].filter((each) => takes(each, by));
  const view = from.path.find(({ tag }) => willing.some(({ viewTag }) => viewTag === tag));
  assert(view, "Nothing here can be dragged that way");
  const start = from.frameWithin(view);
  const origin = view.frameWithin(view.tree.root);

  for (const { progress, eventType, ...states } of MOMENTS) {
    const moved = { translationX: by.x * progress, translationY: by.y * progress };
    const x = start.x + start.width / 2 + moved.translationX;
    const y = start.y + start.height / 2 + moved.translationY;
    const finger = { id: 0, x, y, absoluteX: origin.x + x, absoluteY: origin.y + y };
    const touches = { numberOfTouches: 1, changedTouches: [finger], allTouches: [finger] };
    const motion = { ...finger, ...moved, velocityX: 0, velocityY: 0, numberOfPointers: 1 };

    for (const handler of willing.filter(({ viewTag }) => viewTag === view.tag)) {
      if (handler.config.needsPointerData)
        send(phone, view, handler, { ...touches, eventType, state: states.state });
      send(phone, view, handler, { ...motion, ...states });
    }
    await phone.wait(FRAME_MS);
  }
}

export default turboModule("RNGestureHandlerModule", (phone, app) => {
  const handlers = handlersOn(phone);
  app.onStop(() => handlers.clear());
  return {
    install: () => true,
    createGestureHandler(kind: string, tag: number, config: Config) {
      assert(!handlers.has(tag), `Handler with tag ${tag} already exists`);
      handlers.set(tag, { tag, kind, config });
    },
    attachGestureHandler: (tag: number, viewTag: number, action: number) =>
      void Object.assign(handlers.get(tag) ?? assert.fail(`No handler ${tag}`), {
        viewTag,
        action,
      }),
    updateGestureHandler: (tag: number, config: Config) =>
      void Object.assign(handlers.get(tag) ?? {}, { config }),
    dropGestureHandler: (tag: number) => void handlers.delete(tag),
    ...ignored("flushOperations", "handleSetJSResponder", "handleClearJSResponder"),
  };
});
