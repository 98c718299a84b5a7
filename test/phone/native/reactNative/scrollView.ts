import { nativeView } from "../../host/define";
import type { View } from "../../host/views";

const offsets = new WeakMap<View, number>();

const within = (value: number, most: number) => Math.max(0, Math.min(value, most));

function scrollTo(view: View, x: number, y: number): void {
  const { frame } = view;
  const content = view.children.at(-1)?.frame ?? frame;
  const contentOffset = {
    x: within(x, content.width - frame.width),
    y: within(y, content.height - frame.height),
  };
  offsets.set(view, contentOffset.y);
  view.emit("onScroll", { contentOffset, contentSize: content, layoutMeasurement: frame });
}

export const scrollBy = (view: View, points: number): void =>
  scrollTo(view, 0, (offsets.get(view) ?? 0) + points);

const commands = { scrollTo, scrollToEnd: (view: View) => scrollTo(view, Infinity, Infinity) };

export default ["RCTScrollView", "AndroidHorizontalScrollView"].map((name) =>
  nativeView(name, { commands }),
);
