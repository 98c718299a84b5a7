import type { Box } from "@packages/domain/attachment/recognizedLine";
import { View } from "react-native";

import { MediaImage } from "../common/MediaImage";
import { boxStyle, enclosingBox } from "../photo/photoLayout";

export type SourcePage = { filePath: string; width?: number | null; height?: number | null };

// In fractions of the page's width: enough to see a value's label, and to read small print.
const MIN_WIDTH = 0.45;
const MARGIN = 0.018;

/** Places a part of the page in a view that shows `shown`. */
const placed = (part: Box, shown: Box) =>
  boxStyle({
    x: (part.x - shown.x) / shown.width,
    y: (part.y - shown.y) / shown.height,
    width: part.width / shown.width,
    height: part.height / shown.height,
  });

function around(boxes: Box[], pageShape: number): Box {
  const words = enclosingBox(boxes);
  const margin = MARGIN * pageShape;
  // A place within a line is estimated, so there is more room at the sides.
  const width = Math.min(1, Math.max(MIN_WIDTH, words.width + 6 * MARGIN));
  const x = Math.max(0, Math.min(1 - width, words.x + (words.width - width) / 2));
  return { x, y: words.y - margin, width, height: words.height + 2 * margin };
}

/** The piece of a page around some words, which are underlined. */
export function PageExcerpt({
  page,
  boxes,
  label,
}: {
  page: SourcePage;
  boxes: Box[];
  label: string;
}) {
  const pageShape = (page.width ?? 1) / (page.height ?? 1);
  const shown = around(boxes, pageShape);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="w-full overflow-hidden rounded-sm bg-line"
      style={{ aspectRatio: (pageShape * shown.width) / shown.height }}
    >
      <View aria-hidden style={placed({ x: 0, y: 0, width: 1, height: 1 }, shown)}>
        <MediaImage path={page.filePath} label="" className="flex-1" />
      </View>
      {boxes.map((box) => (
        <View key={box.y} className="border-amber border-b-2" style={placed(box, shown)} />
      ))}
    </View>
  );
}
