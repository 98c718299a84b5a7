import type { ReactNode } from "react";

import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { IconButton } from "../../components/common/IconButton";
import { MediaImage } from "../../components/common/MediaImage";
import { NightScreen } from "../../components/common/NightScreen";
import { ScreenFoot } from "../../components/common/ScreenFoot";
import { PageTurner } from "../../components/page/PageTurner";
import { useSize } from "../../hooks/useSize";
import { useTranslator } from "../../hooks/useTranslator";
import { type Paging, usePager } from "./usePager";

type Props = Paging & { paths: string[]; actions?: ReactNode };

/** Photos at full size. Only the one in view and its neighbours are loaded. */
export function PhotoPager({ paths, actions, ...paging }: Props) {
  const { t } = useTranslator();
  const { size, onLayout } = useSize();
  const { gesture, zoomBy, zoomStyle, trackStyle } = usePager(paging, paths.length, size);
  const { index } = paging;

  const slide = (path: string, at: number) =>
    Math.abs(at - index) <= 1 && (
      <View
        key={path}
        collapsable={false}
        aria-hidden={at !== index}
        className="absolute h-full w-full"
        style={{ left: `${at * 100}%` }}
      >
        <MediaImage
          path={path}
          label={t("task.photo")}
          fit="contain"
          isCached={false}
          isFullSize
          className="flex-1"
        />
      </View>
    );

  return (
    <NightScreen
      actions={
        <>
          <IconButton
            icon={ZoomOut}
            isRepeatable
            label={t("task.zoomOut")}
            onPress={() => zoomBy(0.5)}
          />
          <IconButton
            icon={ZoomIn}
            isRepeatable
            label={t("task.zoomIn")}
            onPress={() => zoomBy(2)}
          />
          {actions}
        </>
      }
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1 overflow-hidden" onLayout={onLayout}>
          <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
            <Animated.View style={[StyleSheet.absoluteFill, trackStyle]}>
              {size && paths.map(slide)}
            </Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
      <ScreenFoot className="">
        <PageTurner {...paging} count={paths.length} />
      </ScreenFoot>
    </NightScreen>
  );
}
