import { type View, WINDOW } from "../host/views";

/** The whole of a text or label, or a pattern for it. */
export type Name = string | RegExp;

/** Something that a person can read or use. `texts` are those inside it. */
export type Element = { view: View; role: string; name: string; texts: string[] };

const tidy = (text: string) =>
  text
    .replace(/[\u00ad\u200b]/g, "")
    .replace(/\s+/g, " ")
    .trim();

function hasSlidOffScreen(view: View): boolean {
  const transform = (view.props.transform ?? []) as { translateY?: number }[];
  const shift = transform.reduce((sum, { translateY = 0 }) => sum + translateY, 0);
  return shift > 0 && view.frameWithin(view.tree.root).y + shift >= WINDOW.height;
}

const isHidden = (view: View) =>
  view.props.display === "none" ||
  view.props.accessibilityElementsHidden === true ||
  view.props.importantForAccessibility === "no-hide-descendants" ||
  view.props.activityState === 0 ||
  (view.parent?.name === "RNSScreenStack" && view !== view.parent.children.at(-1)) ||
  hasSlidOffScreen(view);

export const visibleViews = (view: View): View[] =>
  isHidden(view) ? [] : [view, ...view.children.flatMap(visibleViews)];

function roleOf({ name, props }: View): string | null {
  if (name.includes("TextInput")) return "field";
  const plainly = name === "RCTText" ? "text" : props.accessibilityLabel && "group";
  const role = props.role ?? props.accessibilityRole ?? plainly;
  return typeof role === "string" ? role : null;
}

/** What is on screen within a view, in reading order. */
export const elementsIn = (root: View): Element[] =>
  visibleViews(root).flatMap((view) => {
    const role = roleOf(view);
    if (!role) return [];
    const parts = visibleViews(view).filter((each) => each.isText);
    const texts = parts.map((part) => tidy(part.text)).filter(Boolean);
    const name = tidy(String(view.props.accessibilityLabel ?? texts.join(" ")));
    return name ? { view, role, name, texts } : [];
  });

/** Those with that name or, failing that, with that text inside them. */
export function matching(elements: Element[], name: Name): Element[] {
  const fits = (text: string) => (typeof name === "string" ? text === name : name.test(text));
  const named = elements.filter((element) => fits(element.name));
  return named.length > 0 ? named : elements.filter((element) => element.texts.some(fits));
}

/** A list that recycles its rows keeps them in another order than it shows them. */
export function topToBottom(elements: Element[]): Element[] {
  const top = ({ view }: Element) => view.frameWithin(view.tree.root).y;
  return elements.toSorted((a, b) => top(a) - top(b));
}

export const stateOf = ({ props }: View): { checked?: boolean; disabled?: boolean } =>
  props.accessibilityState ?? {};

const asHex = (argb: number) => `#${(argb & 0xffffff).toString(16).padStart(6, "0")}`;

/** The colours of all texts and grounds within a view, such as "#0f766e". */
export const colorsOf = ({ props, children }: View): string[] => [
  ...[props.color, props.backgroundColor].filter((argb) => typeof argb === "number").map(asHex),
  ...children.flatMap(colorsOf),
];

export const outline = (elements: Element[]): string =>
  elements
    .map(({ role, name, texts }) => `${role}: ${name}${role === "field" ? ` = ${texts}` : ""}`)
    .join("\n");
