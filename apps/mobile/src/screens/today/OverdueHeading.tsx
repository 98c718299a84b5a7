import { SectionLabel } from "../../components/common/SectionLabel";
import { useTranslator } from "../../hooks/useTranslator";
import { useMoveOverdue } from "./useMoveOverdue";

export function OverdueHeading() {
  const { t } = useTranslator();
  const moveAll = useMoveOverdue();
  return (
    <SectionLabel
      label={t("today.overdue")}
      tone="danger"
      action={{ label: t("today.moveToToday"), onPress: moveAll }}
    />
  );
}
