import Yoga, {
  Align,
  Display,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  type Node,
  Overflow,
  PositionType,
  Wrap,
} from "yoga-layout";

export type Props = Record<string, unknown>;
type Setter = (node: Node, value: never) => void;

const config = Yoga.Config.create();
config.setErrata(Errata.All);
export const createLayoutNode = (): Node => Yoga.Node.create(config);
const UNSTYLED = createLayoutNode();

/** "flex-start" is `FlexStart` in Yoga. */
const member = <Names>(names: Names, value: string) =>
  names[value.replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase()) as keyof Names & string];

const SETTERS: Record<string, Setter> = {
  alignContent: (node, value) => node.setAlignContent(member(Align, value)),
  alignItems: (node, value) => node.setAlignItems(member(Align, value)),
  alignSelf: (node, value) => node.setAlignSelf(member(Align, value)),
  display: (node, value) => node.setDisplay(member(Display, value)),
  flexDirection: (node, value) => node.setFlexDirection(member(FlexDirection, value)),
  flexWrap: (node, value) => node.setFlexWrap(member(Wrap, value) ?? Wrap.NoWrap),
  justifyContent: (node, value) => node.setJustifyContent(member(Justify, value)),
  overflow: (node, value) => node.setOverflow(member(Overflow, value)),
  position: (node, value) => node.setPositionType(member(PositionType, value)),
  aspectRatio: (node, value) => node.setAspectRatio(value),
  flex: (node, value) => node.setFlex(value),
  flexBasis: (node, value) => node.setFlexBasis(value),
  flexGrow: (node, value) => node.setFlexGrow(value),
  flexShrink: (node, value) => node.setFlexShrink(value),
  width: (node, value) => node.setWidth(value),
  minWidth: (node, value) => node.setMinWidth(value),
  maxWidth: (node, value) => node.setMaxWidth(value),
  height: (node, value) => node.setHeight(value),
  minHeight: (node, value) => node.setMinHeight(value),
  maxHeight: (node, value) => node.setMaxHeight(value),
  inset: (node, value) => node.setPosition(Edge.All, value),
  gap: (node, value) => node.setGap(Gutter.All, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
};
for (const side of [
  "",
  "Top",
  "Right",
  "Bottom",
  "Left",
  "Start",
  "End",
  "Horizontal",
  "Vertical",
]) {
  const edge = member(Edge, side || "All");
  SETTERS[`margin${side}`] = (node, value) => node.setMargin(edge, value);
  SETTERS[`padding${side}`] = (node, value) => node.setPadding(edge, value);
  SETTERS[`border${side}Width`] = (node, value) => node.setBorder(edge, value);
}
for (const side of ["top", "right", "bottom", "left", "start", "end"])
  SETTERS[side] = (node, value) => node.setPosition(member(Edge, side), value);

export function applyStyle(node: Node, props: Props): void {
  node.copyStyle(UNSTYLED);
  for (const [name, value] of Object.entries(props))
    if (value !== null && value !== undefined) SETTERS[name]?.(node, value as never);
}

/** There are no fonts here, so each letter is half as wide as it is high. */
export function measureAsText(node: Node, text: string, props: Props): void {
  const fontSize = Number(props.fontSize ?? 14);
  const widths = text.split("\n").map((line) => (line.length * fontSize) / 2);
  node.setMeasureFunc((room) => {
    const width = Math.min(room || Infinity, Math.max(1, ...widths));
    const lines = widths.reduce((sum, each) => sum + Math.max(1, Math.ceil(each / width)), 0);
    const lineHeight = Number(props.lineHeight ?? fontSize * 1.25);
    return { width, height: Math.min(lines, Number(props.numberOfLines) || Infinity) * lineHeight };
  });
  node.markDirty();
}
