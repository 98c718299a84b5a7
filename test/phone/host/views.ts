import { isDeepStrictEqual } from "node:util";

import { createEmitter } from "@packages/core/lib/emitter";

import { type Props, applyStyle, createLayoutNode, measureAsText } from "./layout";

export const WINDOW = { width: 390, height: 844 };

export type Frame = { x: number; y: number; width: number; height: number };
type ViewEvent = { view: View; name: string; payload: object; isOnlyForWorklets?: boolean };

/** A view as one commit of React's describes it. It never changes afterwards. */
export class ShadowNode {
  /** Worklets take an object with this key for a native one, and hand it on without copying. */
  readonly REANIMATED_MAGIC_KEY = undefined;

  constructor(
    readonly view: View,
    readonly props: Props,
    readonly children: ShadowNode[],
  ) {}
}

export class View {
  parent: View | null = null;
  children: View[] = [];
  props: Props = {};
  /** What native code has set past React, such as an animated style. */
  readonly nativeProps: Props = {};
  layoutNode: ReturnType<typeof createLayoutNode> | null = null;
  shadowNode: ShadowNode | null = null;

  constructor(
    readonly tree: ViewTree,
    readonly tag: number,
    readonly name: string,
    readonly reactHandle: unknown,
  ) {}

  /** This view, then its parent, and so on. */
  get path(): View[] {
    return [this, ...(this.parent?.path ?? [])];
  }

  /** A text or a text field. */
  get isText(): boolean {
    return /^RCTText$|TextInput/.test(this.name);
  }

  get text(): string {
    return String(this.props.text ?? this.children.map((child) => child.text).join(""));
  }

  /** Within its parent, before any transform. */
  get frame(): Frame {
    const { left = 0, top = 0, width = 0, height = 0 } = this.layoutNode?.getComputedLayout() ?? {};
    return { x: left, y: top, width, height };
  }

  frameWithin(ancestor: View): Frame {
    if (this === ancestor || !this.parent) return { ...this.frame, x: 0, y: 0 };
    const [own, parent] = [this.frame, this.parent.frameWithin(ancestor)];
    return { ...own, x: own.x + parent.x, y: own.y + parent.y };
  }

  setNativeProps(props: Props): void {
    Object.assign(this.props, Object.assign(this.nativeProps, props));
  }

  /** Takes the name of the prop that hears it, such as "onScroll". */
  emit(name: string, payload: object = {}): void {
    this.tree.events.emit({ view: this, name, payload });
  }
}

/** The native views on screen, laid out by Yoga as on a phone. */
export class ViewTree {
  readonly root = new View(this, 1, "Root", null);
  readonly mounted = new Map<number, View>();
  readonly events = createEmitter<ViewEvent>();
  readonly mounts = createEmitter<View>();
  readonly #reportedFrames = new WeakMap<View, Frame>();

  commit(children: ShadowNode[]): void {
    this.#update(new ShadowNode(this.root, WINDOW, children));
    this.root.layoutNode?.calculateLayout(WINDOW.width, WINDOW.height);
    for (const view of this.mounted.values()) {
      if (!view.props.onLayout || isDeepStrictEqual(view.frame, this.#reportedFrames.get(view)))
        continue;
      this.#reportedFrames.set(view, view.frame);
      view.emit("onLayout", { layout: view.frame });
    }
  }

  /** Lays out again after `setNativeProps` has changed these views' styles. */
  restyle(views: View[]): void {
    for (const { layoutNode, props } of views) if (layoutNode) applyStyle(layoutNode, props);
    this.commit(this.root.shadowNode?.children ?? []);
  }

  destroy(view = this.root): void {
    for (const child of view.children) this.destroy(child);
    view.layoutNode?.getParent()?.removeChild(view.layoutNode);
    view.layoutNode?.free();
    Object.assign(view, { layoutNode: null, shadowNode: null, parent: null, children: [] });
    this.mounted.delete(view.tag);
  }

  #update(node: ShadowNode) {
    const { view } = node;
    const { shadowNode: before, children: oldChildren } = view;
    const layout = view.layoutNode ?? createLayoutNode();
    if (node === before) return layout;

    Object.assign(view, { shadowNode: node, layoutNode: layout });
    if (node.props !== before?.props) {
      view.props = { ...node.props, ...view.nativeProps };
      applyStyle(layout, view.props);
    }

    view.children = node.children.map((child) => Object.assign(child.view, { parent: view }));
    for (const child of oldChildren) if (!view.children.includes(child)) this.destroy(child);
    const layouts = node.children.map((child) => this.#update(child));
    if (view.isText) measureAsText(layout, view.text, view.props);
    else if (view.children.some((child, index) => child !== oldChildren[index])) {
      for (const child of layouts) layout.removeChild(child);
      for (const [index, child] of layouts.entries()) layout.insertChild(child, index);
    }

    if (!before) {
      this.mounted.set(view.tag, view);
      this.mounts.emit(view);
    }
    return layout;
  }
}
