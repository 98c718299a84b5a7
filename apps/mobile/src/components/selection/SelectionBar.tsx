import { use } from "react";

import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import Calendar from "lucide-react-native/icons/calendar";
import Check from "lucide-react-native/icons/check";
import FolderInput from "lucide-react-native/icons/folder-input";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Trash from "lucide-react-native/icons/trash";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTranslator } from "../../hooks/useTranslator";
import { Icon } from "../common/Icon";
import { Tap } from "../common/Tap";
import { Text } from "../common/Text";
import { useSelectionActions } from "./useSelectionActions";

type ActionProps = { icon: LucideIcon; label: string; isPossible: boolean; onPress(): void };

const Action = ({ icon, label, isPossible, onPress }: ActionProps) => (
  <Tap disabled={!isPossible} onPress={onPress} className="flex-1 items-center gap-1 py-3">
    <Icon as={icon} size={22} />
    <Text size="caption" weight="medium" numberOfLines={1} maxFontSizeMultiplier={1.2}>
      {label}
    </Text>
  </Tap>
);

export function SelectionBar({ areDeleted }: { areDeleted?: boolean }) {
  const { t } = useTranslator();
  const { bottom } = useSafeAreaInsets();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const { hasAny, hasOpen, ...actions } = useSelectionActions();

  // It reaches under the home bar, where a `Screen` outside the tabs leaves a gap.
  return (
    <View
      role="toolbar"
      className="flex-row border-line border-t bg-card px-1"
      style={{ paddingBottom: bottom, marginBottom: isInTab ? 0 : -bottom }}
    >
      {areDeleted ? (
        <Action
          icon={RotateCcw}
          label={t("task.restore")}
          isPossible={hasAny}
          onPress={actions.restore}
        />
      ) : (
        <>
          <Action
            icon={Check}
            label={t("task.done")}
            isPossible={hasOpen}
            onPress={actions.complete}
          />
          <Action
            icon={Calendar}
            label={t("selection.date")}
            isPossible={hasOpen}
            onPress={actions.pickDate}
          />
          <Action
            icon={FolderInput}
            label={t("selection.move")}
            isPossible={hasAny}
            onPress={actions.pickList}
          />
          <Action
            icon={Trash}
            label={t("common.delete")}
            isPossible={hasAny}
            onPress={actions.remove}
          />
        </>
      )}
    </View>
  );
}
