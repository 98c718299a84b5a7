import { Field } from "../../components/common/Field";
import { Sheet } from "../../components/common/Sheet";
import { SheetButtons } from "../../components/common/SheetButtons";
import { useTranslator } from "../../hooks/useTranslator";
import { useNewTemplate } from "./useNewTemplate";

export function NewTemplateSheet() {
  const { t } = useTranslator();
  const { name, setName, create, error } = useNewTemplate();

  return (
    <Sheet title={t("template.new")}>
      <Field
        label={t("template.name")}
        placeholder={t("template.nameExample")}
        value={name}
        error={error}
        onChangeText={setName}
        onSubmitEditing={create}
        autoFocus
      />
      <SheetButtons label={t("template.create")} onPress={create} />
    </Sheet>
  );
}
