import assert from "node:assert/strict";

import { ignored, phoneState, turboModule } from "../host/define";
import type { Device } from "../host/device";
import { FRAME_MS } from "../host/eventLoop";
import type { View } from "../host/views";

type Point = { x: number; y: number };
type Config = { enabled?: boolean } & Partial<Record<`${string}Offset${string}`, number>>;
type Handler = { tag: number; kind: string; config: Config; viewTag?: number; action?: number };

const STATE = { undetermined: 0, began: 2, active: 4, end: 5 };
const RUNS_AS_WORKLET = 1;
const STEPS = 5;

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
  isPast(config, "active", move) !== false &&
  !isPast(config, "fail", move);

/** Drags from the middle of a view. The innermost pan handler that takes the move gets it. */
export async function pan(phone: Device, from: View, by: Point): Promise<void> {
  const handlers = [...handlersOn(phone).values()].filter((each) => takes(each, by));
  const view = from.path.find(({ tag }) => handlers.some(({ viewTag }) => viewTag === tag));
  const handler = handlers.find(({ viewTag }) => viewTag === view?.tag);
  assert(view && handler, "Nothing here can be dragged that way");
  const start = from.frameWithin(view);
  const origin = view.frameWithin(view.tree.root);

  const send = (progress: number, states: { state: number; oldState?: number }) => {
    const [translationX, translationY] = [by.x * progress, by.y * progress];
    const x = start.x + start.width / 2 + translationX;
    const y = start.y + start.height / 2 + translationY;
    const name = "oldState" in states ? "onGestureHandlerStateChange" : "onGestureHandlerEvent";
    const event = {
      ...{ handlerTag: handler.tag, numberOfPointers: 1, pointerType: 0, ...states },
      ...{ x, y, absoluteX: origin.x + x, absoluteY: origin.y + y },
      ...{ translationX, translationY, velocityX: 0, velocityY: 0 },
    };
    if (handler.action === RUNS_AS_WORKLET)
      view.tree.events.emit({ view, name, payload: event, isOnlyForWorklets: true });
    else phone.app?.emitDeviceEvent(name, event);
    return phone.wait(FRAME_MS);
  };

  await send(0, { oldState: STATE.undetermined, state: STATE.began });
  await send(0, { oldState: STATE.began, state: STATE.active });
  for (let step = 1; step <= STEPS; step++) await send(step / STEPS, { state: STATE.active });
  await send(1, { oldState: STATE.active, state: STATE.end });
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
