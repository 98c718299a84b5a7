import { type ReactNode, type Ref, memo, useEffect, useRef } from "react";

import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { takeOverBackButton } from "../../device/backButton";
import { useTranslator } from "../../hooks/useTranslator";
import { type OpenSheet, closeSheet, forgetSheet, topSheet, useSheets } from "../../state/sheets";
import { oncePerDoubleTap } from "./doubleTap";

const MOTION = { duration: 220 };

const Background = ({ style }: BottomSheetBackgroundProps) => (
  <Animated.View style={style}>
    <View className="flex-1 rounded-t-xl bg-card" />
  </Animated.View>
);

const Handle = () => <View className="my-2.5 h-1 w-10 self-center rounded-full bg-line" />;

function Content({ id, children }: { id: number; children: ReactNode }) {
  const isOnTop = useSheets(({ sheets }) => topSheet(sheets)?.id === id);
  return (
    <View collapsable={false} className={isOnTop ? "" : "pointer-events-none"}>
      {children}
    </View>
  );
}

type PanelProps = {
  ref: Ref<BottomSheet>;
  id: number;
  index: SharedValue<number>;
  children: ReactNode;
};

/** Memoised, since a `BottomSheet` is slow to draw, and closing it changes none of its props. */
const Panel = memo(function Panel({ ref, id, index, children }: PanelProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View className="w-full max-w-content flex-1" style={styles.passThrough}>
      <BottomSheet
        ref={ref}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={index}
        animationConfigs={MOTION}
        topInset={top + 24}
        enablePanDownToClose
        backgroundComponent={Background}
        handleComponent={Handle}
        onClose={() => forgetSheet(id)}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: bottom }}
        >
          <Content id={id}>{children}</Content>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
});

export function SlidingSheet({
  sheet: { id, content, isClosing },
  isOnTop,
}: {
  sheet: OpenSheet;
  isOnTop: boolean;
}) {
  const { t } = useTranslator();
  const sheet = useRef<BottomSheet>(null);
  const index = useSharedValue(-1);
  const dimming = useAnimatedStyle(() => ({ opacity: (index.get() + 1) * 0.45 }));

  useEffect(() => {
    if (!isClosing) return;
    sheet.current?.forceClose();
    // A sheet that is closed before it has been measured never reports back.
    const timer = setTimeout(() => forgetSheet(id), MOTION.duration);
    return () => clearTimeout(timer);
  }, [id, isClosing]);

  useEffect(() => (isOnTop ? takeOverBackButton(closeSheet) : undefined), [isOnTop]);

  return (
    <View
      collapsable={false}
      aria-hidden={!isOnTop}
      className={`absolute inset-0 items-center ${isOnTop ? "" : "pointer-events-none"}`}
    >
      <Animated.View style={[StyleSheet.absoluteFill, dimming]}>
        <Pressable
          role="button"
          aria-label={t("common.dismiss")}
          onPress={oncePerDoubleTap(closeSheet)}
          className="flex-1 bg-night"
        />
      </Animated.View>
      <Panel ref={sheet} id={id} index={index}>
        {content}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({ passThrough: { pointerEvents: "box-none" } });
