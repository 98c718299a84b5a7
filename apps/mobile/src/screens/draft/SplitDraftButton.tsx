import Scissors from "lucide-react-native/icons/scissors";

import { Icon } from "../../components/common/Icon";
import { Spinner } from "../../components/common/Spinner";
import { Tap } from "../../components/common/Tap";
import { Text } from "../../components/common/Text";
import { ProBadge } from "../../components/pro/ProBadge";
import { useTranslator } from "../../hooks/useTranslator";
import type { DraftState } from "./useDraft";
import { useSplitDraft } from "./useSplitDraft";

export function SplitDraftButton({ state }: { state: DraftState }) {
  const { t } = useTranslator();
  const { split, isWaiting } = useSplitDraft(state);

  if (state.pages.length === 0 || state.notStored) return null;
  return (
    <Tap
      aria-label={t("split.title")}
      aria-busy={isWaiting}
      onPress={split}
      className="flex-row items-center gap-1.5 px-2"
    >
      {isWaiting ? <Spinner /> : <Icon as={Scissors} />}
      <Text weight="medium" maxFontSizeMultiplier={1.2}>
        {t("split.title")}
      </Text>
      <ProBadge />
    </Tap>
  );
}
