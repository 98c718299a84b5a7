import type { Attachment } from "@packages/core/rows/attachment/attachmentTables";

import { Card } from "../../components/common/Card";
import { FieldError } from "../../components/common/FieldError";
import { Input } from "../../components/common/Input";
import { useTranslator } from "../../hooks/useTranslator";
import { type PageTextName, usePageText } from "./useTaskTexts";

/** Always a field: only there can a part of a text be selected on both phones. */
export function PageTextField({ page, field }: { page: Attachment; field: PageTextName }) {
  const { t } = useTranslator();
  const { input, error } = usePageText(page, field);
  return (
    <Card className="px-4 py-1">
      <Input
        label={t(field === "partText" ? "task.ownLines" : "draft.text")}
        placeholder={t("task.noText")}
        multiline
        autoCorrect={false}
        spellCheck={false}
        {...input}
      />
      <FieldError message={error} />
    </Card>
  );
}
