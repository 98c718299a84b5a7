import { View } from "react-native";

import { SectionLabel } from "../../components/common/SectionLabel";
import { useIsSelectingHere } from "../../hooks/useRowSelection";
import { useTranslator } from "../../hooks/useTranslator";
import { useMoveOverdue } from "./useMoveOverdue";

export function OverdueHeading() {
  const { t } = useTranslator();
  const moveAll = useMoveOverdue();
  const isSelecting = useIsSelectingHere();
  // It stays as high as its button, so that the rows don't move when a selection hides that.
  return (
    <View className="min-h-11 justify-end">
      <SectionLabel
        label={t("today.overdue")}
        tone="danger"
        action={isSelecting ? undefined : { label: t("today.moveToToday"), onPress: moveAll }}
      />
    </View>
  );
}
