export type Edges = { left: number; right: number; top: number; bottom: number };

export const enclosing = (a: Edges, b: Edges): Edges => ({
  left: Math.min(a.left, b.left),
  right: Math.max(a.right, b.right),
  top: Math.min(a.top, b.top),
  bottom: Math.max(a.bottom, b.bottom),
});

export const widthOf = ({ left, right }: Edges): number => right - left;
export const heightOf = ({ top, bottom }: Edges): number => bottom - top;
export const levelOf = ({ top, bottom }: Edges): number => (top + bottom) / 2;
