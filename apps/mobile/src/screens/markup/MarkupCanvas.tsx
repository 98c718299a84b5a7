import { useState } from "react";

import type { Mark } from "@packages/domain/markup/markupSchema";
import type { ImageFile } from "@packages/platform/photos";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useStore } from "zustand";

import type { useZoom } from "../../components/photo/useZoom";
import { type Size, fitInside } from "../../hooks/useSize";
import { useTranslator } from "../../hooks/useTranslator";
import { useColors } from "../../theme/Theme";
import { MarkLayer } from "./MarkLayer";
import { type Drawing, useDrawing } from "./useDrawing";

type TouchedProps = {
  photo: Size;
  size: Size;
  tint?: string;
  store: ReturnType<typeof useDrawing>["touched"];
};

/** A layer of its own, so that the marks below it aren't painted again on every move. */
function TouchedMark({ store, ...layer }: TouchedProps) {
  const mark = useStore(store, (state) => state.mark);
  return (
    <View className="absolute inset-0 web:will-change-[opacity]">
      <MarkLayer {...layer} marks={mark ? [mark] : []} />
    </View>
  );
}

type Props = Drawing & { photo: ImageFile; frame: Size; zoom: ReturnType<typeof useZoom> };

export function MarkupCanvas({ photo, frame, zoom, ...drawing }: Props) {
  const { t } = useTranslator();
  const colors = useColors();
  const { marks, pen } = drawing;
  const size = fitInside(photo, frame);
  const [held, setHeld] = useState<Mark>();
  const readView = () => ({
    photo,
    frame,
    fit: size.width / photo.width,
    zoom: zoom.scale.get(),
    x: zoom.x.get(),
    y: zoom.y.get(),
  });
  const { gesture, touched } = useDrawing(drawing, readView, (mark) => {
    zoom.isPinned.set(mark !== undefined);
    setHeld(mark);
  });
  const pan = zoom.pan.minPointers(pen.tool === "move" ? 1 : 2);

  return (
    <GestureDetector gesture={Gesture.Simultaneous(gesture, zoom.pinch, pan)}>
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label={t("markup.canvas", { count: marks.length })}
        className="flex-1 items-center justify-center bg-night"
      >
        <Animated.View style={[size, styles.untouchable, zoom.style]}>
          <Image
            source={photo.uri}
            accessibilityLabel=""
            cachePolicy="memory"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
          <MarkLayer photo={photo} size={size} marks={marks.filter((mark) => mark !== held)} />
          <TouchedMark
            photo={photo}
            size={size}
            store={touched}
            tint={pen.tool === "erase" ? colors.faint : undefined}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: "none" } });
