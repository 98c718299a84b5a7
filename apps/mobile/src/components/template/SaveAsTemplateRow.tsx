import CopyPlus from "lucide-react-native/icons/copy-plus";

import { useTranslator } from "../../hooks/useTranslator";
import { Row } from "../common/Row";
import { ProBadge } from "../pro/ProBadge";
import { useSaveAsTemplate } from "./useSaveAsTemplate";

export function SaveAsTemplateRow({ listId }: { listId: string }) {
  const { t } = useTranslator();
  const save = useSaveAsTemplate(listId);

  return (
    <Row icon={CopyPlus} label={t("template.saveList")} onPress={save}>
      <ProBadge />
    </Row>
  );
}
