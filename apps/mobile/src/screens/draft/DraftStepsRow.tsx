import { useMemo } from "react";

import { suggestSteps } from "@packages/domain/stepOffer/suggestSteps";
import ListChecks from "lucide-react-native/icons/list-checks";

import { SwitchRow } from "../../components/common/SwitchRow";
import { describeOffer } from "../../components/step/describeOffer";
import { useTranslator } from "../../hooks/useTranslator";
import type { DraftState } from "./useDraft";

export function DraftStepsRow({ state }: { state: DraftState }) {
  const { t } = useTranslator();
  const { draft, pages, text, offers, choose } = state;
  const { document } = state.suggestion;
  const offered = useMemo(
    () => (pages.length > 0 ? (offers?.steps ?? []) : suggestSteps(document, [{ text }])),
    [document, pages, text, offers],
  );
  const taken = draft.steps?.map(({ title }) => title) ?? [];
  const titles = taken.length > 0 ? taken : offered;
  if (titles.length === 0) return null;

  return (
    <SwitchRow
      icon={ListChecks}
      {...describeOffer(titles, t)}
      isOn={taken.length > 0}
      onChange={(isOn) => choose({ steps: isOn ? offered.map((title) => ({ title })) : [] })}
    />
  );
}
