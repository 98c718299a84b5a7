import Captions from "lucide-react-native/icons/captions";
import CaptionsOff from "lucide-react-native/icons/captions-off";
import { View } from "react-native";

import { useTranslator } from "../../hooks/useTranslator";
import { Banner } from "../common/Banner";
import { Chip, Chips } from "../common/Chip";
import { Spinner } from "../common/Spinner";
import { Text } from "../common/Text";
import type { TranscriptionState } from "./useTranscription";

/** For a memo without words: that they are on their way, why there are none, or the offer to try. */
export function TranscriptionNotice({ transcription }: { transcription: TranscriptionState }) {
  const { t } = useTranslator();
  const { status, isInstalling, start, drop, openSettings, installLanguage } = transcription;

  if (status === undefined || status === "done") return null;
  if (status === null) {
    return (
      <Chips className="mb-2">
        <Chip icon={Captions} label={t("memo.transcribe")} onPress={start} />
      </Chips>
    );
  }
  if (status === "owed" || isInstalling) {
    return (
      <View className="mb-2 flex-row flex-wrap items-center gap-x-2">
        <Spinner />
        <Text size="detail" tone="muted" aria-live="polite" className="grow basis-32">
          {t(isInstalling ? "memo.installing" : "memo.transcribing")}
        </Text>
        <Chip label={t("common.cancel")} onPress={drop} />
      </View>
    );
  }

  const retry = { label: t("common.retry"), onPress: start };
  const waysForward = {
    denied: { label: t("common.openSettings"), onPress: openSettings },
    languageMissing: { label: t("memo.installLanguage"), onPress: installLanguage },
    unavailable: retry,
    failed: retry,
    silent: retry,
  };
  return (
    <Banner
      icon={CaptionsOff}
      message={t(`memo.noTranscript.${status}`)}
      action={waysForward[status]}
      onDismiss={drop}
      className="mt-1 mb-3"
    />
  );
}
