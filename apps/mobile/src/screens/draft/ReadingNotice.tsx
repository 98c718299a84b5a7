import { describeFailure, isRefusal } from "@packages/core/lib/refusal";
import type { Page } from "@packages/domain/attachment/page";
import { signOfMissingPage } from "@packages/domain/draft/missingPage";
import FilePlus from "lucide-react-native/icons/file-plus";
import ImageOff from "lucide-react-native/icons/image-off";
import ScanText from "lucide-react-native/icons/scan-text";

import { Banner } from "../../components/common/Banner";
import { useTranslator } from "../../hooks/useTranslator";
import type { DraftState } from "./useDraft";

/** The first thing that is wrong with the pages, or missing from them. */
export function ReadingNotice({ state }: { state: DraftState }) {
  const { t } = useTranslator();
  const { pages, notStored, suggestion } = state;
  const isSingle = pages.length === 1;
  const numberOf = (page: Page) => pages.findIndex(({ id }) => id === page.id) + 1;

  if (notStored) {
    const { page, error } = notStored;
    const cause = describeFailure(error, t);
    const action = isRefusal(error, "capture.notAnImage")
      ? { label: t("draft.chooseAnother"), onPress: () => state.retake(page) }
      : { label: t("common.retry"), onPress: state.storeAgain };
    const message = isSingle ? cause : t("page.failure", { number: numberOf(page), cause });
    return <Banner icon={ImageOff} message={message} action={action} />;
  }
  if (state.isSuggesting || pages.length === 0) return null;

  const unread = pages.find((page) => !page.ocrLines);
  if (unread)
    return (
      <Banner
        icon={ScanText}
        message={
          isSingle ? t("draft.readFailed") : t("page.readFailed", { number: numberOf(unread) })
        }
        action={{ label: t("common.retry"), onPress: () => state.readAgain(unread) }}
      />
    );
  if (!pages.some((page) => page.ocrLines?.length))
    return <Banner icon={ScanText} message={t("draft.noText")} />;

  // A file is the whole letter.
  const sign = !pages.at(-1)?.originalPath && signOfMissingPage(suggestion, pages.length);
  return sign ? (
    <Banner
      icon={FilePlus}
      message={t(`page.${sign}`, { total: suggestion.document?.statedPages })}
      action={{ label: t("page.addNext"), onPress: state.addPage }}
    />
  ) : null;
}
