import { setStringAsync } from "expo-clipboard";

import { attempt } from "../state/failures";
import { showToast } from "../state/toast";
import { useTranslator } from "./useTranslator";

/** Copies a text, and says so by its `name`. */
export function useCopy() {
  const { t } = useTranslator();
  return (text: string, name = text) =>
    attempt(async () => {
      if (!(await setStringAsync(text))) throw new Error("The clipboard refused the text");
      showToast({ message: t("common.copied", { name }) });
    });
}
