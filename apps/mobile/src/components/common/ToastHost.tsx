import { useEffect } from "react";

import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCore } from "../../hooks/useCore";
import { attempt } from "../../state/failures";
import { useHasOpenSheet } from "../../state/sheets";
import { hideToast, useToast } from "../../state/toast";
import { Icon } from "./Icon";
import { useFoot } from "./ScreenFoot";
import { Tap } from "./Tap";
import { Text } from "./Text";

const VISIBLE_MS = 5000;
// Clear of the tab bar's camera button.
const LIFT = 88;
// With larger text, Undo no longer fits beside the message on a small phone.
const MAX_SCALE = 1.3;

export function ToastHost() {
  const { clock } = useCore().ports;
  const { top, bottom } = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);
  const hasOpenSheet = useHasOpenSheet();
  const lift = useFoot(({ height }) => Math.max(LIFT, height));

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    return clock.after(VISIBLE_MS, hideToast);
  }, [toast, clock]);

  if (!toast) return null;
  const { message, isFailure, action, offer } = toast;
  const actions = [offer, action].flatMap((each) => each ?? []);
  const act = (run: () => unknown) => {
    hideToast();
    attempt(run);
  };
  return (
    <View
      className="absolute w-full max-w-content self-center px-4"
      style={hasOpenSheet ? { top: top + 8 } : { bottom: bottom + lift }}
    >
      <View
        role={isFailure ? "alert" : "status"}
        className="flex-row flex-wrap items-center justify-end gap-x-3 rounded-md bg-ink px-4 shadow-raised"
      >
        <View className="min-w-36 flex-1 flex-row items-center gap-3">
          <Icon as={isFailure ? CircleAlert : Check} tone="inverse" size={18} />
          <Text
            tone="inverse"
            numberOfLines={isFailure ? undefined : 4}
            maxFontSizeMultiplier={MAX_SCALE}
            className="my-3 flex-1"
          >
            {message}
          </Text>
        </View>
        {actions.length > 0 && (
          <View className="flex-row gap-4">
            {actions.map(({ label, run }) => (
              <Tap key={label} onPress={() => act(run)} className="items-end justify-center">
                <Text weight="semibold" tone="accent-inverse" maxFontSizeMultiplier={MAX_SCALE}>
                  {label}
                </Text>
              </Tap>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
