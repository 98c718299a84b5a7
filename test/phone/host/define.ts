import type { AppProcess } from "./appProcess";
import type { Device } from "./device";
import type { View } from "./views";

/** Gives a module's members when a process first asks for it, or null where the phone has none. */
type CreateModule = (phone: Device, app: AppProcess) => object | null;

type ViewBehaviour = {
  /** An Expo view's props and events. React Native's own are declared in its JavaScript. */
  props?: string[];
  events?: string[];
  onMount?(view: View): void;
  commands?: Record<string, (view: View, ...args: never[]) => void>;
};

export type NativeFake =
  | { kind: "expo" | "turbo"; name: string; create: CreateModule }
  | ({ kind: "view"; name: string } & ViewBehaviour);

export const expoModule = (name: string, create: CreateModule): NativeFake => ({
  kind: "expo",
  name,
  create,
});

export const turboModule = (name: string, create: CreateModule): NativeFake => ({
  kind: "turbo",
  name,
  create,
});

export const nativeView = (name: string, behaviour: ViewBehaviour): NativeFake => ({
  kind: "view",
  name,
  ...behaviour,
});

/** Functions that change nothing which a test can see. */
export const ignored = (...names: string[]) =>
  Object.fromEntries(names.map((name) => [name, () => {}]));

/** What a phone keeps while the app is closed, and tests reach through the function that it gives. */
export function phoneState<State>(create: (phone: Device) => State): (phone: Device) => State {
  const states = new WeakMap<Device, State>();
  return (phone) => {
    if (!states.has(phone)) states.set(phone, create(phone));
    return states.get(phone) as State;
  };
}
