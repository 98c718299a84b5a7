import { useState } from "react";

import { createTemplate } from "@packages/core/commands/template/templateCommands";
import { describeFailure } from "@packages/core/lib/refusal";
import { templateNameSchema } from "@packages/domain/template/templateSchema";

import { useCore } from "../../hooks/useCore";
import { useSingleRun } from "../../hooks/useSingleRun";
import { useTranslator } from "../../hooks/useTranslator";
import { openScreen } from "../../navigation/routes";
import { closeSheet, useUnsavedSheet } from "../../state/sheets";

export function useNewTemplate() {
  const { store } = useCore();
  const { t } = useTranslator();
  const run = useSingleRun();
  const [name, setName] = useState("");
  const [hasTried, setHasTried] = useState(false);
  const { error } = templateNameSchema.safeParse(name);
  useUnsavedSheet(name !== "");

  const create = () =>
    run(async () => {
      if (error) return setHasTried(true);
      const templateId = await store.write((tx) => createTemplate(tx, name));
      closeSheet();
      openScreen("TemplateEditor", { templateId });
    });

  return {
    name,
    setName,
    create,
    error: hasTried && error ? describeFailure(error, t) : undefined,
  };
}
