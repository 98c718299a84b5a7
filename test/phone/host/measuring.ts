import type { Frame, ShadowNode } from "./views";

type Answer = (...numbers: number[]) => void;

const numbers = ({ x, y, width, height }: Frame) => [x, y, width, height];
const inWindow = ({ view }: ShadowNode) => numbers(view.frameWithin(view.tree.root));

/** React Native offers these both on its UI manager and in its DOM module. */
export const MEASURING = {
  measure: (node: ShadowNode, answer: Answer) =>
    answer(...numbers(node.view.frame), ...inWindow(node).slice(0, 2)),
  measureInWindow: (node: ShadowNode, answer: Answer) => answer(...inWindow(node)),
  measureLayout: ({ view }: ShadowNode, other: ShadowNode, fail: Answer, answer: Answer) =>
    view.path.includes(other.view) ? answer(...numbers(view.frameWithin(other.view))) : fail(),
  getBoundingClientRect: inWindow,
};
