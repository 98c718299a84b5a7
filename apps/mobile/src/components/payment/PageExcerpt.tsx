import type { Box } from "@packages/domain/attachment/recognizedLine";
import { View } from "react-native";

import { MediaImage } from "../common/MediaImage";

export type SourcePage = { filePath: string; width?: number | null; height?: number | null };

// In fractions of the page's width: enough to see a value's label, and to read small print.
const MIN_WIDTH = 0.45;
const MARGIN = 0.018;

const percent = (share: number) => `${100 * share}%` as const;

/** Places a part of the page in a view that shows `shown`. */
const placed = (part: Box, shown: Box) => ({
  left: percent((part.x - shown.x) / shown.width),
  top: percent((part.y - shown.y) / shown.height),
  width: percent(part.width / shown.width),
  height: percent(part.height / shown.height),
});

function around(boxes: Box[], pageShape: number): Box {
  const left = Math.min(...boxes.map(({ x }) => x));
  const right = Math.max(...boxes.map(({ x, width }) => x + width));
  const top = Math.min(...boxes.map(({ y }) => y)) - MARGIN * pageShape;
  const bottom = Math.max(...boxes.map(({ y, height }) => y + height)) + MARGIN * pageShape;
  // A place within a line is estimated, so there is more room at the sides.
  const width = Math.min(1, Math.max(MIN_WIDTH, right - left + 6 * MARGIN));
  const x = Math.max(0, Math.min(1 - width, (left + right - width) / 2));
  return { x, y: top, width, height: bottom - top };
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
      <View
        aria-hidden
        className="absolute"
        style={placed({ x: 0, y: 0, width: 1, height: 1 }, shown)}
      >
        <MediaImage path={page.filePath} label="" className="flex-1" />
      </View>
      {boxes.map((box) => (
        <View key={box.y} className="absolute border-amber border-b-2" style={placed(box, shown)} />
      ))}
    </View>
  );
}
