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
import { frameAround } from "./photoLayout";

/** A task's photo, cropped to the size that its classes give it with every mark in view. */
export function MarkedPhoto({ photo, className }: { photo: Attachment; className: string }) {
  const { t } = useTranslator();
  const { size, onLayout } = useSize();
  const { markupJson, width, height } = photo;
  const path = photo.markedPath ?? photo.filePath;
  const frame = useMemo(() => {
    if (!(markupJson && size && width && height)) return undefined;
    const marks = marksFromJson(markupJson);
    const boxes =
      marks === "unreadable" ? [] : marks.map((mark) => boxAround(mark, { width, height }));
    return frameAround(boxes, { width, height }, size);
  }, [markupJson, width, height, size]);

  return (
    <Tap
      aria-label={t("task.viewPhoto")}
      onPress={() => openScreen("PhotoViewer", { path })}
      onLayout={onLayout}
      className={`overflow-hidden bg-line ${className}`}
    >
      <View className="absolute" style={frame ?? { width: "100%", height: "100%" }}>
        <MediaImage path={path} label={t("task.photo")} className="flex-1" />
      </View>
    </Tap>
  );
}
