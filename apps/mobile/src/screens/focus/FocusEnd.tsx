import { ScrollView } from "react-native";

import { Button } from "../../components/common/Button";
import { EmptyState } from "../../components/common/EmptyState";
import { useTranslator } from "../../hooks/useTranslator";

const OUTCOMES = ["done", "postponed", "skipped"] as const;

type Props = {
  counts: Record<(typeof OUTCOMES)[number], number>;
  onRevisit(): void;
  onLookAhead?(): void;
  onClose(): void;
};

export function FocusEnd({ counts, onRevisit, onLookAhead, onClose }: Props) {
  const { t } = useTranslator();
  const tally = OUTCOMES.filter((outcome) => counts[outcome] > 0)
    .map((outcome) => t(`focus.tally.${outcome}`, { count: counts[outcome] }))
    .join(" · ");

  return (
    <ScrollView contentContainerClassName="grow justify-center pb-24">
      <EmptyState
        title={t(tally ? "focus.finished" : "focus.empty")}
        body={tally || t("focus.emptyBody")}
      >
        {counts.skipped > 0 && (
          <Button label={t("focus.revisit", { count: counts.skipped })} onPress={onRevisit} />
        )}
        {onLookAhead && (
          <Button
            variant={counts.skipped > 0 ? "secondary" : "primary"}
            label={t("focus.lookAhead")}
            onPress={onLookAhead}
          />
        )}
        <Button variant="quiet" label={t("focus.close")} onPress={onClose} />
      </EmptyState>
    </ScrollView>
  );
}
