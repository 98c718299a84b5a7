import type { Device } from "../host/device";
import type { View } from "../host/views";
import { type Element, stateOf } from "./screen";

const CONTROLS = ["button", "checkbox", "link", "menuitem", "radio", "switch", "tab"];
const PRESS_MS = 60;

export const isTappable = ({ role, view }: Element): boolean =>
  CONTROLS.includes(role) &&
  !stateOf(view).disabled &&
  !view.path.some(({ props }) => props.pointerEvents === "none");

/** Puts a finger on the middle of a view, and lifts it. */
export async function touch(phone: Device, view: View, pressMs = PRESS_MS): Promise<void> {
  // The system's own switch takes the touch itself.
  if (view.name.endsWith("Switch"))
    return view.emit("onChange", { value: !(view.props.value ?? view.props.on) });

  const { x, y, width, height } = view.frameWithin(view.tree.root);
  const finger = () => ({
    identifier: 0,
    target: view.tag,
    locationX: width / 2,
    locationY: height / 2,
    pageX: x + width / 2,
    pageY: y + height / 2,
    timestamp: phone.app?.uptime(),
  });
  view.emit("onTouchStart", { ...finger(), touches: [finger()], changedTouches: [finger()] });
  await phone.wait(pressMs);
  view.emit("onTouchEnd", { ...finger(), touches: [], changedTouches: [finger()] });
}
