import { describeFailure, isRefusal } from "@packages/core/lib/refusal";
import ImageOff from "lucide-react-native/icons/image-off";
import ScanText from "lucide-react-native/icons/scan-text";

import { Banner } from "../../components/common/Banner";
import { useTranslator } from "../../hooks/useTranslator";
import type { Reading } from "./usePhotoReading";

type Props = { reading: Reading; onRetry(): void; onRetake(): void };

export function ReadingNotice({ reading: { status, lines, error }, onRetry, onRetake }: Props) {
  const { t } = useTranslator();
  if (status === "notStored") {
    const action = isRefusal(error, "capture.notAnImage")
      ? { label: t("draft.chooseAnother"), onPress: onRetake }
      : { label: t("common.retry"), onPress: onRetry };
    return <Banner icon={ImageOff} message={describeFailure(error, t)} action={action} />;
  }
  if (status === "unreadable") return <Banner icon={ScanText} message={t("draft.readFailed")} />;
  return lines?.length === 0 ? <Banner icon={ScanText} message={t("draft.noText")} /> : null;
}
