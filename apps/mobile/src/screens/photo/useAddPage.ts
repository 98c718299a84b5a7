import { readPages } from "@packages/core/queries/page/pageQueries";
import { addPages, replacePage } from "@packages/core/services/page/addPages";
import { PAGES_MAX } from "@packages/domain/attachment/page";
import FileText from "lucide-react-native/icons/file-text";

import type { OnImages } from "../../components/capture/useCamera";
import { offerPagesBack } from "../../components/page/pageActions";
import { useCore } from "../../hooks/useCore";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useTranslator } from "../../hooks/useTranslator";
import type { ScreenProps } from "../../navigation/routes";

export function useAddPage({ route, navigation }: ScreenProps<"AddPage">) {
  const core = useCore();
  const { t } = useTranslator();
  const { owner, replacedId } = route.params;
  const pages = useLiveQuery(readPages, owner) ?? [];
  const close = () => navigation.isFocused() && navigation.goBack();

  const onImages: OnImages = async (images) => {
    if (!replacedId) {
      // The pages appear one by one on the screen below.
      close();
      return addPages(core, owner, images);
    }
    const before = await replacePage(core, owner, replacedId, images[0]);
    close();
    offerPagesBack(
      core,
      owner,
      before,
      t(before.pages.length > 1 ? "page.replaced" : "task.photoReplaced"),
    );
  };

  const number = (replacedId ? pages.findIndex(({ id }) => id === replacedId) : pages.length) + 1;
  return {
    onImages,
    limit: replacedId ? 1 : Math.max(1, PAGES_MAX - pages.length),
    takesPdf: !replacedId,
    hint: number > 1 ? { icon: FileText, text: t("page.numbered", { number }) } : undefined,
  };
}
