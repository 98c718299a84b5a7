import { use } from "react";

import CopyCheck from "lucide-react-native/icons/copy-check";

import { SelectableScreenId } from "../../hooks/useRowSelection";
import { useTranslator } from "../../hooks/useTranslator";
import { select } from "../../state/selection";
import { IconButton } from "../common/IconButton";

export function SelectButton() {
  const { t } = useTranslator();
  const screenId = use(SelectableScreenId);
  return (
    <IconButton
      icon={CopyCheck}
      label={t("selection.start")}
      onPress={() => select(screenId, [])}
    />
  );
}
