import { useMemo } from "react";

import type { Attachment } from "@packages/core/rows/attachment/attachmentTables";
import { boxAround } from "@packages/domain/markup/markShapes";
import { marksFromJson } from "@packages/domain/markup/markupSchema";
import { View } from "react-native";

import { useSize } from "../../hooks/useSize";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { MediaImage } from "../common/MediaImage";
import { Tap } from "../common/Tap";
import { frameAround, frameFromTop } from "./photoLayout";

const LETTER_LINES = 6;

type Props = { photo: Attachment; readOnly?: boolean; className: string };

/** A task's first page, cropped to the size that its classes give it: to its marks, or to a letter's top. */
export function MarkedPhoto({ photo, readOnly, className }: Props) {
  const { t } = useTranslator();
  const { size, onLayout } = useSize();
  const { taskId, markupJson, ocrLines, width, height } = photo;
  const path = photo.markedPath ?? photo.filePath;
  const frame = useMemo(() => {
    if (!(size && width && height)) return undefined;
    if (!markupJson) {
      const tops = ocrLines?.map(({ box }) => box.y) ?? [];
      const isLetter = tops.length >= LETTER_LINES;
      return isLetter ? frameFromTop(Math.min(...tops), { width, height }, size) : undefined;
    }
    const marks = marksFromJson(markupJson);
    const boxes =
      marks === "unreadable" ? [] : marks.map((mark) => boxAround(mark, { width, height }));
    return frameAround(boxes, { width, height }, size);
  }, [markupJson, ocrLines, width, height, size]);

  return (
    <Tap
      aria-label={t("task.viewPhoto")}
      onPress={() => openScreen("PageViewer", { owner: { taskId }, index: 0, readOnly })}
      onLayout={onLayout}
      className={`overflow-hidden bg-line ${className}`}
    >
      <View className="absolute" style={frame ?? { width: "100%", height: "100%" }}>
        <MediaImage path={path} label={t("task.photo")} className="flex-1" />
      </View>
    </Tap>
  );
}
