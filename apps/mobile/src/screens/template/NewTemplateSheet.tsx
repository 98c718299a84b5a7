import { useState } from "react";

import { createTemplate } from "@packages/core/commands/template/templateCommands";
import { describeFailure } from "@packages/core/lib/refusal";
import { templateNameSchema } from "@packages/domain/template/templateSchema";

import { Field } from "../../components/common/Field";
import { Sheet } from "../../components/common/Sheet";
import { SheetButtons } from "../../components/common/SheetButtons";
import { useCore } from "../../hooks/useCore";
import { useSingleRun } from "../../hooks/useSingleRun";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";

export function NewTemplateSheet() {
  const { store } = useCore();
  const { t } = useTranslator();
  const { run } = useSingleRun();
  const [name, setName] = useState("");
  const [hasTried, setHasTried] = useState(false);
  const { error } = templateNameSchema.safeParse(name);

  const create = () =>
    run(async () => {
      if (error) return setHasTried(true);
      const templateId = await store.write((tx) => createTemplate(tx, name));
      openScreen("TemplateEditor", { templateId });
    });

  return (
    <Sheet title={t("template.new")}>
      <Field
        label={t("template.name")}
        placeholder={t("template.nameExample")}
        value={name}
        error={hasTried && error ? describeFailure(error, t) : undefined}
        onChangeText={setName}
        onSubmitEditing={create}
        autoFocus
      />
      <SheetButtons label={t("template.create")} onPress={create} />
    </Sheet>
  );
}
