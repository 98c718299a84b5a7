import Scissors from "lucide-react-native/icons/scissors";

import { Row } from "../../components/common/Row";
import { ProBadge } from "../../components/pro/ProBadge";
import { useTranslator } from "../../hooks/useTranslator";
import type { DraftState } from "./useDraft";
import { useSplitDraft } from "./useSplitDraft";

/** Says what Split would make of a letter, before anyone pays for it. */
export function DatesFoundRow({ state }: { state: DraftState }) {
  const { t } = useTranslator();
  const total = state.offers?.dateCount ?? 0;
  const { split } = useSplitDraft(state);
  if (total < 2) return null;
  return (
    <Row
      icon={Scissors}
      label={t("split.datesFound", { total })}
      detail={t("split.taskForEach")}
      onPress={split}
    >
      <ProBadge />
    </Row>
  );
}
