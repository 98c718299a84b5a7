import { useEffect } from "react";

import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCore } from "../../hooks/useCore";
import { Icon } from "./Icon";
import { useHasOpenSheet } from "./sheets";
import { Tap } from "./Tap";
import { Text } from "./Text";
import { attempt, hideToast, useToast } from "./toast";
import { useExtraLift } from "./useToastLift";

const VISIBLE_MS = 5000;
// Clear of the tab bar's camera button, and of a screen's row of buttons.
const LIFT = 88;

export function ToastHost() {
  const { clock } = useCore().ports;
  const { top, bottom } = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);
  const hasOpenSheet = useHasOpenSheet();
  const extraLift = useExtraLift((state) => state.points);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    return clock.after(VISIBLE_MS, hideToast);
  }, [toast, clock]);

  if (!toast) return null;
  const { message, isFailure, action } = toast;
  const act = () => {
    hideToast();
    attempt(() => action?.run());
  };
  return (
    <View
      className="absolute w-full max-w-content self-center px-4"
      style={hasOpenSheet ? { top: top + 8 } : { bottom: bottom + LIFT + extraLift }}
    >
      <View
        role={isFailure ? "alert" : "status"}
        className="flex-row items-center gap-3 rounded-md bg-ink px-4 shadow-raised"
      >
        <Icon as={isFailure ? CircleAlert : Check} tone="inverse" size={18} />
        <Text tone="inverse" numberOfLines={isFailure ? undefined : 2} className="my-3 flex-1">
          {message}
        </Text>
        {action && (
          <Tap onPress={act} className="items-end justify-center">
            <Text weight="semibold" tone="accent-inverse">
              {action.label}
            </Text>
          </Tap>
        )}
      </View>
    </View>
  );
}
