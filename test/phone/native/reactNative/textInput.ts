import { nativeView } from "../../host/define";
import type { View } from "../../host/views";

const focused = new WeakSet<View>();

function blur(view: View): void {
  if (!focused.delete(view)) return;
  view.emit("onEndEditing", { text: view.text });
  view.emit("onBlur");
}

function focus(view: View): void {
  if (focused.has(view)) return;
  view.tree.mounted.forEach(blur);
  focused.add(view);
  view.emit("onFocus");
}

export function replaceText(view: View, typed: string): void {
  focus(view);
  const text = typed.slice(0, Number(view.props.maxLength ?? Infinity));
  view.props.text = text;
  view.emit("onChange", { text, eventCount: Number(view.props.mostRecentEventCount ?? 0) + 1 });
}

export function pressReturn(view: View): void {
  if (view.props.submitBehavior === "newline") replaceText(view, `${view.text}\n`);
  else view.emit("onSubmitEditing", { text: view.text });
  if (view.props.submitBehavior === "blurAndSubmit") blur(view);
}

const commands = {
  focus,
  blur,
  setTextAndSelection(view: View, _eventCount: number, text: string | null) {
    view.props.text = text ?? view.props.text;
  },
};

export default ["RCTSinglelineTextInputView", "RCTMultilineTextInputView", "AndroidTextInput"].map(
  (name) => nativeView(name, { commands }),
);
