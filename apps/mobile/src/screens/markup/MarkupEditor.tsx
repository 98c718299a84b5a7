import { useState } from "react";

import type { ImageFile } from "@packages/platform/photos";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Redo from "lucide-react-native/icons/redo-2";
import Undo from "lucide-react-native/icons/undo-2";
import { View } from "react-native";

import { Banner } from "../../components/common/Banner";
import { Button } from "../../components/common/Button";
import { IconButton } from "../../components/common/IconButton";
import { NightScreen } from "../../components/common/NightScreen";
import { useZoom } from "../../components/photo/useZoom";
import { useSize } from "../../hooks/useSize";
import { useTranslator } from "../../hooks/useTranslator";
import { FlatCopy } from "./FlatCopy";
import { MarkupCanvas } from "./MarkupCanvas";
import { MarkupTools } from "./MarkupTools";
import type { Pen } from "./useDrawing";
import { useMarks } from "./useMarks";
import { useSaveMarkup } from "./useSaveMarkup";

type Props = { attachmentId: string; photo: ImageFile; markupJson: string | null };

export function MarkupEditor({ attachmentId, photo, markupJson }: Props) {
  const { t } = useTranslator();
  const { size: frame, onLayout } = useSize();
  const zoom = useZoom(frame);
  const [pen, setPen] = useState<Pen>({ tool: "stroke", color: "red" });
  const { marks, ...history } = useMarks(attachmentId, markupJson);
  const { save, isSaving, flattening } = useSaveMarkup(attachmentId, marks, history.isChanged);

  return (
    <NightScreen
      actions={
        <>
          <IconButton
            icon={Undo}
            isRepeatable
            label={t("common.undo")}
            disabled={!history.canUndo || isSaving}
            onPress={history.undo}
          />
          <IconButton
            icon={Redo}
            isRepeatable
            label={t("markup.redo")}
            disabled={!history.canRedo || isSaving}
            onPress={history.redo}
          />
          <Button
            variant="amber"
            label={t("common.save")}
            isBusy={isSaving}
            onPress={save}
            className="!py-2 mx-2"
          />
        </>
      }
    >
      {history.wasUnreadable && (
        <Banner icon={CircleAlert} message={t("markup.unreadable")} className="mx-4 mb-2" />
      )}
      <View className="flex-1 overflow-hidden" onLayout={onLayout}>
        {flattening && <FlatCopy photo={photo} marks={marks} flattening={flattening} />}
        {frame && (
          <MarkupCanvas
            photo={photo}
            frame={frame}
            zoom={zoom}
            pen={pen}
            isLocked={isSaving}
            marks={marks}
            onAdd={history.add}
            onRemove={history.remove}
            onReplace={history.replace}
          />
        )}
      </View>
      <MarkupTools pen={pen} onChange={setPen} onZoom={zoom.zoomBy} />
    </NightScreen>
  );
}
