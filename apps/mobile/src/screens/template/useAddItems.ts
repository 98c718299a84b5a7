import { saveTemplateItems } from "@packages/core/commands/template/templateCommands";
import { describeFailure } from "@packages/core/lib/refusal";
import type { Template } from "@packages/core/rows/template/templateTables";
import { forgetWork } from "@packages/core/rows/unsaved/unsavedRows";
import { currentMoment } from "@packages/core/store/store";
import { readTypedItem } from "@packages/domain/template/readTypedItem";
import { pastedLines } from "@packages/domain/text/pastedLines";
import { v4 as newId } from "uuid";

import { useAddField } from "../../hooks/useAddField";
import { useCore } from "../../hooks/useCore";
import { useTranslator } from "../../hooks/useTranslator";

/** Each line becomes an item, which goes where the last one goes, on its day. */
export function useAddItems(template: Template) {
  const { store, ports } = useCore();
  const { t, region } = useTranslator();

  const slot = { kind: "templateField", subject: template.id } as const;
  const { text, setText, error, setError, putBack } = useAddField(slot);

  async function add() {
    setText("");
    setError(undefined);
    const { listId, offsetDays } = template.items.at(-1) ?? {};
    const context = { now: currentMoment(ports.clock), locale: region.tag };
    const items = pastedLines(text).items.map((line) => ({
      id: newId(),
      listId,
      offsetDays,
      ...readTypedItem(line, context),
    }));
    try {
      await store.write(async (tx) => {
        await forgetWork(tx, slot);
        await saveTemplateItems(tx, template.id, items);
      });
    } catch (failure) {
      putBack(text);
      setError(describeFailure(failure, t));
    }
  }

  return { text, setText, error, add };
}
