import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { IconButton } from "../../components/common/IconButton";
import { MediaImage } from "../../components/common/MediaImage";
import { NightScreen } from "../../components/common/NightScreen";
import { useZoom } from "../../components/photo/useZoom";
import { useSize } from "../../hooks/useSize";
import { useTranslator } from "../../hooks/useTranslator";
import type { ScreenProps } from "../../navigation/routes";

export function PhotoViewerScreen({ route }: ScreenProps<"PhotoViewer">) {
  const { t } = useTranslator();
  const { size, onLayout } = useSize();
  const { scale, zoomBy, pinch, pan, style } = useZoom(size);
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => zoomBy(scale.get() > 1 ? 0 : 2.5, x, y));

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
        </>
      }
    >
      <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
        <View collapsable={false} className="flex-1 overflow-hidden" onLayout={onLayout}>
          <Animated.View style={[StyleSheet.absoluteFill, style]}>
            <MediaImage
              path={route.params.path}
              label={t("task.photo")}
              fit="contain"
              className="flex-1"
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </NightScreen>
  );
}
