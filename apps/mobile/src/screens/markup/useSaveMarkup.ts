import { useState } from "react";

import { saveMarkup } from "@packages/core/services/markup/saveMarkup";
import type { Mark } from "@packages/domain/markup/markupSchema";
import { useNavigation } from "@react-navigation/native";

import { useLeaveGuard } from "../../components/common/useLeaveGuard";
import { useCore } from "../../hooks/useCore";
import { useBusyRun } from "../../hooks/useSingleRun";
import { useTranslator } from "../../hooks/useTranslator";
import type { Flattening } from "./FlatCopy";

/**
 * While `flattening` is set, the editor must render a `FlatCopy`, which supplies the picture to
 * save.
 */
export function useSaveMarkup(attachmentId: string, marks: Mark[], isChanged: boolean) {
  const core = useCore();
  const { t } = useTranslator();
  const navigation = useNavigation();
  const { run, isBusy } = useBusyRun();
  const [flattening, setFlattening] = useState<Flattening>();
  const allowLeaving = useLeaveGuard(isChanged, {
    title: t("markup.discardTitle"),
    body: t("markup.discardBody"),
    confirmLabel: t("markup.discard"),
    cancelLabel: t("markup.keep"),
  });

  const flatten = () =>
    new Promise<string>((resolve, reject) => setFlattening({ resolve, reject }));

  async function save() {
    if (isChanged)
      await saveMarkup(core, attachmentId, marks, flatten).finally(() => setFlattening(undefined));
    allowLeaving();
    if (navigation.isFocused()) navigation.goBack();
  }

  return { save: () => run(save), isSaving: isBusy, flattening };
}
