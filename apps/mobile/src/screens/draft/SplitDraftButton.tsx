import Scissors from "lucide-react-native/icons/scissors";

import { Icon } from "../../components/common/Icon";
import { Spinner } from "../../components/common/Spinner";
import { Tap } from "../../components/common/Tap";
import { Text } from "../../components/common/Text";
import { ProBadge } from "../../components/pro/ProBadge";
import { usePro } from "../../components/pro/usePro";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import type { DraftState } from "./useDraft";
import { useWhenReady } from "./useWhenReady";

export function SplitDraftButton({ state }: { state: DraftState }) {
  const { t } = useTranslator();
  const { withPro } = usePro();
  const { pages, draft } = state;
  const { ask, isWaiting } = useWhenReady<true>(!state.isReading && !state.isBehind, () => {
    if (!state.notStored) openScreen("Split", { pages, base: draft });
  });

  if (pages.length === 0 || state.notStored) return null;
  return (
    <Tap
      aria-label={t("split.title")}
      aria-busy={isWaiting}
      onPress={() => withPro("split", () => ask(true))}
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
